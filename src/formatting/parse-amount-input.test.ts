import * as fc from 'fast-check';
import { amountCentsArbitrary } from '../../test/arbitraries';
import { formatAmount, formatAmountInput } from './format-amount';
import { parseAmountInput } from './parse-amount-input';

describe.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ar-EG'])(
  'in %s',
  (languageTag) => {
    it.each(['12,50', '12.50', ' 12.5 '])('reads "%s" as 12.50', (text) => {
      expect(parseAmountInput(text, languageTag)).toBe(12_50);
    });

    it('reads back every displayed amount', () => {
      fc.assert(
        fc.property(amountCentsArbitrary, fc.integer({ min: 0, max: 2 }), (cents, decimals) => {
          const text = formatAmount(cents, { languageTag, decimals, currencyCode: null });

          expect(parseAmountInput(text, languageTag)).toBe(cents);
        }),
      );
    });

    it('reads back every prefilled amount', () => {
      fc.assert(
        fc.property(amountCentsArbitrary, (cents) => {
          expect(parseAmountInput(formatAmountInput(cents, languageTag), languageTag)).toBe(cents);
        }),
      );
    });
  },
);

it.each([
  ['1,234', 'en-US', 1234_00],
  ['1.234', 'de-DE', 1234_00],
  ['1.234', 'es-ES', 1234_00],
  ['1.234,56', 'de-DE', 1234_56],
  ['1 234,56', 'fr-FR', 1234_56],
  ["1'234.56", 'de-CH', 1234_56],
  ['12,34,567', 'en-IN', 1234567_00],
  ['.5', 'en-US', 50],
  ['5.', 'en-US', 5_00],
  ['-5', 'en-US', -5_00],
])('reads "%s" in %s as %d cents', (text, languageTag, expectedCents) => {
  expect(parseAmountInput(text, languageTag)).toBe(expectedCents);
});

it.each([
  ['1.234', 'en-US'],
  ['1,234', 'de-DE'],
  ['1,234', 'fr-FR'],
  ['0,123', 'en-US'],
  ['12,34,567', 'en-US'],
  ['1.234,56', 'en-US'],
  ['1,234,56', 'en-US'],
  ['1.2.3', 'en-US'],
  ['1e3', 'en-US'],
  ['5 kg', 'en-US'],
  ['-', 'en-US'],
  ['.', 'en-US'],
])('rejects "%s" in %s', (text, languageTag) => {
  expect(parseAmountInput(text, languageTag)).toBeNull();
});
