import type { BackupEntry, BackupQuota, BackupTables } from '../domain/backup';
import type { Database } from './database';
import { listProjects } from './projects';
import { listStats } from './stats';
import { listWeeks } from './weeks';

export function readBackupTables(database: Database): BackupTables {
  const projects = listProjects(database);
  return {
    projects,
    stats: projects.flatMap((project) => listStats(database, project.id)),
    weeks: projects.flatMap((project) => listWeeks(database, project.id)),
    quotas: database.getAll<BackupQuota>(
      'SELECT week_id AS weekId, stat_id AS statId, target FROM quotas ORDER BY week_id, stat_id',
      [],
    ),
    entries: database.getAll<BackupEntry>(
      `SELECT id, stat_id AS statId, week_id AS weekId, amount, at, note, created_at AS createdAt
       FROM entries ORDER BY id`,
      [],
    ),
  };
}
