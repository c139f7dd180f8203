import { divideCents } from './amount';
import { isMidnight, type LocalDateTime } from './local-date-time';
import type { QuotaKind } from './quota';
import { countWorkingSlots, listStartedSlots, type Slot } from './slot';

export interface WeekProgress {
  startedWorkingSlotCount: number;
  workingSlotCount: number;
}

interface PaceInput extends WeekProgress {
  quotaCents: number;
  quotaKind: QuotaKind;
  totalCents: number;
  decimals: number;
}

export interface Pace {
  /** `behind` is the unfavorable side: under a minimum's pace or over a maximum's. */
  status: 'ahead' | 'on-pace' | 'behind';
  differenceCents: number;
}

export function calculateWeekProgress(slots: Slot[], now: LocalDateTime): WeekProgress {
  return {
    startedWorkingSlotCount: countWorkingSlots(listStartedSlots(slots, now)),
    workingSlotCount: countWorkingSlots(slots),
  };
}

/** A deficit is rounded up and a lead down, so that rounding never favors the owner. */
export function calculatePace(input: PaceInput): Pace {
  const { quotaCents, totalCents, startedWorkingSlotCount, workingSlotCount, decimals } = input;

  // Both terms are multiplied by workingSlotCount, which leaves one division of exact integers.
  const scaledExcessCents = totalCents * workingSlotCount - quotaCents * startedWorkingSlotCount;
  const scaledLeadCents = input.quotaKind === 'minimum' ? scaledExcessCents : -scaledExcessCents;

  if (scaledLeadCents < 0) {
    const differenceCents = divideCents(-scaledLeadCents, workingSlotCount, decimals, 'up');
    return { status: 'behind', differenceCents };
  }
  const differenceCents = divideCents(scaledLeadCents, workingSlotCount, decimals, 'down');
  return { status: differenceCents === 0 ? 'on-pace' : 'ahead', differenceCents };
}

/** Returns the share of a quota that is expected by the end of today, for drawing markers. */
export function getExpectedFraction(progress: WeekProgress): number {
  return progress.startedWorkingSlotCount / progress.workingSlotCount;
}

/**
 * Returns when today's need is due: at the start of the next working slot, or at the week's end.
 * Returns null for midnight, which needs no mention.
 */
export function findPaceDeadline(slots: Slot[], now: LocalDateTime): LocalDateTime | null {
  const nextWorkingSlot = slots.find((slot) => slot.isWorking && slot.startsAt > now);
  const deadline = nextWorkingSlot?.startsAt ?? slots.at(-1)?.endsAt;
  return deadline === undefined || isMidnight(deadline) ? null : deadline;
}
