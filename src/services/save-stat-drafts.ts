import type { Database } from '../database/database';
import { upsertQuotas } from '../database/quotas';
import { deleteStat, insertStat, listStats, updateStat } from '../database/stats';
import type { StatDraft } from '../domain/project-draft';
import type { Week } from '../domain/week';

/** Positions order only active stats; an archived stat needs any valid value. */
const ARCHIVED_POSITION = 0;

/**
 * Makes the project's stats equal to `drafts` and writes the active stats' quotas to `week`.
 * Runs in the caller's transaction. The check on `position` rejects a fifth active stat.
 */
export function saveStatDrafts(database: Database, week: Week, drafts: StatDraft[]): void {
  for (const stat of listStats(database, week.projectId)) {
    if (!drafts.some((draft) => draft.statId === stat.id)) deleteStat(database, stat.id);
  }

  for (const draft of drafts.filter(({ archived }) => archived)) {
    saveStat(database, week.projectId, draft, ARCHIVED_POSITION);
  }

  for (const [position, draft] of drafts.filter(({ archived }) => !archived).entries()) {
    const statId = saveStat(database, week.projectId, draft, position);
    upsertQuotas(database, week.id, [{ statId, quotaCents: draft.quotaCents }]);
  }
}

function saveStat(
  database: Database,
  projectId: number,
  draft: StatDraft,
  position: number,
): number {
  const stat = { ...draft, projectId, position };
  if (draft.statId === null) return insertStat(database, stat);
  updateStat(database, { ...stat, id: draft.statId });
  return draft.statId;
}
