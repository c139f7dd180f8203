import type { Database } from '../database/database';
import { hasStatEntries } from '../database/entry-totals';
import { findProject } from '../database/projects';
import { findQuotaCents } from '../database/quotas';
import { listStats } from '../database/stats';
import { getWeekAt } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { ProjectDraft, StatDraft } from '../domain/project-draft';
import { getStatColor } from '../domain/stat';
import type { Week } from '../domain/week';
import { findTransitionStart } from './week-settings';

export interface ProjectEditorData {
  draft: ProjectDraft;
  currentWeek: Week;
  /** Removing one of these asks whether to archive it. */
  statsWithEntries: StatDraft[];
  /** Null if a new week start would apply at once. */
  transitionStartsAt: LocalDateTime | null;
}

export function loadProjectEditor(
  database: Database,
  projectId: number,
  now: LocalDateTime,
): ProjectEditorData | null {
  const project = findProject(database, projectId);
  if (!project) return null;

  const { name, weekStartDay, weekStartHour, weekendDays, currencyCode } = project;
  const currentWeek = getWeekAt(database, projectId, now);
  const statDrafts = listStats(database, projectId).map((stat) => ({
    statId: stat.id,
    name: stat.name,
    kind: stat.kind,
    decimals: stat.decimals,
    quotaKind: stat.quotaKind,
    archived: stat.archived,
    color: getStatColor(stat),
    quotaCents: findQuotaCents(database, currentWeek.id, stat.id),
  }));

  return {
    draft: { name, weekStartDay, weekStartHour, weekendDays, currencyCode, stats: statDrafts },
    currentWeek,
    statsWithEntries: statDrafts.filter(({ statId }) =>
      hasStatEntries(database, projectId, statId),
    ),
    transitionStartsAt: findTransitionStart(database, currentWeek),
  };
}
