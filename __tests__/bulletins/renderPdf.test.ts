import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {createFakePdfRenderer} from '../../dev/fakes/fakePdfRenderer';
import type {Fault} from '../../dev/fakes/faults';
import {createPdfQueue, type PdfDocument} from '../../src/services/pdf/renderPdf';

const DOCUMENT: PdfDocument = {
  html: '<p>Sheet</p>',
  orientation: 'landscape',
  pageCount: 1,
  fileName: 'FAD-01.pdf',
};

function createQueue(...activeFaults: Fault[]) {
  const faults = new Set(activeFaults);
  const fileSystem = createFakeFileSystem(faults);
  const pdfRenderer = createFakePdfRenderer(fileSystem, faults, async () => ({
    bytes: new Uint8Array(1),
    pageCount: 1,
  }));
  const renderHtml = jest.spyOn(pdfRenderer, 'renderHtml');
  return {...createPdfQueue({fileSystem, pdfRenderer}), faults, fileSystem, renderHtml};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('moves the rendered file to an export path with the document’s name', async () => {
  const {renderPdf, fileSystem} = createQueue();

  const path = await renderPdf(DOCUMENT);

  expect(path).toMatch(/^\/cache\/exports\/[^/]+\/FAD-01\.pdf$/);
  expect(fileSystem.listPaths()).toEqual([path]);
});

it('discards a PDF whose page count differs from the sheet count', async () => {
  const {renderPdf, fileSystem} = createQueue();

  const error = await renderPdf({...DOCUMENT, pageCount: 2}).catch(reason => reason);

  expect(error.userMessage).toEqual({key: 'bulletins.errors.pageCount'});
  expect(fileSystem.listPaths()).toEqual([]);
});

it('deletes the temporary file when the move fails', async () => {
  const {renderPdf, fileSystem} = createQueue();
  jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(renderPdf(DOCUMENT)).rejects.toThrow('ENOSPC');

  expect(fileSystem.listPaths()).toEqual([]);
});

it('does not start a render while another is running', async () => {
  const {renderPdf, renderHtml} = createQueue('PDF_STALL');

  renderPdf(DOCUMENT);
  renderPdf(DOCUMENT);
  await jest.advanceTimersByTimeAsync(39_000);

  expect(renderHtml).toHaveBeenCalledTimes(1);
});

describe('when the renderer has not settled for 40 seconds', () => {
  async function renderUntilTimeout() {
    const queue = createQueue('PDF_STALL');
    const outcome = queue.renderPdf(DOCUMENT).catch(reason => reason);
    await jest.advanceTimersByTimeAsync(40_000);
    return {...queue, error: await outcome};
  }

  it('rejects with a timeout', async () => {
    const {error} = await renderUntilTimeout();

    expect(error.userMessage).toEqual({key: 'bulletins.errors.timeout'});
  });

  it('renders the next document', async () => {
    const {renderPdf, faults} = await renderUntilTimeout();
    faults.clear();

    await expect(renderPdf(DOCUMENT)).resolves.toMatch(/FAD-01\.pdf$/);
  });

  it('deletes a file that arrives later', async () => {
    const {fileSystem, faults, renderHtml} = await renderUntilTimeout();

    faults.clear();
    await jest.advanceTimersByTimeAsync(1_000);

    await expect(renderHtml.mock.results[0].value).resolves.toMatchObject({pageCount: 1});
    expect(fileSystem.listPaths()).toEqual([]);
  });
});
