import { decodeUtf8 } from '../domain/decode-utf8';
import type { FilePicker } from '../platform/file-picker';

type PickResult =
  | { status: 'read'; fileName: string; text: string }
  | { status: 'cancelled' }
  | { status: 'too-large' }
  | { status: 'not-utf-8' };

/** Lets the owner pick a file and reads it, unless it is larger than `maxSizeBytes`. */
export async function pickTextFile(
  filePicker: FilePicker,
  maxSizeBytes: number,
): Promise<PickResult> {
  const file = await filePicker.pickFile();
  if (!file) return { status: 'cancelled' };

  try {
    if (file.sizeBytes > maxSizeBytes) return { status: 'too-large' };
    const text = decodeUtf8(await file.readBytes());
    if (text === null) return { status: 'not-utf-8' };
    return { status: 'read', fileName: file.fileName, text };
  } finally {
    file.deleteCopy();
  }
}
