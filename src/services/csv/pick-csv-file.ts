import { CsvError } from '../../domain/csv/csv-error';
import type { CsvTable } from '../../domain/csv/csv-table';
import { parseCsvTable } from '../../domain/csv/parse-csv-table';
import type { FilePicker } from '../../platform/file-picker';
import { pickTextFile } from '../pick-text-file';

const MAX_CSV_SIZE_MB = 25;
const MAX_CSV_SIZE_BYTES = MAX_CSV_SIZE_MB * 1_000_000;
/** A workbook or UTF-16 can happen to be valid UTF-8, but has a NUL in its first bytes. */
const BINARY_START_PATTERN = /^.{0,8}\0/;

export interface CsvFile {
  fileName: string;
  table: CsvTable;
}

/** Resolves null on cancel, and rejects with `CsvError` for a file that is not a usable table. */
export async function pickCsvFile(filePicker: FilePicker): Promise<CsvFile | null> {
  const result = await pickTextFile(filePicker, MAX_CSV_SIZE_BYTES);
  if (result.status === 'cancelled') return null;
  if (result.status === 'too-large') {
    throw new CsvError(
      `It is larger than ${MAX_CSV_SIZE_MB} MB. Split it into shorter periods and import them one by one.`,
    );
  }
  if (result.status === 'not-utf-8' || BINARY_START_PATTERN.test(result.text)) {
    throw new CsvError(
      'It is an Excel workbook, or text in another encoding. Open it in your spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
  return { fileName: result.fileName, table: parseCsvTable(result.text) };
}
