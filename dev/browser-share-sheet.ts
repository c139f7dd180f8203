import type { ExportFile, ShareSheet } from '../src/platform/share-sheet';

/** Sharing and saving both download the file. */
export const browserShareSheet: ShareSheet = {
  isAvailable: () => Promise.resolve(true),
  shareFile(file) {
    downloadFile(file);
    return Promise.resolve();
  },
  saveFile(file) {
    downloadFile(file);
    return Promise.resolve(true);
  },
};

function downloadFile({ baseName, extension, text }: ExportFile): void {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), {
    href,
    download: `${baseName}.${extension}`,
  }).click();
  URL.revokeObjectURL(href);
}
