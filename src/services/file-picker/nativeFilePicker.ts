import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {createExportPath} from '../file-system/exportFiles';
import {nativeFileSystem, toFileUrl} from '../file-system/nativeFileSystem';
import type {FilePicker} from './FilePicker';

/** The document's own name is user text, so it never becomes part of a path. */
const COPY_FILE_NAME = 'import';

function ignoreCancellation(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // Among the exports, a copy that an interrupted import leaves is deleted at the next start.
  const path = await createExportPath(nativeFileSystem, COPY_FILE_NAME);
  await nativeFileSystem.moveFile(decodeURIComponent(copy.localUri.replace('file://', '')), path);
  return path;
}

export const nativeFilePicker: FilePicker = {
  async pickFiles() {
    // Android reports CSV and JSON under several MIME types, so a type filter would hide files.
    const documents = await pick({type: types.allFiles, allowMultiSelection: true}).catch(
      ignoreCancellation,
    );
    return documents.map(({name, size, uri}) => ({
      name: name ?? '',
      sizeBytes: size,
      copyToCache: () => copyToCache(uri),
    }));
  },

  async saveFile(path, mimeType) {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const [savedDocument] = await saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName,
      mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (savedDocument?.error) {
      throw new Error(`saveDocuments failed for fileName "${fileName}": ${savedDocument.error}`);
    }
    return savedDocument !== undefined;
  },
};
