import type { Database } from '../database/database';
import { hasStatEntries } from '../database/entry-totals';
import { findProject } from '../database/projects';
import { findQuotaCents } from '../database/quotas';
import { listActiveStats, listStats } from '../database/stats';
import { getWeekAt } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import {
  toProjectDraft,
  toStatDraft,
  type ProjectDraft,
  type StatDraft,
} from '../domain/project-draft';
import type { Stat } from '../domain/stat';
import type { Week } from '../domain/week';
import { loadFullWeekQuota } from './load-default-quotas';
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

  const currentWeek = getWeekAt(database, projectId, now);
  const stats = listStats(database, projectId);
  const loadStatDraft = (stat: Stat): StatDraft =>
    toStatDraft(stat, findQuotaCents(database, currentWeek.id, stat.id));

  return {
    draft: toProjectDraft(project, stats.map(loadStatDraft)),
    currentWeek,
    statsWithEntries: stats
      .filter((stat) => hasStatEntries(database, projectId, stat.id))
      .map(loadStatDraft),
    transitionStartsAt: findTransitionStart(database, currentWeek),
  };
}

/** Copies a project's settings, active stats and quotas into an unnamed new project. */
export function loadDuplicateDraft(
  database: Database,
  projectId: number,
  now: LocalDateTime,
): ProjectDraft | null {
  const project = findProject(database, projectId);
  if (!project) return null;

  const currentWeek = getWeekAt(database, projectId, now);
  const stats = listActiveStats(database, projectId).map((stat) => ({
    ...toStatDraft(stat, loadFullWeekQuota(database, currentWeek, stat)),
    statId: null,
  }));
  return toProjectDraft({ ...project, name: '' }, stats);
}
