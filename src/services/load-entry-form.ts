import type { Database } from '../database/database';
import { findEntry } from '../database/entries';
import { getProject } from '../database/projects';
import { findStat } from '../database/stats';
import { findCoveredRange, findWeekAt, getWeekAt } from '../database/weeks';
import type { Entry } from '../domain/entry';
import {
  isInRange,
  SUPPORTED_RANGE,
  type LocalDateTime,
  type TimeRange,
} from '../domain/local-date-time';
import type { Project } from '../domain/project';
import { findSlot, listSlots, type Slot } from '../domain/slot';
import type { Stat } from '../domain/stat';
import { calculateEarlierWeekRange, type Week } from '../domain/week';
import { loadRecentSlots } from './load-recent-slots';
import { loadStatTotal } from './load-stat-total';

export interface EntryFormData {
  project: Project;
  stat: Stat;
  currentWeek: Week;
  recentSlots: Slot[];
}

/** Where an entry with a given time would count. */
export interface EntryPreview {
  weekRange: TimeRange;
  slot: Slot;
  /** The stat's total in that week, without the entry that is being edited. */
  otherEntriesCents: number;
}

export function loadNewEntryForm(
  database: Database,
  statId: number,
  now: LocalDateTime,
): EntryFormData | null {
  const stat = findStat(database, statId);
  if (!stat) return null;

  const currentWeek = getWeekAt(database, stat.projectId, now);
  return {
    project: getProject(database, stat.projectId),
    stat,
    currentWeek,
    recentSlots: loadRecentSlots(database, currentWeek, now),
  };
}

export function loadEditEntryForm(
  database: Database,
  entryId: number,
  now: LocalDateTime,
): (EntryFormData & { entry: Entry }) | null {
  const entry = findEntry(database, entryId);
  const formData = entry && loadNewEntryForm(database, entry.statId, now);
  return formData ? { ...formData, entry } : null;
}

/** Also answers for a time before the first week, whose week is only created on save. */
export function loadEntryPreview(
  database: Database,
  stat: Stat,
  at: LocalDateTime,
  editedEntry: Entry | undefined,
): EntryPreview | undefined {
  const week = findWeekAt(database, stat.projectId, at);
  const weekRange = week ?? findEarlierWeekRange(database, stat.projectId, at);
  const slot = weekRange && findSlot(listSlots({ weekendDays: [], ...weekRange }), at);
  if (!weekRange || !slot) return undefined;

  const weekTotalCents = week ? loadStatTotal(database, week, stat).totalCents : 0;
  const editedCents =
    editedEntry && isInRange(editedEntry.at, weekRange) ? editedEntry.amountCents : 0;
  return { weekRange, slot, otherEntriesCents: weekTotalCents - editedCents };
}

function findEarlierWeekRange(
  database: Database,
  projectId: number,
  at: LocalDateTime,
): TimeRange | undefined {
  const coveredRange = findCoveredRange(database, projectId);
  if (!coveredRange || at >= coveredRange.startsAt || at < SUPPORTED_RANGE.startsAt) {
    return undefined;
  }
  return calculateEarlierWeekRange(coveredRange.startsAt, at);
}
