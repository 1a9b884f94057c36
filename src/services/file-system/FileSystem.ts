/** Paths are absolute and are not URLs. */
export interface FileSystem {
  cacheDirectory: string;
  /** Decodes UTF-8. A file that is not valid UTF-8 resolves text that contains U+FFFD. */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates the file if needed. The UTF-8 conversion blocks the UI, so pass small chunks. */
  appendText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Also creates the missing parent directories. */
  createDirectory(path: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
