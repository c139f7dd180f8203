import { readFileSync } from 'node:fs';
import { createSqlJsDatabase, openSqlJsConnection } from '../../dev/sql-js-database';
import { initializeDatabase } from '../../src/database/initialize-database';
import { MIGRATIONS } from '../../src/database/migrations';
import { importBackup } from '../../src/services/backup/import-backup';
import { pickBackup, readStoredBackup } from '../../src/services/backup/read-backup';
import { listAllBackupFiles } from '../../src/services/backup/recover-database';
import {
  runAutomaticBackup,
  shouldRunAutomaticBackup,
} from '../../src/services/backup/run-automatic-backup';
import { runWithRecoveryBackup } from '../../src/services/backup/run-with-recovery-backup';
import { serializeBackup } from '../../src/services/backup/serialize-backup';
import {
  buildStoredBackups,
  editExport,
  importBackupText,
  parseBackupText,
  readBackupTables,
  VERSION_1_EXPORT,
} from '../backup-builders';
import { buildTimestamp, createTestDatabase, seedEntry, seedProject } from '../builders';
import { failEachOperation } from '../fail-each-operation';
import { createFakeBackupStore } from '../fakes/fake-backup-store';
import { buildPickedFile } from '../fakes/fake-file-picker';

const NOW = buildTimestamp('2027-01-12T10:00:00');
const READ_OPTIONS = { currencyCode: 'USD', now: NOW.local };
const OLD_FILES = { ...buildStoredBackups('backup', 8), ...buildStoredBackups('recovery', 3) };

async function createPhoneState() {
  const database = await createTestDatabase();
  seedEntry(database, seedProject(database).statId, 7_00, NOW.local);
  return {
    database,
    backupStore: createFakeBackupStore(OLD_FILES),
    oldTables: readBackupTables(database),
  };
}

/** An earlier backup may be pruned only once the job that replaces it is complete. */
function expectReadableBackups(backupStore, isJobComplete) {
  const fileNames = listAllBackupFiles(backupStore).map((file) => file.fileName);
  for (const text of new Set(fileNames.map(backupStore.readText))) {
    expect(() => parseBackupText(text)).not.toThrow();
  }
  const missingFileNames = Object.keys(OLD_FILES).filter((name) => !fileNames.includes(name));
  expect(missingFileNames.length).toBeLessThanOrEqual(isJobComplete ? 1 : 0);
}

it('loses nothing whichever operation of the automatic backup fails', async () => {
  await failEachOperation(async (addFault) => {
    const { database, backupStore, oldTables } = await createPhoneState();

    await Promise.allSettled([runAutomaticBackup(addFault(database), addFault(backupStore), NOW)]);

    expect(readBackupTables(database)).toEqual(oldTables);
    const isBackedUp = !shouldRunAutomaticBackup(database, NOW);
    expectReadableBackups(backupStore, isBackedUp);
    return isBackedUp;
  });
});

function readPickedFile(_backupStore, addFault) {
  const filePicker = { pickFile: async () => addFault(buildPickedFile(VERSION_1_EXPORT)) };
  return pickBackup(addFault(filePicker), READ_OPTIONS);
}

function readOldestRecoveryBackup(backupStore, addFault) {
  return readStoredBackup(addFault(backupStore), 'recovery-20261201-0900.json', READ_OPTIONS);
}

function replaceData(database, backupStore, backup, source) {
  const options = {
    backupStore,
    now: NOW.local,
    serializeData: () => serializeBackup(database, NOW),
    confirmWithoutBackup: async () => false,
  };
  return runWithRecoveryBackup(options, () => importBackup(database, backup, source, NOW.local));
}

it.each([
  ['an import', 'export', readPickedFile],
  ['a restore', 'stored', readOldestRecoveryBackup],
])(
  'has the data that it reports whichever operation of %s fails',
  async (_name, source, readBackup) => {
    const newDatabase = await createTestDatabase();
    importBackupText(newDatabase, VERSION_1_EXPORT, NOW.local);
    const newTables = readBackupTables(newDatabase);

    await failEachOperation(async (addFault) => {
      const { database, backupStore, oldTables } = await createPhoneState();

      const isReplaced = await readBackup(backupStore, addFault)
        .then((backup) => replaceData(addFault(database), addFault(backupStore), backup, source))
        .catch(() => false);

      expect(readBackupTables(database)).toEqual(isReplaced ? newTables : oldTables);
      expectReadableBackups(backupStore, isReplaced);
      return isReplaced;
    });
  },
);

it('keeps the old data when an import meets a real SQLITE_FULL', async () => {
  const { database, oldTables } = await createPhoneState();
  const text = editExport((file) => {
    file.entries = Array.from({ length: 2_000 }, (_, id) => ({ ...file.entries[0], id }));
  });
  database.execute('PRAGMA max_page_count = 1');

  expect(() => importBackupText(database, text)).toThrow('database or disk is full');
  expect(readBackupTables(database)).toEqual(oldTables);
});

/** Returns `initializeDatabase` as a later app version with one more migration would have it. */
function loadNextVersionInitializer() {
  const migration = "ALTER TABLE entries ADD tag TEXT; UPDATE entries SET note = 'migrated'";
  jest.resetModules();
  jest.doMock('../../src/database/migrations', () => ({ MIGRATIONS: [...MIGRATIONS, migration] }));
  return jest.requireActual('../../src/database/initialize-database').initializeDatabase;
}

function dumpDatabase(database) {
  const tables = database.getAll("SELECT name, sql FROM sqlite_schema WHERE type = 'table'", []);
  const rows = tables.map(({ name }) => database.getAll(`SELECT * FROM ${name}`, []));
  return { tables, rows, version: database.getAll('PRAGMA user_version', []) };
}

it.each([
  ['a new database', undefined, () => initializeDatabase],
  ['a version 1 database', readFileSync('test/fixtures/version-1.db'), loadNextVersionInitializer],
])(
  'leaves %s unchanged whichever operation of its migration fails',
  async (_name, bytes, loadInitializer) => {
    const migrateDatabase = loadInitializer();

    await failEachOperation(async (addFault) => {
      const database = createSqlJsDatabase(
        await openSqlJsConnection(bytes && Uint8Array.from(bytes)),
      );
      const oldContent = dumpDatabase(database);

      try {
        migrateDatabase(addFault(database));
      } catch {
        expect(dumpDatabase(database)).toEqual(oldContent);
        return false;
      }
      expect(dumpDatabase(database).version).not.toEqual(oldContent.version);
      return true;
    });
  },
);
