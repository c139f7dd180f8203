import { getCalendars, getLocales } from 'expo-localization';
import { getPhoneLocale } from './get-phone-locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it("reads the phone's language, clock and currency", () => {
  getLocales.mockReturnValue([{ languageTag: 'de-CH', currencyCode: 'CHF' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(getPhoneLocale()).toEqual({
    languageTag: 'de-CH',
    is24HourClock: true,
    currencyCode: 'CHF',
  });
});

it('has defaults for the settings that a phone may not report', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(getPhoneLocale()).toEqual({
    languageTag: 'en',
    is24HourClock: false,
    currencyCode: 'USD',
  });
});
