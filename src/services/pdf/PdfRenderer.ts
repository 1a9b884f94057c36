export type PageOrientation = 'landscape' | 'portrait';

export interface RenderedPdf {
  /** A temporary file, which the caller moves or deletes. */
  path: string;
  pageCount: number;
}

export interface PdfRenderer {
  /** Prints on A4. Calls must not overlap, and the promise can stay pending on iOS. */
  renderHtml(html: string, orientation: PageOrientation): Promise<RenderedPdf>;
}
