import { divideCents, MAX_AMOUNT_CENTS } from './amount';
import { DAYS_PER_WEEK } from './local-date-time';
import { listSlots } from './slot';
import { isFullWeek, type WeekSchedule } from './week';

/** Turns a past weekly total into a valid quota for `week`, or returns null if it cannot be one. */
export function suggestQuota(
  totalCents: number | null,
  week: WeekSchedule,
  decimals: number,
): number | null {
  if (totalCents === null || totalCents < 0 || totalCents > MAX_AMOUNT_CENTS) return null;
  return calculateDefaultQuota(divideCents(totalCents, 1, decimals, 'nearest'), week, decimals);
}

/** A full week copies `fullWeekQuotaCents`; a transition week prorates it by working slots. */
export function calculateDefaultQuota(
  fullWeekQuotaCents: number | null,
  week: WeekSchedule,
  decimals: number,
): number | null {
  if (fullWeekQuotaCents === null || isFullWeek(week)) return fullWeekQuotaCents;

  const workingSlots = listSlots(week).filter((slot) => !week.weekendDays.includes(slot.weekday));
  if (workingSlots.length === 0) return null;

  const fullWeekSlotCount = DAYS_PER_WEEK - week.weekendDays.length;
  const scaledQuotaCents = fullWeekQuotaCents * workingSlots.length;
  return divideCents(scaledQuotaCents, fullWeekSlotCount, decimals, 'nearest');
}
