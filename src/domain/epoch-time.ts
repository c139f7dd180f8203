// Zone-free dates and times as integers, for loops in which date-fns is too slow.
import { fromUtcDate, type LocalDateTime } from './local-date-time';

/** Days since 1 January 1970. */
export type EpochDay = number;

export const SECONDS_PER_DAY = 86_400;

export function toEpochSeconds(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}Z`) / 1000;
}

export function fromEpochSeconds(epochSeconds: number): LocalDateTime {
  return fromUtcDate(new Date(epochSeconds * 1000));
}

export function toEpochDay(dateTime: LocalDateTime): EpochDay {
  return Math.floor(toEpochSeconds(dateTime) / SECONDS_PER_DAY);
}

/** Returns midnight at the start of `epochDay`. */
export function fromEpochDay(epochDay: EpochDay): LocalDateTime {
  return fromEpochSeconds(epochDay * SECONDS_PER_DAY);
}
