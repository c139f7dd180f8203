import {
  addDays,
  countCalendarDays,
  DAYS_PER_WEEK,
  getDatePart,
  SUPPORTED_RANGE,
  type LocalDateTime,
} from '../local-date-time';
import type { Week } from '../week';
import { InvalidBackupError } from './backup';

/** The weeks that contain the first and last supported times extend beyond them. */
const EARLIEST_START = addDays(SUPPORTED_RANGE.startsAt, -31);
const LATEST_END = addDays(SUPPORTED_RANGE.endsAt, 31);

/** Import creates the missing weeks, so a small file could otherwise ask for millions of rows. */
const MAX_MISSING_WEEK_COUNT = 50_000;

export interface ProjectWeeks {
  name: string;
  sortedWeeks: Week[];
}

export function validateBackupWeeks(projects: ProjectWeeks[], now: LocalDateTime): void {
  let missingWeekCount = 0;
  for (const { name, sortedWeeks } of projects) {
    for (const [index, week] of sortedWeeks.entries()) {
      const fault = findWeekFault(week, sortedWeeks[index - 1]);
      if (fault) {
        throw new InvalidBackupError(
          `The week of ${getDatePart(week.startsAt)} in ${name} ${fault}.`,
        );
      }
    }
    missingWeekCount += countMissingWeeks(sortedWeeks, now);
  }
  if (missingWeekCount > MAX_MISSING_WEEK_COUNT) {
    throw new InvalidBackupError('Too many weeks are missing between its dates and today.');
  }
}

function findWeekFault(week: Week, previousWeek: Week | undefined): string | undefined {
  if (week.startsAt < EARLIEST_START || week.endsAt > LATEST_END) {
    return 'is outside the years 2000 to 2099';
  }
  const slotCount = countCalendarDays(week);
  if (slotCount < 1 || slotCount > DAYS_PER_WEEK) return 'is not 1 to 7 days long';

  if (!previousWeek || previousWeek.endsAt === week.startsAt) return undefined;
  if (previousWeek.endsAt > week.startsAt) return 'overlaps the week before';
  // A gap within one date is too short for a week to fill it.
  if (getDatePart(previousWeek.endsAt) === getDatePart(week.startsAt)) {
    return 'does not start at the hour when the week before ends';
  }
  return undefined;
}

/** Estimates how many weeks make `sortedWeeks` contiguous and extend them to `now`. */
function countMissingWeeks(sortedWeeks: Week[], now: LocalDateTime): number {
  const oldestStart = sortedWeeks[0]?.startsAt ?? now;
  const newestEnd = sortedWeeks.at(-1)?.endsAt ?? now;
  const dayCount = countCalendarDays({
    startsAt: now < oldestStart ? now : oldestStart,
    endsAt: now > newestEnd ? now : newestEnd,
  });
  return Math.max(0, Math.floor(dayCount / DAYS_PER_WEEK) + 1 - sortedWeeks.length);
}
