import { UTCDate } from '@date-fns/utc';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/**
 * Wall-clock time as `YYYY-MM-DDTHH:mm:ss`, without an offset. Values compare as text and are
 * never converted, so daylight saving and travel cannot move an entry to another day.
 */
export type LocalDateTime = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

/** Half-open: a time equal to `endsAt` is outside the range. */
export interface TimeRange {
  startsAt: LocalDateTime;
  endsAt: LocalDateTime;
}

/** One clock reading. `local` places data in weeks; `utc` is the ISO instant for `createdAt`. */
export interface Timestamp {
  local: LocalDateTime;
  utc: string;
}

export const DAYS_PER_WEEK = 7;

export const SUPPORTED_RANGE: TimeRange = {
  startsAt: '2000-01-01T00:00:00',
  endsAt: '2100-01-01T00:00:00',
};

/** Returns a date whose UTC fields equal the wall-clock fields, for zone-free arithmetic. */
export function toUtcDate(dateTime: LocalDateTime): Date {
  return new UTCDate(`${dateTime}Z`);
}

export function fromUtcDate(date: Date): LocalDateTime {
  return date.toISOString().slice(0, 19);
}

export function addDays(dateTime: LocalDateTime, dayCount: number): LocalDateTime {
  return fromUtcDate(addDaysToDate(toUtcDate(dateTime), dayCount));
}

/** Counts the date changes in `range` and ignores the times of day. */
export function countCalendarDays(range: TimeRange): number {
  return differenceInCalendarDays(toUtcDate(range.endsAt), toUtcDate(range.startsAt));
}

export function getWeekday(dateTime: LocalDateTime): Weekday {
  return toUtcDate(dateTime).getUTCDay();
}

/** Returns `YYYY-MM-DD`. */
export function getDatePart(dateTime: LocalDateTime): string {
  return dateTime.slice(0, 10);
}

/** Returns `HH:mm:ss`. */
export function getTimePart(dateTime: LocalDateTime): string {
  return dateTime.slice(11);
}

export function combineDateAndTime(date: LocalDateTime, time: LocalDateTime): LocalDateTime {
  return `${getDatePart(date)}T${getTimePart(time)}`;
}

/** Returns `hour`:00:00 on the date of `dateTime`. */
export function setHour(dateTime: LocalDateTime, hour: number): LocalDateTime {
  return `${getDatePart(dateTime)}T${String(hour).padStart(2, '0')}:00:00`;
}

/** Returns the last second of the minute that contains `dateTime`. */
export function getEndOfMinute(dateTime: LocalDateTime): LocalDateTime {
  return `${dateTime.slice(0, 16)}:59`;
}

export function isMidnight(dateTime: LocalDateTime): boolean {
  return getTimePart(dateTime) === '00:00:00';
}

/** True if `range` can be named by dates alone, without times. */
export function hasWholeDays(range: TimeRange): boolean {
  return isMidnight(range.startsAt) && isMidnight(range.endsAt);
}

/** A sort comparator, for oldest first. */
export function compareDateTimes(first: LocalDateTime, second: LocalDateTime): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function isInRange(dateTime: LocalDateTime, range: TimeRange): boolean {
  return range.startsAt <= dateTime && dateTime < range.endsAt;
}
