import type { Database } from '../database/database';
import { listProjects } from '../database/projects';
import { runTransaction } from '../database/run-transaction';
import { resetSetupAfter } from '../database/weeks';
import { addDays, type LocalDateTime } from '../domain/local-date-time';
import { ensureWeekAt } from './ensure-week-at';

/** Travel moves the wall clock back by less than this. A larger jump is a corrected date. */
const MAX_TRAVEL_DAYS = 2;

/** Gives every project a week that contains `now`. Reads rely on it, since they never write. */
export function createMissingWeeks(database: Database, now: LocalDateTime): void {
  runTransaction(database, () => createMissingWeeksInTransaction(database, now));
}

/** The body of `createMissingWeeks`, for callers that are already in a transaction. */
export function createMissingWeeksInTransaction(database: Database, now: LocalDateTime): void {
  for (const project of listProjects(database)) {
    ensureWeekAt(database, project, now);
    resetSetupAfter(database, project.id, addDays(now, MAX_TRAVEL_DAYS));
  }
}
