import { convertToTimeZone } from '../src/domain/time-zone';
import type { Clock } from '../src/platform/clock';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Reads `Date`, so that Playwright can set the time. */
export const browserClock: Clock = {
  getTimeZone: () => timeZone,
  getNow() {
    const instant = new Date();
    return { local: convertToTimeZone(instant, timeZone), utc: instant.toISOString() };
  },
};
