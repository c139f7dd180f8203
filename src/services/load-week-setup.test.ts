import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { createMissingWeeks } from './create-missing-weeks';
import { loadWeekSetup } from './load-week-setup';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 100_00 }] }));
});

function loadStatSetup(now) {
  createMissingWeeks(database, now);
  return loadWeekSetup(database, now).statSetups[0];
}

function changeQuota(now, quotaCents) {
  changeProject(database, projectId, now, ({ stats }) => ({
    stats: [{ ...stats[0], quotaCents }],
  }));
}

describe('after a wrong past date', () => {
  it('keeps the quota of the first week', () => {
    createMissingWeeks(database, '2026-06-01T10:00:00');

    expect(loadStatSetup(TUESDAY).quotaCents).toBe(100_00);
  });

  it('keeps the quota of a later week that has entries', () => {
    changeQuota('2027-01-12T10:00:00', 150_00);
    seedEntry(database, statId, 1_00, '2027-01-12T10:00:00');
    createMissingWeeks(database, '2026-06-01T10:00:00');

    expect(loadStatSetup('2027-01-12T11:00:00').quotaCents).toBe(150_00);
  });
});

it.each(['2027-01-12T10:00:00', '2027-01-26T10:00:00'])(
  'prefills the latest quota on %s, in a week that a wrong future date created',
  (now) => {
    createMissingWeeks(database, '2027-03-01T10:00:00');
    changeQuota(TUESDAY, 200_00);

    expect(loadStatSetup(now).quotaCents).toBe(200_00);
  },
);

it("does not suggest a short week's total as a quota", () => {
  seedEntry(database, statId, 1_00, TUESDAY);
  changeProject(database, projectId, TUESDAY, () => ({ weekStartDay: 4 }));
  seedEntry(database, statId, 60_00, '2027-01-12T10:00:00');

  expect(loadStatSetup('2027-01-15T10:00:00').lastWeekSuggestionCents).toBeNull();
});
