import {
  addDays,
  getDatePart,
  hasWholeDays,
  setHour,
  toUtcDate,
  type LocalDateTime,
  type TimeRange,
  type Weekday,
} from '../domain/local-date-time';
import type { Locale } from '../domain/locale';
import { getDateTimeFormat } from './intl-cache';

const NO_BREAK_SPACE = '\u00A0';
const REFERENCE_SUNDAY = '2023-01-01T00:00:00';

/** Returns "Wednesday", "Wed" or "W". */
export function formatWeekday(
  weekday: Weekday,
  width: 'long' | 'short' | 'narrow',
  locale: Locale,
): string {
  return formatDateFields(addDays(REFERENCE_SUNDAY, weekday), { weekday: width }, locale);
}

/** Returns "Wed, Jan 6". */
export function formatDay(dateTime: LocalDateTime, locale: Locale): string {
  return formatDateFields(dateTime, { weekday: 'short', month: 'short', day: 'numeric' }, locale);
}

/** Returns "Jan 6". */
export function formatMonthDay(dateTime: LocalDateTime, locale: Locale): string {
  return formatDateFields(dateTime, { month: 'short', day: 'numeric' }, locale);
}

/** Returns "Jan 2027". */
export function formatMonthYear(dateTime: LocalDateTime, locale: Locale): string {
  return formatDateFields(dateTime, { year: 'numeric', month: 'short' }, locale);
}

/** Returns "Jan 6, 2027". */
export function formatDate(dateTime: LocalDateTime, locale: Locale): string {
  return formatDateFields(dateTime, { year: 'numeric', month: 'short', day: 'numeric' }, locale);
}

/** Returns "2:50 PM" or "14:50". */
export function formatTime(dateTime: LocalDateTime, locale: Locale): string {
  const hourOptions: Intl.DateTimeFormatOptions = locale.is24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  return formatDateFields(dateTime, { ...hourOptions, minute: '2-digit' }, locale).replace(
    ' ',
    NO_BREAK_SPACE,
  );
}

/** Returns "Jan 5, 2027, 10:00". */
export function formatDateTime(dateTime: LocalDateTime, locale: Locale): string {
  return `${formatDate(dateTime, locale)}, ${formatTime(dateTime, locale)}`;
}

export function formatHour(hour: number, locale: Locale): string {
  return formatTime(setHour(REFERENCE_SUNDAY, hour), locale);
}

/** Returns "Mon 14:00". */
export function formatWeekdayTime(dateTime: LocalDateTime, locale: Locale): string {
  const weekday = formatDateFields(dateTime, { weekday: 'short' }, locale);
  return `${weekday} ${formatTime(dateTime, locale)}`;
}

/**
 * Returns "Jan 4 – Jan 10", with times if a boundary is not midnight. The end has a year if the
 * week lies in another year than `now`.
 */
export function formatWeekRange(week: TimeRange, now: LocalDateTime, locale: Locale): string {
  const lastDate = hasWholeDays(week) ? addDays(week.endsAt, -1) : week.endsAt;
  const isCurrentYear = toUtcDate(lastDate).getUTCFullYear() === toUtcDate(now).getUTCFullYear();
  const start = formatMonthDay(week.startsAt, locale);
  const end = isCurrentYear ? formatMonthDay(lastDate, locale) : formatDate(lastDate, locale);

  if (!hasWholeDays(week)) {
    return `${start}, ${formatTime(week.startsAt, locale)} – ${end}, ${formatTime(week.endsAt, locale)}`;
  }
  return getDatePart(week.startsAt) === getDatePart(lastDate) ? end : `${start} – ${end}`;
}

/** Returns "this week", "last week" or "week of Jan 4, 2027". */
export function formatWeekName(week: TimeRange, currentWeek: TimeRange, locale: Locale): string {
  if (week.startsAt === currentWeek.startsAt) return 'this week';
  if (week.endsAt === currentWeek.startsAt) return 'last week';
  return `week of ${formatDate(week.startsAt, locale)}`;
}

function formatDateFields(
  dateTime: LocalDateTime,
  fields: Intl.DateTimeFormatOptions,
  locale: Locale,
): string {
  return getDateTimeFormat(locale.languageTag, fields).format(toUtcDate(dateTime));
}
