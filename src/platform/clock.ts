import type { Timestamp } from '../domain/local-date-time';

/** The only source of the current time and time zone. */
export interface Clock {
  getNow(): Timestamp;
  /** Returns an IANA name, for `convertToTimeZone`. */
  getTimeZone(): string;
}
