import { SECONDS_PER_DAY, type EpochDay } from '../epoch-time';
import { memoizeByKey } from '../memoize-by-key';
import { createOffsetLookup } from '../time-zone';
import { isBlank, normalizeText, quoteCell } from './cell-text';
import type { CsvMapping } from './csv-mapping';
import { getColumnName, type CsvTable } from './csv-table';
import { findTimeIndex, parseDateText, type CellDate, type DateOrder } from './parse-date-cell';
import { parseTimeCell } from './parse-time-cell';
import { isTotalsLabel, TOTALS_ROW_REASON } from './row-checks';

/** A row's wall-clock time in the shop. */
export interface RowTime {
  epochDay: EpochDay;
  /** Null for a date without a time. */
  secondsOfDay: number | null;
}

/** Why a row or one of its cells is not imported, in the owner's words. */
export type SkipReason = string;

/** "UTC+2" names a local time. */
const UTC_HEADER_PATTERN = /utc(?![a-z]| ?[+−-] ?0?[1-9])/;

export function createRowTimeReader(
  table: CsvTable,
  mapping: CsvMapping,
  dateOrder: DateOrder,
  timeZone: string,
): (cells: string[]) => RowTime | SkipReason {
  const parseRowDate = createRowDateParser(mapping, dateOrder);
  const getOffsetSeconds = createOffsetLookup(timeZone);
  const hasUtcHeader = [mapping.dateColumnIndex, mapping.timeColumnIndex].some(
    (index) =>
      index !== null && UTC_HEADER_PATTERN.test(normalizeText(getColumnName(table, index))),
  );
  // Some programs save every plain date with the time 00:00.
  const hasTimes =
    mapping.timeColumnIndex !== null ||
    table.rows.some((cells) => hasTimeOfDay(parseRowDate(cells)));

  return (cells) => {
    const date = parseRowDate(cells);
    if (typeof date === 'string') return date;

    const { epochDay, time } = date;
    if (!time) return { epochDay, secondsOfDay: null };
    const isUtc = time.zone === 'utc' || (hasUtcHeader && time.zone === 'unmarked');
    if (!isUtc) return { epochDay, secondsOfDay: hasTimes ? time.secondsOfDay : null };

    const utcSeconds = epochDay * SECONDS_PER_DAY + time.secondsOfDay;
    const localSeconds = utcSeconds + getOffsetSeconds(utcSeconds);
    return {
      epochDay: Math.floor(localSeconds / SECONDS_PER_DAY),
      secondsOfDay: localSeconds % SECONDS_PER_DAY,
    };
  };
}

/** Dates and times repeat from row to row, so each spelling is parsed once. */
function createRowDateParser(
  { dateColumnIndex, timeColumnIndex }: CsvMapping,
  dateOrder: DateOrder,
): (cells: string[]) => CellDate | SkipReason {
  const parseDate = memoizeByKey((text: string) => parseDateText(text, dateOrder));
  const parseTime = memoizeByKey(parseTimeCell);

  return (cells) => {
    const dateCell = cells[dateColumnIndex] ?? '';
    const timeIndex = findTimeIndex(dateCell);
    const date = parseDate(dateCell.slice(0, timeIndex));
    if (!date) return explainMissingDate(cells, dateCell);

    const timeCell = timeColumnIndex === null ? '' : (cells[timeColumnIndex] ?? '').trim();
    const timeText = timeCell || dateCell.slice(timeIndex);
    if (timeText === '') return date;
    const time = parseTime(timeText);
    return time ? { epochDay: date.epochDay, time } : `${quoteCell(timeText)} is not a time`;
  };
}

function hasTimeOfDay(date: CellDate | SkipReason): boolean {
  return typeof date !== 'string' && date.time !== null && date.time.secondsOfDay > 0;
}

function explainMissingDate(cells: string[], dateCell: string): SkipReason {
  if (cells.some(isTotalsLabel)) return TOTALS_ROW_REASON;
  return isBlank(dateCell) ? 'Has no date' : `${quoteCell(dateCell)} is not a date`;
}
