import { getCalendars } from 'expo-localization';
import { createPhoneClock } from './create-phone-clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: process.env.TZ }]);
});

it('reads the local wall-clock time', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 5, 23, 30, 15) });

  expect(createPhoneClock().getNow().local).toBe('2027-01-05T23:30:15');
});

it('follows a change of time zone after launch', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T01:00:00Z') });
  const clock = createPhoneClock();

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Singapore' }]);

  expect(clock.getNow()).toEqual({ local: '2027-01-11T09:00:00', utc: '2027-01-11T01:00:00.000Z' });
});

it("uses the engine's time zone if the phone reports none", () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);

  expect(createPhoneClock().getTimeZone()).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
});
