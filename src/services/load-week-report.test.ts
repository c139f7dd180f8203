import { createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { getStat } from '../database/stats';
import { findWeek } from '../database/weeks';
import { loadWeekReport } from './load-week-report';

let database;
let weekId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ weekId, statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] }));
  seedEntry(database, statId, 2_00, '2027-01-04T10:00:00');
});

function loadReport(now) {
  return loadWeekReport(database, findWeek(database, weekId), [getStat(database, statId)], now)
    .statReports[0];
}

it('has a point at the start, at the end of each finished slot and at now', () => {
  seedEntry(database, statId, 1_00, '2027-01-05T00:00:00');

  expect(loadReport('2027-01-05T10:00:00').cumulativePoints).toEqual([
    { at: '2027-01-04T00:00:00', totalCents: 0 },
    { at: '2027-01-05T00:00:00', totalCents: 2_00 },
    { at: '2027-01-05T10:00:59', totalCents: 3_00 },
  ]);
});

it('continues the line past now up to an entry dated later', () => {
  seedEntry(database, statId, 5_00, '2027-01-05T18:00:00');

  expect(loadReport('2027-01-04T12:00:00').cumulativePoints.slice(1)).toEqual([
    { at: '2027-01-04T12:00:59', totalCents: 2_00 },
    { at: '2027-01-05T00:00:00', totalCents: 2_00 },
    { at: '2027-01-05T18:00:00', totalCents: 7_00 },
  ]);
});

it('includes an entry from later in the current minute in the point at now', () => {
  seedEntry(database, statId, 1_00, '2027-01-04T12:00:40');

  expect(loadReport('2027-01-04T12:00:00').cumulativePoints.slice(1)).toEqual([
    { at: '2027-01-04T12:00:59', totalCents: 3_00 },
  ]);
});

it("ends the line of a past week at the week's end", () => {
  expect(loadReport('2027-02-01T10:00:00').cumulativePoints.at(-1)).toEqual({
    at: '2027-01-11T00:00:00',
    totalCents: 2_00,
  });
});

it('counts an entry dated later this week at once', () => {
  seedEntry(database, statId, 5_00, '2027-01-08T18:00:00');

  expect(loadReport('2027-01-04T12:00:00').pace).toEqual({
    status: 'ahead',
    differenceCents: 5_00,
  });
});

it('has no pace for a past week', () => {
  expect(loadReport('2027-01-11T00:00:00').pace).toBeNull();
});
