import {generateId} from '../../shared/utils/ids';
import type {FileSystem} from './FileSystem';

function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/**
 * Returns an unused path that ends in `fileName`. Each export has its own directory, because the
 * app that received an earlier file of the same name may still be reading it.
 */
export async function createExportPath(fileSystem: FileSystem, fileName: string): Promise<string> {
  const outputDirectory = `${getExportDirectory(fileSystem)}/${generateId()}`;
  await fileSystem.createDirectory(outputDirectory);
  return `${outputDirectory}/${fileName}`;
}

export function deleteExports(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getExportDirectory(fileSystem));
}
