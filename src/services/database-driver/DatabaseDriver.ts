export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Resolves the result rows. There is no count of affected rows: use `returning`. */
  executeSql(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  closeConnection(): Promise<void>;
}

interface ConnectionOptions {
  /** The 32-byte key as 64 hexadecimal characters. */
  hexKey: string;
  canCreate: boolean;
}

/** The database file, and the marker file that is stored beside it. */
export interface DatabaseDriver {
  openConnection(options: ConnectionOptions): Promise<SqliteConnection>;
  hasDatabaseFile(): Promise<boolean>;
  /** Renames the database file and its journal, where they exist. */
  archiveDatabaseFile(archiveName: string): Promise<void>;
  /** Deletes the database file, the marker and the archives atomically. Close the database first. */
  deleteAllFiles(): Promise<void>;
  readMarker(): Promise<string | null>;
  writeMarker(content: string): Promise<void>;
}
