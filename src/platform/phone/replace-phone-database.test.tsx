import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { failEachOperation } from '../../../test/fail-each-operation';
import { replacePhoneDatabase } from './replace-phone-database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const OLD_FILES = { 'weekly-stats.db': 'old', 'weekly-stats.db-journal': 'old journal' };
const directory = new Directory(Paths.document, 'SQLite');

beforeEach(() => {
  directory.create();
  for (const [name, text] of Object.entries(OLD_FILES)) new File(directory, name).writeSync(text);
  // A connection that appends each statement to its file.
  openDatabaseSync.mockImplementation((fileName) => ({
    execSync: (sql) => new File(directory, fileName).writeSync(sql, { append: true }),
    closeSync() {},
  }));
});

afterEach(() => directory.delete());

function readFiles() {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

it('renames the damaged database with its journal', () => {
  replacePhoneDatabase((database) => database.execute('new'));

  expect(readFiles()).toEqual({
    'weekly-stats.db': 'new',
    'damaged.db': 'old',
    'damaged.db-journal': 'old journal',
  });
});

it('keeps a database that was damaged earlier', () => {
  replacePhoneDatabase((database) => database.execute('second'));
  replacePhoneDatabase((database) => database.execute('third'));

  expect(readFiles()).toMatchObject({ 'damaged.db': 'old', 'damaged-2.db': 'second' });
});

it('leaves the database in place whichever write or rename fails', async () => {
  await failEachOperation(async (addFault) => {
    const { renameFile } = addFault({
      renameFile: (file, name) => file.moveSync(new File(directory, name)),
    });
    jest.spyOn(File.prototype, 'rename').mockImplementation(function (name) {
      renameFile(this, name);
    });

    try {
      replacePhoneDatabase((database) => addFault(database).execute('new'));
      return true;
    } catch {
      expect(readFiles()).toMatchObject(OLD_FILES);
      return false;
    }
  });

  expect(readFiles()['weekly-stats.db']).toBe('new');
});
