import { divideCents, sumCents } from './amount';
import type { LocalDateTime } from './local-date-time';
import { sumSlotTotals, type SlotTotal } from './slot';
import type { Stat } from './stat';

const MIN_PROJECTION_WEEK_COUNT = 2;

/** The total that each of `slots` must reach for a minimum, or may reach for a maximum. */
export interface DailyTarget {
  slots: SlotTotal[];
  targetCents: number;
}

/**
 * Estimates the week's final total. Each remaining working slot counts with the larger of its
 * logged total and its weekday's average in `pastWeeks`. Returns null with too little history.
 */
export function calculateProjection(
  slotTotals: SlotTotal[],
  pastWeeks: SlotTotal[][],
  now: LocalDateTime,
  decimals: number,
): number | null {
  if (pastWeeks.length < MIN_PROJECTION_WEEK_COUNT) return null;

  // Every term is multiplied by the week count, which leaves one division of exact integers.
  const remainingSlots = listRemainingSlots(slotTotals, now);
  const scaledTotalsCents = slotTotals.map((slot) => {
    const scaledLoggedCents = slot.totalCents * pastWeeks.length;
    if (!remainingSlots.includes(slot)) return scaledLoggedCents;
    const pastSlots = pastWeeks.flat().filter(({ weekday }) => weekday === slot.weekday);
    return Math.max(scaledLoggedCents, sumSlotTotals(pastSlots));
  });
  return divideCents(sumCents(scaledTotalsCents), pastWeeks.length, decimals, 'nearest');
}

/**
 * Spreads the rest of the quota evenly over `openSlots`, a subset of `slotTotals`. A slot that has
 * already passed its share keeps its total, and the others share what is left. Returns null if no
 * slot is open.
 */
export function calculateDailyTarget(
  slotTotals: SlotTotal[],
  openSlots: SlotTotal[],
  quotaCents: number,
  stat: Pick<Stat, 'decimals' | 'quotaKind'>,
): DailyTarget | null {
  if (openSlots.length === 0) return null;

  const closedTotalCents = sumSlotTotals(slotTotals) - sumSlotTotals(openSlots);
  const rounding = stat.quotaKind === 'minimum' ? 'up' : 'down';
  const targetCents = divideCents(
    quotaCents - closedTotalCents,
    openSlots.length,
    stat.decimals,
    rounding,
  );

  const slots = openSlots.filter((slot) => slot.totalCents <= targetCents);
  if (slots.length === openSlots.length) return { slots, targetCents };
  return calculateDailyTarget(slotTotals, slots, quotaCents, stat);
}

/** Returns the working slots that have not ended. */
export function listRemainingSlots(slotTotals: SlotTotal[], now: LocalDateTime): SlotTotal[] {
  return slotTotals.filter((slot) => slot.isWorking && now < slot.endsAt);
}
