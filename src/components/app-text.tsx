import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useColors, type ColorName } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
});
