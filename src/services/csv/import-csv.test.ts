import { parseBackupText } from '../../../test/backup-builders';
import {
  buildTimestamp,
  changeProject,
  createTestDatabase,
  seedEntry,
  seedProject,
} from '../../../test/builders';
import {
  importCsvText,
  listStoredAmounts,
  listWeeklyTotals,
  previewCsvText,
} from '../../../test/csv';
import { listWeeks } from '../../database/weeks';
import { fromEpochDay, toEpochDay } from '../../domain/epoch-time';
import { serializeBackup } from '../backup/serialize-backup';
import { createMissingWeeks } from '../create-missing-weeks';
import { loadDashboard } from '../load-dashboard';
import { loadStatDetail } from '../load-stat-detail';

const NOW = '2027-01-05T16:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('with a week that starts on Monday at 15:00', () => {
  let projectId;
  let statId;

  beforeEach(() => {
    ({ projectId, statId } = seedProject(database, { weekStartHour: 15, createdAt: NOW }));
  });

  it.each([
    ['2027-01-04', '2027-01-04T15:00:00'],
    ['2027-01-04 15:00', '2027-01-04T15:00:00'],
    ['2027-01-04 14:59', '2027-01-03T15:00:00'],
    ['2024-02-29 01:00', '2024-02-28T15:00:00'],
    ['2027-01-11 14:59', '2027-01-10T15:00:00'],
  ])('stores a row dated %s in the slot from %s', (date, at) => {
    importCsvText(database, projectId, `Date,Sales\n${date},5`, NOW);

    expect(listStoredAmounts(database, statId)).toEqual([[at, '5.00']]);
  });

  it('skips a row dated next Monday', () => {
    const preview = previewCsvText(database, projectId, 'Date,Sales\n2027-01-11,5', NOW);

    expect(preview.skippedRows).toEqual([{ rowNumber: 2, reason: 'Is dated after this week' }]);
  });

  it('creates no week for a preview', () => {
    previewCsvText(database, projectId, 'Date,Sales\n2024-02-29,5', NOW);

    expect(listWeeks(database, projectId)).toHaveLength(1);
  });
});

it.each([
  ['2027-01-11', '2027-01-11T00:00:00'],
  ['2027-01-12 13:59', '2027-01-11T00:00:00'],
  ['2027-01-12', '2027-01-12T14:00:00'],
  ['2027-01-14', '2027-01-14T14:00:00'],
])('stores a row dated %s at %s around a transition week', (date, at) => {
  const { projectId, statId } = seedProject(database, { createdAt: '2026-12-28T09:00:00' });
  changeProject(database, projectId, NOW, () => ({ weekStartDay: 4, weekStartHour: 14 }));
  createMissingWeeks(database, '2027-01-15T10:00:00');

  importCsvText(database, projectId, `Date,Sales\n${date},5`, '2027-01-15T10:00:00');

  expect(listStoredAmounts(database, statId)).toEqual([[at, '5.00']]);
});

describe('where a day has entries', () => {
  const TEXT = 'Date,Sales,Orders\n2027-01-04,10,1\n2027-01-05,20,';
  let projectId;
  let statIds;

  beforeEach(() => {
    ({ projectId, statIds } = seedProject(database, { stats: [{}, { name: 'Orders' }] }));
    seedEntry(database, statIds[0], 7_00, '2027-01-04T10:00:00');
    seedEntry(database, statIds[1], 3_00, '2027-01-05T10:00:00');
  });

  it('previews both totals for each stat', () => {
    expect(previewCsvText(database, projectId, TEXT, NOW).statPreviews).toMatchObject([
      { totalCents: 30_00, overlap: { periodCount: 1, storedCents: 7_00, fileCents: 10_00 } },
      { totalCents: 1_00, overlap: null },
    ]);
  });

  it.each([
    ['keep', ['7.00', '20.00']],
    ['replace', ['10.00', '20.00']],
    ['add', ['10.00', '7.00', '20.00']],
  ])('leaves the choice %s with %j', (overlapChoice, amounts) => {
    importCsvText(database, projectId, TEXT, NOW, overlapChoice);

    expect(listStoredAmounts(database, statIds[0]).map(([, amount]) => amount)).toEqual(amounts);
  });

  it('does not replace entries with a blank cell', () => {
    importCsvText(database, projectId, TEXT, NOW, 'replace');

    expect(listStoredAmounts(database, statIds[1])).toContainEqual(['2027-01-05T10:00:00', '3.00']);
  });

  it('adds nothing on a second import', () => {
    importCsvText(database, projectId, TEXT, NOW);

    expect(importCsvText(database, projectId, TEXT, NOW)).toBe(0);
  });

  it('replaces a whole week with a row that stands for it', () => {
    importCsvText(database, projectId, 'Week ending,Sales\n2027-01-10,50', NOW, 'replace');

    expect(listStoredAmounts(database, statIds[0])).toEqual([['2027-01-10T00:00:00', '50.00']]);
  });

  it('restores replaced entries if a later stat fails', () => {
    database.execute(
      `CREATE TRIGGER fail BEFORE INSERT ON entries WHEN new.stat_id = ${statIds[1]}
       BEGIN SELECT RAISE(FAIL, 'injected failure'); END`,
    );

    expect(() => importCsvText(database, projectId, TEXT, NOW, 'replace')).toThrow(
      'injected failure',
    );
    expect(listStoredAmounts(database, statIds[0])).toEqual([['2027-01-04T10:00:00', '7.00']]);
  });
});

it('stores the earliest date and the largest amount so that a backup can be read', () => {
  const { projectId } = seedProject(database);
  importCsvText(database, projectId, 'Date,Sales\n2000-01-01,-1000000000', NOW);

  const backup = parseBackupText(serializeBackup(database, buildTimestamp(NOW)), NOW);

  expect(backup.entries).toMatchObject([{ at: '2000-01-01T00:00:00', amount: '-1000000000.00' }]);
});

it('refuses amounts whose absolute sum a backup could not hold', () => {
  const now = '2028-01-03T10:00:00';
  const { projectId } = seedProject(database, { createdAt: now });
  const rows = Array.from(
    { length: 10_001 },
    (_, index) => `${fromEpochDay(toEpochDay(now) - index)},-1000000000`,
  );

  expect(() => importCsvText(database, projectId, `Date,Sales\n${rows.join('\n')}`, now)).toThrow(
    'stat_volume_limit',
  );
});

describe.each(['Week start', 'Date'])('weekly totals under the header "%s"', (header) => {
  let projectId;
  let statId;

  beforeEach(() => {
    ({ projectId, statId } = seedProject(database));
    importCsvText(database, projectId, `${header},Sales\n2026-12-21,5000\n2026-12-28,5000`, NOW);
  });

  it('are not compared day by day', () => {
    expect(loadDashboard(database, projectId, NOW).statReports[0].lastWeek).toBeNull();
  });

  it('give no weekday averages to project from', () => {
    expect(loadStatDetail(database, statId, NOW).outlook.projectionCents).toBeNull();
  });
});

it('puts a "Week ending" date on the start weekday in the week that ends then', () => {
  const { projectId, statId } = seedProject(database, { weekStartDay: 4, weekStartHour: 14 });

  importCsvText(database, projectId, 'Week ending,Sales\n2026-12-24,1\n2027-01-07,2', NOW);

  expect(listWeeklyTotals(database, statId)).toEqual([
    { startsAt: '2026-12-17T14:00:00', totalCents: 1_00 },
    { startsAt: '2026-12-31T14:00:00', totalCents: 2_00 },
  ]);
});

it.each(['Weekend date', 'Week day'])(
  'replaces only single days under the header "%s"',
  (header) => {
    const { projectId, statId } = seedProject(database);
    seedEntry(database, statId, 5_00, '2027-01-04T10:00:00');

    importCsvText(database, projectId, `${header},Sales\n2027-01-09,1`, NOW, 'replace');

    expect(listWeeklyTotals(database, statId)).toMatchObject([{ totalCents: 6_00 }]);
  },
);
