import { buildStoredBackups, parseBackupText } from '../../../test/backup-builders';
import { buildTimestamp, createTestDatabase, seedProject } from '../../../test/builders';
import { createFakeBackupStore } from '../../../test/fakes/fake-backup-store';
import { runAutomaticBackup, shouldRunAutomaticBackup } from './run-automatic-backup';

const TUESDAY = buildTimestamp('2027-01-05T23:30:00');
const NEW_FILE_NAME = 'backup-20270105-2330.json';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  seedProject(database);
});

async function runBackup(initialFiles = {}, now = TUESDAY) {
  const backupStore = createFakeBackupStore(initialFiles);
  await runAutomaticBackup(database, backupStore, now);
  return backupStore;
}

it('writes the data to a file named for the local time', async () => {
  const backupStore = await runBackup();

  expect(parseBackupText(backupStore.readText(NEW_FILE_NAME)).projects).toMatchObject([
    { name: 'Cafe' },
  ]);
});

it('is not due without a project', async () => {
  expect(shouldRunAutomaticBackup(await createTestDatabase(), TUESDAY)).toBe(false);
});

it.each([
  ['2027-01-12T23:29:59', false],
  ['2027-01-12T23:30:00', true],
  ['2027-01-04T10:00:00', true],
  ['2100-01-01T00:00:00', false],
])('after a backup on 5 January at 23:30, being due at %s is %s', async (now, expected) => {
  await runBackup();

  expect(shouldRunAutomaticBackup(database, buildTimestamp(now))).toBe(expected);
});

it('never overwrites a backup of the same minute', async () => {
  const backupStore = await runBackup({ [NEW_FILE_NAME]: '' });

  expect(backupStore.listFileNames()).toEqual(['backup-20270105-2330-2.json', NEW_FILE_NAME]);
});

it('keeps the new backup when 8 others are dated later', async () => {
  const backupStore = await runBackup(
    buildStoredBackups('backup', 8),
    buildTimestamp('2020-01-01T10:00:00'),
  );

  expect(backupStore.listFileNames()).toContain('backup-20200101-1000.json');
});

it.each(['recovery-20200101-0900.json', 'backup-20201399-0900.json', 'backup-notes.json'])(
  'does not prune %s',
  async (fileName) => {
    const backupStore = await runBackup({ ...buildStoredBackups('backup', 8), [fileName]: '' });

    expect(backupStore.listFileNames()).toContain(fileName);
  },
);

it('discards a file that reads back differently', async () => {
  const backupStore = createFakeBackupStore();
  const writeFile = (fileName, text) => backupStore.writeFile(fileName, text.slice(0, -1));

  await expect(
    runAutomaticBackup(database, { ...backupStore, writeFile }, TUESDAY),
  ).rejects.toThrow('differs');
  expect(backupStore.listFileNames()).toEqual([]);
});
