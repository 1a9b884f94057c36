import fs from 'node:fs/promises';
import path from 'node:path';
import type {StorageServices} from '../../src/database/openDatabase';
import {createNodeDatabaseDriver} from './nodeDatabaseDriver';

/** Keeps the key in a file beside the database, so that another process can open it. */
export function createDirectoryStorage(directory: string): StorageServices {
  return {
    databaseDriver: createNodeDatabaseDriver(directory),
    secureStore: {
      readSecret: name => fs.readFile(path.join(directory, name), 'utf8'),
      writeSecret: (name, value) => fs.writeFile(path.join(directory, name), value),
    },
  };
}
