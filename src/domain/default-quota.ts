import { divideCents, MAX_AMOUNT_CENTS } from './amount';
import { DAYS_PER_WEEK } from './local-date-time';
import { listSlots } from './slot';
import { isFullWeek, type WeekSchedule } from './week';

/** A full week copies `fullWeekQuotaCents`; a transition week prorates it by working slots. */
export function calculateDefaultQuota(
  fullWeekQuotaCents: number | null,
  week: WeekSchedule,
  decimals: number,
): number | null {
  if (isFullWeek(week)) return fullWeekQuotaCents;
  const { workingSlotCount, fullWeekSlotCount } = countWorkingWeekdays(week);
  return scaleQuota(fullWeekQuotaCents, workingSlotCount, fullWeekSlotCount, decimals);
}

/** The inverse of `calculateDefaultQuota`, for the quota of a transition week. */
export function calculateFullWeekQuota(
  quotaCents: number | null,
  week: WeekSchedule,
  decimals: number,
): number | null {
  const { workingSlotCount, fullWeekSlotCount } = countWorkingWeekdays(week);
  return scaleQuota(quotaCents, fullWeekSlotCount, workingSlotCount, decimals);
}

/** Turns a full week's total into a valid quota for `week`, or returns null if it cannot be one. */
export function suggestQuota(
  totalCents: number | null,
  week: WeekSchedule,
  decimals: number,
): number | null {
  if (totalCents === null || totalCents < 0 || totalCents > MAX_AMOUNT_CENTS) return null;
  return calculateDefaultQuota(divideCents(totalCents, 1, decimals, 'nearest'), week, decimals);
}

function countWorkingWeekdays(week: WeekSchedule): {
  workingSlotCount: number;
  fullWeekSlotCount: number;
} {
  return {
    workingSlotCount: listSlots(week).filter((slot) => !week.weekendDays.includes(slot.weekday))
      .length,
    fullWeekSlotCount: DAYS_PER_WEEK - week.weekendDays.length,
  };
}

/** A count of zero stands for a transition week of only weekend days, which has no quota. */
function scaleQuota(
  quotaCents: number | null,
  newSlotCount: number,
  oldSlotCount: number,
  decimals: number,
): number | null {
  if (quotaCents === null || newSlotCount === 0 || oldSlotCount === 0) return null;
  const scaledCents = divideCents(quotaCents * newSlotCount, oldSlotCount, decimals, 'nearest');
  return Math.min(scaledCents, MAX_AMOUNT_CENTS);
}
