export interface PickedFile {
  name: string;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  /** Copies the file into the cache and resolves its path. The caller deletes the copy. */
  copyToCache(): Promise<string>;
}

export interface FilePicker {
  /** Resolves an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Opens the system "Save as" dialog. Resolves false when the user cancels. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}
