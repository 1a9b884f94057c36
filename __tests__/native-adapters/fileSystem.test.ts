import RNFS from 'react-native-fs';
import {nativeFileSystem} from '../../src/services/file-system/nativeFileSystem';
import {getUserMessage} from '../../src/shared/utils/errors';

jest.mock('react-native-fs', () => require('../../test/createFsLibraryMock').createFsLibraryMock());

beforeEach(() => jest.resetAllMocks());

it('appends text as base64 of its UTF-8 bytes', async () => {
  jest.mocked(RNFS.appendFile).mockResolvedValue();

  await nativeFileSystem.appendText('/app/cache/a.csv', 'São');

  expect(RNFS.appendFile).toHaveBeenCalledWith('/app/cache/a.csv', 'U8Ojbw==', 'base64');
});

it('decodes the base64 that the library reads', async () => {
  jest.mocked(RNFS.readFile).mockResolvedValue('UEsD');

  expect([...(await nativeFileSystem.readBytes('/app/cache/a.xlsx'))]).toEqual([80, 75, 3]);
});

it('reads text from a percent-encoded file URL', async () => {
  jest.spyOn(global, 'fetch').mockImplementation(async url => new Response(url));

  expect(await nativeFileSystem.readText('/my app/a')).toBe('file:///my%20app/a');
});

it('reports the missing string of invalid UTF-8 on iOS as a replacement character', async () => {
  jest.spyOn(global, 'fetch').mockResolvedValue({text: async () => undefined});

  expect(await nativeFileSystem.readText('/app/cache/a')).toBe('\ufffd');
});

it('ignores the deletion of a missing path, which the library rejects', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(false);
  jest.mocked(RNFS.unlink).mockRejectedValue(new Error('File does not exist'));

  await expect(nativeFileSystem.deletePath('/app/cache/a')).resolves.toBeUndefined();
});

it.each([
  [4_096, 'common.errors.diskFull'],
  [1_000_000_000, 'common.errors.unexpected'],
])('reports a failed iOS write with %i free bytes as %s', async (freeSpace, expectedKey) => {
  jest.mocked(RNFS.appendFile).mockRejectedValue({code: 'ERNFS0', message: 'RNFS error 0.'});
  jest.mocked(RNFS.getFSInfo).mockResolvedValue({freeSpace});

  const message = await nativeFileSystem.appendText('/app/cache/a', 'a').catch(getUserMessage);

  expect(message).toEqual({key: expectedKey});
});
