import {UserFacingError} from '../../shared/utils/errors';
import {createExportPath} from '../file-system/exportFiles';
import type {Services} from '../Services';
import type {PageOrientation, RenderedPdf} from './PdfRenderer';

/** Above the 30 s after which the native renderer reports its own timeout. */
const RENDER_TIMEOUT_MS = 40_000;

export interface PdfDocument {
  html: string;
  orientation: PageOrientation;
  pageCount: number;
  fileName: string;
}

export interface PdfQueue {
  /** Resolves the path of a file that can be shared. A failure leaves no file behind. */
  renderPdf(pdfDocument: PdfDocument): Promise<string>;
}

type PdfServices = Pick<Services, 'pdfRenderer' | 'fileSystem'>;

function ignoreError(): void {}

function renderWithTimeout(
  {pdfRenderer, fileSystem}: PdfServices,
  {html, orientation}: PdfDocument,
): Promise<RenderedPdf> {
  return new Promise((resolve, reject) => {
    const rendering = pdfRenderer.renderHtml(html, orientation);
    const timer = setTimeout(() => {
      const detail = `renderHtml did not settle within ${RENDER_TIMEOUT_MS} ms`;
      reject(new UserFacingError(detail, {key: 'bulletins.errors.timeout'}));
      rendering.then(latePdf => fileSystem.deletePath(latePdf.path)).catch(ignoreError);
    }, RENDER_TIMEOUT_MS);
    rendering.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function renderToExportPath(
  services: PdfServices,
  pdfDocument: PdfDocument,
): Promise<string> {
  const {fileSystem} = services;
  const {path, pageCount} = await renderWithTimeout(services, pdfDocument);
  try {
    if (pageCount !== pdfDocument.pageCount) {
      const detail = `Expected pageCount ${pdfDocument.pageCount}, received ${pageCount}`;
      throw new UserFacingError(detail, {key: 'bulletins.errors.pageCount'});
    }
    const exportPath = await createExportPath(fileSystem, pdfDocument.fileName);
    await fileSystem.moveFile(path, exportPath);
    return exportPath;
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}

/** Renders one document at a time, because the native renderer has a single web view. */
export function createPdfQueue(services: PdfServices): PdfQueue {
  let previousRender: Promise<unknown> = Promise.resolve();
  return {
    renderPdf(pdfDocument) {
      const render = previousRender.then(() => renderToExportPath(services, pdfDocument));
      previousRender = render.catch(ignoreError);
      return render;
    },
  };
}
