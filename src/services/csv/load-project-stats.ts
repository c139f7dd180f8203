import type { Database } from '../../database/database';
import { findProject } from '../../database/projects';
import { listActiveStats } from '../../database/stats';
import type { Project } from '../../domain/project';
import type { Stat } from '../../domain/stat';

export interface ProjectStats {
  project: Project;
  /** The active stats. */
  stats: Stat[];
}

/** Returns null for a deleted project. */
export function loadProjectStats(database: Database, projectId: number): ProjectStats | null {
  const project = findProject(database, projectId);
  return project ? { project, stats: listActiveStats(database, projectId) } : null;
}
