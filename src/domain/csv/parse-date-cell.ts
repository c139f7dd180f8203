import { SECONDS_PER_DAY, toEpochDay, type EpochDay } from '../epoch-time';
import { normalizeText } from './cell-text';
import type { TimeOfDay } from './parse-time-cell';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CellDate {
  epochDay: EpochDay;
  time: TimeOfDay | null;
}

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Weekdays and the words that join a date's fields or lead to its time. */
const FILLER_PATTERN =
  /\b(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|of|at)\b/g;
/** An ordinal's ending, or the "T" of ISO 8601. */
const DIGIT_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th|t)\b/g;
const COMPACT_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;

/** A spreadsheet's serial number counts days from this date, with the time as a fraction. */
const SERIAL_ORIGIN = toEpochDay('1899-12-30T00:00:00');
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,](\d+))?$/;

/** As in POSIX, two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 69;

/** Returns where the time starts in a date cell, or the cell's length if it has no time. */
export function findTimeIndex(cell: string): number {
  const colonIndex = cell.indexOf(':');
  // The two characters before the colon are the hour, or a space and a one-digit hour.
  return colonIndex < 2 ? cell.length : colonIndex - 2;
}

export function getDateText(cell: string): string {
  return cell.slice(0, findTimeIndex(cell));
}

/** True if `cell` starts with a date in either order. */
export function isDateCell(cell: string): boolean {
  return DATE_ORDERS.some((dateOrder) => parseDateText(getDateText(cell), dateOrder) !== null);
}

/** Reads the date part of a cell. Only a serial number yields a `time`. */
export function parseDateText(dateText: string, dateOrder: DateOrder): CellDate | null {
  const text = normalizeText(dateText);
  const serial = SERIAL_PATTERN.exec(text);
  if (serial) return convertSerial(Number(serial[1]), serial[2]);

  const fields = text
    .replace(FILLER_PATTERN, '')
    .replace(DIGIT_SUFFIX_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3')
    .match(/[^-–/., ()]+/g);
  if (fields?.length !== 3) return null;

  const epochDay = convertFields(...orderFields(fields, dateOrder));
  return epochDay === null ? null : { epochDay, time: null };
}

function convertSerial(dayCount: number, fractionDigits: string | undefined): CellDate {
  const epochDay = SERIAL_ORIGIN + dayCount;
  if (fractionDigits === undefined) return { epochDay, time: null };
  const secondsOfDay = Math.round(Number(`0.${fractionDigits}`) * SECONDS_PER_DAY);
  return { epochDay, time: { secondsOfDay, zone: 'unmarked' } };
}

/** A leading four-digit year or a month name overrides `dateOrder`. */
function orderFields(
  [first = '', second = '', third = '']: string[],
  dateOrder: DateOrder,
): [year: string, month: string, day: string] {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (/^\D/.test(first)) return [third, first, second];
  return dateOrder === 'dmy' || /^\D/.test(second)
    ? [third, second, first]
    : [third, first, second];
}

function convertFields(yearText: string, monthText: string, dayText: string): EpochDay | null {
  if (!/^(?:[1-9]\d)?\d\d$/.test(yearText) || !/^\d\d?$/.test(dayText)) return null;
  const monthIndex = parseMonthIndex(monthText);
  const date = new Date(Date.UTC(parseYear(yearText), monthIndex, Number(dayText)));
  // Date.UTC carries an invalid month or day over into another month.
  return date.getUTCMonth() === monthIndex ? date.getTime() / 1000 / SECONDS_PER_DAY : null;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns -1 for an unknown name. */
function parseMonthIndex(text: string): number {
  if (/^\d\d?$/.test(text)) return Number(text) - 1;
  return text.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(text));
}
