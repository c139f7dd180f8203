import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../file-picker';

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    // Android reports some JSON and CSV files as application/octet-stream, so a filter hides them.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const copy = new File(asset.uri);
    return {
      fileName: asset.name,
      // `asset.size` is absent for some document providers.
      sizeBytes: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: () => copy.delete(),
    };
  },
};
