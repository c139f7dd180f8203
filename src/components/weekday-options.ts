import type { Weekday } from '../domain/local-date-time';
import type { Locale } from '../domain/locale';
import { formatWeekday } from '../formatting/format-date';
import type { ChipOption } from './chip-group';

export const WEEKDAY_COLUMN_COUNT = 4;

export function listWeekdayOptions(weekdays: Weekday[], locale: Locale): ChipOption<Weekday>[] {
  return weekdays.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, 'short', locale),
    spokenLabel: formatWeekday(weekday, 'long', locale),
  }));
}
