import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stat } from '../domain/stat';
import { AppText } from './app-text';
import { spacing, useStatColor } from './theme';

interface StatLabelProps {
  stat: Pick<Stat, 'name' | 'color' | 'position'>;
  variant?: 'caption' | 'label' | 'strong';
}

/** A stat's name after the color that identifies it in charts. */
export function StatLabel({ stat, variant = 'label' }: StatLabelProps): ReactNode {
  const color = useStatColor(stat);
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant={variant}>{stat.name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
