import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {MAX_TEXT_FILE_BYTES} from '../../src/config/limits';
import {saveBulletin} from '../../src/database/repositories/bulletinRepository';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {exportBackup} from '../../src/features/backup/utils/exportBackup';
import {buildProperty, buildSettings, buildWorkDay, TEST_NOW} from '../../test/factories';
import {
  buildVisitWithParents,
  createBackupText,
  importBackupText,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

async function restoreIntoNewDatabase(sourceDatabase) {
  const database = await openTestDatabase({settings: null});
  await importBackupText(database, await createBackupText(sourceDatabase));
  return database;
}

describe('a backup round trip', () => {
  it('keeps every record of a town, ovitraps and readings included', async () => {
    const database = await openTestDatabase(generateDataset('demo', 1, TEST_NOW));

    const restoredDatabase = await restoreIntoNewDatabase(database);

    expect(await readAllRecords(restoredDatabase)).toEqual(await readAllRecords(database));
  });

  it('keeps tombstones', async () => {
    const {visit, records} = buildVisitWithParents({deletedAt: TEST_NOW});

    const restoredDatabase = await restoreIntoNewDatabase(await openTestDatabase(records));

    expect((await readAllRecords(restoredDatabase)).visits).toEqual([visit]);
  });

  it.each([
    '<script>',
    "'; DROP TABLE visits",
    '=1+1 % _ ../',
    '"]]}}',
    'line\r\nbreak\\',
    '🦟',
    'Jo\ufffdo',
  ])('keeps the text %j', async street => {
    const database = await openTestDatabase({properties: [buildProperty({street})]});

    const restoredDatabase = await restoreIntoNewDatabase(database);

    expect((await readAllRecords(restoredDatabase)).properties).toMatchObject([{street}]);
  });
});

describe('generated bulletins', () => {
  const workDay = buildWorkDay();

  async function openDatabaseWithBulletin(generatedAt, contentHash) {
    const database = await openTestDatabase({workDays: [workDay]});
    await saveBulletin(database, {workDayId: workDay.id, kind: 'FAD01', generatedAt, contentHash});
    return database;
  }

  function readContentHashes(database) {
    return database.selectFrom('bulletins').select('contentHash').execute();
  }

  it('are restored', async () => {
    const database = await restoreIntoNewDatabase(await openDatabaseWithBulletin(TEST_NOW, 'file'));

    expect(await readContentHashes(database)).toEqual([{contentHash: 'file'}]);
  });

  it.each([
    [TEST_NOW + 1, 'file'],
    [TEST_NOW - 1, 'local'],
  ])('keep the later generation (%d: %s)', async (generatedAt, contentHash) => {
    const database = await openDatabaseWithBulletin(TEST_NOW, 'local');
    const text = await createBackupText(await openDatabaseWithBulletin(generatedAt, 'file'));

    await importBackupText(database, text);

    expect(await readContentHashes(database)).toEqual([{contentHash}]);
  });
});

describe('settings', () => {
  const agentSettings = {agentName: 'Bruno Lima', language: 'pt-BR', pinHash: 'agent-pin-hash'};

  it('are written without the PIN hash', async () => {
    const text = await createBackupText(await openTestDatabase({settings: agentSettings}));

    expect(text).not.toMatch(/pin/i);
  });

  it('are restored, with no PIN, on a device that has none', async () => {
    const database = await restoreIntoNewDatabase(
      await openTestDatabase({settings: agentSettings}),
    );

    expect(await findSettings(database)).toEqual(
      buildSettings({...agentSettings, pinHash: null, lastBackupAt: TEST_NOW}),
    );
  });

  it("leave the supervisor's name and PIN alone", async () => {
    const settings = {agentName: 'Marta Dias', pinHash: 'supervisor-pin-hash'};
    const database = await openTestDatabase({settings});
    const text = await createBackupText(await openTestDatabase({settings: agentSettings}));

    await importBackupText(database, text);

    expect(await findSettings(database)).toEqual(buildSettings(settings));
  });
});

describe('exportBackup', () => {
  it('keeps a hostile agent name out of the path', async () => {
    const database = await openTestDatabase({settings: {agentName: '../<José> "🦟"'}});

    const path = await exportBackup(database, createFakeFileSystem(), TEST_NOW);

    expect(path).toMatch(/^\/cache\/exports\/[\w-]+\/Tubito-backup_2027-03-09_09-42_Jose\.json$/);
  });

  it('rejects a file that is over the import limit, and deletes it', async () => {
    const fileSystem = {
      ...createFakeFileSystem(),
      getFileSize: async () => MAX_TEXT_FILE_BYTES + 1,
    };

    const result = exportBackup(await openTestDatabase(), fileSystem, TEST_NOW);

    await expect(result).rejects.toMatchObject({userMessage: {key: 'backup.errors.tooLarge'}});
    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('rejects a value that import would refuse', async () => {
    const database = await openTestDatabase({
      properties: [buildProperty({street: 'x'.repeat(201)})],
    });

    const result = exportBackup(database, createFakeFileSystem(), TEST_NOW);

    await expect(result).rejects.toMatchObject({userMessage: {key: 'backup.errors.notRestorable'}});
  });
});
