import type {FilePicker} from '../../src/services/file-picker/FilePicker';
import type {FileSystem} from '../../src/services/file-system/FileSystem';
import type {PageOrientation} from '../../src/services/pdf/PdfRenderer';
import type {ShareSheet} from '../../src/services/share/ShareSheet';
import type {PrintedDocument} from '../fakes/fakePdfRenderer';
import {createFakePickedFile} from '../fakes/fakePickedFile';

async function downloadFiles(
  fileSystem: FileSystem,
  paths: readonly string[],
  mimeType: string,
): Promise<boolean> {
  for (const path of paths) {
    const bytes = new Uint8Array(await fileSystem.readBytes(path));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }
  return true;
}

function chooseFiles(): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', multiple: true});
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {shareFiles: (paths, mimeType) => downloadFiles(fileSystem, paths, mimeType)};
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickFiles: async () =>
      (await chooseFiles()).map(file => createFakePickedFile(fileSystem, file.name, file)),
    saveFile: (path, mimeType) => downloadFiles(fileSystem, [path], mimeType),
  };
}

/** Posts `html` to the preview server, which prints it in pdfMiddleware.js. */
export async function printWithChromium(
  html: string,
  orientation: PageOrientation,
): Promise<PrintedDocument> {
  const response = await fetch(`/pdf?orientation=${orientation}`, {method: 'POST', body: html});
  if (!response.ok) {
    throw new Error(`POST /pdf responded with status ${response.status}`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  const pageObjects = new TextDecoder('latin1').decode(bytes).match(/\/Type \/Page\b/g);
  return {bytes, pageCount: pageObjects?.length ?? 0};
}
