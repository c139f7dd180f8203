import type { LocalDateTime } from './local-date-time';
import { getQuotaResult, type QuotaResult } from './quota';
import type { Stat, StatTotal } from './stat';
import type { Week } from './week';

/** A total or a quota of one stat in one week. */
export interface WeekStatAmount {
  weekId: number;
  statId: number;
  cents: number;
}

export interface StatResult extends StatTotal {
  /** Null without a quota to judge, in an unfinished week and in a week without entries. */
  quotaResult: QuotaResult | null;
}

export interface WeekSummary {
  week: Week;
  isFinished: boolean;
  /** True if any stat of the project has an entry in the week. */
  hasEntries: boolean;
  /** The active stats, and the archived ones that have entries in the week. */
  statResults: StatResult[];
}

interface HistoryRows {
  weeks: Week[];
  stats: Stat[];
  totals: WeekStatAmount[];
  quotas: WeekStatAmount[];
}

export function summarizeWeeks(
  { weeks, stats, totals, quotas }: HistoryRows,
  now: LocalDateTime,
): WeekSummary[] {
  const totalsByWeek = indexAmounts(totals);
  const quotasByWeek = indexAmounts(quotas);

  return weeks.map((week) => {
    const totalsByStat = totalsByWeek.get(week.id);
    const isFinished = week.endsAt <= now;
    const hasEntries = totalsByStat !== undefined;
    const statResults = stats
      .filter((stat) => !stat.archived || totalsByStat?.has(stat.id))
      .map((stat) => {
        const totalCents = totalsByStat?.get(stat.id) ?? 0;
        const quotaCents = quotasByWeek.get(week.id)?.get(stat.id) ?? null;
        const quotaResult =
          isFinished && hasEntries ? getQuotaResult(totalCents, quotaCents, stat.quotaKind) : null;
        return { stat, totalCents, quotaCents, quotaResult };
      });
    return { week, isFinished, hasEntries, statResults };
  });
}

/** Returns undefined for a gap: a week without entries, or one in which an archived stat has none. */
export function findStatResult(summary: WeekSummary, statId: number): StatResult | undefined {
  return summary.hasEntries
    ? summary.statResults.find(({ stat }) => stat.id === statId)
    : undefined;
}

/** Returns cents by week id and then by stat id. */
export function indexAmounts(amounts: WeekStatAmount[]): Map<number, Map<number, number>> {
  const amountsByWeek = new Map<number, Map<number, number>>();
  for (const { weekId, statId, cents } of amounts) {
    const amountsByStat = amountsByWeek.get(weekId) ?? new Map<number, number>();
    amountsByWeek.set(weekId, amountsByStat.set(statId, cents));
  }
  return amountsByWeek;
}
