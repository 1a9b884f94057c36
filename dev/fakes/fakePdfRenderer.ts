import type {FileSystem} from '../../src/services/file-system/FileSystem';
import type {PageOrientation, PdfRenderer} from '../../src/services/pdf/PdfRenderer';
import {generateId} from '../../src/shared/utils/ids';
import {waitWhileActive, type Faults} from './faults';

export interface PrintedDocument {
  bytes: Uint8Array;
  pageCount: number;
}

export function createFakePdfRenderer(
  fileSystem: FileSystem,
  faults: Faults,
  printHtml: (html: string, orientation: PageOrientation) => Promise<PrintedDocument>,
): PdfRenderer {
  return {
    async renderHtml(html, orientation) {
      await waitWhileActive(faults, 'PDF_STALL');
      if (faults.has('PDF_FAILURE')) {
        throw new Error('PDF rendering failed');
      }
      const {bytes, pageCount} = await printHtml(html, orientation);
      const path = `${fileSystem.cacheDirectory}/${generateId()}.pdf`;
      await fileSystem.writeBytes(path, bytes);
      return {path, pageCount};
    },
  };
}
