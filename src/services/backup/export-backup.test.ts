import { buildTimestamp, createTestDatabase, seedProject } from '../../../test/builders';
import { createBackupExport } from './export-backup';

it('refuses to export a file that is too large to import', async () => {
  const database = await createTestDatabase();
  seedProject(database);
  database.execute('UPDATE stats SET color = hex(zeroblob(50000000))');

  expect(() => createBackupExport(database, buildTimestamp('2027-01-05T10:00:00'))).toThrow(
    'The limit is 100 MB',
  );
});
