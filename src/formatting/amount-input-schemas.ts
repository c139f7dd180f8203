// Form schemas that turn typed text into cents. Owners read the messages.
import { z } from 'zod';
import { getStepCents, MAX_AMOUNT_CENTS } from '../domain/amount';
import { formatAmount, formatAmountInput } from './format-amount';
import { parseAmountInput } from './parse-amount-input';

export interface AmountInputRules {
  languageTag: string;
  decimals: number;
  /** Stays valid even if it has more than `decimals` fraction digits. */
  prefilledCents: number | null;
}

/** Empty text parses to null. */
export function createOptionalAmountSchema(
  rules: AmountInputRules,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const cents = parseAmountInput(text, rules.languageTag);
    const message = findAmountError(cents, rules);
    if (message) context.addIssue({ code: 'custom', message });
    return cents;
  });
}

export function createAmountSchema(rules: AmountInputRules): z.ZodType<number, string> {
  return createOptionalAmountSchema(rules).pipe(z.number('Enter an amount'));
}

/** Empty text means no quota. */
export function createQuotaSchema(rules: AmountInputRules): z.ZodType<number | null, string> {
  return createOptionalAmountSchema(rules).refine(
    (cents) => cents === null || cents >= 0,
    'Enter 0 or more, or leave it empty',
  );
}

/** Validates a list of texts in which each has its own rules, such as one amount per stat. */
export function createListSchema<Output>(
  itemSchemas: z.ZodType<Output, string>[],
): z.ZodType<Output[], string[]> {
  // z.tuple accepts any length at runtime, but its types require one that is known statically.
  return z.tuple(itemSchemas as [z.ZodType<Output, string>]);
}

function findAmountError(cents: number | null, rules: AmountInputRules): string | null {
  const { languageTag, decimals, prefilledCents } = rules;
  if (cents === null) {
    const exampleCents = decimals === 2 ? 1250_50 : 1250_00;
    return `Enter a number, such as ${formatAmountInput(exampleCents, languageTag)}`;
  }
  if (cents === prefilledCents) return null;
  if (Math.abs(cents) > MAX_AMOUNT_CENTS) {
    const limit = formatAmount(MAX_AMOUNT_CENTS, { languageTag, decimals: 0, currencyCode: null });
    return `Enter an amount up to ${limit}`;
  }
  if (cents % getStepCents(decimals) === 0) return null;
  return decimals === 0 ? 'Enter a whole number' : 'Use at most 1 decimal place';
}
