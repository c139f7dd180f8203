export interface TimeOfDay {
  secondsOfDay: number;
  /** `local` is a nonzero offset or a zone name. An `unmarked` time follows its column's header. */
  zone: 'utc' | 'local' | 'unmarked';
}

const CLOCK = String.raw`(\d{1,2})(?::([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?)?`;
const MERIDIEM = String.raw`(?:([ap])\.?\s?m\.?)?`;
const OFFSET = String.raw`(?:utc|gmt)?[+-]\d{1,2}(?::?\d\d)?`;
const TIME_PATTERN = new RegExp(
  String.raw`^${CLOCK}\s?${MERIDIEM}\s?(?:(z|utc)|\+00:?00|(${OFFSET}|[a-z]{2,3}t))?$`,
  'i',
);

/** Reads "14:30", "2:30:05 PM", "3pm", "14:30:05.250Z" or "14:30:05 -0400". */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(cell.trim());
  if (!match) return null;
  const [, hourText, minute, second, meridiem, utcMark, localMark] = match;
  if (minute === undefined && meridiem === undefined) return null;

  const hour = convertTo24Hour(Number(hourText), meridiem);
  if (hour === null) return null;

  const secondsOfDay = hour * 3600 + Number(minute ?? 0) * 60 + Number(second ?? 0);
  if (utcMark) return { secondsOfDay, zone: 'utc' };
  return { secondsOfDay, zone: localMark ? 'local' : 'unmarked' };
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hour < 24 ? hour : null;
  if (hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}
