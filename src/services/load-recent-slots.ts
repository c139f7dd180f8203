import type { Database } from '../database/database';
import { findPreviousWeek } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import { listSlots, listStartedSlots, type Slot } from '../domain/slot';
import type { Week } from '../domain/week';

/** Returns this week's slots so far. On its first day they include yesterday, from last week. */
export function loadRecentSlots(database: Database, currentWeek: Week, now: LocalDateTime): Slot[] {
  const startedSlots = listStartedSlots(listSlots(currentWeek), now);
  if (startedSlots.length > 1) return startedSlots;

  const previousWeek = findPreviousWeek(database, currentWeek);
  return previousWeek ? [...listSlots(previousWeek).slice(-1), ...startedSlots] : startedSlots;
}
