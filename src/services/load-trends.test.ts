import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { addDays } from '../domain/local-date-time';
import { createMissingWeeks } from './create-missing-weeks';
import { loadTrends } from './load-trends';

const FIRST_TUESDAY = '2027-01-05T10:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Logs one total per week against a quota of 10. Null is a gap; the last week is current. */
function loadTrend(weeklyTotals, { quotaKind = 'minimum', weekCount = null } = {}) {
  const { projectId, statId } = seedProject(database, {
    stats: [{ quotaKind, quotaCents: 10_00 }],
  });
  const tuesdays = weeklyTotals.map((_, index) => addDays(FIRST_TUESDAY, 7 * index));
  createMissingWeeks(database, tuesdays.at(-1));
  weeklyTotals.forEach((total, index) => {
    if (total !== null) seedEntry(database, statId, total * 100, tuesdays[index]);
  });
  return loadTrends(database, projectId, weekCount, tuesdays.at(-1)).statTrends[0];
}

it('counts the unfinished week in no figure', () => {
  expect(loadTrend([12, 500])).toMatchObject({
    averageCents: 12_00,
    bestCents: 12_00,
    hitCount: 1,
    judgedCount: 1,
    streakWeekCount: 1,
  });
});

it('averages the last 4 weeks with entries', () => {
  expect(loadTrend([100, 10, 20, null, 30, 40, 0]).averageCents).toBe(25_00);
});

it('does not judge a week without entries', () => {
  expect(loadTrend([10, null, 9, 0])).toMatchObject({ hitCount: 1, judgedCount: 2 });
});

it('ends a streak at a miss', () => {
  expect(loadTrend([10, 9, 10, 0]).streakWeekCount).toBe(1);
});

it('continues a streak over a gap', () => {
  expect(loadTrend([10, null, 11, 0]).streakWeekCount).toBe(2);
});

it('follows a streak beyond the period', () => {
  expect(loadTrend([9, ...Array(120).fill(10), 0], { weekCount: 13 }).streakWeekCount).toBe(120);
});

it('limits the best week to the period', () => {
  expect(loadTrend([99, 20, 30, 0], { weekCount: 3 }).bestCents).toBe(30_00);
});

it("compares the period's first week with the week before it", () => {
  const { points } = loadTrend([99, 20, 30, 5], { weekCount: 3 });

  expect(points.map((point) => point.changeCents)).toEqual([-79_00, 10_00, -25_00]);
});

it('takes the lowest week as the best for a maximum', () => {
  expect(loadTrend([7, 3, 12, 0], { quotaKind: 'maximum' }).bestCents).toBe(3_00);
});

it('gives a stat the total 0 in a week where only another stat has entries', () => {
  const { projectId, statId } = seedProject(database, { stats: [{}, { name: 'Calls' }] });
  seedEntry(database, statId, 5_00, FIRST_TUESDAY);

  const [, calls] = loadTrends(database, projectId, null, FIRST_TUESDAY).statTrends;

  expect(calls.points[0].result.totalCents).toBe(0);
});

describe('after a first week with 50 of at most 60', () => {
  const SECOND_TUESDAY = '2027-01-12T10:00:00';
  const THIRD_TUESDAY = '2027-01-19T10:00:00';
  let projectId;
  let statId;

  beforeEach(() => {
    ({ projectId, statId } = seedProject(database, {
      stats: [{ quotaKind: 'maximum', quotaCents: 60_00 }],
    }));
    seedEntry(database, statId, 50_00, FIRST_TUESDAY);
  });

  function changeStats(getStats) {
    changeProject(database, projectId, SECOND_TUESDAY, ({ stats }) => ({
      stats: getStats(stats[0]),
    }));
  }

  function loadNewestTrend() {
    createMissingWeeks(database, THIRD_TUESDAY);
    return loadTrends(database, projectId, null, THIRD_TUESDAY).statTrends.at(-1);
  }

  it.each(['averageCents', 'bestCents'])('leaves a short transition week out of %s', (figure) => {
    changeProject(database, projectId, FIRST_TUESDAY, () => ({ weekStartDay: 4 }));
    seedEntry(database, statId, 2_00, SECOND_TUESDAY);

    expect(loadNewestTrend()[figure]).toBe(50_00);
  });

  it.each(['averageCents', 'bestCents'])(
    "leaves the weeks before a stat's first use out of %s",
    (figure) => {
      changeStats((stat) => [stat, { ...stat, statId: null }]);
      seedEntry(database, statId + 1, 100_00, SECOND_TUESDAY);

      expect(loadNewestTrend()[figure]).toBe(100_00);
    },
  );

  it('ends the streak at a week without a quota', () => {
    changeStats((stat) => [{ ...stat, quotaCents: null }]);
    seedEntry(database, statId, 2_00, SECOND_TUESDAY);

    expect(loadNewestTrend().streakWeekCount).toBe(0);
  });

  it('averages an archived stat only over weeks where it has entries', () => {
    changeStats((stat) => [
      { ...stat, archived: true },
      { ...stat, statId: null },
    ]);
    seedEntry(database, statId + 1, 1_00, SECOND_TUESDAY);

    expect(loadNewestTrend().averageCents).toBe(50_00);
  });

  it('has no current streak once the stat is archived', () => {
    changeStats((stat) => [{ ...stat, archived: true }]);

    expect(loadNewestTrend().streakWeekCount).toBe(0);
  });
});
