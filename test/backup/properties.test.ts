import * as fc from 'fast-check';
import { RefusalError } from '../../src/domain/refusal-error';
import { serializeBackup } from '../../src/services/backup/serialize-backup';
import { createMissingWeeks } from '../../src/services/create-missing-weeks';
import { loadDashboard } from '../../src/services/load-dashboard';
import {
  editExport,
  importBackupText,
  readBackupTables,
  VERSION_1_EXPORT,
} from '../backup-builders';
import { buildTimestamp, createTestDatabase, seedEntry, seedProject } from '../builders';
import {
  applyOperation,
  createSimulation,
  operationsArbitrary,
  timeArbitrary,
} from '../operations';

const TUESDAY = '2027-01-05T10:00:00';

/** Reads every column, so that one which the export omits is noticed. */
function dumpTables(database) {
  return ['projects', 'stats', 'weeks', 'quotas', 'entries'].map((table) =>
    database.getAll(`SELECT * FROM ${table} ORDER BY 1, 2`, []),
  );
}

it('keeps any reachable state through export and import', async () => {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const simulation = await createSimulation();
      const [source, target] = [simulation.database, await createTestDatabase()];
      for (const operation of operations) applyOperation(simulation, operation);
      createMissingWeeks(source, TUESDAY);

      importBackupText(target, serializeBackup(source, buildTimestamp(TUESDAY)), TUESDAY);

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
        importBackupText(database, text, TUESDAY);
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
