import { createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { findEntry } from '../database/entries';
import { findQuotaCents } from '../database/quotas';
import { findWeek, listWeeks } from '../database/weeks';
import { editEntry, removeEntries } from './write-entries';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] }));
});

it('creates weeks backwards, with setup done, for an entry before the first week', () => {
  seedEntry(database, statId, 1_00, '2026-12-21T00:00:00');

  expect(listWeeks(database, projectId)).toMatchObject([
    { startsAt: '2026-12-21T00:00:00', setupDone: true },
    { startsAt: '2026-12-28T00:00:00', setupDone: true },
    { startsAt: '2027-01-04T00:00:00', setupDone: true },
  ]);
});

it('gives a week created backwards no quota', () => {
  const { weekId } = seedEntry(database, statId, 1_00, '2026-12-30T10:00:00');

  expect(findQuotaCents(database, weekId, statId)).toBeNull();
});

it('moves an edited entry to the week of its new time', () => {
  const entry = seedEntry(database, statId, 1_00, '2027-01-04T10:00:00');

  editEntry(database, entry.id, { ...entry, at: '2027-01-03T23:59:59' });

  expect(findWeek(database, findEntry(database, entry.id).weekId).startsAt).toBe(
    '2026-12-28T00:00:00',
  );
});

describe('when the absolute amounts of a stat sum to 10^13', () => {
  const MONDAY = '2027-01-04T10:00:00';
  let entry;

  beforeEach(() => {
    entry = seedEntry(database, statId, -1_000_000_000_00, MONDAY);
    database.execute(`
      WITH RECURSIVE copies (number) AS (SELECT 1 UNION SELECT number + 1 FROM copies LIMIT 9999)
      INSERT INTO entries (stat_id, week_id, amount, at, note, created_at)
      SELECT stat_id, week_id, amount, at, note, created_at FROM entries, copies`);
  });

  it('rejects one cent more, which would make the backup unimportable', () => {
    expect(() => seedEntry(database, statId, 1, MONDAY)).toThrow('stat_volume_limit');
  });

  it('accepts what an edit has freed', () => {
    editEntry(database, entry.id, { ...entry, amountCents: 999_999_999_00 });

    expect(seedEntry(database, statId, 1_00, MONDAY).amountCents).toBe(1_00);
  });

  it('accepts what a deletion has freed', () => {
    removeEntries(database, [entry]);

    expect(seedEntry(database, statId, 1_00, MONDAY).amountCents).toBe(1_00);
  });
});
