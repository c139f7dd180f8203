import {
  editExport,
  importBackupText,
  parseBackupText,
  readBackupTables,
  VERSION_1_EXPORT,
} from '../../../test/backup-builders';
import {
  buildTimestamp,
  changeProject,
  createTestDatabase,
  seedProject,
} from '../../../test/builders';
import { getMeta } from '../../database/meta';
import { listProjects } from '../../database/projects';
import { findQuotaCents } from '../../database/quotas';
import { getWeekAt } from '../../database/weeks';
import { createMissingWeeks } from '../create-missing-weeks';
import { importBackup } from './import-backup';
import { serializeBackup } from './serialize-backup';

const FEBRUARY = '2027-02-02T10:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function reimportWithoutWeeks(weekIds) {
  const text = editExport(
    (file) => {
      file.weeks = file.weeks.filter((week) => !weekIds.includes(week.id));
      file.quotas = file.quotas.filter((quota) => !weekIds.includes(quota.weekId));
    },
    serializeBackup(database, buildTimestamp(FEBRUARY)),
  );
  importBackupText(database, text, FEBRUARY);
}

it('replaces the existing projects', () => {
  seedProject(database);

  importBackupText(database, VERSION_1_EXPORT);

  expect(listProjects(database)).toMatchObject([{ name: 'Harbour Café' }, { name: 'Night Bar' }]);
});

it('creates the current week for an old backup', () => {
  importBackupText(database, VERSION_1_EXPORT, FEBRUARY);

  expect(getWeekAt(database, 1, FEBRUARY)).toMatchObject({
    startsAt: '2027-02-01T00:00:00',
    setupDone: false,
  });
});

it("fills missing weeks with the previous week's quotas", () => {
  const { projectId, statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
  createMissingWeeks(database, FEBRUARY);

  reimportWithoutWeeks([2, 3]);

  const week = getWeekAt(database, projectId, '2027-01-20T10:00:00');
  expect(week).toMatchObject({ startsAt: '2027-01-18T00:00:00', setupDone: true });
  expect(findQuotaCents(database, week.id, statId)).toBe(10_00);
});

it('fills a missing transition week', () => {
  const { projectId } = seedProject(database);
  changeProject(database, projectId, '2027-01-12T10:00:00', () => ({
    weekStartDay: 4,
    weekStartHour: 14,
  }));
  createMissingWeeks(database, FEBRUARY);

  reimportWithoutWeeks([3]);

  expect(getWeekAt(database, projectId, '2027-01-18T00:00:00').endsAt).toBe('2027-01-21T14:00:00');
});

it.each(['2000-01-01T00:00:00', '2099-12-31T23:59:59'])(
  'imports the week that contains %s',
  (now) => {
    seedProject(database, { createdAt: now });
    const expected = readBackupTables(database);

    importBackupText(database, serializeBackup(database, buildTimestamp(now)), now);

    expect(readBackupTables(database)).toEqual(expected);
  },
);

it.each([
  ['export', '2027-01-05T10:00:00.000Z'],
  ['stored', null],
])('after importing a backup from source %s, the last export is %s', (source, expected) => {
  importBackup(database, parseBackupText(VERSION_1_EXPORT), source, FEBRUARY);

  expect(getMeta(database).lastExportAt).toBe(expected);
});
