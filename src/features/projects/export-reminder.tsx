import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { SplitRow } from '../../components/row';
import { REMINDER_INTERVAL_DAYS } from '../../domain/backup/backup-schedule';
import { useBackupExport } from '../../hooks/use-backup-export';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { deferExportReminder, loadExportReminder } from '../../services/backup/export-reminder';

export function ExportReminder(): ReactNode {
  const { clock } = useDependencies();
  const reminder = useDatabaseQuery(['export-reminder'], (database) =>
    loadExportReminder(database, clock.getNow()),
  );
  const deferral = useDatabaseMutation((database, _input, now) =>
    deferExportReminder(database, now),
  );
  const exportBackup = useBackupExport();
  if (!reminder?.isDue) return null;

  return (
    <Card>
      <AppText variant="strong">Keep a copy off this phone</AppText>
      <Caption>
        Some entries have been only on this phone for over {REMINDER_INTERVAL_DAYS} days. If you
        lose it, you lose them.
      </Caption>
      <SplitRow>
        <Button label="Export to file" variant="secondary" onPress={exportBackup} />
        <Button
          label={`Remind me in ${REMINDER_INTERVAL_DAYS} days`}
          variant="plain"
          onPress={() => deferral.mutate()}
        />
      </SplitRow>
    </Card>
  );
}
