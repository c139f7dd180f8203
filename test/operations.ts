// Random sequences of what an owner can do, run through the services beside a plain list of entries.
import * as fc from 'fast-check';
import { listProjects } from '../src/database/projects';
import { listStats } from '../src/database/stats';
import { getWeekAt } from '../src/database/weeks';
import { addDays, setHour } from '../src/domain/local-date-time';
import { createMissingWeeks } from '../src/services/create-missing-weeks';
import { editEntry, removeEntries } from '../src/services/write-entries';
import { moveProject, removeProject } from '../src/services/write-projects';
import { saveWeekPlan } from '../src/services/write-weeks';
import { amountCentsArbitrary, weekendDaysArbitrary, weekStartArbitrary } from './arbitraries';
import { changeProject, createTestDatabase, seedEntry, seedProject } from './builders';

const OPERATIONS = {
  addEntry({ database, entries }, { stat, amountCents, at, note }) {
    if (!stat) return;
    const { id } = seedEntry(database, stat.id, amountCents, at, note);
    entries.push({ id, projectId: stat.projectId, statId: stat.id, amountCents, at, note });
  },
  editEntry({ database }, { entry, amountCents, at }) {
    if (entry) editEntry(database, entry.id, Object.assign(entry, { amountCents, at }));
  },
  removeEntry(simulation, { entry }) {
    if (entry) removeEntries(simulation.database, [entry]);
    simulation.entries = simulation.entries.filter((other) => other !== entry);
  },
  addProject({ database }, { settings, weekStart, stats, now }) {
    seedProject(database, { ...settings, ...weekStart, stats, createdAt: now });
  },
  changeSettings({ database }, { project, settings, weekStart, now }) {
    changeProject(database, project.id, now, () => ({ ...settings, ...weekStart }));
  },
  planWeek({ database }, { project, stat, amountCents, settings: { weekendDays }, now }) {
    const quotas = stat ? [{ statId: stat.id, quotaCents: Math.abs(amountCents) }] : [];
    saveWeekPlan(database, {
      weekId: getWeekAt(database, project.id, now).id,
      quotas,
      weekendDays,
    });
  },
  toggleArchived({ database }, { project, stat, now }) {
    changeProject(database, project.id, now, ({ stats }) => ({
      stats: stats.map((draft) =>
        draft.statId === stat.id ? { ...draft, archived: !draft.archived } : draft,
      ),
    }));
  },
  removeStat(simulation, { project, stat, now }) {
    changeProject(simulation.database, project.id, now, ({ stats }) => ({
      stats: stats.filter((draft) => draft.statId !== stat.id),
    }));
    simulation.entries = simulation.entries.filter(({ statId }) => statId !== stat?.id);
  },
  moveProject({ database }, { project }) {
    moveProject(database, { projectId: project.id, newIndex: 0 });
  },
  removeProject(simulation, { project }) {
    removeProject(simulation.database, project.id);
    simulation.entries = simulation.entries.filter(({ projectId }) => projectId !== project.id);
  },
};

function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: 'binary', minLength: 1, maxLength, size: 'max' })
    .filter((text) => text === text.trim() && !text.includes('\0'));
}

/** Whole hours, so that times often fall exactly on slot and week boundaries. */
export const timeArbitrary = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.nat(23))
  .map(([dayCount, hour]) => setHour(addDays('2027-01-05T00:00:00', dayCount), hour));

const statArbitrary = fc.record({
  name: createTextArbitrary(24),
  kind: fc.constantFrom('count', 'money'),
  decimals: fc.nat(2),
  quotaKind: fc.constantFrom('minimum', 'maximum'),
  quotaCents: fc.option(amountCentsArbitrary.map(Math.abs)),
});

/** Each operation has its own `now`, so the clock moves forwards and backwards between them. */
const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('addEntry', 'changeSettings'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  rowIndex: fc.nat(),
  now: timeArbitrary,
  at: timeArbitrary,
  amountCents: amountCentsArbitrary,
  note: createTextArbitrary(80),
  weekStart: weekStartArbitrary,
  stats: fc.array(statArbitrary, { maxLength: 4 }),
  settings: fc.record({
    name: createTextArbitrary(40),
    weekendDays: weekendDaysArbitrary,
    currencyCode: fc.constantFrom('EUR', 'JPY'),
  }),
});

export const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 25, size: 'max' });

export async function createSimulation() {
  return { database: await createTestDatabase(), entries: [] };
}

export function applyOperation(simulation, operation) {
  const { database, entries } = simulation;
  if (listProjects(database).length === 0) OPERATIONS.addProject(simulation, operation);
  createMissingWeeks(database, operation.now);

  const pickRow = (rows) => rows[operation.rowIndex % rows.length];
  const project = pickRow(listProjects(database));
  const stat = pickRow(listStats(database, project.id));
  OPERATIONS[operation.name](simulation, { ...operation, project, stat, entry: pickRow(entries) });
}
