import { formatAmount, formatAxisAmount } from './format-amount';

it.each([
  [30, 2, null, '0.30'],
  [9_60, 0, null, '9.6'],
  [3340_00, 0, 'USD', '$3,340'],
  [9_60, 0, 'USD', '$9.60'],
  [9_60, 2, 'JPY', '¥9.60'],
  [-1_000_000_000_00, 2, 'USD', '-$1,000,000,000.00'],
  [9_999_999_999_999_99, 2, null, '9,999,999,999,999.99'],
])(
  'formats %d cents with %d decimals and currency %s as %s',
  (cents, decimals, currencyCode, expectedText) => {
    expect(formatAmount(cents, { languageTag: 'en-US', decimals, currencyCode })).toBe(
      expectedText,
    );
  },
);

it.each([
  [50, '0.5'],
  [4500_00, '4.5k'],
  [-2_000_000_00, '-2M'],
  [1_000_000_000_00, '1B'],
])('labels an axis at %d cents as %s', (cents, expectedLabel) => {
  expect(formatAxisAmount(cents, 'en-US')).toBe(expectedLabel);
});
