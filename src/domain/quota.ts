export const QUOTA_KINDS = ['minimum', 'maximum'] as const;
export type QuotaKind = (typeof QUOTA_KINDS)[number];

export interface StatQuota {
  statId: number;
  quotaCents: number | null;
}

export type QuotaResult = 'hit' | 'missed';

/** Returns the share of the quota that is reached, from 0 to 1, for drawing a progress bar. */
export function getQuotaFraction(totalCents: number, quotaCents: number): number {
  if (totalCents <= 0) return 0;
  return totalCents >= quotaCents ? 1 : totalCents / quotaCents;
}

/** Returns null when there is nothing to judge: no quota, or a minimum of zero. */
export function getQuotaResult(
  totalCents: number,
  quotaCents: number | null,
  quotaKind: QuotaKind,
): QuotaResult | null {
  if (quotaCents === null) return null;
  if (quotaKind === 'maximum') return totalCents <= quotaCents ? 'hit' : 'missed';
  if (quotaCents === 0) return null;
  return totalCents >= quotaCents ? 'hit' : 'missed';
}
