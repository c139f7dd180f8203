import type { Database } from '../database/database';
import { findProject } from '../database/projects';
import { listStats } from '../database/stats';
import { findFirstStatWeek, getWeekAt, listHistoryWeeks } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Project } from '../domain/project';
import type { Stat } from '../domain/stat';
import {
  countQuotaResults,
  findBestTotal,
  listTrendPoints,
  measureStreak,
  type TrendPoint,
} from '../domain/trend';
import type { WeekSummary } from '../domain/week-summary';
import { loadAverageTotal } from './load-average-total';
import { loadWeekSummaries } from './load-week-summaries';

const STREAK_PAGE_WEEK_COUNT = 52;

/** The best total and the hit count cover `points`. The average and the streak ignore the period. */
export interface StatTrend {
  stat: Stat;
  /** Oldest first, ending with the current week. */
  points: TrendPoint[];
  averageCents: number | null;
  bestCents: number | null;
  hitCount: number;
  judgedCount: number;
  streakWeekCount: number;
}

export interface Trends {
  project: Project;
  /** Only the stats that have something to draw in the period. */
  statTrends: StatTrend[];
}

/** `weekCount` includes the current week. Null means all time. */
export function loadTrends(
  database: Database,
  projectId: number,
  weekCount: number | null,
  now: LocalDateTime,
): Trends | null {
  const project = findProject(database, projectId);
  if (!project) return null;

  // One week more than the period is loaded, for the first week's change.
  const currentWeek = getWeekAt(database, projectId, now);
  const weeks = [currentWeek, ...listHistoryWeeks(database, currentWeek, weekCount)];
  const summaries = loadWeekSummaries(database, weeks, now);
  const periodSummaries = summaries.slice(0, weekCount ?? summaries.length);

  const statTrends = listStats(database, projectId)
    .map((stat) => ({
      stat,
      points: listTrendPoints([...summaries].reverse(), stat.id).slice(-periodSummaries.length),
    }))
    .filter(({ points }) => points.some((point) => point.result))
    .map(({ stat, points }) => ({
      stat,
      points,
      averageCents: loadAverageTotal(database, currentWeek, stat),
      bestCents: loadBestTotal(database, periodSummaries, stat),
      ...countQuotaResults(periodSummaries, stat.id),
      streakWeekCount: stat.archived ? 0 : loadStreak(database, stat.id, summaries, now),
    }));
  return { project, statTrends };
}

/** A total of 0 from before the stat was first used would be the best week of every maximum. */
function loadBestTotal(database: Database, summaries: WeekSummary[], stat: Stat): number | null {
  const firstWeek = findFirstStatWeek(database, stat);
  if (!firstWeek) return null;
  const usedSummaries = summaries.filter(({ week }) => week.startsAt >= firstWeek.startsAt);
  return findBestTotal(usedSummaries, stat);
}

/** Reads weeks before `summaries` only while the streak lasts. */
function loadStreak(
  database: Database,
  statId: number,
  summaries: WeekSummary[],
  now: LocalDateTime,
): number {
  const { weekCount, hasEnded } = measureStreak(summaries, statId);
  const oldestSummary = summaries.at(-1);
  if (hasEnded || !oldestSummary) return weekCount;

  const olderWeeks = listHistoryWeeks(database, oldestSummary.week, STREAK_PAGE_WEEK_COUNT);
  return (
    weekCount + loadStreak(database, statId, loadWeekSummaries(database, olderWeeks, now), now)
  );
}
