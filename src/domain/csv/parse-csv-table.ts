import { parse, type ParseResult } from 'papaparse';
import { isBlank } from './cell-text';
import { CsvError } from './csv-error';
import { listColumnNames, SAMPLE_ROW_COUNT, type CsvTable } from './csv-table';
import { findHeader, type Header } from './find-header';
import { isDateCell } from './parse-date-cell';

const DELIMITERS = [',', ';', '\t'];
const MAX_COLUMN_COUNT = 500;
/** Papa Parse splits its whole input into lines even for a preview. */
const MAX_SAMPLE_LENGTH = 200_000;

/** Finds the delimiter and the header of `text` and splits it into cells, or throws `CsvError`. */
export function parseCsvTable(text: string): CsvTable {
  if (isBlank(text)) throw new CsvError('This file is empty.');

  // Papa Parse accepts only one kind of line ending per file.
  const unixText = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const { delimiter, rowIndex } = findDelimiterAndHeader(unixText.slice(0, MAX_SAMPLE_LENGTH));
  const { data: rows, errors } = parseRows(unixText, delimiter);

  // An unpaired quotation mark swallows the rows after it, so none of them can be trusted.
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvError(
      `Row ${rowNumber} has an unclosed or misplaced quotation mark ("). Correct it and try again.`,
    );
  }

  const headerCells = rows[rowIndex] ?? [];
  if (headerCells.length > MAX_COLUMN_COUNT) {
    throw new CsvError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you do not need.`,
    );
  }
  return {
    titleRows: rows.slice(0, rowIndex),
    columnNames: listColumnNames(headerCells),
    rows: rows.slice(rowIndex + 1),
  };
}

/** Papa Parse's own guess follows the cell counts, which titles and decimal commas distort. */
function findDelimiterAndHeader(sampleText: string): Header & { delimiter: string } {
  const samples = DELIMITERS.map((delimiter) => parseRows(sampleText, delimiter, SAMPLE_ROW_COUNT));
  const [layout] = samples
    .flatMap(({ data, meta }) => {
      const header = findHeader(data);
      return header ? [{ ...header, delimiter: meta.delimiter }] : [];
    })
    .sort((first, second) => second.score - first.score);
  if (layout) return layout;

  const hasDates = samples.some(({ data }) => data.flat().some(isDateCell));
  throw new CsvError(
    hasDates
      ? 'This file has no column names. Add a first row such as Date, Sales and try again.'
      : 'No rows with a date were found. The file needs a column of dates such as 2027-01-31, and must be saved as “CSV UTF-8” with commas, semicolons or tabs.',
  );
}

function parseRows(text: string, delimiter: string, maxRowCount?: number): ParseResult<string[]> {
  return parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount });
}
