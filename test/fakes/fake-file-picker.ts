import type { PickedFile } from '../../src/platform/file-picker';

export function buildPickedFile(content: string | Uint8Array, overrides: Partial<PickedFile> = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    fileName: 'picked-file',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    deleteCopy() {},
    ...overrides,
  };
}

/** Stays open until `closePicker` and, as on a phone, rejects a second call meanwhile. */
export function createFakeFilePicker() {
  let resolvePick: ((file: PickedFile | null) => void) | null = null;
  return {
    async pickFile() {
      if (resolvePick) throw new Error('The file picker is already open');
      return new Promise<PickedFile | null>((resolve) => (resolvePick = resolve));
    },
    closePicker(content: string | Uint8Array | null, overrides: Partial<PickedFile>) {
      if (!resolvePick) throw new Error('The file picker is not open');
      resolvePick(content === null ? null : buildPickedFile(content, overrides));
      resolvePick = null;
    },
  };
}
