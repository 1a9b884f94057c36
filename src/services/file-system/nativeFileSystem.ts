import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import {BYTES_PER_MEGABYTE} from '../../config/limits';
import {encodeTextAsBase64} from './encodeText';
import type {FileSystem} from './FileSystem';

const REPLACEMENT_CHARACTER = '\ufffd';
const MIN_FREE_SPACE_BYTES = 20 * BYTES_PER_MEGABYTE;

export function toFileUrl(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** On iOS, react-native-fs omits the cause of a failed write, so the free space identifies it. */
async function rethrowWriteError(error: unknown): Promise<never> {
  const {freeSpace} = await RNFS.getFSInfo();
  throw freeSpace < MIN_FREE_SPACE_BYTES
    ? new Error(`ENOSPC: the write failed with freeSpace of ${freeSpace} bytes`)
    : error;
}

export const nativeFileSystem: FileSystem = {
  cacheDirectory: RNFS.CachesDirectoryPath,
  async readText(path) {
    // fetch decodes natively, while react-native-fs decodes in JavaScript at about 0.7 s per MB.
    const response = await fetch(toFileUrl(path));
    // For invalid UTF-8, Android substitutes the replacement character and iOS resolves no string.
    return (await response.text()) ?? REPLACEMENT_CHARACTER;
  },
  readBytes: async path => toByteArray(await RNFS.readFile(path, 'base64')),
  appendText: (path, text) =>
    RNFS.appendFile(path, encodeTextAsBase64(text), 'base64').catch(rethrowWriteError),
  writeBytes: (path, bytes) =>
    RNFS.writeFile(path, fromByteArray(bytes), 'base64').catch(rethrowWriteError),
  getFileSize: async path => (await RNFS.stat(path)).size,
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),
  createDirectory: path => RNFS.mkdir(path),
  async deletePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
