import { screen } from '@testing-library/react-native';
import { createSqlJsDatabase, openSqlJsConnection } from '../../../dev/sql-js-database';
import {
  buildStoredBackups,
  parseBackupText,
  VERSION_1_EXPORT,
} from '../../../test/backup-builders';
import { createTestDatabase, seedProject } from '../../../test/builders';
import { createFakeBackupStore } from '../../../test/fakes/fake-backup-store';
import { pressButton, renderApp } from '../../../test/render-app';

let database;
let app;

async function launchApp() {
  const replacement = createSqlJsDatabase(await openSqlJsConnection());
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  app = await renderApp(database, '2027-01-05T10:00:00', {
    backupStore: createFakeBackupStore(buildStoredBackups('backup', 1)),
    openDatabase: () => database,
    replaceDatabase: jest.fn((fillDatabase) => {
      fillDatabase(replacement);
      database = replacement;
    }),
  });
  consoleError.mockRestore();
}

describe('with a file that is not a database', () => {
  beforeEach(async () => {
    database = createSqlJsDatabase(await openSqlJsConnection(new Uint8Array(4096).fill(7)));
    await launchApp();
  });

  it('blocks the app', () => {
    expect(screen.getByText('Your data could not be opened')).toBeVisible();
  });

  it('reports a failed export attempt', async () => {
    await pressButton('Try to export');
    await app.answerDialog('Share');

    expect(app.dialogs.getOpenDialog().title).toBe('Could not export');
  });

  it('shares a backup', async () => {
    await pressButton('Share backup of Dec 1, 2026, 09:00');
    await app.answerDialog('Share');

    expect(app.shareSheet.shareFile).toHaveBeenCalledWith({
      baseName: 'backup-20261201-0900',
      extension: 'json',
      text: VERSION_1_EXPORT,
    });
  });

  it('opens the app after a restore', async () => {
    await pressButton('Restore from backup of Dec 1, 2026, 09:00');
    await app.answerDialog('Restore');
    await app.answerDialog('Continue anyway');

    expect(screen.getByText('Night Bar')).toBeVisible();
  });

  it('keeps the database file if the imported file is invalid', async () => {
    await pressButton('Import from file');
    await app.pickFile('{}');

    expect(app.replaceDatabase).not.toHaveBeenCalled();
  });
});

describe('with a database that cannot be written', () => {
  beforeEach(async () => {
    database = await createTestDatabase();
    seedProject(database);
    database.execute('PRAGMA query_only = ON');
    await launchApp();
  });

  it('exports its data', async () => {
    await pressButton('Try to export');
    await app.answerDialog('Share');

    const [{ text }] = app.shareSheet.shareFile.mock.lastCall;
    expect(parseBackupText(text).projects).toMatchObject([{ name: 'Cafe' }]);
  });

  it('keeps its data in a recovery backup before a restore', async () => {
    await pressButton('Restore from backup of Dec 1, 2026, 09:00');
    await app.answerDialog('Restore');

    expect(app.backupStore.readText('recovery-20270105-1000.json')).toContain('"Cafe"');
  });

  it('opens on Try again once the fault is gone', async () => {
    database.execute('PRAGMA query_only = OFF');

    await pressButton('Try again');

    expect(screen.getByText('Cafe')).toBeVisible();
  });
});

it('asks for an update and offers no restore for a newer database', async () => {
  database = await createTestDatabase();
  database.execute('PRAGMA user_version = 99');

  await launchApp();

  expect(screen.getByText('Update the app')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Restore|Import)/ })).toBeNull();
});
