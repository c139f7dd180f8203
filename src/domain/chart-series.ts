import { compareDateTimes, type LocalDateTime, type TimeRange } from './local-date-time';
import { countWorkingSlots, sumSlotTotals, type Slot, type SlotTotal } from './slot';

export interface ChartPoint {
  at: LocalDateTime;
  totalCents: number;
}

interface CumulativeInput {
  week: TimeRange;
  slotTotals: SlotTotal[];
  /** The running total at the current time, which can lie outside `week`. */
  currentPoint: ChartPoint;
  latestEntryAt: LocalDateTime | null;
}

const HEADROOM_PERCENT = 110;
const MIN_DOMAIN_CENTS = 1_00;

/**
 * Returns a point at the week's start, at the end of each finished slot and at the current time.
 * The line continues past the current time only for entries dated later.
 */
export function listCumulativePoints(input: CumulativeInput): ChartPoint[] {
  const { week, slotTotals, currentPoint, latestEntryAt } = input;
  const slotEndPoints = slotTotals.map((slot, index) => ({
    at: slot.endsAt,
    totalCents: sumSlotTotals(slotTotals.slice(0, index + 1)),
  }));

  const points = [{ at: week.startsAt, totalCents: 0 }, ...slotEndPoints, currentPoint];
  const hasLaterEntries = latestEntryAt !== null && latestEntryAt > currentPoint.at;
  const lineEndsAt = hasLaterEntries ? latestEntryAt : currentPoint.at;
  if (hasLaterEntries) points.push({ at: lineEndsAt, totalCents: sumSlotTotals(slotTotals) });

  return points
    .filter(({ at }) => week.startsAt <= at && at <= week.endsAt && at <= lineEndsAt)
    .sort((first, second) => compareDateTimes(first.at, second.at));
}

/** Returns the corners of the step line that rises at the end of each working slot. */
export function listPacePoints(week: TimeRange, slots: Slot[], quotaCents: number): ChartPoint[] {
  const workingSlotCount = countWorkingSlots(slots);
  const slotEndPoints = slots.map((slot, index) => ({
    at: slot.endsAt,
    totalCents: (quotaCents * countWorkingSlots(slots.slice(0, index + 1))) / workingSlotCount,
  }));
  return [{ at: week.startsAt, totalCents: 0 }, ...slotEndPoints];
}

/** Returns `[bottom, top]` in cents: zero, every one of `valuesCents` and 10% of headroom. */
export function calculateValueDomain(valuesCents: number[]): [number, number] {
  const lowestCents = Math.min(0, ...valuesCents);
  const highestCents = Math.max(MIN_DOMAIN_CENTS, ...valuesCents);
  return [(lowestCents * HEADROOM_PERCENT) / 100, (highestCents * HEADROOM_PERCENT) / 100];
}
