import type {FileSystem} from '../../src/services/file-system/FileSystem';
import {waitWhileActive, type Faults} from './faults';

interface FakeFileSystem extends FileSystem {
  listPaths(): string[];
}

export function createFakeFileSystem(faults: Faults = new Set()): FakeFileSystem {
  const files = new Map<string, Blob>();

  function getFile(path: string): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file, path "${path}"`);
    }
    return file;
  }

  async function writeFile(path: string, parts: BlobPart[]): Promise<void> {
    await waitWhileActive(faults, 'WRITE_STALL');
    if (faults.has('FULL_DISK')) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    files.set(path, new Blob(parts));
  }

  return {
    cacheDirectory: '/cache',
    listPaths: () => [...files.keys()],
    // Like Android's decoder, this one keeps a byte order mark.
    readText: async path =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(await getFile(path).arrayBuffer()),
    readBytes: async path => new Uint8Array(await getFile(path).arrayBuffer()),
    appendText: (path, text) => writeFile(path, [files.get(path) ?? '', text]),
    writeBytes: (path, bytes) => writeFile(path, [new Uint8Array(bytes)]),
    getFileSize: async path => getFile(path).size,
    createDirectory: () => Promise.resolve(),
    async moveFile(sourcePath, targetPath) {
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(deletedPath) {
      for (const path of files.keys()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          files.delete(path);
        }
      }
    },
  };
}
