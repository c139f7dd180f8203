import * as fc from 'fast-check';
import { weekStartArbitrary } from '../../../test/arbitraries';
import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { importCsvText, listWeeklyTotals } from '../../../test/csv';
import { fromUtcDate } from '../../domain/local-date-time';
import { createMissingWeeks } from '../create-missing-weeks';
import { serializeCsv } from './serialize-csv';

const NOW = '2027-01-07T16:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function exportLines(projectId, layout, decimalMark = '.') {
  return serializeCsv(database, { projectId, layout, decimalMark }, NOW).trim().split('\r\n');
}

describe('a project whose days start at 04:00', () => {
  let projectId;
  let statIds;

  beforeEach(() => {
    const stats = [{ kind: 'money', decimals: 2, quotaCents: 2000_00 }, { name: 'Orders' }];
    ({ projectId, statIds } = seedProject(database, { weekStartHour: 4, stats }));
    seedEntry(database, statIds[1], 3_00, '2027-01-06T12:00:00');
    seedEntry(database, statIds[0], 1250_50, '2027-01-04T22:00:00', 'Quiz, "big" night');
    seedEntry(database, statIds[0], -50, '2027-01-05T01:00:00');
  });

  it('exports entries in order of time', () => {
    expect(exportLines(projectId, 'entries')).toEqual([
      'Date,Time,Week start,Stat,Amount,Note',
      '2027-01-04,22:00:00,2027-01-04,Sales,1250.50,"Quiz, ""big"" night"',
      '2027-01-05,01:00:00,2027-01-04,Sales,-0.50,',
      '2027-01-06,12:00:00,2027-01-04,Orders,3.00,',
    ]);
  });

  it('exports a total per slot, blank where nothing was logged', () => {
    expect(exportLines(projectId, 'daily-totals')).toEqual([
      'Date,Sales,Orders',
      '2027-01-04,1250.00,',
      '2027-01-05,,',
      '2027-01-06,,3.00',
    ]);
  });

  it('exports a total and a quota per week', () => {
    expect(exportLines(projectId, 'weekly-totals')).toEqual([
      'Week start,Sales total,Sales quota,Orders total,Orders quota',
      '2027-01-04,1250.00,2000.00,3.00,',
    ]);
  });

  it('leaves out the empty weeks that a wrong phone date created', () => {
    createMissingWeeks(database, '2027-03-01T10:00:00');

    expect(exportLines(projectId, 'weekly-totals')).toHaveLength(2);
  });

  it('pairs a decimal comma with semicolons', () => {
    expect(exportLines(projectId, 'entries', ',')[2]).toBe(
      '2027-01-05;01:00:00;2027-01-04;Sales;-0,50;',
    );
  });

  it('marks an archived stat', () => {
    changeProject(database, projectId, NOW, ({ stats }) => ({
      stats: [stats[0], { ...stats[1], archived: true }],
    }));

    expect(exportLines(projectId, 'daily-totals')[0]).toBe('Date,Sales,Orders (archived)');
  });

  it('leaves its entries out of another project’s file', () => {
    expect(exportLines(seedProject(database).projectId, 'entries')).toHaveLength(1);
  });
});

it('exports the entries of a long history once each, oldest first', () => {
  const { projectId, statId } = seedProject(database);
  // The middle two dates lie in the 10th and the 11th week, on either side of a page boundary.
  for (const date of ['2027-01-04', '2026-03-16', '2026-03-09', '2026-01-05']) {
    seedEntry(database, statId, 1_00, `${date}T10:00:00`);
  }

  expect(exportLines(projectId, 'entries').slice(1)).toEqual([
    '2026-01-05,10:00:00,2026-01-05,Sales,1.00,',
    '2026-03-09,10:00:00,2026-03-09,Sales,1.00,',
    '2026-03-16,10:00:00,2026-03-16,Sales,1.00,',
    '2027-01-04,10:00:00,2027-01-04,Sales,1.00,',
  ]);
});

it('exports a project without entries as a BOM and a header', () => {
  const { projectId } = seedProject(database);

  expect(serializeCsv(database, { projectId, layout: 'daily-totals', decimalMark: '.' }, NOW)).toBe(
    '\uFEFFDate,Sales\r\n',
  );
});

it.each(['=1+1', '+1', '-5', '@A1'])('keeps the name and note %s as text', (text) => {
  const { projectId, statId } = seedProject(database, { stats: [{ name: text }] });
  seedEntry(database, statId, -5_00, NOW, text);

  expect(exportLines(projectId, 'entries')[1]).toContain(`,'${text},-5.00,'${text}`);
});

it('keeps a name that looks like a formula as text in a header', () => {
  const { projectId } = seedProject(database, { stats: [{ name: '=1+1' }] });

  expect(exportLines(projectId, 'daily-totals')).toEqual(["Date,'=1+1"]);
});

describe.each(['entries', 'daily-totals', 'weekly-totals'])('importing exported %s', (layout) => {
  const nameArbitrary = fc.constantFrom(
    'Sales',
    'sales',
    'Total',
    'Date',
    '=A1',
    'a;b,"c"',
    '2024',
    '売上',
  );
  const entryArbitrary = fc.record({
    statIndex: fc.nat(1),
    cents: fc.integer({ min: -1e9, max: 1e9 }),
    at: fc
      .date({ min: new Date('2026-12-01Z'), max: new Date(`${NOW}Z`), noInvalidDate: true })
      .map(fromUtcDate),
  });
  const caseArbitrary = fc.record({
    weekStart: weekStartArbitrary,
    names: fc.tuple(nameArbitrary, nameArbitrary),
    entries: fc.array(entryArbitrary, { minLength: 1 }),
    decimalMark: fc.constantFrom('.', ','),
  });

  function exportCase({ weekStart, names, entries, decimalMark }) {
    const options = { ...weekStart, stats: names.map((name) => ({ name })), createdAt: NOW };
    const { projectId, statIds } = seedProject(database, options);
    for (const { statIndex, cents, at } of entries) {
      seedEntry(database, statIds[statIndex], cents, at, 'Daily total');
    }
    return {
      options,
      projectId,
      statIds,
      text: serializeCsv(database, { projectId, layout, decimalMark }, NOW),
    };
  }

  it('gives a duplicate of the project the same weekly totals', () => {
    const property = fc.property(caseArbitrary, (testCase) => {
      const { options, statIds, text } = exportCase(testCase);
      const duplicate = seedProject(database, options);

      importCsvText(database, duplicate.projectId, text, NOW);

      expect(duplicate.statIds.map((id) => listWeeklyTotals(database, id))).toEqual(
        statIds.map((id) => listWeeklyTotals(database, id)),
      );
    });
    fc.assert(property, { numRuns: 50 });
  });

  it('adds nothing to the project itself', () => {
    const property = fc.property(caseArbitrary, (testCase) => {
      const { projectId, text } = exportCase(testCase);

      expect(importCsvText(database, projectId, text, NOW)).toBe(0);
    });
    fc.assert(property, { numRuns: 20 });
  });
});
