import { parseDecimal } from '../domain/amount';
import { getNumberFormat } from './intl-cache';
import { getNumberSymbols } from './number-symbols';

/** Captures the sign, the integer part, any decimal mark and up to two fraction digits. */
const AMOUNT_PATTERN = /^(-?)(.*?)(?:([.,٫])(\d{0,2}))?$/;

/**
 * Parses a typed amount to cents, or returns null rather than guess. Either decimal mark is
 * accepted, because keyboards often offer only one; grouping must use the locale's mark.
 */
export function parseAmountInput(text: string, languageTag: string): number | null {
  const [, sign = '', integerPart = '', decimalMark, fractionPart = ''] =
    AMOUNT_PATTERN.exec(normalizeCharacters(text.trim(), languageTag)) ?? [];
  if (integerPart === '' && fractionPart === '') return null;
  if (decimalMark && integerPart.includes(decimalMark)) return null;

  const integerDigits = integerPart.replace(/\D/g, '');
  const isSpellingValid =
    integerPart === integerDigits ||
    listGroupedSpellings(Number(integerDigits), languageTag).includes(integerPart);
  return isSpellingValid ? parseDecimal(`${sign}0${integerDigits}.${fractionPart || '0'}`) : null;
}

/** Returns the locale's own grouping and plain thousands, which differ in en-IN and es-ES. */
function listGroupedSpellings(integer: number, languageTag: string): string[] {
  const { groupingMark } = getNumberSymbols(languageTag);
  const localeSpelling = getNumberFormat(languageTag, {}).format(integer);
  const thousandsSpelling = String(integer).replace(/\B(?=(\d{3})+$)/g, groupingMark);
  return [localeSpelling, thousandsSpelling].map((text) => normalizeCharacters(text, languageTag));
}

/** Maps locale digits and typographic marks to ASCII, and drops text direction marks. */
function normalizeCharacters(text: string, languageTag: string): string {
  const { digits } = getNumberSymbols(languageTag);
  return Array.from(text, (character) =>
    digits.includes(character) ? String(digits.indexOf(character)) : character,
  )
    .join('')
    .replace(/[\u061C\u200E\u200F]/g, '')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .replace(/−/g, '-');
}
