import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { FilePicker } from '../src/platform/file-picker';

/** Always picks the file at `path`, so that a script reads it as the app would. */
export function createDiskFilePicker(path: string): FilePicker {
  return {
    pickFile: async () => ({
      fileName: basename(path),
      sizeBytes: (await stat(path)).size,
      readBytes: () => readFile(path),
      deleteCopy() {
        // A script reads the original.
      },
    }),
  };
}
