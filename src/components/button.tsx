import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { radius, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { text: 'onAccent', background: 'accent' },
  secondary: { text: 'accent', background: 'accentSurface' },
  plain: { text: 'accent', background: null },
  destructive: { text: 'danger', background: 'surface' },
} satisfies Record<string, { text: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  /** For a label that is ambiguous when read without its surroundings. */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
}

export function Button({
  label,
  spokenLabel,
  variant = 'primary',
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, background } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <AppText variant="strong" color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', padding: spacing.md, borderRadius: radius.control },
});
