import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { getExpectedFraction, type WeekProgress } from '../domain/pace';
import { getQuotaFraction } from '../domain/quota';
import type { StatTotal } from '../domain/stat';
import { spacing, useColors, useStatColor } from './theme';

interface ProgressBarProps {
  statTotal: StatTotal;
  /** Positions the marker of the total that is expected by the end of today. */
  progress?: WeekProgress | null;
}

/** Decorative: the text beside it states the same numbers. Renders nothing without a quota. */
export function ProgressBar({ statTotal, progress }: ProgressBarProps): ReactNode {
  const { stat, totalCents, quotaCents } = statTotal;
  const colors = useColors();
  const statColor = useStatColor(stat);
  if (quotaCents === null) return null;

  const width = toPercentage(getQuotaFraction(totalCents, quotaCents));
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.fill, { width, backgroundColor: statColor }]} />
      {progress && (
        <View
          style={[
            styles.marker,
            { left: toPercentage(getExpectedFraction(progress)), backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

const styles = StyleSheet.create({
  track: { marginVertical: spacing.xs, borderRadius: 3 },
  fill: { height: 6, borderRadius: 3 },
  marker: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1, borderRadius: 1 },
});
