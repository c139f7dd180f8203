import { Directory, File, Paths } from 'expo-file-system';
import type { Database } from '../../database/database';
import { getUnusedFileName } from '../../domain/file-name';
import { DATABASE_NAME, openPhoneDatabase } from './open-phone-database';

const REPLACEMENT_NAME = 'replacement.db';

/** SQLite finds a journal by its name, and would replay one that is left into the next database. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** expo-sqlite's default directory on both platforms. */
const directory = new Directory(Paths.document, 'SQLite');

interface Rename {
  fileName: string;
  newFileName: string;
}

export function replacePhoneDatabase(fillDatabase: (database: Database) => void): void {
  createReplacement(fillDatabase);

  const damagedName = getUnusedFileName(
    { baseName: 'damaged', extension: 'db' },
    directory.list().map((item) => item.name),
  );
  renameAllFiles([
    ...listExistingSuffixes(DATABASE_NAME).map((suffix) => ({
      fileName: DATABASE_NAME + suffix,
      newFileName: damagedName + suffix,
    })),
    { fileName: REPLACEMENT_NAME, newFileName: DATABASE_NAME },
  ]);
}

function createReplacement(fillDatabase: (database: Database) => void): void {
  // These exist only after a failed attempt.
  for (const suffix of listExistingSuffixes(REPLACEMENT_NAME)) {
    new File(directory, REPLACEMENT_NAME + suffix).delete();
  }

  const database = openPhoneDatabase(REPLACEMENT_NAME);
  try {
    fillDatabase(database);
  } finally {
    database.close();
  }
}

function listExistingSuffixes(databaseName: string): string[] {
  return FILE_SUFFIXES.filter((suffix) => new File(directory, databaseName + suffix).exists);
}

/** If one rename fails, the earlier ones are reverted. */
function renameAllFiles(renames: Rename[]): void {
  const completedRenames: Rename[] = [];
  try {
    for (const rename of renames) {
      new File(directory, rename.fileName).rename(rename.newFileName);
      completedRenames.unshift(rename);
    }
  } catch (error) {
    for (const rename of completedRenames) {
      new File(directory, rename.newFileName).rename(rename.fileName);
    }
    throw error;
  }
}
