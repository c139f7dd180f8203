import { screen } from '@testing-library/react-native';
import { updateLastAutoBackupAt } from '../../src/database/meta';
import { buildStoredBackups, readBackupTables } from '../backup-builders';
import { buildTimestamp, createTestDatabase, seedEntry, seedProject } from '../builders';
import { createFakeBackupStore } from '../fakes/fake-backup-store';
import { goBack, pressButton, renderApp } from '../render-app';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let originalTables;

beforeEach(async () => {
  database = await createTestDatabase();
  const { statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
  seedEntry(database, statId, 4_00, TUESDAY, 'Lunch');
  originalTables = readBackupTables(database);
});

it('9. Export and import round trip: returns all data of a deleted project', async () => {
  const app = await renderApp(database, TUESDAY);
  await pressButton('Settings');
  await pressButton('Export to file');
  await app.answerDialog('Share');
  await app.answerDialog('Yes');
  await goBack();
  await pressButton(/^Cafe/);
  await pressButton('Edit');
  await pressButton('Delete project');
  await app.answerDialog('Delete');

  await pressButton('Import from file');
  await app.pickFile(app.shareSheet.shareFile.mock.lastCall[0].text);
  await app.answerDialog('Replace');

  expect(screen.getByText('4 / 10')).toBeVisible();
  expect(readBackupTables(database)).toEqual(originalTables);
});

it('10. Invalid import: shows an error and leaves the data unchanged', async () => {
  const app = await renderApp(database, TUESDAY);
  await pressButton('Settings');

  await pressButton('Import from file');
  await app.pickFile('{"hello":"world"}');

  expect(app.dialogs.getOpenDialog().title).toBe('This file is not a valid backup');
  expect(readBackupTables(database)).toEqual(originalTables);
});

it('11. Automatic backup: lists a new backup after 8 days and keeps 8', async () => {
  updateLastAutoBackupAt(database, buildTimestamp('2026-12-28T10:00:00').utc);
  const backupStore = createFakeBackupStore(buildStoredBackups('backup', 8));

  await renderApp(database, TUESDAY, { backupStore });
  await pressButton('Settings');

  const restoreButtons = screen.getAllByRole('button', { name: /^Restore from backup/ });
  expect(restoreButtons).toHaveLength(8);
  expect(restoreButtons[0]).toHaveAccessibleName('Restore from backup of Jan 5, 2027, 10:00');
  expect(restoreButtons[7]).toHaveAccessibleName('Restore from backup of Dec 2, 2026, 09:00');
});
