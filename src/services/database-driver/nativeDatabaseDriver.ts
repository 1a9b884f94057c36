import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import {nativeFileSystem} from '../file-system/nativeFileSystem';
import type {DatabaseDriver} from './DatabaseDriver';

const DIRECTORY = `${RNFS.DocumentDirectoryPath}/database`;
const ARCHIVE_DIRECTORY = `${DIRECTORY}/archive`;
const DELETED_DIRECTORY = `${DIRECTORY}-deleted`;
const MARKER_PATH = `${DIRECTORY}/marker`;
const FILE_NAME = 'tubito.db';

/** A copy restored from iCloud onto another phone would have no key. */
function createDatabaseDirectory(): Promise<void> {
  return RNFS.mkdir(DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

export const nativeDatabaseDriver: DatabaseDriver = {
  async openConnection({hexKey, canCreate}) {
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without "sqlcipher": true and would store plaintext');
    }
    // Completes an interrupted deleteAllFiles.
    await nativeFileSystem.deletePath(DELETED_DIRECTORY);
    await createDatabaseDirectory();
    const connection = open({
      name: FILE_NAME,
      location: DIRECTORY,
      // This literal is used as the raw key, which skips the slow passphrase derivation.
      encryptionKey: `x'${hexKey}'`,
      failOnCreate: !canCreate,
    });
    return {
      executeSql: async (statement, parameters) =>
        (await connection.execute(statement, parameters)).rows,
      closeConnection: () => connection.closeAsync(),
    };
  },

  hasDatabaseFile: () => RNFS.exists(`${DIRECTORY}/${FILE_NAME}`),

  async archiveDatabaseFile(archiveName) {
    const targetDirectory = `${ARCHIVE_DIRECTORY}/${archiveName}`;
    await RNFS.mkdir(targetDirectory);
    for (const {name, path} of await RNFS.readDir(DIRECTORY)) {
      if (name.startsWith(FILE_NAME)) {
        await RNFS.moveFile(path, `${targetDirectory}/${name}`);
      }
    }
  },

  async deleteAllFiles() {
    // A rename is atomic, whereas an interrupted deletion could leave the marker without its file.
    await RNFS.moveFile(DIRECTORY, DELETED_DIRECTORY);
    await nativeFileSystem.deletePath(DELETED_DIRECTORY);
  },

  async readMarker() {
    const content = (await RNFS.exists(MARKER_PATH)) ? await RNFS.readFile(MARKER_PATH) : '';
    // An interrupted write leaves an empty file.
    return content === '' ? null : content;
  },

  async writeMarker(content) {
    await createDatabaseDirectory();
    await RNFS.writeFile(MARKER_PATH, content);
  },
};
