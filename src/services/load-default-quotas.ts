import type { Database } from '../database/database';
import { findQuotaCents } from '../database/quotas';
import { listActiveStats } from '../database/stats';
import { findPreviousWeek } from '../database/weeks';
import { calculateDefaultQuota, calculateFullWeekQuota } from '../domain/default-quota';
import type { StatQuota } from '../domain/quota';
import type { Stat } from '../domain/stat';
import { isFullWeek, type Week } from '../domain/week';

/** Returns the quotas that the active stats of `week` inherit from `sourceWeek`. */
export function loadDefaultQuotas(
  database: Database,
  week: Week,
  sourceWeek = findPreviousWeek(database, week),
): StatQuota[] {
  return listActiveStats(database, week.projectId).map((stat) => {
    const fullWeekQuotaCents = loadFullWeekQuota(database, sourceWeek, stat);
    return {
      statId: stat.id,
      quotaCents: calculateDefaultQuota(fullWeekQuotaCents, week, stat.decimals),
    };
  });
}

/**
 * A short week's quota is prorated, so the last full week's is returned in its place. A quota that
 * was first set in the short week is scaled up.
 */
export function loadFullWeekQuota(
  database: Database,
  week: Week | undefined,
  stat: Stat,
): number | null {
  if (!week) return null;

  const quotaCents = findQuotaCents(database, week.id, stat.id);
  if (isFullWeek(week)) return quotaCents;
  return (
    loadFullWeekQuota(database, findPreviousWeek(database, week), stat) ??
    calculateFullWeekQuota(quotaCents, week, stat.decimals)
  );
}
