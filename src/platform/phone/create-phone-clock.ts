import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';
import { convertToTimeZone } from '../../domain/time-zone';
import type { Clock } from '../clock';

export function createPhoneClock(): Clock {
  const launchTimeZone = getTimeZone();
  return {
    getTimeZone,
    getNow() {
      const instant = new Date();
      const timeZone = getTimeZone();
      // Hermes caches the zone at launch, so the local Date getters are stale after travel.
      const local =
        timeZone === launchTimeZone
          ? lightFormat(instant, "yyyy-MM-dd'T'HH:mm:ss")
          : convertToTimeZone(instant, timeZone);
      return { local, utc: instant.toISOString() };
    },
  };
}

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
