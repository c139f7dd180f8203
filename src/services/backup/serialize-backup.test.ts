import { editExport, importBackupText } from '../../../test/backup-builders';
import { buildTimestamp, createTestDatabase } from '../../../test/builders';
import { serializeBackup } from './serialize-backup';

// A page holds 5,000 entries.
it.each([0, 5_000, 10_001])('writes each of %i entries once, from the id 0', async (entryCount) => {
  const database = await createTestDatabase();
  const ids = Array.from({ length: entryCount }, (_, index) => 3 * index);
  const text = editExport((file) => {
    file.entries = ids.map((id) => ({ ...file.entries[0], id }));
  });
  importBackupText(database, text);

  const { entries } = JSON.parse(serializeBackup(database, buildTimestamp('2027-01-05T10:00:00')));

  expect(entries.map((entry) => entry.id)).toEqual(ids);
});
