import type { Locale } from '../src/domain/locale';

/** A browser reports no currency, so new projects default to US dollars. */
export function getBrowserLocale(): Locale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { languageTag: locale, is24HourClock: !hour12, currencyCode: 'USD' };
}
