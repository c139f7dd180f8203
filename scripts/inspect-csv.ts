// Prints the daily totals of one column of a CSV file, as the app's import reads them.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createDiskFilePicker } from '../dev/disk-file-picker';
import { formatDecimal, sumCents } from '../src/domain/amount';
import type { CsvMapping, RowFilter } from '../src/domain/csv/csv-mapping';
import { findColumnIndex, type CsvTable } from '../src/domain/csv/csv-table';
import { detectFormats, type CsvFormats } from '../src/domain/csv/detect-formats';
import { DECIMAL_MARKS } from '../src/domain/csv/parse-amount-cell';
import { DATE_ORDERS } from '../src/domain/csv/parse-date-cell';
import { readCsvRows, type CsvReading } from '../src/domain/csv/read-csv-rows';
import type { SlotCalendar } from '../src/domain/csv/slot-calendar';
import { fromEpochDay, toEpochDay } from '../src/domain/epoch-time';
import { getDatePart, SUPPORTED_RANGE } from '../src/domain/local-date-time';
import { pickCsvFile } from '../src/services/csv/pick-csv-file';

const USAGE = `Usage: npm run -s inspect:csv -- FILE --date-column NAME [--time-column NAME]
  (--sum-column NAME | --count-column NAME) [--filter NAME=VALUE]
  [--date-order dmy|mdy] [--decimal-mark .|,]`;

/** Without a project, days start at midnight and there is no current week. */
const CALENDAR: SlotCalendar = {
  isWeekStart: () => false,
  getStartSeconds: () => 0,
  endDay: toEpochDay(SUPPORTED_RANGE.endsAt),
};

const optionsSchema = z.object({
  'date-column': z.string(),
  'time-column': z.string().optional(),
  'sum-column': z.string().optional(),
  'count-column': z.string().optional(),
  filter: z.string().includes('=').optional(),
  'date-order': z.enum(DATE_ORDERS).optional(),
  'decimal-mark': z.enum(DECIMAL_MARKS).optional(),
});

type Options = z.infer<typeof optionsSchema> & { path: string; valueColumn: string };

function parseOptions(): Options {
  const optionNames = Object.keys(optionsSchema.shape);
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }])),
  });
  const options = optionsSchema.safeParse(values).data;
  const [path, extraPath] = positionals;
  const [valueColumn, extraColumn] = [options?.['sum-column'], options?.['count-column']].filter(
    Boolean,
  );
  if (!options || !path || extraPath || !valueColumn || extraColumn) throw new Error(USAGE);
  return { ...options, path, valueColumn };
}

function getColumnIndex(table: CsvTable, name: string): number {
  const columnIndex = findColumnIndex(table, name);
  if (columnIndex !== null) return columnIndex;
  throw new Error(`No column is named "${name}". The columns are: ${table.columnNames.join(', ')}`);
}

function parseFilter(table: CsvTable, filter: string): RowFilter {
  const [name = '', ...valueParts] = filter.split('=');
  return { columnIndex: getColumnIndex(table, name), value: valueParts.join('=') };
}

function createMapping(table: CsvTable, options: Options): CsvMapping {
  const { 'time-column': timeColumn, filter } = options;
  return {
    dateColumnIndex: getColumnIndex(table, options['date-column']),
    timeColumnIndex: timeColumn ? getColumnIndex(table, timeColumn) : null,
    sources: [
      {
        statId: 0,
        operation: options['sum-column'] ? 'sum' : 'count',
        columnIndex: getColumnIndex(table, options.valueColumn),
        filter: filter ? parseFilter(table, filter) : null,
      },
    ],
    shouldSkipTotalsRows: true,
  };
}

function resolveFormats(table: CsvTable, mapping: CsvMapping, options: Options): CsvFormats {
  const { formats, questions } = detectFormats(table, mapping);
  const openQuestion = questions.find(({ kind }) => options[kind] === undefined);
  if (openQuestion) {
    const choices = openQuestion.kind === 'date-order' ? DATE_ORDERS : DECIMAL_MARKS;
    throw new Error(`${openQuestion.message} Pass --${openQuestion.kind} ${choices.join('|')}`);
  }

  const { 'date-order': dateOrder, 'decimal-mark': decimalMark } = options;
  return {
    dateOrder: dateOrder ?? formats.dateOrder,
    decimalMarksByColumn: decimalMark
      ? { [getColumnIndex(table, options.valueColumn)]: decimalMark }
      : formats.decimalMarksByColumn,
  };
}

function printReading({ skippedRows, roundedCellCount, statDayTotals }: CsvReading): void {
  for (const { rowNumber, reason } of skippedRows) {
    console.error(`Skipped row ${rowNumber}: ${reason}`);
  }
  if (roundedCellCount > 0) console.error(`Amounts rounded to cents: ${roundedCellCount}`);

  const dayTotals = statDayTotals
    .flatMap(({ centsByDay }) => [...centsByDay])
    .sort(([firstDay], [secondDay]) => firstDay - secondDay);
  if (dayTotals.length === 0) {
    throw new Error('No row has a date and a value for the given columns and filter.');
  }
  for (const [epochDay, cents] of dayTotals) {
    console.log(`${getDatePart(fromEpochDay(epochDay))}\t${formatDecimal(cents)}`);
  }
  console.log(`total\t${formatDecimal(sumCents(dayTotals.map(([, cents]) => cents)))}`);
}

async function inspectCsv(): Promise<void> {
  const options = parseOptions();
  const file = await pickCsvFile(createDiskFilePicker(options.path));
  if (!file) throw new Error(`No file was picked for path=${options.path}`);

  const { table } = file;
  const mapping = createMapping(table, options);
  const formats = resolveFormats(table, mapping, options);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  printReading(readCsvRows({ table, mapping, formats, timeZone }, CALENDAR));
}

inspectCsv().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
