/** The largest absolute amount of an entry, and the largest quota. */
export const MAX_AMOUNT_CENTS = 1_000_000_000_00;

export type Rounding = 'up' | 'down' | 'nearest';

const ROUNDING_FUNCTIONS = { up: Math.ceil, down: Math.floor, nearest: Math.round };
const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d{1,2}))?$/;

/** Parses "5", "5.5" or "-5.50" to cents by joining digits, so that no fraction is involved. */
export function parseDecimal(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;
  const integerPart = match[1] ?? '';
  const fractionPart = match[2] ?? '';
  return normalizeZero(Number(integerPart + fractionPart.padEnd(2, '0')));
}

/** Returns the canonical two-decimal string that the database and backups store. */
export function formatDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns the smallest amount that `decimals` fraction digits can express. */
export function getStepCents(decimals: number): number {
  return 10 ** (2 - decimals);
}

/** Divides once and rounds the quotient to `decimals` fraction digits. */
export function divideCents(
  cents: number,
  divisor: number,
  decimals: number,
  rounding: Rounding,
): number {
  const stepCents = getStepCents(decimals);
  return normalizeZero(ROUNDING_FUNCTIONS[rounding](cents / (divisor * stepCents)) * stepCents);
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}

/** Returns null for an empty list. */
export function averageCents(amountsCents: number[], decimals: number): number | null {
  if (amountsCents.length === 0) return null;
  return divideCents(sumCents(amountsCents), amountsCents.length, decimals, 'nearest');
}

/** `Intl` prints negative zero as "-0". */
function normalizeZero(cents: number): number {
  return cents === 0 ? 0 : cents;
}
