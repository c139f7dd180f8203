import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { createMissingWeeks } from './create-missing-weeks';
import { loadDashboard } from './load-dashboard';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database));
  seedEntry(database, statId, 5_00, '2027-01-04T10:00:00');
});

function loadComparison(now) {
  createMissingWeeks(database, now);
  return loadDashboard(database, projectId, now).statReports[0].lastWeek;
}

it('shows the week that contains now rather than the newest week', () => {
  createMissingWeeks(database, '2027-01-11T09:00:00');

  expect(loadDashboard(database, projectId, '2027-01-10T17:00:00').statReports[0].totalCents).toBe(
    5_00,
  );
});

it('makes no comparison with a week without entries', () => {
  expect(loadComparison('2027-01-19T10:00:00')).toBeNull();
});

it('makes no comparison with a week that started on another weekday', () => {
  changeProject(database, projectId, '2027-01-05T10:00:00', () => ({ weekStartDay: 4 }));
  seedEntry(database, statId, 5_00, '2027-01-11T10:00:00');

  expect(loadComparison('2027-01-15T10:00:00')).toBeNull();
});
