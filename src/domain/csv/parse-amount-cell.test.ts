import * as fc from 'fast-check';
import { amountCentsArbitrary } from '../../../test/arbitraries';
import { isAmountCell, isBlankAmount, parseAmountCell } from './parse-amount-cell';

it.each([
  ['$1,149.00 ', '.', 1149_00],
  ['($33.62)', '.', -33_62],
  ['$ (33.62)', '.', -33_62],
  ['-$0.95', '.', -95],
  ['−12.25', '.', -12_25],
  ['12.25-', '.', -12_25],
  ["'-12.25", '.', -12_25],
  ['-0.00', '.', 0],
  ['.5', '.', 50],
  ['CHF 1’234.50', '.', 1234_50],
  ['Rs.1,23,456', '.', 123456_00],
  ['1.25050E+03', '.', 1250_50],
  ['１２５０', '.', 1250_00],
  ['4.626,81', ',', 4626_81],
  ['1 234,50 €', ',', 1234_50],
  ['1\u202F234,50\u00A0kr', ',', 1234_50],
  ['R$ 12,5', ',', 12_50],
  ['12,-', ',', 12_00],
])('reads %j with the decimal mark %j as %d cents', (cell, decimalMark, cents) => {
  expect(parseAmountCell(cell, decimalMark)).toEqual({ cents, isRounded: false });
});

it.each([
  ['1.005', 1_01],
  ['-1.005', -1_01],
  ['0.30000000000000004', 30],
  ['9.999', 10_00],
  ['5E-04', 0],
])('rounds %s to %d cents', (cell, cents) => {
  expect(parseAmountCell(cell, '.')).toEqual({ cents, isRounded: true });
});

it.each([
  '',
  'n/a',
  '#REF!',
  'about 12',
  '12%',
  '5k',
  '980¹',
  '12.50 CR',
  '#1001',
  'INV-1001',
  'ORD1001',
  '1,2,3',
  '12 34',
  '10-12',
  '(5',
  '--5',
  '1.12.2026',
  '14:30',
])('finds no amount in %j', (cell) => {
  expect(isAmountCell(cell)).toBe(false);
});

it.each(['', ' ', '-', ' $ -  '])('treats %j as blank', (cell) => {
  expect(isBlankAmount(cell)).toBe(true);
});

it.each([
  ['en-US', 'USD', '.'],
  ['en-IN', 'INR', '.'],
  ['de-CH', 'CHF', '.'],
  ['de-DE', 'EUR', ','],
  ['fr-FR', 'EUR', ','],
  ['sv-SE', 'SEK', ','],
])('reads every amount as %s writes it', (languageTag, currency, decimalMark) => {
  const { format } = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  fc.assert(
    fc.property(amountCentsArbitrary, (cents) => {
      expect(parseAmountCell(format(cents / 100), decimalMark).cents).toBe(cents);
    }),
  );
});
