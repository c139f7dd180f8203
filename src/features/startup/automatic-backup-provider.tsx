import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { BackupRetryContext } from '../../components/backup-failure-banner';
import { formatWriteError } from '../../formatting/format-write-error';
import { useDatabase } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { createLongJobOptions } from '../../hooks/use-long-job';
import { useShowMessage } from '../../hooks/use-show-message';
import {
  runAutomaticBackup,
  shouldRunAutomaticBackup,
} from '../../services/backup/run-automatic-backup';

/** Starts a due backup after the first screen has rendered, and on each return to the foreground. */
export function AutomaticBackupProvider({ children }: { children: ReactNode }): ReactNode {
  const database = useDatabase();
  const { backupStore, clock } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  const showMessage = useShowMessage();
  const backup = useMutation(
    createLongJobOptions({
      busyLabel: 'Backing up…',
      run: () => runAutomaticBackup(database, backupStore, clock.getNow()),
    }),
  );

  function startDueBackup(): void {
    try {
      if (backup.isError || shouldRunAutomaticBackup(database, clock.getNow())) backup.mutate();
    } catch (error) {
      showBoundary(error);
    }
  }

  function retryBackup(): void {
    backup.mutate(undefined, {
      onError: (error) => void showMessage('Could not back up', formatWriteError(error)),
    });
  }

  const handleLaunch = useEffectEvent(startDueBackup);
  useEffect(() => handleLaunch(), []);
  useForegroundListener(startDueBackup);

  return (
    <BackupRetryContext value={backup.isError ? retryBackup : null}>{children}</BackupRetryContext>
  );
}
