import type { LocalDateTime } from './local-date-time';

/** Marks an entry that holds a whole week's amount, which says nothing about single days. */
export const WEEK_TOTAL_NOTE = 'Imported week total';

export interface EntryInput {
  statId: number;
  amountCents: number;
  at: LocalDateTime;
  note: string;
}

export interface Entry extends EntryInput {
  id: number;
  /** Invariant: the week contains `at`. */
  weekId: number;
  createdAt: string;
}
