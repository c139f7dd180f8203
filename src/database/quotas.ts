import { formatDecimal } from '../domain/amount';
import type { StatQuota } from '../domain/quota';
import type { WeekStatAmount } from '../domain/week-summary';
import type { Database } from './database';

/** A missing row and a null target both mean that the stat has no quota. */
export function findQuotaCents(database: Database, weekId: number, statId: number): number | null {
  const [row] = database.getAll<{ quotaCents: number | null }>(
    'SELECT target_cents AS quotaCents FROM quotas WHERE week_id = ? AND stat_id = ?',
    [weekId, statId],
  );
  return row?.quotaCents ?? null;
}

export function listWeekQuotas(database: Database, weekIds: number[]): WeekStatAmount[] {
  return database.getAll<WeekStatAmount>(
    `SELECT week_id AS weekId, stat_id AS statId, target_cents AS cents FROM quotas
     WHERE week_id IN (SELECT value FROM json_each(?)) AND target IS NOT NULL`,
    [JSON.stringify(weekIds)],
  );
}

/** Stats that are not in `quotas` keep their rows. */
export function upsertQuotas(database: Database, weekId: number, quotas: StatQuota[]): void {
  for (const { statId, quotaCents } of quotas) {
    database.run('INSERT OR REPLACE INTO quotas (week_id, stat_id, target) VALUES (?, ?, ?)', [
      weekId,
      statId,
      quotaCents === null ? null : formatDecimal(quotaCents),
    ]);
  }
}
