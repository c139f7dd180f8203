import type { Database } from '../database/database';
import { findQuotaCents } from '../database/quotas';
import { listActiveStats } from '../database/stats';
import { findPreviousWeek } from '../database/weeks';
import { calculateDefaultQuota } from '../domain/default-quota';
import type { StatQuota } from '../domain/quota';
import { isFullWeek, type Week } from '../domain/week';

/** Derives the active stats' quotas for `week` from the last full week before it. */
export function loadDefaultQuotas(database: Database, week: Week): StatQuota[] {
  const fullWeek = findPreviousFullWeek(database, week);
  return listActiveStats(database, week.projectId).map((stat) => {
    const fullWeekQuotaCents = fullWeek ? findQuotaCents(database, fullWeek.id, stat.id) : null;
    return {
      statId: stat.id,
      quotaCents: calculateDefaultQuota(fullWeekQuotaCents, week, stat.decimals),
    };
  });
}

function findPreviousFullWeek(database: Database, week: Week): Week | undefined {
  let previousWeek = findPreviousWeek(database, week);
  while (previousWeek && !isFullWeek(previousWeek)) {
    previousWeek = findPreviousWeek(database, previousWeek);
  }
  return previousWeek;
}
