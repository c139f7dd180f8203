import { divideCents } from './amount';
import { DAYS_PER_WEEK } from './local-date-time';
import { listSlots } from './slot';
import { isFullWeek, type WeekSchedule } from './week';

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
