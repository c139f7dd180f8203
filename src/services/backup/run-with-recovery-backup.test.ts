import { buildStoredBackups } from '../../../test/backup-builders';
import { createFakeBackupStore } from '../../../test/fakes/fake-backup-store';
import { runWithRecoveryBackup } from './run-with-recovery-backup';

function runChange(backupStore, text) {
  const options = { backupStore, now: '2027-01-05T10:00:00', serializeData: () => text };
  return runWithRecoveryBackup(options, () => {});
}

it('keeps the 3 newest of several backups in one minute', async () => {
  const backupStore = createFakeBackupStore();

  for (const text of ['A', 'B', 'C', 'D', 'E', 'F']) await runChange(backupStore, text);

  expect(backupStore.listFileNames().map(backupStore.readText)).toEqual(['D', 'E', 'F']);
});

it('prunes no automatic backup', async () => {
  const backupStore = createFakeBackupStore(buildStoredBackups('backup', 8));

  await runChange(backupStore, 'A');

  expect(backupStore.listFileNames()).toHaveLength(9);
});
