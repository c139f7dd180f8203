export interface ExportFile {
  /** The file name without its extension. It contains no path separator. */
  baseName: string;
  extension: 'json' | 'csv';
  text: string;
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves when the sheet closes, in the same way on success and on cancel. */
  shareFile(file: ExportFile): Promise<void>;
  /** Saves to a directory that the owner picks, without overwriting. Resolves false on cancel. */
  saveFile(file: ExportFile): Promise<boolean>;
}
