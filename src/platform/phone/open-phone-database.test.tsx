import { openDatabaseSync } from 'expo-sqlite';
import { createSqlJsDatabase, openSqlJsConnection } from '../../../dev/sql-js-database';
import { seedEntry, seedProject } from '../../../test/builders';
import { connectDatabase } from '../../services/connect-database';
import { loadDashboard } from '../../services/load-dashboard';
import { openPhoneDatabase } from './open-phone-database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const MONDAY = '2027-01-04T10:00:00';

let closeSync;

beforeEach(async () => {
  const { execute, run, getAll } = createSqlJsDatabase(await openSqlJsConnection());
  closeSync = jest.fn();
  openDatabaseSync.mockReturnValue({
    execSync: execute,
    runSync: run,
    getAllSync: getAll,
    closeSync,
  });
});

it('opens weekly-stats.db', () => {
  openPhoneDatabase();

  expect(openDatabaseSync.mock.lastCall[0]).toBe('weekly-stats.db');
});

it("runs the app's services through expo-sqlite's synchronous methods", () => {
  const database = connectDatabase(openPhoneDatabase);
  const { projectId, statId } = seedProject(database);

  seedEntry(database, statId, 7_00, MONDAY);

  expect(loadDashboard(database, projectId, MONDAY).statReports[0].totalCents).toBe(7_00);
});

it('closes the connection', () => {
  openPhoneDatabase().close();

  expect(closeSync).toHaveBeenCalledTimes(1);
});
