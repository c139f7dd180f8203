import { convertToTimeZone } from './time-zone';

it.each([
  ['2027-01-06T04:30:00Z', 'America/New_York', '2027-01-05T23:30:00'],
  ['2027-07-06T04:30:00Z', 'America/New_York', '2027-07-06T00:30:00'],
  ['2027-01-05T18:15:09Z', 'Asia/Kathmandu', '2027-01-06T00:00:09'],
])('reads %s in %s as %s', (instant, timeZone, expectedDateTime) => {
  expect(convertToTimeZone(new Date(instant), timeZone)).toBe(expectedDateTime);
});
