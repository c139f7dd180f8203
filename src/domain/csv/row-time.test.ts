import { buildCsvRequest } from '../../../test/csv';
import { fromEpochSeconds, SECONDS_PER_DAY } from '../epoch-time';
import { createRowTimeReader } from './row-time';

function readFirstRow(text) {
  const { table, mapping } = buildCsvRequest(text);
  return createRowTimeReader(table, mapping, 'mdy', 'America/New_York')(table.rows[0]);
}

function readFirstTime(text) {
  const { epochDay, secondsOfDay } = readFirstRow(text);
  return fromEpochSeconds(epochDay * SECONDS_PER_DAY + secondsOfDay);
}

it.each([
  ['2027-01-05T23:59:59.999', '23:59:59'],
  ['1/5/27 9:30', '09:30:00'],
  ['1/5/2027 12:05 AM', '00:05:00'],
  ['"Jan 5, 2027 at 12:05 p.m."', '12:05:00'],
  ['2027-01-05 01:00:00 +0900', '01:00:00'],
  ['2027-01-05T01:00:00+00:00', '01:00:00'],
  ['2027-01-05 01:00 PST', '01:00:00'],
  ['46392.75', '18:00:00'],
])('takes %s as the wall-clock time %s', (cell, time) => {
  expect(readFirstTime(`Date,Sales\n${cell},5`)).toBe(`2027-01-05T${time}`);
});

it('takes the time from its own column', () => {
  expect(readFirstTime('Date,Time\n1/5/2027,3pm')).toBe('2027-01-05T15:00:00');
});

it.each([
  ['Date', '2027-01-05T02:30:00Z', '2027-01-04T21:30:00'],
  ['Date', '2026-07-05 02:30 UTC', '2026-07-04T22:30:00'],
  ['Created (UTC)', '2027-01-05 02:30', '2027-01-04T21:30:00'],
  ['Created (UTC)', '2026-03-08 06:59:59', '2026-03-08T01:59:59'],
  ['Created (UTC)', '2026-03-08 07:00:00', '2026-03-08T03:00:00'],
])('converts the column %j with %s to %s in New York', (name, cell, dateTime) => {
  expect(readFirstTime(`${name},Sales\n${cell},5`)).toBe(dateTime);
});

it('does not take a header with an offset for UTC', () => {
  expect(readFirstTime('Date (UTC+02:00),Sales\n2027-01-05 02:30,5')).toBe('2027-01-05T02:30:00');
});

it('does not convert a date without a time', () => {
  expect(readFirstTime('Date (UTC),Sales\n2027-01-05,5')).toBe('2027-01-05T00:00:00');
});

it('treats a column in which every time is midnight as plain dates', () => {
  expect(
    readFirstRow('Date,Sales\n2027-01-05 00:00,5\n2027-01-06 00:00,5').secondsOfDay,
  ).toBeNull();
});

it('keeps midnight as a time among other times', () => {
  expect(readFirstRow('Date,Sales\n2027-01-05 00:00,5\n2027-01-06 10:00,5').secondsOfDay).toBe(0);
});

it.each(['25:00', '10:60', '13:00 PM'])('refuses the time %s', (time) => {
  expect(readFirstRow(`Date,Sales\n2027-01-05 ${time},5`)).toBe(`“${time}” is not a time`);
});
