import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, radius, spacing, useColors } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

/** Returns the width inside a `Card` on a `Screen`, so that a chart needs no layout pass. */
export function useCardContentWidth(): number {
  const { width } = useWindowDimensions();
  const screenAndCardPadding = 4 * spacing.lg;
  return Math.min(width, MAX_CONTENT_WIDTH) - screenAndCardPadding;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
