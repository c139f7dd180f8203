import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupFile } from '../domain/backup/backup-file';
import { formatFileSize } from '../formatting/format-backup';
import { formatDate, formatTime } from '../formatting/format-date';
import { useLocale } from '../hooks/use-locale';
import { AppText } from './app-text';
import { Button } from './button';
import { Caption } from './caption';
import { SplitRow } from './row';
import { spacing, useColors } from './theme';

const SPOKEN_KINDS = { automatic: 'backup', recovery: 'recovery backup' };

interface BackupRowProps {
  file: BackupFile;
  onShare?: (fileName: string) => void;
  onRestore?: (fileName: string) => void;
}

export function BackupRow({ file, onShare, onRestore }: BackupRowProps): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const date = formatDate(file.createdAt, locale);
  const sequenceSuffix = file.sequenceNumber > 1 ? ` (${file.sequenceNumber})` : '';
  const time = formatTime(file.createdAt, locale) + sequenceSuffix;
  const spokenName = `${SPOKEN_KINDS[file.kind]} of ${date}, ${time}`;

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <SplitRow>
        <View style={styles.description}>
          <AppText>{date}</AppText>
          <Caption>
            {time} · {formatFileSize(file.sizeBytes, locale)}
          </Caption>
        </View>
        <SplitRow>
          {onShare && (
            <Button
              label="Share"
              spokenLabel={`Share ${spokenName}`}
              variant="secondary"
              onPress={() => onShare(file.fileName)}
            />
          )}
          {onRestore && (
            <Button
              label="Restore"
              spokenLabel={`Restore from ${spokenName}`}
              variant="secondary"
              onPress={() => onRestore(file.fileName)}
            />
          )}
        </SplitRow>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  description: { flexShrink: 1 },
});
