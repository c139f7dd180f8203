import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon: Icon, label, color = 'accent', isDisabled, onPress } = props;
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
