import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { listWeeks } from '../database/weeks';
import { createMissingWeeks } from './create-missing-weeks';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database));
});

function changeStartToThursday(now) {
  changeProject(database, projectId, now, () => ({ weekStartDay: 4, weekStartHour: 14 }));
}

function listWeekEnds() {
  return listWeeks(database, projectId).map((week) => week.endsAt);
}

describe('a change of week start', () => {
  it('applies at once to a project with one week and no entries', () => {
    changeStartToThursday(TUESDAY);

    expect(listWeeks(database, projectId)).toMatchObject([
      { startsAt: '2026-12-31T14:00:00', endsAt: '2027-01-07T14:00:00' },
    ]);
  });

  it('keeps the current week and inserts one transition week', () => {
    seedEntry(database, statId, 1_00, TUESDAY);
    changeStartToThursday(TUESDAY);

    createMissingWeeks(database, '2027-01-15T10:00:00');

    expect(listWeekEnds()).toEqual([
      '2027-01-11T00:00:00',
      '2027-01-14T14:00:00',
      '2027-01-21T14:00:00',
    ]);
  });

  it('keeps the current week of a project with earlier weeks but no entries', () => {
    changeStartToThursday('2027-01-12T10:00:00');

    expect(listWeekEnds()).toEqual(['2027-01-11T00:00:00', '2027-01-18T00:00:00']);
  });

  it('deletes only the future weeks after the last one with entries', () => {
    createMissingWeeks(database, '2027-02-10T10:00:00');
    seedEntry(database, statId, 1_00, '2027-01-19T10:00:00');

    changeStartToThursday(TUESDAY);

    expect(listWeekEnds()).toEqual([
      '2027-01-11T00:00:00',
      '2027-01-18T00:00:00',
      '2027-01-25T00:00:00',
    ]);
  });
});

it('applies a change of weekend to the current and future weeks only', () => {
  createMissingWeeks(database, '2027-01-19T10:00:00');

  changeProject(database, projectId, '2027-01-12T10:00:00', () => ({ weekendDays: [1] }));

  expect(listWeeks(database, projectId).map((week) => week.weekendDays)).toEqual([
    [0, 6],
    [1],
    [1],
  ]);
});
