import { differenceInHours } from 'date-fns/differenceInHours';
import { sumCents } from './amount';
import {
  addDays,
  countCalendarDays,
  getWeekday,
  isInRange,
  toUtcDate,
  type LocalDateTime,
  type TimeRange,
  type Weekday,
} from './local-date-time';
import type { WeekSchedule } from './week';

const CLOSING_HOUR_COUNT = 3;

/** One business day. Its weekday is that of the date it starts on. */
export interface Slot extends TimeRange {
  weekday: Weekday;
  isWorking: boolean;
}

/** A slot with the sum of one stat's entries in it. */
export interface SlotTotal extends Slot {
  totalCents: number;
}

/**
 * Returns one slot per date. Boundaries are counted back from the week's end, so the first slot of
 * a transition week absorbs the change of hour. If every slot is a weekend slot, all are working.
 */
export function listSlots(week: WeekSchedule): Slot[] {
  const slots: Slot[] = [];
  let startsAt = week.startsAt;
  for (let laterSlotCount = countCalendarDays(week) - 1; laterSlotCount >= 0; laterSlotCount--) {
    const endsAt = addDays(week.endsAt, -laterSlotCount);
    const weekday = getWeekday(startsAt);
    slots.push({ startsAt, endsAt, weekday, isWorking: !week.weekendDays.includes(weekday) });
    startsAt = endsAt;
  }
  if (countWorkingSlots(slots) > 0) return slots;
  return slots.map((slot) => ({ ...slot, isWorking: true }));
}

export function findSlot<T extends Slot>(slots: T[], dateTime: LocalDateTime): T | undefined {
  return slots.find((slot) => isInRange(dateTime, slot));
}

export function countWorkingSlots(slots: Slot[]): number {
  return slots.filter((slot) => slot.isWorking).length;
}

/** Returns the finished slots and the current one. */
export function listStartedSlots<T extends Slot>(slots: T[], now: LocalDateTime): T[] {
  return slots.filter((slot) => slot.startsAt <= now);
}

/** True in a slot's first hours, when an owner is often still closing the previous one. */
export function isEarlyInSlot(slot: TimeRange, now: LocalDateTime): boolean {
  return (
    isInRange(now, slot) &&
    differenceInHours(toUtcDate(now), toUtcDate(slot.startsAt)) < CLOSING_HOUR_COUNT
  );
}

/** Returns the time of an entry for `slot`: `now` in the current slot, and otherwise its start. */
export function getEntryTime(slot: TimeRange, now: LocalDateTime): LocalDateTime {
  return isInRange(now, slot) ? now : slot.startsAt;
}

/** Outside the current week, a forgotten entry most likely belongs to the last working slot. */
export function getDefaultEntryTime(week: WeekSchedule, now: LocalDateTime): LocalDateTime {
  if (isInRange(now, week)) return now;
  const lastWorkingSlot = listSlots(week).findLast((slot) => slot.isWorking);
  return lastWorkingSlot?.startsAt ?? week.startsAt;
}

export function sumSlotTotals(slotTotals: SlotTotal[]): number {
  return sumCents(slotTotals.map((slot) => slot.totalCents));
}
