import { getNumberFormat } from './intl-cache';

/** Returns "1 entry" or "1,200 entries". The app's language is English, so two forms suffice. */
export function formatCount(
  count: number,
  [singular, plural]: [string, string],
  languageTag: string,
): string {
  return `${getNumberFormat(languageTag, {}).format(count)} ${count === 1 ? singular : plural}`;
}
