import fs from 'node:fs';
import path from 'node:path';
import {DATABASE_FILE_NAME} from '../../dev/node/nodeDatabaseDriver';
import {sql} from '../../src/database/kysely';
import {openDatabase, replaceUnreadableDatabase} from '../../src/database/openDatabase';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {buildProperty} from '../../test/factories';
import {
  createTemporaryDirectory,
  createTestStorage,
  openTestDatabase,
} from '../../test/testDatabase';

const KEY_NAME = 'database-key';

async function createClosedDatabase(schemaVersion = 1) {
  const directory = createTemporaryDirectory();
  const storage = createTestStorage(directory);
  const database = await openTestDatabase(
    {properties: [buildProperty({street: 'Rua Tiradentes'})]},
    storage,
  );
  await sql.raw(`pragma user_version = ${schemaVersion}`).execute(database);
  await database.destroy();
  return {storage, directory, filePath: path.join(directory, DATABASE_FILE_NAME)};
}

describe('the first run', () => {
  it('stores a 32-byte key', async () => {
    const {storage} = await createClosedDatabase();

    expect(await storage.secureStore.readSecret(KEY_NAME)).toMatch(/^[0-9a-f]{64}$/);
  });

  it('replaces a key that survived a reinstall', async () => {
    const storage = createTestStorage();
    await storage.secureStore.writeSecret(KEY_NAME, 'a'.repeat(64));

    await openTestDatabase({}, storage);

    expect(await storage.secureStore.readSecret(KEY_NAME)).not.toBe('a'.repeat(64));
  });

  it('creates no file when the secure store does not keep the key', async () => {
    const storage = createTestStorage();
    jest.spyOn(storage.secureStore, 'writeSecret').mockResolvedValue();

    await expect(openDatabase(storage)).rejects.toThrow('did not return the value');

    expect(await storage.databaseDriver.hasDatabaseFile()).toBe(false);
  });

  it('resumes when it was interrupted before the marker was written', async () => {
    const {storage, directory} = await createClosedDatabase();
    fs.rmSync(path.join(directory, 'marker'));

    const database = await openTestDatabase({settings: null}, storage);

    expect(await findSettings(database)).toMatchObject({agentName: 'Ana Souza'});
  });
});

describe('the database file', () => {
  it('holds no readable street name', async () => {
    const {filePath} = await createClosedDatabase();

    expect(fs.readFileSync(filePath, 'latin1')).not.toMatch(/tiradentes|SQLite format/i);
  });

  it('does not open with another key', async () => {
    const {storage} = await createClosedDatabase();
    await storage.secureStore.writeSecret(KEY_NAME, 'a'.repeat(64));

    await expect(openDatabase(storage)).rejects.toMatchObject({failure: 'UNREADABLE'});
  });
});

describe('a later run', () => {
  it.each([
    ['resolves null', () => Promise.resolve(null)],
    ['resolves an empty key', () => Promise.resolve('')],
    ['rejects', () => Promise.reject(new Error('Keystore error'))],
  ])('writes no new key when the secure store %s', async (_case, readSecret) => {
    const {storage} = await createClosedDatabase();
    const secureStore = {readSecret, writeSecret: jest.fn()};

    await expect(openDatabase({...storage, secureStore})).rejects.toMatchObject({
      failure: 'KEY_MISSING',
    });

    expect(secureStore.writeSecret).not.toHaveBeenCalled();
  });

  it('creates no empty database in place of a missing file', async () => {
    const {storage, filePath} = await createClosedDatabase();
    fs.rmSync(filePath);

    await expect(openDatabase(storage)).rejects.toMatchObject({failure: 'FILE_MISSING'});

    expect(fs.existsSync(filePath)).toBe(false);
  });

  it('refuses a file that was truncated to zero bytes', async () => {
    const {storage, filePath} = await createClosedDatabase();
    fs.truncateSync(filePath);

    await expect(openDatabase(storage)).rejects.toMatchObject({failure: 'UNREADABLE'});
  });

  it('refuses a database from a newer version without changing a byte', async () => {
    const {storage, filePath} = await createClosedDatabase(2);
    const originalBytes = fs.readFileSync(filePath);

    await expect(openDatabase(storage)).rejects.toMatchObject({failure: 'NEWER_VERSION'});

    expect(fs.readFileSync(filePath).equals(originalBytes)).toBe(true);
  });
});

describe('replaceUnreadableDatabase', () => {
  it('gives the next run an empty database', async () => {
    const {storage} = await createClosedDatabase();

    await (await replaceUnreadableDatabase(storage)).destroy();

    expect(await findSettings(await openTestDatabase({settings: null}, storage))).toBeNull();
  });

  it('keeps the previous file readable with the previous key', async () => {
    const {storage, directory} = await createClosedDatabase();

    await (await replaceUnreadableDatabase(storage)).destroy();

    const {databaseDriver} = createTestStorage(path.join(directory, 'archive', KEY_NAME));
    const archivedDatabase = await openTestDatabase({settings: null}, {...storage, databaseDriver});
    expect(await findSettings(archivedDatabase)).toMatchObject({agentName: 'Ana Souza'});
  });
});
