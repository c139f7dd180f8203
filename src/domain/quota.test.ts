import { getQuotaFraction, getQuotaResult } from './quota';

it.each([
  [10, 10, 'minimum', 'hit'],
  [9, 10, 'minimum', 'missed'],
  [5, 0, 'minimum', null],
  [5, null, 'minimum', null],
  [10, 10, 'maximum', 'hit'],
  [11, 10, 'maximum', 'missed'],
  [0, 0, 'maximum', 'hit'],
  [1, 0, 'maximum', 'missed'],
  [5, null, 'maximum', null],
])(
  'judges total %d against quota %s (%s) as %s',
  (totalCents, quotaCents, quotaKind, expectedResult) => {
    expect(getQuotaResult(totalCents, quotaCents, quotaKind)).toBe(expectedResult);
  },
);

it.each([
  [5, 10, 0.5],
  [15, 10, 1],
  [-5, 10, 0],
  [0, 0, 0],
])('fills the bar for total %d and quota %d to %d', (totalCents, quotaCents, expectedFraction) => {
  expect(getQuotaFraction(totalCents, quotaCents)).toBe(expectedFraction);
});
