import * as fc from 'fast-check';
import { unparse } from 'papaparse';
import { buildCsvRequest } from '../../../test/csv';
import { fromEpochDay, toEpochDay } from '../epoch-time';
import { getDatePart } from '../local-date-time';
import { readCsvRows } from './read-csv-rows';

const CALENDAR = {
  isWeekStart: () => false,
  getStartSeconds: () => 0,
  endDay: toEpochDay('2027-01-11T00:00:00'),
};

function readText(text, mappingChanges) {
  const reading = readCsvRows(buildCsvRequest(text, mappingChanges), CALENDAR);
  const totals = [...reading.statDayTotals[0].centsByDay].map(([day, cents]) => [
    getDatePart(fromEpochDay(day)),
    cents,
  ]);
  return { ...reading, totals: Object.fromEntries(totals) };
}

function buildSource(changes) {
  return { statId: 1, operation: 'sum', columnIndex: 1, filter: null, ...changes };
}

it('sums the rows of each date', () => {
  const { totals } = readText('Date,Sales\n2026-12-01,0.10\n2026-12-02,5\n2026-12-01,0.20');

  expect(totals).toEqual({ '2026-12-01': 30, '2026-12-02': 5_00 });
});

it('keeps a zero but has no total for a blank or missing cell', () => {
  const { totals } = readText('Date,Sales\n2026-12-01,0\n2026-12-02,\n2026-12-03');

  expect(totals).toEqual({ '2026-12-01': 0 });
});

it('counts each value once per date', () => {
  const text =
    'Date,Order\n2026-12-01,#1\n2026-12-01,#1 \n2026-12-01,#2\n2026-12-01,\n2026-12-02,#1';

  const { totals } = readText(text, { sources: [buildSource({ operation: 'count' })] });

  expect(totals).toEqual({ '2026-12-01': 2_00, '2026-12-02': 1_00 });
});

it('filters rows whatever their letter case and spacing', () => {
  const text =
    'Date,Gross,Type\n2026-12-01,1,Card sale\n2026-12-01,2, CARD  SALE\n2026-12-01,4,Fee';
  const filter = { columnIndex: 2, value: 'Card sale' };

  expect(readText(text, { sources: [buildSource({ filter })] })).toMatchObject({
    totals: { '2026-12-01': 3_00 },
    unusedRowCount: 1,
  });
});

it('counts the amounts that it rounds', () => {
  expect(readText('Date,Sales\n2026-12-01,0.125\n2026-12-01,0.120').roundedCellCount).toBe(1);
});

it.each([
  ['Total,5,', 'Is a total of other rows'],
  ['2026-12-31,5,Grand total', 'Is a total of other rows'],
  ['2026-12-31,5,December 2026 total', 'Is a total of other rows'],
  ['DATE,SALES,NOTE', 'Repeats the column names'],
  [',5,', 'Has no date'],
  ['2026-02-30,5,', '“2026-02-30” is not a date'],
  ['1999-12-31,5,', 'Is dated before the year 2000'],
  ['2027-01-11,5,', 'Is dated after this week'],
  ['2026-12-02,1,234.50,', 'Has more cells than there are columns'],
  ['2026-12-02,12%,', '“12%” under Sales is not an amount'],
  ['2026-12-02,1000000000.01,', 'is beyond the limit of one billion'],
])('skips the row %j: %s', (row, reason) => {
  expect(readText(`Date,Sales,Note\n2026-12-01,5,\n\n${row}`)).toMatchObject({
    usedRowCount: 1,
    skippedRows: [{ rowNumber: 4, reason: expect.stringContaining(reason) }],
  });
});

it('reads on below a repeated header', () => {
  expect(readText('Date,Sales\n2026-12-01,5\nDate,Sales\n2026-12-02,6').usedRowCount).toBe(2);
});

it('skips a second table with other columns', () => {
  const { skippedRows } = readText('Date,Sales\n2026-12-01,5\nDate,Refunds\n2026-12-01,6');

  expect(skippedRows[1]).toEqual({
    rowNumber: 4,
    reason: 'Belongs to a second table with other columns',
  });
});

it('lists title rows but not empty ones as skipped', () => {
  expect(readText('Report,\n,\nDate,Sales\n2026-12-01,5\n,,,').skippedRows).toEqual([
    { rowNumber: 1, reason: 'Is above the column names' },
  ]);
});

it('keeps the readable cell of a row with an unreadable one', () => {
  const sources = [buildSource(), buildSource({ statId: 2, columnIndex: 2 })];

  expect(readText('Date,Sales,Customers\n2026-12-01,5,n/a', { sources }).totals).toEqual({
    '2026-12-01': 5_00,
  });
});

it('accepts a delimiter at the end of every row but the header', () => {
  expect(readText('Date,Sales\n2026-12-01,5,\n2026-12-02,6,').usedRowCount).toBe(2);
});

it('does not take a product name for a totals label', () => {
  expect(readText('Date,Sales,Item\n2026-12-01,5,Total body massage').usedRowCount).toBe(1);
});

it('reads totals rows that a filter asks for', () => {
  const sources = [buildSource({ filter: { columnIndex: 2, value: 'Total' } })];

  expect(readText('Date,Sales,Type\n2026-12-01,5,Total', { sources }).usedRowCount).toBe(1);
});

it('refuses a day whose total cannot be one entry', () => {
  expect(() => readText('Date,Sales\n2026-12-01,1000000000\n2026-12-01,1')).toThrow(
    'The total for 2026-12-01 is beyond the limit',
  );
});

it('gives the same totals however the sheet was saved', () => {
  const formArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    titleRows: fc.subarray([['Sales, December'], ['Exported', '2027-01-02'], ['']]),
    header: fc.constantFrom(['Date', 'Sales', 'Customers'], [' DATE', 'sales ', 'CUSTOMERS']),
    dates: fc.constantFrom(
      ['2026-12-01', '2026-12-14'],
      ['12/1/26', '12/14/26'],
      ['01.12.2026', '14.12.2026'],
      ['Dec 1, 2026', 'Dec 14, 2026'],
    ),
    amounts: fc.constantFrom(
      ['1250.5', '-12.25'],
      ['$1,250.50 ', '($12.25)'],
      ['1.250,50 €', '-12,25 €'],
    ),
    footerRows: fc.subarray([
      ['', '', ''],
      ['Total', '1238', '59'],
    ]),
  });
  fc.assert(
    fc.property(formArbitrary, ({ titleRows, header, dates, amounts, footerRows, ...options }) => {
      const rows = dates.map((date, index) => [date, amounts[index], '30']);
      const text = unparse([...titleRows, header, ...rows, ...footerRows], options);

      expect(readText(text).totals).toEqual({ '2026-12-01': 1250_50, '2026-12-14': -12_25 });
    }),
  );
});
