import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Button } from './button';
import { spacing, useColors } from './theme';

/** Holds the retry action while the automatic backup has failed, and otherwise null. */
export const BackupRetryContext = createContext<(() => void) | null>(null);

export function BackupFailureBanner(): ReactNode {
  const colors = useColors();
  const retryBackup = use(BackupRetryContext);
  if (!retryBackup) return null;

  return (
    <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <TriangleAlert size={18} color={colors.danger} />
      <AppText role="alert" aria-live="polite" variant="label" color="danger" style={styles.text}>
        Automatic backup failed
      </AppText>
      <Button label="Retry" spokenLabel="Retry backup" variant="plain" onPress={retryBackup} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
});
