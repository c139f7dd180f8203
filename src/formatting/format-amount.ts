import { getStepCents } from '../domain/amount';
import type { Locale } from '../domain/locale';
import type { Project } from '../domain/project';
import type { QuotaKind } from '../domain/quota';
import type { Stat, StatTotal } from '../domain/stat';
import { getNumberFormat } from './intl-cache';

/** How the amounts of one stat are spelled. */
export interface AmountStyle {
  languageTag: string;
  decimals: number;
  /** Null for a count. */
  currencyCode: string | null;
}

const AXIS_UNITS = [
  { cents: 1e14, suffix: 'T' },
  { cents: 1e11, suffix: 'B' },
  { cents: 1e8, suffix: 'M' },
  { cents: 1e5, suffix: 'k' },
];

export function getAmountStyle(
  stat: Pick<Stat, 'kind' | 'decimals'>,
  project: Pick<Project, 'currencyCode'>,
  locale: Locale,
): AmountStyle {
  return {
    languageTag: locale.languageTag,
    decimals: stat.decimals,
    currencyCode: stat.kind === 'money' ? project.currencyCode : null,
  };
}

/** Shows at least `style.decimals` fraction digits and never rounds a stored amount. */
export function formatAmount(cents: number, style: AmountStyle): string {
  const { languageTag, decimals, currencyCode } = style;
  if (currencyCode === null) {
    return formatCents(cents, languageTag, { minimumFractionDigits: decimals });
  }

  const hasExtraDigits = cents % getStepCents(decimals) !== 0;
  return formatCents(cents, languageTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: hasExtraDigits ? 2 : decimals,
  });
}

/** Returns "10" for a minimum and "at most 10" for a maximum. */
export function formatQuota(quotaCents: number, quotaKind: QuotaKind, style: AmountStyle): string {
  const quota = formatAmount(quotaCents, style);
  return quotaKind === 'maximum' ? `at most ${quota}` : quota;
}

/** Returns "4 / 10", or "4" without a quota. */
export function formatProgress(statTotal: StatTotal, style: AmountStyle, separator = '/'): string {
  const { stat, totalCents, quotaCents } = statTotal;
  const total = formatAmount(totalCents, style);
  if (quotaCents === null) return total;
  return `${total} ${separator} ${formatQuota(quotaCents, stat.quotaKind, style)}`;
}

/** Returns "Orders: 4 of 10", for screen readers. */
export function formatSpokenProgress(statTotal: StatTotal, style: AmountStyle): string {
  return `${statTotal.stat.name}: ${formatProgress(statTotal, style, 'of')}`;
}

/** Returns the text that prefills an input. `parseAmountInput` reads it back unchanged. */
export function formatAmountInput(cents: number | null, languageTag: string): string {
  if (cents === null) return '';
  // No grouping: deleting the last digit of "1,050" would leave "1,05", which reads as 1.05.
  return formatCents(cents, languageTag, {
    useGrouping: false,
    minimumFractionDigits: cents % 100 === 0 ? 0 : 2,
  });
}

/** Returns a short axis label such as "4.5k". Hermes on iOS has no compact notation. */
export function formatAxisAmount(cents: number, languageTag: string): string {
  const unit = AXIS_UNITS.find((candidate) => Math.abs(cents) >= candidate.cents);
  if (!unit) return formatCents(cents, languageTag, {});
  return getNumberFormat(languageTag, {}).format(cents / unit.cents) + unit.suffix;
}

/** The quotient only feeds `Intl`, and rounds back to the exact cents for up to 15 digits. */
function formatCents(
  cents: number,
  languageTag: string,
  options: Intl.NumberFormatOptions,
): string {
  return getNumberFormat(languageTag, { ...options, maximumFractionDigits: 2 }).format(cents / 100);
}
