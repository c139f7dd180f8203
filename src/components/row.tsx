import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './theme';

/** Children side by side on one line. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** Children at opposite ends. They move to further lines when large text leaves no room. */
export function SplitRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.row, styles.split]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, columnGap: spacing.sm },
  split: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
});
