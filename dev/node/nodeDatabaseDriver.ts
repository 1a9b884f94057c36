import {Database as SqlCipherDatabase} from '@signalapp/sqlcipher';
import fs from 'node:fs';
import path from 'node:path';
import type {DatabaseDriver} from '../../src/services/database-driver/DatabaseDriver';

export const DATABASE_FILE_NAME = 'tubito.db';

/** Real SQLCipher on a file in `directory`, for tests, benchmarks and development commands. */
export function createNodeDatabaseDriver(directory: string): DatabaseDriver {
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  const markerPath = path.join(directory, 'marker');
  const archiveDirectory = path.join(directory, 'archive');

  return {
    async openConnection({hexKey, canCreate}) {
      if (!canCreate && !fs.existsSync(databasePath)) {
        throw new Error(`canCreate is false and "${databasePath}" does not exist`);
      }
      const connection = new SqlCipherDatabase(databasePath);
      connection.exec(`pragma key = "x'${hexKey}'"`);
      return {
        async executeSql(statement, parameters) {
          const preparedStatement = connection.prepare(statement);
          try {
            return preparedStatement.all(parameters);
          } finally {
            preparedStatement.close();
          }
        },
        closeConnection: async () => connection.close(),
      };
    },
    hasDatabaseFile: async () => fs.existsSync(databasePath),
    async archiveDatabaseFile(archiveName) {
      const targetDirectory = path.join(archiveDirectory, archiveName);
      fs.mkdirSync(targetDirectory, {recursive: true});
      for (const fileName of fs.readdirSync(directory)) {
        if (fileName.startsWith(DATABASE_FILE_NAME)) {
          fs.renameSync(path.join(directory, fileName), path.join(targetDirectory, fileName));
        }
      }
    },
    async deleteAllFiles() {
      fs.rmSync(directory, {recursive: true});
      fs.mkdirSync(directory);
    },
    readMarker: async () =>
      fs.existsSync(markerPath) ? fs.readFileSync(markerPath, 'utf8') : null,
    writeMarker: async content => fs.writeFileSync(markerPath, content),
  };
}
