import type { Database } from '../database/database';
import { findLatestEntryAt, listSlotTotals, sumEntriesThrough } from '../database/entry-totals';
import { getProject } from '../database/projects';
import { findQuotaCents } from '../database/quotas';
import { listCumulativePoints, type ChartPoint } from '../domain/chart-series';
import { getEndOfMinute, isInRange, type LocalDateTime } from '../domain/local-date-time';
import { calculatePace, calculateWeekProgress, type Pace, type WeekProgress } from '../domain/pace';
import type { Project } from '../domain/project';
import { listSlots, sumSlotTotals, type Slot, type SlotTotal } from '../domain/slot';
import type { Stat, StatTotal } from '../domain/stat';
import type { Week } from '../domain/week';

export interface WeekContext {
  project: Project;
  week: Week;
  slots: Slot[];
  /** Null unless `week` is the current week. */
  progress: WeekProgress | null;
}

export interface StatReport extends StatTotal {
  slotTotals: SlotTotal[];
  cumulativePoints: ChartPoint[];
  /** Null without a quota and outside the current week. */
  pace: Pace | null;
}

export interface WeekReport extends WeekContext {
  statReports: StatReport[];
}

/** Returns what the cards and the cumulative chart of `week` show for `stats`. */
export function loadWeekReport(
  database: Database,
  week: Week,
  stats: Stat[],
  now: LocalDateTime,
): WeekReport {
  const context = loadWeekContext(database, week, now);
  const statReports = stats.map((stat) => loadStatReport(database, context, stat, now));
  return { ...context, statReports };
}

export function loadWeekContext(database: Database, week: Week, now: LocalDateTime): WeekContext {
  const slots = listSlots(week);
  return {
    project: getProject(database, week.projectId),
    week,
    slots,
    progress: isInRange(now, week) ? calculateWeekProgress(slots, now) : null,
  };
}

export function loadStatReport(
  database: Database,
  { week, slots, progress }: WeekContext,
  stat: Stat,
  now: LocalDateTime,
): StatReport {
  const { quotaKind, decimals } = stat;
  const slotTotals = listSlotTotals(database, week.id, stat.id, slots);
  const totalCents = sumSlotTotals(slotTotals);
  const quotaCents = findQuotaCents(database, week.id, stat.id);
  const pace =
    progress && quotaCents !== null
      ? calculatePace({ ...progress, quotaCents, quotaKind, totalCents, decimals })
      : null;

  // `now` is published once a minute, so an entry added seconds ago must not count as dated later.
  const at = getEndOfMinute(now);
  const cumulativePoints = listCumulativePoints({
    week,
    slotTotals,
    currentPoint: { at, totalCents: sumEntriesThrough(database, week.id, stat.id, at) },
    latestEntryAt: findLatestEntryAt(database, week.id, stat.id),
  });

  return { stat, totalCents, quotaCents, slotTotals, cumulativePoints, pace };
}
