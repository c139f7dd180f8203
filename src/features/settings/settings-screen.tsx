import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { BackupRow } from '../../components/backup-row';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { RETAINED_BACKUP_COUNTS, type BackupFile } from '../../domain/backup/backup-file';
import type { LocalDateTime } from '../../domain/local-date-time';
import { formatDateTime } from '../../formatting/format-date';
import { useBackupExport } from '../../hooks/use-backup-export';
import { useBackupImport } from '../../hooks/use-backup-import';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import { loadSettings } from '../../services/load-settings';

export function SettingsScreen(): ReactNode {
  const { appVersion, backupStore, clock } = useDependencies();
  const settings = useDatabaseQuery(['settings'], (database) =>
    loadSettings(database, backupStore, clock.getTimeZone()),
  );
  const exportBackup = useBackupExport();
  const { importFile, restoreBackup } = useBackupImport();
  if (!settings) return null;

  function renderBackup(file: BackupFile): ReactNode {
    return <BackupRow key={file.fileName} file={file} onRestore={restoreBackup} />;
  }

  return (
    <Screen>
      <Stack.Screen options={{ title: 'Settings' }} />
      <SectionTitle>Keep a copy off this phone</SectionTitle>
      <Card>
        <TimeRow label="Last export" time={settings.lastExportAt} />
        <Caption>One file holds all your projects. Import it to move to a new phone.</Caption>
        <Button label="Export to file" onPress={exportBackup} />
        <Button label="Import from file" variant="secondary" onPress={importFile} />
      </Card>

      <SectionTitle>Restore from backup</SectionTitle>
      <Card>
        <TimeRow label="Last automatic backup" time={settings.lastAutoBackupAt} />
        <Caption>
          Made once a week when you open the app. The {RETAINED_BACKUP_COUNTS.automatic} newest are
          kept.
        </Caption>
        {settings.automaticBackups.map(renderBackup)}
      </Card>

      <SectionTitle>Recovery backups</SectionTitle>
      <Card>
        {settings.recoveryBackups.length === 0 && <AppText>None yet</AppText>}
        <Caption>
          Made just before you import, restore, or delete a project or a stat with entries, so you
          can go back. The {RETAINED_BACKUP_COUNTS.recovery} newest are kept.
        </Caption>
        {settings.recoveryBackups.map(renderBackup)}
      </Card>

      <SectionTitle>Privacy</SectionTitle>
      <PrivacyCard />
      <Caption align="center">Weekly Stats {appVersion}</Caption>
    </Screen>
  );
}

function TimeRow({ label, time }: { label: string; time: LocalDateTime | null }): ReactNode {
  const locale = useLocale();
  const timeText = time === null ? 'Never' : formatDateTime(time, locale);
  return (
    <View accessible aria-label={`${label}: ${timeText}`}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{timeText}</AppText>
    </View>
  );
}

function PrivacyCard(): ReactNode {
  return (
    <Card>
      <AppText>This app sends nothing. It has no account, ads, analytics or tracking.</AppText>
      <Caption>
        Automatic and recovery backups are lost if you delete the app or lose the phone, so export a
        file now and then. An iPhone’s own backup may include this app’s data.
      </Caption>
    </Card>
  );
}
