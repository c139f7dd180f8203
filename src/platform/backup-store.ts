interface StoredFile {
  fileName: string;
  sizeBytes: number;
}

/** The app's private backup directory. */
export interface BackupStore {
  listFiles(): StoredFile[];
  readFile(fileName: string): Promise<Uint8Array>;
  /** Creates or overwrites the file. A failure can leave part of `text` in it. */
  writeFile(fileName: string, text: string): Promise<void>;
  /** Rejects if `newFileName` exists. */
  moveFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): void;
  /** For display only: the directory moves when an iOS app is updated. */
  getPath(fileName: string): string;
}
