import type { FilePicker } from '../src/platform/file-picker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });

    const file = input.files?.[0];
    if (!file) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy() {
        // A browser reads the original.
      },
    };
  },
};
