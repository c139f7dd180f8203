// Test data, written through the app's own services. 4 January 2027 is a Monday.
import { createSqlJsDatabase, openSqlJsConnection } from '../dev/sql-js-database';
import type { Database } from '../src/database/database';
import { listStats } from '../src/database/stats';
import { getWeekAt, markSetupDone } from '../src/database/weeks';
import {
  createProjectDraft,
  createStatDraft,
  type ProjectDraft,
  type StatDraft,
} from '../src/domain/project-draft';
import { STAT_COLORS } from '../src/domain/stat';
import { connectDatabase } from '../src/services/connect-database';
import { createMissingWeeks } from '../src/services/create-missing-weeks';
import { loadProjectEditor } from '../src/services/load-project-editor';
import { addEntry } from '../src/services/write-entries';
import { createProject, editProject } from '../src/services/write-projects';

export const EN_US = { languageTag: 'en-US', is24HourClock: true, currencyCode: 'USD' };

type ProjectOptions = Partial<Omit<ProjectDraft, 'stats'>> & {
  stats?: Partial<StatDraft>[];
  createdAt?: string;
};

export async function createTestDatabase() {
  const connection = await openSqlJsConnection();
  return connectDatabase(() => createSqlJsDatabase(connection));
}

/** Reads `local` as wall-clock time in the zone of the test process. */
export function buildTimestamp(local: string) {
  return { local, utc: new Date(local).toISOString() };
}

/** Defaults: "Cafe" with the count "Sales", created Monday 4 January, Saturday and Sunday off. */
export function seedProject(database: Database, options: ProjectOptions = {}) {
  const { stats = [{}], createdAt = '2027-01-04T09:00:00', ...settings } = options;
  const statDrafts = stats.map((stat, index) => ({
    ...createStatDraft(),
    color: STAT_COLORS[index % STAT_COLORS.length],
    name: 'Sales',
    ...stat,
  }));
  const draft = { ...createProjectDraft('USD'), name: 'Cafe', ...settings, stats: statDrafts };
  const projectId = createProject(database, draft, buildTimestamp(createdAt));
  const statIds = listStats(database, projectId).map((stat) => stat.id);
  const weekId = getWeekAt(database, projectId, createdAt).id;
  return { projectId, weekId, statId: statIds[0], statIds };
}

export function seedEntry(
  database: Database,
  statId: number,
  amountCents: number,
  at: string,
  note = '',
) {
  return addEntry(database, { statId, amountCents, at, note }, buildTimestamp(at).utc);
}

/** Creates the weeks up to `now` and answers New-week setup. */
export function startWeekAt(database: Database, projectId: number, now: string) {
  createMissingWeeks(database, now);
  markSetupDone(database, getWeekAt(database, projectId, now).id);
}

/** Opens the project editor at `now`, applies `getChanges` to the draft and saves. */
export function changeProject(
  database: Database,
  projectId: number,
  now: string,
  getChanges: (draft: ProjectDraft) => Partial<ProjectDraft>,
) {
  createMissingWeeks(database, now);
  const { draft, currentWeek } = loadProjectEditor(database, projectId, now);
  editProject(database, currentWeek, { ...draft, ...getChanges(draft) }, now);
}
