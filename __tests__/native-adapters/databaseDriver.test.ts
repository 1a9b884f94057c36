import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import {nativeDatabaseDriver} from '../../src/services/database-driver/nativeDatabaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({isSQLCipher: jest.fn(), open: jest.fn()}));
jest.mock('react-native-fs', () => require('../../test/createFsLibraryMock').createFsLibraryMock());

const OPTIONS = {hexKey: 'ab12', canCreate: false};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isSQLCipher).mockReturnValue(true);
});

it('opens an existing file with the raw key', async () => {
  await nativeDatabaseDriver.openConnection(OPTIONS);

  expect(open).toHaveBeenCalledWith({
    name: 'tubito.db',
    location: '/app/files/database',
    encryptionKey: "x'ab12'",
    failOnCreate: true,
  });
});

it('refuses a build without SQLCipher', async () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);

  await expect(nativeDatabaseDriver.openConnection(OPTIONS)).rejects.toThrow('plaintext');
});

it('excludes the database directory from iCloud backups', async () => {
  await nativeDatabaseDriver.openConnection(OPTIONS);

  expect(RNFS.mkdir).toHaveBeenCalledWith('/app/files/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('resolves the rows of a query result', async () => {
  jest.mocked(open).mockReturnValue({execute: async () => ({rowsAffected: 0, rows: [{total: 3}]})});
  const connection = await nativeDatabaseDriver.openConnection(OPTIONS);

  expect(await connection.executeSql('select ? as total', [3])).toEqual([{total: 3}]);
});

it('archives the database together with its journal', async () => {
  jest
    .mocked(RNFS.readDir)
    .mockResolvedValue(['marker', 'tubito.db', 'tubito.db-wal'].map(name => ({name, path: name})));

  await nativeDatabaseDriver.archiveDatabaseFile('key');

  expect(jest.mocked(RNFS.moveFile).mock.calls).toEqual([
    ['tubito.db', '/app/files/database/archive/key/tubito.db'],
    ['tubito.db-wal', '/app/files/database/archive/key/tubito.db-wal'],
  ]);
});

it('renames the database directory before it deletes it', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(true);

  await nativeDatabaseDriver.deleteAllFiles();

  expect(RNFS.moveFile).toHaveBeenCalledWith('/app/files/database', '/app/files/database-deleted');
  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/app/files/database-deleted']]);
});

it('completes an interrupted deletion when it opens', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(true);

  await nativeDatabaseDriver.openConnection(OPTIONS);

  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/app/files/database-deleted']]);
});

it('treats an empty marker file as no marker', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(true);
  jest.mocked(RNFS.readFile).mockResolvedValue('');

  expect(await nativeDatabaseDriver.readMarker()).toBeNull();
});
