import { screen } from '@testing-library/react-native';
import { VERSION_1_EXPORT } from '../../../test/backup-builders';
import { createTestDatabase, seedProject } from '../../../test/builders';
import { createFakeBackupStore } from '../../../test/fakes/fake-backup-store';
import { pressButton, renderApp } from '../../../test/render-app';

const BANNER_TEXT = 'Automatic backup failed';

let backupStore;
let app;

describe('after a launch with full storage', () => {
  beforeEach(async () => {
    const database = await createTestDatabase();
    seedProject(database);
    backupStore = createFakeBackupStore();
    backupStore.setIsFull(true);
    app = await renderApp(database, '2027-01-05T10:00:00', { backupStore });
  });

  it('shows the banner', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(BANNER_TEXT);
  });

  it('leaves no partial file', () => {
    expect(backupStore.listFileNames()).toEqual([]);
  });

  it('retries on the next open', async () => {
    backupStore.setIsFull(false);

    await app.resumeAt('2027-01-05T11:00:00');

    expect(backupStore.listFileNames()).toEqual(['backup-20270105-1100.json']);
  });

  it('hides the banner after a successful Retry', async () => {
    backupStore.setIsFull(false);

    await pressButton('Retry backup');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('names the cause after a failed Retry', async () => {
    await pressButton('Retry backup');

    expect(app.dialogs.getOpenDialog().message).toContain('storage is full');
  });

  it('waits for an import when the picker returns to the foreground', async () => {
    backupStore.setIsFull(false);
    await pressButton('Settings');
    await pressButton('Import from file');

    await app.resumeAt('2027-01-05T11:00:00');
    await app.pickFile(VERSION_1_EXPORT);
    await app.answerDialog('Replace');

    expect(backupStore.readText('backup-20270105-1100.json')).toContain('Night Bar');
  });
});
