import type { Database } from '../../database/database';
import { upsertQuotas } from '../../database/quotas';
import { insertWeek, listWeeks } from '../../database/weeks';
import {
  addDays,
  countCalendarDays,
  DAYS_PER_WEEK,
  type TimeRange,
} from '../../domain/local-date-time';
import type { Project } from '../../domain/project';
import { loadDefaultQuotas } from '../load-default-quotas';

/** Makes the weeks of `project` contiguous, as missed weeks. Runs in the caller's transaction. */
export function fillWeekGaps(database: Database, project: Project): void {
  const { id: projectId, weekendDays } = project;
  for (const range of listMissingRanges(listWeeks(database, projectId))) {
    const week = insertWeek(database, { ...range, projectId, weekendDays, setupDone: true });
    upsertQuotas(database, week.id, loadDefaultQuotas(database, week));
  }
}

function listMissingRanges(sortedWeeks: TimeRange[]): TimeRange[] {
  return sortedWeeks.flatMap((week, index) => {
    const nextWeek = sortedWeeks[index + 1];
    return nextWeek ? splitIntoWeeks({ startsAt: week.endsAt, endsAt: nextWeek.startsAt }) : [];
  });
}

/** The last range takes the remainder of `gap`, like a transition week. */
function splitIntoWeeks(gap: TimeRange): TimeRange[] {
  const ranges: TimeRange[] = [];
  let startsAt = gap.startsAt;
  while (startsAt < gap.endsAt) {
    const isLast = countCalendarDays({ startsAt, endsAt: gap.endsAt }) <= DAYS_PER_WEEK;
    const endsAt = isLast ? gap.endsAt : addDays(startsAt, DAYS_PER_WEEK);
    ranges.push({ startsAt, endsAt });
    startsAt = endsAt;
  }
  return ranges;
}
