import type { Database } from '../database/database';
import { listProjects } from '../database/projects';
import { listActiveStats } from '../database/stats';
import { getWeekAt } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Project } from '../domain/project';
import type { StatTotal } from '../domain/stat';
import { loadStatTotal } from './load-stat-total';

export interface ProjectSummary {
  project: Project;
  statTotals: StatTotal[];
}

/** Returns every project, in display order, with its totals for the current week. */
export function loadProjectSummaries(database: Database, now: LocalDateTime): ProjectSummary[] {
  return listProjects(database).map((project) => {
    const week = getWeekAt(database, project.id, now);
    const stats = listActiveStats(database, project.id);
    return { project, statTotals: stats.map((stat) => loadStatTotal(database, week, stat)) };
  });
}
