import type { LocalDateTime } from './local-date-time';
import { memoizeByArguments } from './memoize-by-arguments';

const getFieldFormatter = memoizeByArguments(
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
