import { parseDecimal } from '../amount';
import { normalizeText } from './cell-text';
import { CURRENCY_CODES } from './currency-codes';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

interface CellAmount {
  cents: number;
  /** True if the cell had nonzero digits beyond the cents. */
  isRounded: boolean;
}

const CURRENCY_SYMBOL = '[A-Z]{0,3}[$£¥฿\\u20A0-\\u20BF]';
const CURRENCY_NAME = 'usd|eur|gbp|(?:[Kk]r|Fr|Rs|Rp)\\.?|zł|Kč|Ft|lei|RMB?|R';
const CURRENCY_PATTERN = new RegExp(
  [CURRENCY_SYMBOL, ...CURRENCY_CODES, CURRENCY_NAME].join('|'),
  'g',
);

/** Special spaces and full-width forms. NFKC on the whole cell would turn 980¹ into 9801. */
const WIDE_FORM_PATTERN = /[\s\uFF01-\uFFE6]/g;

/** Captures the text before the number, its digits and marks, its exponent and the text after. */
const PARTS_PATTERN = /^((?:[^\d.,]|\b\.)*)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:e([+-]\d{1,2}))?(\D*)$/i;

/** Captures the integer and the fraction. Groups have three digits, or two in Indian notation. */
const DIGITS_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

/** What may surround a number, written as #, besides its currency. */
const SIGNS_BY_NOTATION = new Map([
  ['#', 1],
  ['+#', 1],
  ['#,-', 1],
  ['#.-', 1],
  ['-#', -1],
  ['#-', -1],
  ['(#)', -1],
]);

/** Reads "$1,149.00", "($33.62)" or "1 234,50 €". Returns null for anything but one amount. */
export function parseAmountCell(cell: string, decimalMark: DecimalMark): CellAmount | null {
  // The most common spellings, such as "12,50" and "$12.50", need none of the slower steps below.
  const plainCents = parseDecimal(cell.replace(/^[$£€]/, '').replace(',', '.'));
  if (plainCents !== null) {
    const otherMark = decimalMark === '.' ? ',' : '.';
    return cell.includes(otherMark) ? null : { cents: plainCents, isRounded: false };
  }

  const text = cell.replace(WIDE_FORM_PATTERN, (character) => character.normalize('NFKC'));
  const parts = PARTS_PATTERN.exec(text);
  if (!parts) return null;
  const [, prefix = '', numberText = '', exponent = '0', suffix = ''] = parts;

  const digits = DIGITS_PATTERNS[decimalMark].exec(numberText);
  if (!digits) return null;
  const sign = SIGNS_BY_NOTATION.get(removeCurrency(`${prefix}#${suffix}`));
  if (sign === undefined) return null;

  const [, groupedInteger = '', fraction = ''] = digits;
  const integer = groupedInteger.replace(/\D/g, '');
  const { cents, isRounded } = roundToCents(integer + fraction, integer.length + Number(exponent));
  return { cents: cents === 0 ? 0 : sign * cents, isRounded };
}

/** True if `cell` is an amount with either decimal mark. */
export function isAmountCell(cell: string): boolean {
  return DECIMAL_MARKS.some((decimalMark) => parseAmountCell(cell, decimalMark) !== null);
}

/** True for an empty cell and for the dash that accounting formats show in place of an amount. */
export function isBlankAmount(cell: string): boolean {
  return /^-*$/.test(cell.replace(/[\s$£¥€–—]/g, ''));
}

function removeCurrency(text: string): string {
  return normalizeText(text.replace(CURRENCY_PATTERN, '')).replace(/[−–]/, '-').replaceAll(' ', '');
}

/** Rounds half up by cutting `digits`, so that no fraction is involved. */
function roundToCents(digits: string, integerDigitCount: number): CellAmount {
  const centDigitCount = integerDigitCount + 2;
  if (centDigitCount < 0) return { cents: 0, isRounded: /[1-9]/.test(digits) };

  const centDigits = digits.slice(0, centDigitCount).padEnd(centDigitCount, '0');
  const extraDigits = digits.slice(centDigitCount);
  return {
    cents: Number(centDigits) + (/^[5-9]/.test(extraDigits) ? 1 : 0),
    isRounded: /[1-9]/.test(extraDigits),
  };
}
