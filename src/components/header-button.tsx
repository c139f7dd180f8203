import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { spacing } from './theme';
import { Touchable } from './touchable';

/** Native headers keep their height at large font scales. */
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function HeaderButton({ label, isPrimary, onPress }: HeaderButtonProps): ReactNode {
  return (
    <Touchable role="button" onPress={onPress} style={styles.button}>
      <AppText
        variant={isPrimary ? 'strong' : 'body'}
        color="accent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
