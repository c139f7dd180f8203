import { SALES_STAT } from '../../../test/csv';
import { parseCsvTable } from './parse-csv-table';
import { suggestMapping } from './suggest-mapping';

function suggestSalesMapping(text) {
  return suggestMapping(parseCsvTable(text), [SALES_STAT]);
}

it.each(['SALES ', 'Sales (€)', 'Sales [EUR]', 'Total sales'])(
  'preselects %j for Sales',
  (name) => {
    expect(suggestSalesMapping(`Date,${name}\n2026-12-01,5`).sources).toEqual([
      { statId: 1, operation: 'sum', columnIndex: 1, filter: null },
    ]);
  },
);

it.each(['Sales Tax', 'Sales quota', 'Sales (%)'])('does not preselect %j for Sales', (name) => {
  expect(suggestSalesMapping(`Date,${name}\n2026-12-01,5`).sources).toEqual([]);
});

it.each([
  ['is called Date', 'Deposit,Date\n2026-12-03,2026-12-01'],
  ['has the most dates', 'Paid at,Created at\n2026-12-01,2026-12-01\n,2026-12-01'],
  ['cannot hold amounts', 'Sales,When\n45000,2026-12-01'],
])('preselects the date column that %s', (_description, text) => {
  expect(suggestSalesMapping(text).dateColumnIndex).toBe(1);
});

it('preselects a time column but not a duration', () => {
  expect(suggestSalesMapping('Date,Hours,Time\n2026-12-01,7:30,14:00').timeColumnIndex).toBe(2);
});
