import { parseCsvTable } from './parse-csv-table';

it.each([
  [
    'a title with more commas than the header',
    'Report, Cafe, Main St, December\nWhen,Sales\n2026-12-01,5',
  ],
  ['dated details', 'Shop,Harbour\nExported,2026-12-31\nDate,Sales\n2026-12-01,5'],
  ['group names', 'Details,Values\nWhen,Sales\n2026-12-01,5'],
  ['a row of units', 'Date,Sales\nyyyy-mm-dd,EUR\n2026-12-01,5'],
  ['a first row without a date', 'Date,Sales\nOpening,closed\n2026-12-01,5'],
  ['a sep= line', 'sep=;\nDate;Sales\n01.12.2026;12,50'],
])('finds the header despite %s', (_description, text) => {
  expect(parseCsvTable(text).columnNames[1]).toBe('Sales');
});

it('splits at semicolons although every row has more commas', () => {
  expect(parseCsvTable('Datum;Umsatz, netto, EUR\n01.12.2026;12,50').rows).toEqual([
    ['01.12.2026', '12,50'],
  ]);
});

it('gives repeated and blank column names a name of their own', () => {
  const table = parseCsvTable('Date,Sales,sales,\n2026-12-01,1,2,3');

  expect(table.columnNames).toEqual(['Date', 'Sales', 'sales (2)', 'Column 4']);
});

it.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['a header alone', 'Date,Sales\n', 'No rows with a date'],
  ['another delimiter', 'Date|Sales\n2026-12-01|5', 'commas, semicolons or tabs'],
  ['rows without a header', '2026-12-01,5\n2026-12-02,6', 'no column names'],
  [
    'an unclosed quote',
    'Date,Sales\n2026-12-01,5\n2026-12-02,"6\n2026-12-03,7',
    'Row 3 has an unclosed',
  ],
  ['501 columns', `Date${',x'.repeat(500)}\n2026-12-01,5`, 'more than 500 columns'],
])('refuses %s', (_description, text, message) => {
  expect(() => parseCsvTable(text)).toThrow(message);
});
