import { createMemoryBackupStore } from '../../dev/memory-backup-store';

/** `initialFiles` maps file names to their text. */
export function createFakeBackupStore(initialFiles: Record<string, string> = {}) {
  const files = new Map(
    Object.entries(initialFiles).map(([name, text]) => [name, new TextEncoder().encode(text)]),
  );
  const store = createMemoryBackupStore(files);
  let isFull = false;

  return {
    ...store,
    /** As on a phone, a write to full storage leaves a partial file. */
    async writeFile(fileName: string, text: string) {
      await store.writeFile(fileName, isFull ? text.slice(0, text.length / 2) : text);
      if (isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    },
    setIsFull(newIsFull: boolean) {
      isFull = newIsFull;
    },
    listFileNames: () => [...files.keys()].sort(),
    readText: (fileName: string) => new TextDecoder().decode(files.get(fileName)),
  };
}
