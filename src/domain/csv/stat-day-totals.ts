import { MAX_AMOUNT_CENTS } from '../amount';
import { fromEpochDay, type EpochDay } from '../epoch-time';
import { DAYS_PER_WEEK, getDatePart, type LocalDateTime } from '../local-date-time';
import { CsvError } from './csv-error';

/** One stat's totals in a file, by the date of their slots. */
export interface StatDayTotals {
  statId: number;
  centsByDay: Map<EpochDay, number>;
}

/** Both dates are included. */
export interface DateSpan {
  firstDate: LocalDateTime;
  lastDate: LocalDateTime;
}

export function findDateSpan(statDayTotals: StatDayTotals[]): DateSpan | null {
  const days = [...new Set(statDayTotals.flatMap(({ centsByDay }) => [...centsByDay.keys()]))];
  if (days.length === 0) return null;
  return { firstDate: fromEpochDay(Math.min(...days)), lastDate: fromEpochDay(Math.max(...days)) };
}

/** True if there are several totals and all fall on one weekday, as weekly totals do. */
export function isWeeklySeries({ centsByDay }: StatDayTotals): boolean {
  const weekdays = new Set([...centsByDay.keys()].map((epochDay) => epochDay % DAYS_PER_WEEK));
  return centsByDay.size > 1 && weekdays.size === 1;
}

/** Each total becomes one entry, so it must respect an entry's limit. */
export function validateDayTotals(statDayTotals: StatDayTotals[]): void {
  for (const [epochDay, cents] of statDayTotals.flatMap(({ centsByDay }) => [...centsByDay])) {
    if (Math.abs(cents) <= MAX_AMOUNT_CENTS) continue;
    throw new CsvError(
      `The total for ${getDatePart(fromEpochDay(epochDay))} is beyond the limit of one billion a day. Check that the right column is chosen.`,
    );
  }
}
