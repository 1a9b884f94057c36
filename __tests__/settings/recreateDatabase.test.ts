import fs from 'node:fs';
import {recreateDatabase, replaceUnreadableDatabase} from '../../src/database/openDatabase';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {registerCleanup} from '../../test/cleanup';
import {buildProperty} from '../../test/factories';
import {
  createTemporaryDirectory,
  createTestStorage,
  openTestDatabase,
} from '../../test/testDatabase';

/** A restore leaves an archive, and a key with a name other than the initial one. */
async function recreateRestoredDatabase() {
  const directory = createTemporaryDirectory();
  const storage = createTestStorage(directory);
  await (await openTestDatabase({}, storage)).destroy();
  await (await replaceUnreadableDatabase(storage)).destroy();
  const previousDatabase = await openTestDatabase({properties: [buildProperty()]}, storage);
  const keyName = await storage.databaseDriver.readMarker();
  const previousKey = await storage.secureStore.readSecret(keyName);

  const database = await recreateDatabase(storage, previousDatabase);
  registerCleanup(() => database.destroy());
  return {database, directory, storage, keyName, previousKey};
}

describe('recreateDatabase', () => {
  it('leaves no records and no settings', async () => {
    const {database} = await recreateRestoredDatabase();

    expect(await database.selectFrom('properties').selectAll().execute()).toEqual([]);
    expect(await findSettings(database)).toBeNull();
  });

  it('deletes the archived database files', async () => {
    const {directory} = await recreateRestoredDatabase();

    expect(fs.readdirSync(directory)).not.toContain('archive');
  });

  it('overwrites the key of the deleted database', async () => {
    const {storage, keyName, previousKey} = await recreateRestoredDatabase();

    expect(await storage.secureStore.readSecret(keyName)).not.toBe(previousKey);
  });
});
