import type { LocalDateTime } from './local-date-time';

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
