import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBusyLabel } from '../hooks/use-long-job';
import { AppText } from './app-text';
import { radius, spacing, useColors } from './theme';

/** Covers a screen, and takes its touches, while a long job runs. */
export function BusyOverlay(): ReactNode {
  const colors = useColors();
  const busyLabel = useBusyLabel();
  if (busyLabel === undefined) return null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={busyLabel}
      aria-busy
      aria-modal
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.background }]}
      />
      <View style={[styles.panel, { backgroundColor: colors.inverseSurface }]}>
        <ActivityIndicator size="large" color={colors.inverseText} />
        <AppText variant="strong" color="inverseText" align="center">
          {busyLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  scrim: { opacity: 0.7 },
  panel: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.card },
});
