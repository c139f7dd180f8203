import { get, set } from 'idb-keyval';
import type { BackupStore } from '../src/platform/backup-store';
import { createMemoryBackupStore } from './memory-backup-store';

const STORAGE_KEY = 'backups';

/** Loads the preview's backups from IndexedDB, and saves them when one is finished or deleted. */
export async function loadBrowserBackupStore(): Promise<BackupStore> {
  const files = new Map(await get<Map<string, Uint8Array>>(STORAGE_KEY));
  const store = createMemoryBackupStore(files);
  return {
    ...store,
    async moveFile(fileName, newFileName) {
      await store.moveFile(fileName, newFileName);
      await set(STORAGE_KEY, files);
    },
    deleteFile(fileName) {
      store.deleteFile(fileName);
      void set(STORAGE_KEY, files);
    },
  };
}
