import { buildTimestamp, createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { removeProject } from '../write-projects';
import { deferExportReminder, loadExportReminder, recordExport } from './export-reminder';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database));
  seedEntry(database, statId, 1_00, '2027-01-01T10:00:00');
});

function isReminderDue(now) {
  return loadExportReminder(database, buildTimestamp(now)).isDue;
}

it('reminds 30 days after the first entry', () => {
  expect(['2027-01-31T09:59:00', '2027-01-31T10:00:00'].map(isReminderDue)).toEqual([false, true]);
});

it('does not remind while the last export holds every entry', () => {
  recordExport(database, buildTimestamp('2027-01-02T10:00:00'));

  expect(isReminderDue('2027-12-01T10:00:00')).toBe(false);
});

it('reminds 30 days after the first entry that follows an export', () => {
  recordExport(database, buildTimestamp('2027-01-02T10:00:00'));
  seedEntry(database, statId, 1_00, '2027-01-20T10:00:00');

  expect(['2027-02-18T10:00:00', '2027-02-19T10:00:00'].map(isReminderDue)).toEqual([false, true]);
});

it('reminds again 30 days after a deferral', () => {
  deferExportReminder(database, buildTimestamp('2027-02-01T10:00:00'));

  expect(['2027-03-02T10:00:00', '2027-03-03T10:00:00'].map(isReminderDue)).toEqual([false, true]);
});

it('reminds of an entry that reuses the id of an exported one', () => {
  recordExport(database, buildTimestamp('2027-01-02T10:00:00'));
  removeProject(database, projectId);
  seedEntry(database, seedProject(database).statId, 1_00, '2027-01-05T10:00:00');

  expect(isReminderDue('2027-03-01T10:00:00')).toBe(true);
});
