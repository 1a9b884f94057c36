import type {PickedFile} from '../../src/services/file-picker/FilePicker';
import type {FileSystem} from '../../src/services/file-system/FileSystem';
import {generateId} from '../../src/shared/utils/ids';

export function createFakePickedFile(
  fileSystem: FileSystem,
  name: string,
  content: Blob,
): PickedFile {
  return {
    name,
    sizeBytes: content.size,
    async copyToCache() {
      const path = `${fileSystem.cacheDirectory}/${generateId()}`;
      await fileSystem.writeBytes(path, new Uint8Array(await content.arrayBuffer()));
      return path;
    },
  };
}
