import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../../domain/locale';

/** For a phone whose language setting has no region. The owner can change it per project. */
const FALLBACK_CURRENCY_CODE = 'USD';

export function getPhoneLocale(): Locale {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    is24HourClock: uses24hourClock ?? false,
    currencyCode: currencyCode ?? FALLBACK_CURRENCY_CODE,
  };
}
