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

/** Creates one file per name and resolves their paths. A failure deletes all of them. */
export async function writeExportFiles(
  fileSystem: FileSystem,
  fileNames: readonly string[],
  writeFile: (path: string, fileIndex: number) => Promise<void>,
): Promise<string[]> {
  const paths: string[] = [];
  try {
    for (const [fileIndex, fileName] of fileNames.entries()) {
      paths.push(await createExportPath(fileSystem, fileName));
      await writeFile(paths[fileIndex], fileIndex);
    }
    return paths;
  } catch (error) {
    await Promise.all(paths.map(path => fileSystem.deletePath(path)));
    throw error;
  }
}

export function deleteExports(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getExportDirectory(fileSystem));
}
