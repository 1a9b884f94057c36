import type {Services} from '../services/Services';
import {generateId} from '../shared/utils/ids';
import {createDatabase} from './createDatabase';
import {createDatabaseKey, readDatabaseKey} from './databaseKeys';
import {sql} from './kysely';
import {LATEST_SCHEMA_VERSION, readSchemaVersion, runMigrations} from './migrations/runMigrations';
import type {Database} from './tables';

export type StorageServices = Pick<Services, 'databaseDriver' | 'secureStore'>;

type DatabaseFailure = 'FILE_MISSING' | 'KEY_MISSING' | 'UNREADABLE' | 'NEWER_VERSION';

export class DatabaseOpenError extends Error {
  readonly failure: DatabaseFailure;

  constructor(failure: DatabaseFailure, detail: string) {
    super(`The database cannot be opened (${failure}): ${detail}`);
    this.name = 'DatabaseOpenError';
    this.failure = failure;
  }
}

const INITIAL_KEY_NAME = 'database-key';

const CONNECTION_PRAGMAS = [
  'foreign_keys = on',
  'journal_mode = wal',
  'synchronous = full',
  // Sort data must not reach an unencrypted temporary file.
  'temp_store = memory',
  // At most 64 MiB. SQLCipher decrypts a page again each time that it leaves the cache.
  'cache_size = -65536',
];

/**
 * Opens the encrypted database, and creates it only on the first run. The marker, which holds the
 * name of the key, records that a database was created. No failure writes a key or deletes a file.
 */
export async function openDatabase(services: StorageServices): Promise<Database> {
  const {databaseDriver, secureStore} = services;
  const marker = await databaseDriver.readMarker();
  const hasFile = await databaseDriver.hasDatabaseFile();
  const isFirstRun = marker === null;
  if (!hasFile && !isFirstRun) {
    throw new DatabaseOpenError('FILE_MISSING', 'the marker exists without a database file');
  }

  const keyName = marker ?? INITIAL_KEY_NAME;
  const hexKey = hasFile
    ? await readDatabaseKey(secureStore, keyName)
    : await createDatabaseKey(secureStore, keyName);
  if (hexKey === null) {
    throw new DatabaseOpenError('KEY_MISSING', `the secure store has no key named "${keyName}"`);
  }

  const database = await connectAndMigrate(services, hexKey, isFirstRun);
  if (isFirstRun) {
    await databaseDriver.writeMarker(keyName);
  }
  return database;
}

/**
 * Creates an empty database under a new key. The unreadable file is archived under the name of
 * its key, and that key is kept, so nothing is lost if the secure store recovers.
 */
export async function replaceUnreadableDatabase(services: StorageServices): Promise<Database> {
  const {databaseDriver, secureStore} = services;
  const previousKeyName = (await databaseDriver.readMarker()) ?? INITIAL_KEY_NAME;
  const keyName = `${INITIAL_KEY_NAME}-${generateId()}`;
  const hexKey = await createDatabaseKey(secureStore, keyName);
  await databaseDriver.archiveDatabaseFile(previousKeyName);
  await databaseDriver.writeMarker(keyName);
  return connectAndMigrate(services, hexKey, true);
}

/**
 * Closes and deletes `database`, overwrites its key, and opens an empty one. Unlike deleting rows,
 * this takes constant time and needs no free disk space.
 */
export async function recreateDatabase(
  services: StorageServices,
  database: Database,
): Promise<Database> {
  const {databaseDriver, secureStore} = services;
  const keyName = (await databaseDriver.readMarker()) ?? INITIAL_KEY_NAME;
  await database.destroy();
  await databaseDriver.deleteAllFiles();
  await createDatabaseKey(secureStore, keyName);
  return openDatabase(services);
}

async function connectAndMigrate(
  {databaseDriver}: StorageServices,
  hexKey: string,
  canCreate: boolean,
): Promise<Database> {
  const database = createDatabase(await databaseDriver.openConnection({hexKey, canCreate}));
  try {
    const schemaVersion = await readSupportedSchemaVersion(database, canCreate);
    for (const pragma of CONNECTION_PRAGMAS) {
      await sql.raw(`pragma ${pragma}`).execute(database);
    }
    await runMigrations(database, schemaVersion);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

async function readSupportedSchemaVersion(database: Database, canCreate: boolean): Promise<number> {
  // A wrong key fails only here, at the first query.
  const schemaVersion = await readSchemaVersion(database).catch(error => {
    throw new DatabaseOpenError('UNREADABLE', String(error));
  });
  // A file truncated to zero bytes opens under any key.
  if (schemaVersion === 0 && !canCreate) {
    throw new DatabaseOpenError('UNREADABLE', 'the file has no schema');
  }
  if (schemaVersion > LATEST_SCHEMA_VERSION) {
    const detail = `schemaVersion ${schemaVersion} is above ${LATEST_SCHEMA_VERSION}`;
    throw new DatabaseOpenError('NEWER_VERSION', detail);
  }
  return schemaVersion;
}
