import type { Database } from '../database/database';
import { sumEntriesThrough } from '../database/entry-totals';
import { findQuotaCents } from '../database/quotas';
import type { Stat } from '../domain/stat';
import type { Week } from '../domain/week';

/** One stat's total and quota in one week. */
export interface StatTotal {
  stat: Stat;
  totalCents: number;
  quotaCents: number | null;
}

export function loadStatTotal(database: Database, week: Week, stat: Stat): StatTotal {
  return {
    stat,
    totalCents: sumEntriesThrough(database, week.id, stat.id, week.endsAt),
    quotaCents: findQuotaCents(database, week.id, stat.id),
  };
}
