import { quoteCell } from './cell-text';
import { CsvError } from './csv-error';
import { isDateCell } from './parse-date-cell';

/** Three two-digit numbers, of which the first is 13 or more. Captures the first and the last. */
const SHORT_DATE_PATTERN = /^\D*(1[3-9]|[2-9]\d)\D+\d\d\D+(\d\d)\D*$/;

/**
 * 26-12-01 and 26-12-02 also read as 26 December of 2001 and 2002. A year changes less often than
 * a day, so a column whose last field varies more than its first is refused.
 */
export function validateYearPosition(columnName: string, dateTexts: string[]): void {
  if (dateTexts.some((text) => !SHORT_DATE_PATTERN.test(text) && isDateCell(text))) return;

  const shortDates = dateTexts.filter((text) => SHORT_DATE_PATTERN.test(text));
  const firstFields = new Set(shortDates.map((text) => text.replace(SHORT_DATE_PATTERN, '$1')));
  const lastFields = new Set(shortDates.map((text) => text.replace(SHORT_DATE_PATTERN, '$2')));
  const [example] = shortDates;
  if (example === undefined || lastFields.size <= firstFields.size) return;

  throw new CsvError(
    `The dates in the column ${quoteCell(columnName)}, such as ${quoteCell(example)}, seem to start with a two-digit year. Save them with four-digit years and try again.`,
  );
}
