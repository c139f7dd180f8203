import { EN_US } from '../../test/builders';
import { formatDay, formatTime, formatWeekRange } from './format-date';

it('keeps a late evening on its own date', () => {
  expect(formatDay('2027-01-05T23:30:00', EN_US)).toBe('Tue, Jan 5');
});

it('follows the locale', () => {
  expect(formatDay('2027-01-05T10:00:00', { ...EN_US, languageTag: 'de-DE' })).toBe('Di., 5. Jan.');
});

it('prints the hour after midnight as 00 on a 24-hour clock', () => {
  expect(formatTime('2027-01-05T00:30:00', EN_US)).toBe('00:30');
});

it('follows a 12-hour clock', () => {
  expect(formatTime('2027-01-05T14:50:00', { ...EN_US, is24HourClock: false })).toMatch(
    /^2:50\sPM$/,
  );
});

it.each([
  ['2027-01-04T00:00:00', '2027-01-11T00:00:00', 'Jan 4 – Jan 10'],
  ['2027-01-07T14:00:00', '2027-01-14T14:00:00', 'Jan 7, 14:00 – Jan 14, 14:00'],
  ['2026-12-14T00:00:00', '2026-12-21T00:00:00', 'Dec 14 – Dec 20, 2026'],
  ['2027-01-11T00:00:00', '2027-01-12T00:00:00', 'Jan 11'],
])('formats the week from %s to %s as "%s"', (startsAt, endsAt, expectedText) => {
  expect(formatWeekRange({ startsAt, endsAt }, '2027-01-08T10:00:00', EN_US)).toBe(expectedText);
});
