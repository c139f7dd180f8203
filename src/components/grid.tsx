import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

const MIN_CELL_WIDTH = 140;

/** Two columns in a card, or one on a narrow phone or with large text. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export function GridCell({ style, ...viewProps }: ViewProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View {...viewProps} style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }, style]} />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
