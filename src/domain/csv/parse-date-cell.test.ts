import { fromEpochDay } from '../epoch-time';
import { isDateCell, parseDateText } from './parse-date-cell';

it.each([
  ['2027-01-05', 'dmy'],
  ['2027/1/5', 'dmy'],
  ['20270105', 'dmy'],
  ['05.01.2027', 'dmy'],
  ['5. 1. 27', 'dmy'],
  ['1/5/27', 'mdy'],
  ['5 Jan 2027', 'mdy'],
  ['05-JAN-27', 'mdy'],
  ['January 5th, 2027', 'dmy'],
  ['Tuesday, 5th of January 2027', 'mdy'],
  ['Tue 1/5/2027', 'mdy'],
  ['46392', 'dmy'],
])('reads %j in the order %s as 5 January 2027', (text, dateOrder) => {
  expect(fromEpochDay(parseDateText(text, dateOrder).epochDay)).toBe('2027-01-05T00:00:00');
});

it('puts the year 99 in the last century', () => {
  expect(fromEpochDay(parseDateText('31/12/99', 'dmy').epochDay)).toBe('1999-12-31T00:00:00');
});

it.each([
  '',
  '2027-02-30',
  '2026-13-45',
  '0/1/2027',
  '13/13/2027',
  'Jan-27',
  '1/5',
  '1/5/202',
  '0027-01-05',
  '5 Okt 2026',
  'Total 31/12/2026',
  '1/1/2027 - 1/7/2027',
  '1250',
])('finds no date in %j', (cell) => {
  expect(isDateCell(cell)).toBe(false);
});
