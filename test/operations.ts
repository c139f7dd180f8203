// Random sequences of what an owner can do, run through the services beside a plain list of entries.
import * as fc from 'fast-check';
import type { Database } from '../src/database/database';
import { getWeekAt } from '../src/database/weeks';
import { fromUtcDate, toUtcDate } from '../src/domain/local-date-time';
import { createMissingWeeks } from '../src/services/create-missing-weeks';
import { editEntry, removeEntries } from '../src/services/write-entries';
import { saveWeekPlan } from '../src/services/write-weeks';
import { amountCentsArbitrary, weekendDaysArbitrary, weekStartArbitrary } from './arbitraries';
import { changeProject, seedEntry, seedProject } from './builders';

const STAT_COUNT = 3;
const MINUTES_PER_MONTH = 30 * 24 * 60;

export function createSimulation(database: Database) {
  const now = '2027-01-04T09:00:00';
  const stats = Array(STAT_COUNT).fill({ quotaCents: 100_00 });
  const { projectId, statIds } = seedProject(database, { createdAt: now, stats });
  return { database, projectId, statIds, now, entries: [] };
}

function shiftMinutes(dateTime, minuteCount) {
  return fromUtcDate(new Date(toUtcDate(dateTime).getTime() + minuteCount * 60_000));
}

const OPERATIONS = {
  addEntry({ database, statIds, now, entries }, { index, amountCents, minuteCount }) {
    const statId = statIds[index % STAT_COUNT];
    const at = shiftMinutes(now, -minuteCount);
    const { id } = seedEntry(database, statId, amountCents, at);
    entries.push({ id, statId, amountCents, at, note: '' });
  },
  editEntry({ database, now, entries }, { index, amountCents, minuteCount }) {
    const entry = entries[index % entries.length];
    if (!entry) return;
    Object.assign(entry, { amountCents, at: shiftMinutes(now, -minuteCount) });
    editEntry(database, entry.id, entry);
  },
  deleteEntry({ database, entries }, { index }) {
    removeEntries(database, entries.splice(index % entries.length, 1));
  },
  changeWeekSettings({ database, projectId, now }, { weekStart, weekendDays }) {
    changeProject(database, projectId, now, () => ({ ...weekStart, weekendDays }));
  },
  planWeek({ database, projectId, statIds, now }, { index, amountCents, weekendDays }) {
    const quotas = [{ statId: statIds[index % STAT_COUNT], quotaCents: Math.abs(amountCents) }];
    saveWeekPlan(database, { weekId: getWeekAt(database, projectId, now).id, quotas, weekendDays });
  },
  toggleArchived({ database, projectId, statIds, now }, { index }) {
    const statId = statIds[index % STAT_COUNT];
    changeProject(database, projectId, now, ({ stats }) => ({
      stats: stats.map((stat) =>
        stat.statId === statId ? { ...stat, archived: !stat.archived } : stat,
      ),
    }));
  },
  moveClockForward(simulation, { minuteCount }) {
    simulation.now = shiftMinutes(simulation.now, minuteCount);
    createMissingWeeks(simulation.database, simulation.now);
  },
  moveClockBack(simulation, { minuteCount }) {
    OPERATIONS.moveClockForward(simulation, { minuteCount: -minuteCount });
  },
};

export const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    index: fc.nat(),
    amountCents: amountCentsArbitrary,
    // Whole hours land exactly on slot and week boundaries.
    minuteCount: fc.oneof(
      fc.nat(MINUTES_PER_MONTH),
      fc.nat(200).map((hourCount) => hourCount * 60),
    ),
    weekStart: weekStartArbitrary,
    weekendDays: weekendDaysArbitrary,
  }),
  { maxLength: 25, size: 'max' },
);

export function applyOperation(simulation, operation) {
  OPERATIONS[operation.name](simulation, operation);
}
