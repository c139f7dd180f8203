import {
  addDays,
  countCalendarDays,
  DAYS_PER_WEEK,
  getWeekday,
  setHour,
  type LocalDateTime,
  type TimeRange,
  type Weekday,
} from './local-date-time';
import type { WeekStart } from './project';

export interface WeekSchedule extends TimeRange {
  /** Copied from the project, so that later changes leave past pace lines as they were. */
  weekendDays: Weekday[];
}

/** Invariant: the weeks of a project are contiguous. */
export interface Week extends WeekSchedule {
  id: number;
  projectId: number;
  setupDone: boolean;
}

/** Returns the seven-day range that contains `dateTime`. */
export function calculateWeekRange(weekStart: WeekStart, dateTime: LocalDateTime): TimeRange {
  const daysSinceStart = countDaysBetweenWeekdays(weekStart.weekStartDay, getWeekday(dateTime));
  const boundary = setHour(addDays(dateTime, -daysSinceStart), weekStart.weekStartHour);
  if (dateTime < boundary) return calculatePreviousWeekRange(boundary);
  return calculateNextWeekRange(weekStart, boundary);
}

/**
 * Returns the range from `startsAt` to the next date with the start weekday, 1 to 7 dates later.
 * After a change of `weekStart`, this is the transition week.
 */
export function calculateNextWeekRange(weekStart: WeekStart, startsAt: LocalDateTime): TimeRange {
  const daysToStart = countDaysBetweenWeekdays(getWeekday(startsAt), weekStart.weekStartDay);
  const dayCount = daysToStart === 0 ? DAYS_PER_WEEK : daysToStart;
  return { startsAt, endsAt: setHour(addDays(startsAt, dayCount), weekStart.weekStartHour) };
}

/** Returns null if `startsAt` is a regular boundary of `weekStart`, which needs no transition. */
export function findTransitionRange(
  weekStart: WeekStart,
  startsAt: LocalDateTime,
): TimeRange | null {
  const isRegular = calculateWeekRange(weekStart, startsAt).startsAt === startsAt;
  return isRegular ? null : calculateNextWeekRange(weekStart, startsAt);
}

export function calculatePreviousWeekRange(endsAt: LocalDateTime): TimeRange {
  return { startsAt: addDays(endsAt, -DAYS_PER_WEEK), endsAt };
}

/** Returns the week that contains `dateTime`, counting whole weeks back from `laterBoundary`. */
export function calculateEarlierWeekRange(
  laterBoundary: LocalDateTime,
  dateTime: LocalDateTime,
): TimeRange {
  let range = calculatePreviousWeekRange(laterBoundary);
  while (dateTime < range.startsAt) range = calculatePreviousWeekRange(range.startsAt);
  return range;
}

/** False for a transition week with fewer than seven slots. */
export function isFullWeek(range: TimeRange): boolean {
  return countCalendarDays(range) === DAYS_PER_WEEK;
}

function countDaysBetweenWeekdays(from: Weekday, to: Weekday): number {
  return (to - from + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
