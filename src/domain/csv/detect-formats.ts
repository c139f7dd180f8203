import { quoteCell } from './cell-text';
import { listSummedColumns, type CsvMapping } from './csv-mapping';
import { getColumnName, type CsvTable } from './csv-table';
import { DECIMAL_MARKS, parseAmountCell, type DecimalMark } from './parse-amount-cell';
import { DATE_ORDERS, getDateText, parseDateText, type DateOrder } from './parse-date-cell';
import { validateYearPosition } from './validate-year-position';

export interface CsvFormats {
  dateOrder: DateOrder;
  decimalMarksByColumn: Record<number, DecimalMark>;
}

export interface FormatQuestion {
  kind: 'date-order' | 'decimal-mark';
  columnIndex: number;
  /** Why the column does not settle its format, in the owner's words. */
  message: string;
  /** A value that reads differently in the two formats. Null if the column mixes them. */
  example: string | null;
}

export interface FormatDetection {
  /** Arbitrary for a column that has a question. */
  formats: CsvFormats;
  questions: FormatQuestion[];
}

interface ColumnFormat<Format> {
  format: Format;
  ambiguity: Pick<FormatQuestion, 'message' | 'example'> | null;
}

/** Decides the date order and each decimal mark from their whole columns, or throws `CsvError`. */
export function detectFormats(table: CsvTable, mapping: CsvMapping): FormatDetection {
  const { dateColumnIndex } = mapping;
  const dateColumn = detectDateOrder(table, dateColumnIndex);
  const formats: CsvFormats = { dateOrder: dateColumn.format, decimalMarksByColumn: {} };
  const questions: FormatQuestion[] = [];
  if (dateColumn.ambiguity) {
    questions.push({ ...dateColumn.ambiguity, kind: 'date-order', columnIndex: dateColumnIndex });
  }

  for (const columnIndex of listSummedColumns(mapping)) {
    const { format, ambiguity } = detectDecimalMark(table, columnIndex);
    formats.decimalMarksByColumn[columnIndex] = format;
    if (ambiguity) questions.push({ ...ambiguity, kind: 'decimal-mark', columnIndex });
  }
  return { formats, questions };
}

function detectDateOrder(table: CsvTable, columnIndex: number): ColumnFormat<DateOrder> {
  const columnName = getColumnName(table, columnIndex);
  const dateTexts = [...new Set(table.rows.map((cells) => getDateText(cells[columnIndex] ?? '')))];
  validateYearPosition(columnName, dateTexts);
  return chooseFormat(
    columnName,
    dateTexts,
    DATE_ORDERS,
    (text, dateOrder) => parseDateText(text, dateOrder)?.epochDay,
  );
}

function detectDecimalMark(table: CsvTable, columnIndex: number): ColumnFormat<DecimalMark> {
  return chooseFormat(
    getColumnName(table, columnIndex),
    [...new Set(table.rows.map((cells) => cells[columnIndex] ?? ''))],
    DECIMAL_MARKS,
    (text, decimalMark) => parseAmountCell(text, decimalMark)?.cents,
  );
}

/** A format is settled by a value that only it can read, unless the other format has one too. */
function chooseFormat<Format>(
  columnName: string,
  values: string[],
  [firstFormat, secondFormat]: readonly [Format, Format],
  parseValue: (value: string, format: Format) => number | undefined,
): ColumnFormat<Format> {
  const example = values.find(
    (value) => parseValue(value, firstFormat) !== parseValue(value, secondFormat),
  );
  if (example === undefined) return { format: firstFormat, ambiguity: null };

  function findExclusiveValue(format: Format, otherFormat: Format): string | undefined {
    return values.find(
      (value) =>
        parseValue(value, format) !== undefined && parseValue(value, otherFormat) === undefined,
    );
  }

  const firstOnlyValue = findExclusiveValue(firstFormat, secondFormat);
  const secondOnlyValue = findExclusiveValue(secondFormat, firstFormat);
  if (firstOnlyValue && secondOnlyValue) {
    const message = `The column ${quoteCell(columnName)} mixes two formats, as in ${quoteCell(firstOnlyValue)} and ${quoteCell(secondOnlyValue)}. Only one of them can be imported.`;
    return { format: firstFormat, ambiguity: { message, example: null } };
  }
  if (secondOnlyValue) return { format: secondFormat, ambiguity: null };
  if (firstOnlyValue) return { format: firstFormat, ambiguity: null };

  const message = `${quoteCell(example)} in the column ${quoteCell(columnName)} can be read in two ways.`;
  return { format: firstFormat, ambiguity: { message, example } };
}
