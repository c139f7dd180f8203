/** The texts of SQLITE_FULL and of Android's and iOS's file errors. Expo exposes no result code. */
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|out of space|enough space/;
const VOLUME_CONSTRAINT_NAME = 'stat_volume_limit';

export function formatWriteError(error: Error): string {
  if (DISK_FULL_PATTERN.test(error.message)) {
    return 'Your phone’s storage is full. Free up some space and try again. Nothing was changed.';
  }
  if (error.message.includes(VOLUME_CONSTRAINT_NAME)) {
    return 'The amounts of one stat can add up to 10 trillion at most. Archive it and continue in a new stat. Nothing was changed.';
  }
  return `Nothing was changed. Please try again.\n\nDetails: ${error.message}`;
}
