export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The owner's file is never changed. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Offers files of every type. Resolves with null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
