// Creating an Intl formatter is slow in Hermes, so each is created once.
import { memoizeByArguments } from '../domain/memoize-by-arguments';

export const getNumberFormat = memoizeByArguments(
  (languageTag: string, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(languageTag, options),
);

/** Formats the UTC fields of a date, which `toUtcDate` sets to the wall-clock fields. */
export const getDateTimeFormat = memoizeByArguments(
  (languageTag: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
);
