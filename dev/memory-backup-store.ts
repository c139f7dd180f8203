import type { BackupStore } from '../src/platform/backup-store';

/** A backup directory in `files`, for the preview and the tests. It fails where a phone's does. */
export function createMemoryBackupStore(files: Map<string, Uint8Array>): BackupStore {
  function getBytes(fileName: string): Uint8Array {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`No file has fileName=${fileName}`);
    return bytes;
  }

  // Each asynchronous method yields before it takes effect, which exposes a missing `await`.
  return {
    listFiles: () => [...files].map(([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length })),
    async readFile(fileName) {
      await Promise.resolve();
      return getBytes(fileName);
    },
    async writeFile(fileName, text) {
      await Promise.resolve();
      files.set(fileName, new TextEncoder().encode(text));
    },
    async moveFile(fileName, newFileName) {
      await Promise.resolve();
      if (files.has(newFileName)) throw new Error(`A file already has newFileName=${newFileName}`);
      files.set(newFileName, getBytes(fileName));
      files.delete(fileName);
    },
    deleteFile(fileName) {
      if (!files.delete(fileName)) throw new Error(`No file has fileName=${fileName}`);
    },
    getPath: (fileName) => `/backups/${fileName}`,
  };
}
