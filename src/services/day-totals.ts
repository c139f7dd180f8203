import type { Database } from '../database/database';
import { insertEntry } from '../database/entries';
import { findRangeTotal } from '../database/entry-totals';
import { findProject } from '../database/projects';
import { runTransaction } from '../database/run-transaction';
import { listActiveStats } from '../database/stats';
import { findWeekAt, getWeekAt } from '../database/weeks';
import type { Entry } from '../domain/entry';
import {
  setHour,
  type LocalDateTime,
  type TimeRange,
  type Timestamp,
} from '../domain/local-date-time';
import type { Project } from '../domain/project';
import { findSlot, getEntryTime, listSlots, type Slot } from '../domain/slot';
import type { Stat } from '../domain/stat';
import { loadRecentSlots } from './load-recent-slots';

export interface DayTotal {
  stat: Stat;
  /** Null if the slot has no entries. */
  loggedCents: number | null;
  /** Logged on the slot's date before the slot starts. A till's total for the date includes it. */
  earlierCents: number | null;
}

export interface DayTotals {
  project: Project;
  slot: Slot;
  recentSlots: Slot[];
  totals: DayTotal[];
}

export interface DayTotalsInput {
  projectId: number;
  slot: TimeRange;
  /** A null total leaves the stat as it is. */
  totals: { statId: number; totalCents: number | null }[];
}

/** Returns what is logged in the slot that contains `at`. */
export function loadDayTotals(
  database: Database,
  projectId: number,
  at: LocalDateTime,
  now: LocalDateTime,
): DayTotals | null {
  const project = findProject(database, projectId);
  const week = findWeekAt(database, projectId, at);
  const slot = week && findSlot(listSlots(week), at);
  if (!project || !slot) return null;

  // Before a week's first slot, these hours belong to the previous week.
  const earlierRange = { startsAt: setHour(slot.startsAt, 0), endsAt: slot.startsAt };
  const earlierWeek = findWeekAt(database, projectId, earlierRange.startsAt);
  const totals = listActiveStats(database, projectId).map((stat) => ({
    stat,
    loggedCents: findRangeTotal(database, stat.id, { ...slot, weekId: week.id }),
    earlierCents: earlierWeek
      ? findRangeTotal(database, stat.id, { ...earlierRange, weekId: earlierWeek.id })
      : null,
  }));

  const recentSlots = loadRecentSlots(database, getWeekAt(database, projectId, now), now);
  return { project, slot, recentSlots, totals };
}

/** Adds the difference between each total and what is logged, and returns the added entries. */
export function saveDayTotals(
  database: Database,
  { projectId, slot, totals }: DayTotalsInput,
  now: Timestamp,
): Entry[] {
  return runTransaction(database, () => {
    const weekId = getWeekAt(database, projectId, slot.startsAt).id;
    const sharedFields = {
      weekId,
      at: getEntryTime(slot, now.local),
      note: '',
      createdAt: now.utc,
    };

    return totals.flatMap(({ statId, totalCents }) => {
      // Null differs from zero: a typed 0 is stored, so that the day does not look forgotten.
      const loggedCents = findRangeTotal(database, statId, { ...slot, weekId });
      if (totalCents === null || totalCents === loggedCents) return [];
      const amountCents = totalCents - (loggedCents ?? 0);
      return [insertEntry(database, { ...sharedFields, statId, amountCents })];
    });
  });
}
