import type { Database } from '../database/database';
import type { Dialogs } from '../platform/dialogs';
import { runWithRecoveryBackup } from '../services/backup/run-with-recovery-backup';
import { hasDataToBackUp, serializeBackup } from '../services/backup/serialize-backup';
import { useDatabase } from './use-database';
import { useDependencies } from './use-dependencies';

type ChangeData = (database: Database) => void;

/**
 * Returns a function, to call in a long job, that writes a recovery backup and then calls
 * `changeData`. It resolves false if the backup failed and the owner chose not to continue.
 */
export function useRecoveryBackup(): (changeData: ChangeData) => Promise<boolean> {
  const database = useDatabase();
  const { backupStore, clock, dialogs } = useDependencies();

  return (changeData) => {
    const now = clock.getNow();
    return runWithRecoveryBackup(
      {
        backupStore,
        now: now.local,
        serializeData: () => (hasDataToBackUp(database) ? serializeBackup(database, now) : null),
        confirmWithoutBackup: () => confirmWithoutBackup(dialogs),
      },
      () => changeData(database),
    );
  };
}

export async function confirmWithoutBackup(dialogs: Dialogs): Promise<boolean> {
  const action = await dialogs.showDialog({
    title: 'Could not make a recovery backup',
    message:
      'Your phone’s storage may be full, or your data may be damaged. If you continue, this change cannot be undone.',
    cancelLabel: 'Cancel',
    actions: [{ label: 'Continue anyway', isDestructive: true }],
  });
  return action !== null;
}
