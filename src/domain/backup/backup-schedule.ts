// All parameters are ISO instants.
import { millisecondsInDay } from 'date-fns/constants';

const BACKUP_INTERVAL_DAYS = 7;
export const REMINDER_INTERVAL_DAYS = 30;

export function isAutomaticBackupDue(lastAutoBackupAt: string | null, now: string): boolean {
  return !isWithinLastDays(lastAutoBackupAt, BACKUP_INTERVAL_DAYS, now);
}

/** `unexportedSince` is when the oldest entry that is in no export was created. */
export function isExportReminderDue(
  unexportedSince: string | null,
  reminderDeferredAt: string | null,
  now: string,
): boolean {
  return (
    unexportedSince !== null &&
    countElapsedDays(unexportedSince, now) >= REMINDER_INTERVAL_DAYS &&
    !isWithinLastDays(reminderDeferredAt, REMINDER_INTERVAL_DAYS, now)
  );
}

/** False for a future `instant`: a wrong clock recorded it, and it must not suspend anything. */
function isWithinLastDays(instant: string | null, dayCount: number, now: string): boolean {
  if (instant === null) return false;
  const elapsedDays = countElapsedDays(instant, now);
  return 0 <= elapsedDays && elapsedDays < dayCount;
}

function countElapsedDays(instant: string, now: string): number {
  return (Date.parse(now) - Date.parse(instant)) / millisecondsInDay;
}
