/** The phone's conventions for numbers, dates and money. */
export interface Locale {
  /** BCP 47, such as "de-CH". */
  languageTag: string;
  is24HourClock: boolean;
  /** ISO 4217. The default for new projects. */
  currencyCode: string;
}
