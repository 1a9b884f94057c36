import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createFakeSecureStore} from '../dev/fakes/fakeSecureStore';
import {createNodeDatabaseDriver} from '../dev/node/nodeDatabaseDriver';
import {openDatabase, type StorageServices} from '../src/database/openDatabase';
import {upsertRecordSet} from '../src/database/records/upsertRecordSet';
import {saveSettings} from '../src/database/repositories/settingsRepository';
import type {RecordSet, Settings} from '../src/domain/records';
import {registerCleanup} from './cleanup';
import {buildSettings} from './factories';

export interface SeedData extends Partial<RecordSet> {
  /** Null leaves the database as it is before first-run setup. */
  settings?: Partial<Settings> | null;
}

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tubito-test-'));
  registerCleanup(() => fs.rmSync(directory, {recursive: true, force: true}));
  return directory;
}

export function createTestStorage(directory = createTemporaryDirectory()): StorageServices {
  return {
    databaseDriver: createNodeDatabaseDriver(directory),
    secureStore: createFakeSecureStore(),
  };
}

/** Opens a real SQLCipher database that holds `seedData`, and closes it after the test. */
export async function openTestDatabase(
  {settings = {}, ...recordSet}: SeedData = {},
  storage = createTestStorage(),
) {
  const database = await openDatabase(storage);
  registerCleanup(() => database.destroy());
  if (settings) {
    await saveSettings(database, buildSettings(settings));
  }
  await upsertRecordSet(database, recordSet);
  return database;
}
