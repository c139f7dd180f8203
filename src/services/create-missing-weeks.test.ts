import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { findQuotaCents } from '../database/quotas';
import { listWeeks } from '../database/weeks';
import { createMissingWeeks } from './create-missing-weeks';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 100_00 }] }));
});

function listQuotas(quotaStatId = statId) {
  return listWeeks(database, projectId).map((week) =>
    findQuotaCents(database, week.id, quotaStatId),
  );
}

function listSetupFlags() {
  return listWeeks(database, projectId).map((week) => week.setupDone);
}

it('fills the gap up to now', () => {
  createMissingWeeks(database, '2027-01-20T09:00:00');

  expect(listWeeks(database, projectId).map((week) => week.startsAt)).toEqual([
    '2027-01-04T00:00:00',
    '2027-01-11T00:00:00',
    '2027-01-18T00:00:00',
  ]);
});

it('copies quotas to missed weeks', () => {
  createMissingWeeks(database, '2027-01-20T09:00:00');

  expect(listQuotas()).toEqual([100_00, 100_00, 100_00]);
});

it('asks for setup only in the current week', () => {
  createMissingWeeks(database, '2027-01-20T09:00:00');

  expect(listSetupFlags()).toEqual([true, true, false]);
});

it('creates the next week exactly at the boundary', () => {
  createMissingWeeks(database, '2027-01-18T00:00:00');

  expect(listWeeks(database, projectId)).toHaveLength(3);
});

it('gives an archived stat no new quotas', () => {
  changeProject(database, projectId, '2027-01-05T09:00:00', ({ stats }) => ({
    stats: [{ ...stats[0], archived: true }],
  }));

  createMissingWeeks(database, '2027-01-11T09:00:00');

  expect(listQuotas()).toEqual([100_00, null]);
});

it('prorates a transition week and then copies the last full week', () => {
  seedEntry(database, statId, 1_00, '2027-01-05T09:00:00');
  changeProject(database, projectId, '2027-01-05T10:00:00', () => ({
    weekStartDay: 4,
    weekStartHour: 14,
  }));

  createMissingWeeks(database, '2027-01-15T09:00:00');

  expect(listQuotas()).toEqual([100_00, 60_00, 100_00]);
});

it('scales up the quota of a stat that was added in a transition week', () => {
  seedEntry(database, statId, 1_00, '2027-01-05T09:00:00');
  changeProject(database, projectId, '2027-01-05T10:00:00', () => ({ weekStartDay: 4 }));
  changeProject(database, projectId, '2027-01-12T10:00:00', ({ stats: [sales] }) => ({
    stats: [sales, { ...sales, statId: null, quotaCents: 30_00 }],
  }));

  createMissingWeeks(database, '2027-01-15T09:00:00');

  expect(listQuotas(statId + 1)).toEqual([null, 30_00, 50_00]);
});

it('gives a transition week of only weekend slots no quota', () => {
  seedEntry(database, statId, 1_00, '2027-01-05T09:00:00');
  changeProject(database, projectId, '2027-01-05T10:00:00', () => ({
    weekStartDay: 3,
    weekendDays: [1, 2],
  }));

  createMissingWeeks(database, '2027-01-13T09:00:00');

  expect(listQuotas()).toEqual([100_00, null, 100_00]);
});

describe('when the clock moves back', () => {
  beforeEach(() => {
    createMissingWeeks(database, '2027-01-11T09:00:00');
    database.execute('UPDATE weeks SET setup_done = 1');
  });

  it('does not repeat setup after a flight from Singapore to Los Angeles', () => {
    createMissingWeeks(database, '2027-01-10T17:00:00');
    createMissingWeeks(database, '2027-01-11T09:00:00');

    expect(listSetupFlags()).toEqual([true, true]);
  });

  it('resets setup of a week that starts more than 2 days after now', () => {
    createMissingWeeks(database, '2027-01-08T23:00:00');

    expect(listSetupFlags()).toEqual([true, false]);
  });

  it('creates earlier weeks without quotas and deletes none', () => {
    createMissingWeeks(database, '2026-12-30T09:00:00');

    expect(listQuotas()).toEqual([null, 100_00, 100_00]);
  });
});
