import { Directory, File, Paths } from 'expo-file-system';
import type { BackupStore } from '../backup-store';

const directory = new Directory(Paths.document, 'backups');

export const phoneBackupStore: BackupStore = {
  listFiles() {
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((item) => item instanceof File)
      .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
  },
  readFile: (fileName) => new File(directory, fileName).bytes(),
  async writeFile(fileName, text) {
    directory.create({ idempotent: true });
    await new File(directory, fileName).write(text);
  },
  moveFile: (fileName, newFileName) =>
    new File(directory, fileName).move(new File(directory, newFileName)),
  deleteFile: (fileName) => new File(directory, fileName).delete(),
  getPath: (fileName) => decodeURI(new File(directory, fileName).uri).replace('file://', ''),
};
