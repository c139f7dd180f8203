import type { ComponentType } from 'react';
import type { Database } from '../database/database';
import type { Locale } from '../domain/locale';
import type { BackupStore } from './backup-store';
import type { Clock } from './clock';
import type { DateTimeControlProps } from './date-time-control';
import type { Dialogs } from './dialogs';
import type { FilePicker } from './file-picker';
import type { ShareSheet } from './share-sheet';

/** All that the app needs from its host. Each entry point hands in its own implementations. */
export interface Dependencies {
  appVersion: string;
  openDatabase: () => Database;
  /**
   * Fills a new, empty database and puts it in place of the current one, which must be closed and
   * is kept under another name. If this throws, the current database is unchanged.
   */
  replaceDatabase: (fillDatabase: (database: Database) => void) => void;
  clock: Clock;
  getLocale: () => Locale;
  dialogs: Dialogs;
  backupStore: BackupStore;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  playHaptic: () => Promise<void>;
  DateTimeControl: ComponentType<DateTimeControlProps>;
}
