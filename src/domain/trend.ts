import type { Stat } from './stat';
import { isFullWeek, type Week } from './week';
import { findStatResult, type StatResult, type WeekSummary } from './week-summary';

/** One stat in one week. `result` is undefined for a gap. */
export interface TrendPoint {
  week: Week;
  isFinished: boolean;
  result: StatResult | undefined;
  /** The difference from the week before. Null if either week is a gap. */
  changeCents: number | null;
}

/** `summaries` and the returned points are oldest first. */
export function listTrendPoints(summaries: WeekSummary[], statId: number): TrendPoint[] {
  const results = summaries.map((summary) => findStatResult(summary, statId));
  return summaries.map(({ week, isFinished }, index) => {
    const result = results[index];
    const previousResult = results[index - 1];
    const changeCents =
      result && previousResult ? result.totalCents - previousResult.totalCents : null;
    return { week, isFinished, result, changeCents };
  });
}

/** For a maximum the best total is the lowest, among full weeks: a short one would always win. */
export function findBestTotal(summaries: WeekSummary[], stat: Stat): number | null {
  const isMaximum = stat.quotaKind === 'maximum';
  const candidates = isMaximum ? summaries.filter(({ week }) => isFullWeek(week)) : summaries;
  const totalsCents = listFinishedResults(candidates, stat.id).map((result) => result.totalCents);
  if (totalsCents.length === 0) return null;
  return isMaximum ? Math.min(...totalsCents) : Math.max(...totalsCents);
}

export function countQuotaResults(
  summaries: WeekSummary[],
  statId: number,
): { hitCount: number; judgedCount: number } {
  const results = listFinishedResults(summaries, statId);
  return {
    hitCount: results.filter(({ quotaResult }) => quotaResult === 'hit').length,
    judgedCount: results.filter(({ quotaResult }) => quotaResult !== null).length,
  };
}

/**
 * Counts the consecutive hits at the start of `summaries`, which are newest first. A gap, such as a
 * holiday, is skipped; a miss or a week without a quota ends the streak.
 */
export function measureStreak(
  summaries: WeekSummary[],
  statId: number,
): { weekCount: number; hasEnded: boolean } {
  const results = listFinishedResults(summaries, statId);
  const endIndex = results.findIndex(({ quotaResult }) => quotaResult !== 'hit');
  return endIndex === -1
    ? { weekCount: results.length, hasEnded: false }
    : { weekCount: endIndex, hasEnded: true };
}

function listFinishedResults(summaries: WeekSummary[], statId: number): StatResult[] {
  return summaries
    .filter((summary) => summary.isFinished)
    .map((summary) => findStatResult(summary, statId))
    .filter((result) => result !== undefined);
}
