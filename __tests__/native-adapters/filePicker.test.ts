import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {nativeFilePicker} from '../../src/services/file-picker/nativeFilePicker';

jest.mock('react-native-fs', () => require('../../test/createFsLibraryMock').createFsLibraryMock());
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(pick).mockResolvedValue([{uri: 'content://1', name: '../a.csv', size: 12}]);
});

describe('pickFiles', () => {
  it('reports the name and size of each file', async () => {
    expect(await nativeFilePicker.pickFiles()).toMatchObject([{name: '../a.csv', sizeBytes: 12}]);
  });

  it('resolves no files when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await nativeFilePicker.pickFiles()).toEqual([]);
  });

  it('rejects with any other failure', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(nativeFilePicker.pickFiles()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

describe('copyToCache', () => {
  it('moves the copy from its decoded URI', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', localUri: 'file:///my%20app/import'}]);
    const [file] = await nativeFilePicker.pickFiles();

    const path = await file.copyToCache();

    expect(RNFS.moveFile).toHaveBeenCalledWith('/my app/import', path);
  });

  it('rejects when the library resolves an error status', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
    const [file] = await nativeFilePicker.pickFiles();

    await expect(file.copyToCache()).rejects.toThrow('ENOSPC');
  });
});

describe('saveFile', () => {
  it('resolves true for a saved document', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{uri: 'content://2', name: 'a.json', error: null}]);

    expect(await nativeFilePicker.saveFile('/app/cache/a.json', 'application/json')).toBe(true);
  });

  it('resolves false when the user cancels', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await nativeFilePicker.saveFile('/app/cache/a.json', 'application/json')).toBe(false);
  });

  it('rejects when the library resolves a write error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{uri: 'content://2', name: null, error: 'ENOSPC'}]);

    await expect(
      nativeFilePicker.saveFile('/app/cache/a.json', 'application/json'),
    ).rejects.toThrow('ENOSPC');
  });
});
