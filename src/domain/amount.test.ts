import * as fc from 'fast-check';
import { amountCentsArbitrary } from '../../test/arbitraries';
import { divideCents, formatDecimal, parseDecimal } from './amount';

describe('parseDecimal', () => {
  it.each([
    ['5', 5_00],
    ['5.5', 5_50],
    ['0.29', 29],
    ['-0.05', -5],
    ['-0.00', 0],
  ])('parses %s to %d cents', (text, expectedCents) => {
    expect(parseDecimal(text)).toBe(expectedCents);
  });

  it.each(['', '1e3', '1.234', '1,5', '.5', ' 5'])('rejects "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('formatDecimal', () => {
  it.each([
    [0, '0.00'],
    [-5, '-0.05'],
    [1234_50, '1234.50'],
  ])('formats %d cents as %s', (cents, expectedText) => {
    expect(formatDecimal(cents)).toBe(expectedText);
  });

  it('round-trips every amount', () => {
    fc.assert(
      fc.property(amountCentsArbitrary, (cents) => {
        expect(parseDecimal(formatDecimal(cents))).toBe(cents);
      }),
    );
  });
});

describe('divideCents', () => {
  it('never returns negative zero', () => {
    expect(divideCents(-1, 3, 0, 'nearest')).toBe(0);
  });
});
