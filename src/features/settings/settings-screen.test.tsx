import { screen } from '@testing-library/react-native';
import { buildStoredBackups, VERSION_1_EXPORT } from '../../../test/backup-builders';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { createFakeBackupStore } from '../../../test/fakes/fake-backup-store';
import {
  fillField,
  goBack,
  pressButton,
  pressRepeatedly,
  renderApp,
} from '../../../test/render-app';
import { listProjects } from '../../database/projects';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let app;

beforeEach(async () => {
  database = await createTestDatabase();
  seedEntry(database, seedProject(database).statId, 4_00, '2027-01-04T10:00:00');
  const backupStore = createFakeBackupStore(buildStoredBackups('backup', 1));
  app = await renderApp(database, TUESDAY, { backupStore });
  await pressButton('Settings');
});

async function importFixture() {
  await pressButton('Import from file');
  await app.pickFile(VERSION_1_EXPORT);
  await app.answerDialog('Replace');
}

it('shows the last automatic backup', () => {
  expect(screen.getByLabelText('Last automatic backup: Jan 5, 2027, 10:00')).toBeVisible();
});

it('shows the size of each backup', () => {
  expect(screen.getByText('09:00 · 3 KB')).toBeVisible();
});

it('shows the app version', () => {
  expect(screen.getByText('Weekly Stats 1.2.3')).toBeVisible();
});

describe('Export to file', () => {
  beforeEach(() => pressButton('Export to file'));

  it('records the time of a saved file', async () => {
    await app.answerDialog('Save to a folder');

    expect(screen.getByLabelText('Last export: Jan 5, 2027, 10:00')).toBeVisible();
  });

  it.each([
    ['Yes', 'Jan 5, 2027, 10:00'],
    ['No', 'Never'],
  ])(
    'after a share and the answer %s, shows the last export as %s',
    async (answer, expectedText) => {
      await app.answerDialog('Share');
      await app.answerDialog(answer);

      expect(screen.getByLabelText(`Last export: ${expectedText}`)).toBeVisible();
    },
  );

  it('records nothing if the directory picker is cancelled', async () => {
    app.shareSheet.saveFile.mockResolvedValue(false);

    await app.answerDialog('Save to a folder');

    expect(screen.getByLabelText('Last export: Never')).toBeVisible();
  });

  it('keeps a copy and shows its path if sharing is unavailable', async () => {
    app.shareSheet.isAvailable.mockResolvedValue(false);

    await app.answerDialog('Share');

    expect(app.backupStore.listFileNames()).toContain('weekly-stats-20270105-1000.json');
    expect(app.dialogs.getOpenDialog().message).toContain(
      '/backups/weekly-stats-20270105-1000.json',
    );
  });

  it('says when storage is full', async () => {
    app.shareSheet.shareFile.mockRejectedValue(new Error('write failed: ENOSPC'));

    await app.answerDialog('Share');

    expect(app.dialogs.getOpenDialog().message).toContain('storage is full');
  });
});

describe('Import from file', () => {
  it('shows a busy state', async () => {
    await pressButton('Import from file');

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
  });

  it('opens one picker on a double tap', async () => {
    const pickFile = jest.spyOn(app.filePicker, 'pickFile');

    await pressRepeatedly('Import from file', 2);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('does nothing if the picker is cancelled', async () => {
    await pressButton('Import from file');
    await app.pickFile(null);

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(app.dialogs.getOpenDialog()).toBeUndefined();
  });

  it('compares both sides before replacing', async () => {
    await pressButton('Import from file');
    await app.pickFile(VERSION_1_EXPORT);

    expect(app.dialogs.getOpenDialog().message.split('\n\n')).toEqual([
      'On this phone now: 1 project, 1 entry, the latest on Jan 4, 2027.',
      'In the backup: 2 projects, 6 entries, the latest on Jan 5, 2027.',
    ]);
  });

  it('changes nothing if the confirmation is cancelled', async () => {
    await pressButton('Import from file');
    await app.pickFile(VERSION_1_EXPORT);
    await app.answerDialog('Cancel');

    expect(listProjects(database)).toMatchObject([{ name: 'Cafe' }]);
  });

  it.each([
    ['Cancel', 'Cafe'],
    ['Continue anyway', 'Harbour Café'],
  ])('without a recovery backup asks again, and %s leaves %s', async (label, expectedName) => {
    app.backupStore.setIsFull(true);
    await importFixture();

    await app.answerDialog(label);

    expect(listProjects(database)[0].name).toBe(expectedName);
  });

  it('withdraws an Undo that refers to the old data', async () => {
    await goBack();
    await pressButton(/^Cafe/);
    await pressButton('Add to Sales');
    await fillField('Amount', '1');
    await pressButton('Save');
    await goBack();
    await pressButton('Settings');

    await importFixture();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Restore', () => {
  it("returns to the list with the backup's projects", async () => {
    await pressButton('Restore from backup of Dec 1, 2026, 09:00');
    await app.answerDialog('Replace');

    expect(screen.getByRole('button', { name: /^Night Bar/ })).toBeVisible();
  });

  it('reverts an import from its recovery backup', async () => {
    await importFixture();
    await app.answerDialog('OK');
    await pressButton('Settings');

    await pressButton('Restore from recovery backup of Jan 5, 2027, 10:00');
    await app.answerDialog('Replace');

    expect(listProjects(database)).toMatchObject([{ name: 'Cafe' }]);
  });

  it('refuses a damaged backup before asking', async () => {
    await app.backupStore.writeFile('backup-20261201-0900.json', '{"schemaVer');

    await pressButton('Restore from backup of Dec 1, 2026, 09:00');

    expect(app.dialogs.getOpenDialog().title).toBe('This file is not a valid backup');
  });
});
