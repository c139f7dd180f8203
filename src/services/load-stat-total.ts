import type { Database } from '../database/database';
import { sumEntriesThrough } from '../database/entry-totals';
import { findQuotaCents } from '../database/quotas';
import type { Stat, StatTotal } from '../domain/stat';
import type { Week } from '../domain/week';

export function loadStatTotal(database: Database, week: Week, stat: Stat): StatTotal {
  return {
    stat,
    totalCents: sumEntriesThrough(database, week.id, stat.id, week.endsAt),
    quotaCents: findQuotaCents(database, week.id, stat.id),
  };
}
