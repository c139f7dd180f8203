import type { Database } from '../database/database';
import { deleteStat, insertStat, listStats, updateStat } from '../database/stats';
import type { StatDraft } from '../domain/project-draft';
import type { StatQuota } from '../domain/quota';

/** Positions order only active stats; an archived stat needs any valid value. */
const ARCHIVED_POSITION = 0;

/**
 * Makes the project's stats equal to `drafts`, and returns the active stats' quotas for the caller
 * to write in the same transaction. The check on `position` rejects a fifth active stat.
 */
export function saveStatDrafts(
  database: Database,
  projectId: number,
  drafts: StatDraft[],
): StatQuota[] {
  for (const stat of listStats(database, projectId)) {
    if (!drafts.some((draft) => draft.statId === stat.id)) deleteStat(database, stat.id);
  }

  for (const draft of drafts.filter(({ archived }) => archived)) {
    saveStat(database, projectId, draft, ARCHIVED_POSITION);
  }

  return drafts
    .filter(({ archived }) => !archived)
    .map((draft, position) => ({
      statId: saveStat(database, projectId, draft, position),
      quotaCents: draft.quotaCents,
    }));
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
