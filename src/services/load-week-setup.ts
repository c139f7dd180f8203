import type { Database } from '../database/database';
import { hasWeekEntries } from '../database/entry-totals';
import { getProject, listProjects } from '../database/projects';
import { findQuotaCents } from '../database/quotas';
import { getStat } from '../database/stats';
import { findPreviousWeek, getWeekAt, listHistoryWeeks } from '../database/weeks';
import { suggestQuota } from '../domain/default-quota';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Project } from '../domain/project';
import type { StatQuota } from '../domain/quota';
import { getDefaultEntryTime } from '../domain/slot';
import type { Stat } from '../domain/stat';
import { calculatePreviousWeekRange, isFullWeek, type Week } from '../domain/week';
import { findStatResult, type StatResult } from '../domain/week-summary';
import { loadAverageTotal } from './load-average-total';
import { loadDefaultQuotas } from './load-default-quotas';
import { loadWeekSummaries } from './load-week-summaries';

export interface StatSetup {
  stat: Stat;
  /** What the input is prefilled with, and what Skip keeps. */
  quotaCents: number | null;
  /** Undefined if nothing was logged last week. */
  lastWeekResult: StatResult | undefined;
  lastWeekSuggestionCents: number | null;
  averageSuggestionCents: number | null;
}

export interface WeekSetup {
  project: Project;
  week: Week;
  /** This project and those that ask after it. */
  dueProjectCount: number;
  lastWeekEntryAt: LocalDateTime;
  statSetups: StatSetup[];
}

/** Returns the current weeks that await setup, in project order. */
export function listDueWeeks(database: Database, now: LocalDateTime): Week[] {
  return listProjects(database)
    .map((project) => getWeekAt(database, project.id, now))
    .filter((week) => !week.setupDone);
}

/** Returns the setup of the first project that is due, or null if none is. */
export function loadWeekSetup(database: Database, now: LocalDateTime): WeekSetup | null {
  const dueWeeks = listDueWeeks(database, now);
  const [week] = dueWeeks;
  if (!week) return null;

  // An imported first week can be due although no week precedes it.
  const lastWeek = findPreviousWeek(database, week);
  const lastWeekSchedule = lastWeek ?? { ...week, ...calculatePreviousWeekRange(week.startsAt) };
  const [lastWeekSummary] = loadWeekSummaries(database, lastWeek ? [lastWeek] : [], now);

  const statSetups = loadPrefilledQuotas(database, week).map(({ statId, quotaCents }) => {
    const stat = getStat(database, statId);
    const lastWeekResult = lastWeekSummary && findStatResult(lastWeekSummary, statId);
    const fullWeekResult = isFullWeek(lastWeekSchedule) ? lastWeekResult : undefined;
    const averageCents = loadAverageTotal(database, week, stat);
    return {
      stat,
      quotaCents,
      lastWeekResult,
      lastWeekSuggestionCents: suggestQuota(
        fullWeekResult?.totalCents ?? null,
        week,
        stat.decimals,
      ),
      averageSuggestionCents: suggestQuota(averageCents, week, stat.decimals),
    };
  });

  return {
    project: getProject(database, week.projectId),
    week,
    dueProjectCount: dueWeeks.length,
    lastWeekEntryAt: getDefaultEntryTime(lastWeekSchedule, now),
    statSetups,
  };
}

/** A wrong phone date creates weeks early, so the quotas they copied then can be stale by now. */
function loadPrefilledQuotas(database: Database, week: Week): StatQuota[] {
  let sourceWeek: Week | undefined = week;
  while (sourceWeek && hasUnconfirmedQuotas(database, sourceWeek)) {
    sourceWeek = findPreviousWeek(database, sourceWeek);
  }
  if (sourceWeek !== week) return loadDefaultQuotas(database, week, sourceWeek);

  return loadDefaultQuotas(database, week).map(({ statId, quotaCents }) => ({
    statId,
    quotaCents: findQuotaCents(database, week.id, statId) ?? quotaCents,
  }));
}

/** The owner has confirmed the quotas of a week that was set up, has entries or starts history. */
function hasUnconfirmedQuotas(database: Database, week: Week): boolean {
  return (
    !week.setupDone &&
    !hasWeekEntries(database, week.id) &&
    listHistoryWeeks(database, week, 1).length > 0
  );
}
