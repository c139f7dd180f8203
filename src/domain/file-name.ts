import { localDateTimeSchema } from './field-schemas';
import type { LocalDateTime } from './local-date-time';

/** Returns `YYYYMMDD-HHmm`. */
export function formatFileTime(dateTime: LocalDateTime): string {
  return dateTime.slice(0, 16).replace(/[-:]/g, '').replace('T', '-');
}

/** The inverse of `formatFileTime`. Returns undefined unless `fileTime` is a real time. */
export function parseFileTime(fileTime: string): LocalDateTime | undefined {
  const dateTime = fileTime.replace(/^(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:00');
  return localDateTimeSchema.safeParse(dateTime).data;
}

/** Returns the first of `name.ext`, `name-2.ext`, `name-3.ext` and so on that is not in use. */
export function getUnusedFileName(
  { baseName, extension }: { baseName: string; extension: string },
  usedFileNames: string[],
): string {
  let fileName = `${baseName}.${extension}`;
  for (let sequenceNumber = 2; usedFileNames.includes(fileName); sequenceNumber++) {
    fileName = `${baseName}-${sequenceNumber}.${extension}`;
  }
  return fileName;
}
