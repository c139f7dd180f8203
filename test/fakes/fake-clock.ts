import { buildTimestamp } from '../builders';

export function createFakeClock(initialNow: string) {
  let now = initialNow;
  return {
    getNow: () => buildTimestamp(now),
    getTimeZone: () => process.env.TZ,
    setNow(newNow: string) {
      now = newNow;
    },
  };
}
