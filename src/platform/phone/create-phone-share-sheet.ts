import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { getUnusedFileName } from '../../domain/file-name';
import type { ExportFile, ShareSheet } from '../share-sheet';

const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** The directory picker rejects on cancel, with one code on Android and another on iOS. */
const CANCEL_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export function createPhoneShareSheet(): ShareSheet {
  const directory = new Directory(Paths.cache, 'exports');
  let isFirstShare = true;

  return {
    isAvailable: isAvailableAsync,
    async shareFile(file) {
      // A receiver can read after the sheet closes, so only files of earlier launches are deleted.
      if (isFirstShare && directory.exists) directory.delete();
      isFirstShare = false;

      directory.create({ idempotent: true });
      const cacheFile = new File(directory, getUnusedNameIn(directory, file));
      await cacheFile.write(file.text);
      await shareAsync(cacheFile.uri, FILE_TYPES[file.extension]);
    },
    saveFile,
  };
}

async function saveFile(file: ExportFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;

  const { mimeType } = FILE_TYPES[file.extension];
  const savedFile = directory.createFile(getUnusedNameIn(directory, file), mimeType);
  try {
    await savedFile.write(file.text);
  } catch (error) {
    // The owner would take a partial file for a good export.
    savedFile.delete();
    throw error;
  }
  return true;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

function getUnusedNameIn(directory: Directory, file: ExportFile): string {
  const usedFileNames = directory.list().map((item) => item.name);
  return getUnusedFileName(file, usedFileNames);
}
