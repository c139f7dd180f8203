import { memoizeByKey } from '../domain/memoize-by-key';
import { getNumberFormat } from './intl-cache';

export interface NumberSymbols {
  /** The locale's digits, indexed by value. */
  digits: string[];
  decimalMark: string;
  groupingMark: string;
}

/** Reads the symbols from formatted samples, since Hermes on iOS has no `formatToParts`. */
export const getNumberSymbols = memoizeByKey((languageTag: string): NumberSymbols => {
  const numberFormat = getNumberFormat(languageTag, {});
  const digits = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));
  const marks = Array.from(numberFormat.format(1_000_000.5)).filter(
    (character) => !digits.includes(character),
  );
  return { digits, decimalMark: marks.at(-1) ?? '.', groupingMark: marks.at(-2) ?? ',' };
});
