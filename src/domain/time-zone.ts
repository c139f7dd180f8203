import { SECONDS_PER_DAY, toEpochSeconds, type EpochDay } from './epoch-time';
import type { LocalDateTime } from './local-date-time';
import { memoizeByKey } from './memoize-by-key';

/** Offsets change only on a quarter hour of UTC. */
const TRANSITION_STEP_SECONDS = 15 * 60;

const getFieldFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the wall-clock time that `instant` has in the IANA zone `timeZone`. */
export function convertToTimeZone(instant: Date, timeZone: string): LocalDateTime {
  return getFieldFormatter(timeZone)
    .format(instant)
    .replace(/^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)$/, '$3-$1-$2T$4:$5:$6');
}

/**
 * Returns a function from an instant in epoch seconds to the UTC offset of `timeZone`, in seconds.
 * It calls `Intl` once per date, and once per quarter hour on a date when the offset changes.
 */
export function createOffsetLookup(timeZone: string): (epochSeconds: number) => number {
  const getOffsetSeconds = memoizeByKey(
    (epochSeconds: number) =>
      toEpochSeconds(convertToTimeZone(new Date(epochSeconds * 1000), timeZone)) - epochSeconds,
  );
  const findWholeDayOffsetSeconds = memoizeByKey((epochDay: EpochDay) => {
    const offsetSeconds = getOffsetSeconds(epochDay * SECONDS_PER_DAY);
    const nextOffsetSeconds = getOffsetSeconds((epochDay + 1) * SECONDS_PER_DAY);
    return offsetSeconds === nextOffsetSeconds ? offsetSeconds : null;
  });
  return (epochSeconds) =>
    findWholeDayOffsetSeconds(Math.floor(epochSeconds / SECONDS_PER_DAY)) ??
    getOffsetSeconds(epochSeconds - (epochSeconds % TRANSITION_STEP_SECONDS));
}
