// Exactly one slot starts on each date, also in a transition week, so a date identifies a slot.
import { SECONDS_PER_DAY, toEpochDay, toEpochSeconds, type EpochDay } from '../epoch-time';
import {
  countCalendarDays,
  DAYS_PER_WEEK,
  type LocalDateTime,
  type TimeRange,
} from '../local-date-time';
import { listSlots } from '../slot';
import type { Week } from '../week';

export interface DatedSlot extends TimeRange {
  epochDay: EpochDay;
  weekId: number;
}

export interface SlotCalendar {
  /** Returns the second of `epochDay` at which its slot starts. */
  getStartSeconds: (epochDay: EpochDay) => number;
  isWeekStart: (epochDay: EpochDay) => boolean;
  /** The date of the first slot that cannot take entries. */
  endDay: EpochDay;
}

export function listDatedSlots(weeks: Week[]): DatedSlot[] {
  return weeks.flatMap((week) =>
    listSlots(week).map(({ startsAt, endsAt }) => ({
      startsAt,
      endsAt,
      epochDay: toEpochDay(startsAt),
      weekId: week.id,
    })),
  );
}

export function listSlotDays(week: TimeRange): EpochDay[] {
  const firstDay = toEpochDay(week.startsAt);
  return Array.from({ length: countCalendarDays(week) }, (_, index) => firstDay + index);
}

/** Covers `weeks`, which are oldest first, and the earlier weeks that an import would create. */
export function createSlotCalendar(weeks: Week[], currentWeek: Week): SlotCalendar {
  const { startsAt: oldestStart } = weeks[0] ?? currentWeek;
  const oldestDay = toEpochDay(oldestStart);
  const earlierStartSeconds = getSecondsOfDay(oldestStart);
  const laterStartDays = new Set(weeks.map((week) => toEpochDay(week.endsAt)));
  // A slot's end is the start of the next date's slot, which also covers the date `endDay`.
  const startSecondsByDay = new Map(
    listDatedSlots(weeks).map((slot) => [slot.epochDay + 1, getSecondsOfDay(slot.endsAt)]),
  );
  return {
    getStartSeconds: (epochDay) => startSecondsByDay.get(epochDay) ?? earlierStartSeconds,
    isWeekStart: (epochDay) =>
      epochDay > oldestDay
        ? laterStartDays.has(epochDay)
        : (oldestDay - epochDay) % DAYS_PER_WEEK === 0,
    endDay: toEpochDay(currentWeek.endsAt),
  };
}

function getSecondsOfDay(dateTime: LocalDateTime): number {
  return toEpochSeconds(dateTime) % SECONDS_PER_DAY;
}
