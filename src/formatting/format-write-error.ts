/** The text of SQLITE_FULL. expo-sqlite exposes no result code. */
const DISK_FULL_MESSAGE = 'database or disk is full';

export function formatWriteError(error: Error): string {
  if (error.message.includes(DISK_FULL_MESSAGE)) {
    return 'Your phone’s storage is full. Free up some space and try again. Nothing was changed.';
  }
  return `Nothing was changed. Please try again.\n\nDetails: ${error.message}`;
}
