import type { Database } from '../database/database';
import { findProject } from '../database/projects';
import { getWeekAt, listHistoryWeeks, listLaterWeeksWithEntries } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Project } from '../domain/project';
import type { WeekSummary } from '../domain/week-summary';
import { loadWeekSummaries } from './load-week-summaries';

export interface History {
  project: Project;
  /** Newest first. */
  summaries: WeekSummary[];
}

/**
 * Returns up to `pastWeekLimit` past weeks. Future weeks appear only if a wrong phone date left
 * entries in them, so that the owner can correct those.
 */
export function loadHistory(
  database: Database,
  projectId: number,
  pastWeekLimit: number,
  now: LocalDateTime,
): History | null {
  const project = findProject(database, projectId);
  if (!project) return null;

  const currentWeek = getWeekAt(database, projectId, now);
  const weeks = [
    ...listLaterWeeksWithEntries(database, currentWeek),
    ...listHistoryWeeks(database, currentWeek, pastWeekLimit),
  ];
  return { project, summaries: loadWeekSummaries(database, weeks, now) };
}
