import type { Database } from '../database/database';
import { hasWeekTotalEntry } from '../database/entries';
import { listSlotTotals } from '../database/entry-totals';
import type { LocalDateTime } from '../domain/local-date-time';
import {
  calculateDailyTarget,
  calculateProjection,
  listRemainingSlots,
  type DailyTarget,
} from '../domain/outlook';
import { findSlot, listSlots } from '../domain/slot';
import type { Week } from '../domain/week';
import { loadAveragedWeeks } from './load-average-total';
import type { StatReport } from './load-week-report';

/** What the rest of the current week holds for one stat. */
export interface Outlook {
  projectionCents: number | null;
  /** Null without a quota, once it is reached, and after the last working slot. */
  dailyTarget: DailyTarget | null;
  /** For an owner who has logged today's closing total below `dailyTarget`: the later days alone. */
  laterDailyTarget: DailyTarget | null;
}

export function loadOutlook(
  database: Database,
  week: Week,
  report: StatReport,
  now: LocalDateTime,
): Outlook {
  const { stat, slotTotals, totalCents, quotaCents } = report;
  const pastWeeks = loadAveragedWeeks(database, week, stat)
    .filter((pastWeek) => !hasWeekTotalEntry(database, pastWeek.id, stat.id))
    .map((pastWeek) => listSlotTotals(database, pastWeek.id, stat.id, listSlots(pastWeek)));
  const projectionCents = calculateProjection(slotTotals, pastWeeks, now, stat.decimals);
  if (quotaCents === null || totalCents >= quotaCents) {
    return { projectionCents, dailyTarget: null, laterDailyTarget: null };
  }

  const remainingSlots = listRemainingSlots(slotTotals, now);
  const dailyTarget = calculateDailyTarget(slotTotals, remainingSlots, quotaCents, stat);
  const today = dailyTarget && findSlot(dailyTarget.slots, now);
  const isTodayPartlyLogged =
    today && today.totalCents !== 0 && today.totalCents < dailyTarget.targetCents;
  const laterSlots = isTodayPartlyLogged ? remainingSlots.filter((slot) => slot !== today) : [];
  return {
    projectionCents,
    dailyTarget,
    laterDailyTarget: calculateDailyTarget(slotTotals, laterSlots, quotaCents, stat),
  };
}
