// Each fixture is a file as its schema version wrote it. Never regenerate one.
import { readFileSync } from 'node:fs';
import { createSqlJsDatabase, openSqlJsConnection } from '../../dev/sql-js-database';
import { connectDatabase } from '../../src/services/connect-database';
import { loadDashboard } from '../../src/services/load-dashboard';
import { importBackupText, readBackupTables, VERSION_1_EXPORT } from '../backup-builders';
import { createTestDatabase } from '../builders';

async function openVersion1Database() {
  const connection = await openSqlJsConnection(readFileSync('test/fixtures/version-1.db'));
  return connectDatabase(() => createSqlJsDatabase(connection));
}

async function importVersion1Export() {
  const database = await createTestDatabase();
  importBackupText(database, VERSION_1_EXPORT);
  return database;
}

describe.each([
  ['database', openVersion1Database],
  ['export', importVersion1Export],
])('the version 1 %s', (_name, openFixture) => {
  it('keeps every row and field', async () => {
    const { projects, stats, weeks, quotas, entries } = JSON.parse(VERSION_1_EXPORT);

    expect(readBackupTables(await openFixture())).toMatchObject({
      projects,
      stats,
      weeks,
      quotas,
      entries,
    });
  });

  it('fills the dashboard, including the optional fields', async () => {
    expect(loadDashboard(await openFixture(), 1, '2027-01-05T10:00:00')).toMatchObject({
      project: { currencyCode: 'EUR', weekendDays: [0, 6] },
      week: { weekendDays: [0, 5, 6] },
      statReports: [
        { stat: { quotaKind: 'minimum' }, totalCents: 290_29, quotaCents: 1000_00 },
        { stat: { quotaKind: 'maximum' }, totalCents: 1_00, quotaCents: 10_00 },
      ],
    });
  });
});

it('migrates the version 1 database to the schema of a fresh install', async () => {
  const readSchema = (database) =>
    database.getAll('SELECT sql FROM sqlite_schema ORDER BY name', []);

  expect(readSchema(await openVersion1Database())).toEqual(readSchema(await createTestDatabase()));
});
