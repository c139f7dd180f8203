import * as fc from 'fast-check';
import { readBackupTables } from '../../src/database/backup-tables';
import { listProjects } from '../../src/database/projects';
import { addDays, setHour } from '../../src/domain/local-date-time';
import { RefusalError } from '../../src/domain/refusal-error';
import { createMissingWeeks } from '../../src/services/create-missing-weeks';
import { loadDashboard } from '../../src/services/load-dashboard';
import { serializeBackup } from '../../src/services/serialize-backup';
import { editEntry, removeEntries } from '../../src/services/write-entries';
import { moveProject, removeProject } from '../../src/services/write-projects';
import { amountCentsArbitrary, weekendDaysArbitrary, weekStartArbitrary } from '../arbitraries';
import { editExport, importText, VERSION_1_EXPORT } from '../backup-builders';
import {
  buildTimestamp,
  changeProject,
  createTestDatabase,
  seedEntry,
  seedProject,
} from '../builders';

const TUESDAY = '2027-01-05T10:00:00';

function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: 'binary', minLength: 1, maxLength, size: 'max' })
    .filter((text) => text === text.trim() && !text.includes('\0'));
}

const timeArbitrary = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.nat(23))
  .map(([dayCount, hour]) => setHour(addDays(TUESDAY, dayCount), hour));

const statArbitrary = fc.record({
  name: createTextArbitrary(24),
  kind: fc.constantFrom('count', 'money'),
  decimals: fc.nat(2),
  quotaKind: fc.constantFrom('minimum', 'maximum'),
  quotaCents: fc.option(amountCentsArbitrary.map(Math.abs)),
});

/** Each writes through the services, to one existing project, stat or entry. */
const WRITES = {
  addEntry: (database, { stat, amountCents, at, note }) =>
    stat && seedEntry(database, stat.id, amountCents, at, note),
  editEntry: (database, { entry, amountCents, at }) =>
    entry && editEntry(database, entry.id, { ...entry, amountCents, at }),
  removeEntry: (database, { entry }) => entry && removeEntries(database, [entry]),
  addProject: (database, { settings, weekStart, stats, now }) =>
    seedProject(database, { ...settings, ...weekStart, stats, createdAt: now }),
  changeSettings: (database, { project, settings, weekStart, now }) =>
    changeProject(database, project.id, now, () => ({ ...settings, ...weekStart })),
  archiveStats: (database, { project, now }) =>
    changeProject(database, project.id, now, ({ stats }) => ({
      stats: stats.map((stat) => ({ ...stat, archived: true })),
    })),
  removeStat: (database, { project, now }) =>
    changeProject(database, project.id, now, ({ stats }) => ({ stats: stats.slice(1) })),
  moveProject: (database, { project }) =>
    moveProject(database, { projectId: project.id, newIndex: 0 }),
  removeProject: (database, { project }) => removeProject(database, project.id),
};

const stepArbitrary = fc.record({
  writeName: fc.oneof(fc.constant('addEntry'), fc.constantFrom(...Object.keys(WRITES))),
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

function runStep(database, step) {
  if (listProjects(database).length === 0) WRITES.addProject(database, step);
  createMissingWeeks(database, step.now);
  const { projects, stats, entries } = readBackupTables(database);
  const [project, stat, entry] = [projects, stats, entries].map(
    (rows) => rows[step.rowIndex % rows.length],
  );
  WRITES[step.writeName](database, { ...step, project, stat, entry });
}

/** Reads every column, so that one which the export omits is noticed. */
function dumpTables(database) {
  return ['projects', 'stats', 'weeks', 'quotas', 'entries'].map((table) =>
    database.getAll(`SELECT * FROM ${table} ORDER BY 1, 2`, []),
  );
}

it('keeps any reachable state through export and import', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 15, size: 'max' }), async (steps) => {
      const [source, target] = [await createTestDatabase(), await createTestDatabase()];
      for (const step of steps) runStep(source, step);
      createMissingWeeks(source, TUESDAY);

      importText(target, serializeBackup(source, buildTimestamp(TUESDAY)), TUESDAY);

      expect(dumpTables(target)).toEqual(dumpTables(source));
    }),
    { numRuns: 50 },
  );
});

const offsetArbitrary = fc.nat(VERSION_1_EXPORT.length - 1);

const truncatedArbitrary = offsetArbitrary.map((offset) => VERSION_1_EXPORT.slice(0, offset));

const changedCharacterArbitrary = fc
  .tuple(offsetArbitrary, fc.constantFrom(...'0129-.,:"{}[]x', ''))
  .map(
    ([offset, text]) =>
      VERSION_1_EXPORT.slice(0, offset) + text + VERSION_1_EXPORT.slice(offset + 1),
  );

const changedFieldArbitrary = fc
  .tuple(
    fc.nat(),
    fc.nat(),
    fc.oneof(fc.nat(7), timeArbitrary, fc.jsonValue(), fc.constant(undefined)),
  )
  .map(([rowIndex, fieldIndex, value]) =>
    editExport((file) => {
      const rows = [file, ...Object.values(file).filter(Array.isArray).flat()];
      const row = rows[rowIndex % rows.length];
      const fields = Object.keys(row);
      row[fields[fieldIndex % fields.length]] = value;
    }),
  );

it.each([
  ['is truncated', truncatedArbitrary],
  ['has a changed character', changedCharacterArbitrary],
  ['has a changed field', changedFieldArbitrary],
])('imports all or nothing of an export that %s', async (_name, textArbitrary) => {
  const database = await createTestDatabase();
  seedEntry(database, seedProject(database).statId, 1_00, TUESDAY);

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const oldTables = dumpTables(database);
      try {
        importText(database, text, TUESDAY);
      } catch (error) {
        expect(error).toBeInstanceOf(RefusalError);
        expect(dumpTables(database)).toEqual(oldTables);
        return;
      }
      const { projects, entries } = JSON.parse(text);
      expect(readBackupTables(database).entries).toHaveLength(entries.length);
      for (const { id } of projects) expect(loadDashboard(database, id, TUESDAY)).not.toBeNull();
    }),
    { numRuns: 300 },
  );
});
