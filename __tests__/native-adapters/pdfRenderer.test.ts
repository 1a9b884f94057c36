import {generatePDF} from 'react-native-html-to-pdf';
import {nativePdfRenderer} from '../../src/services/pdf/nativePdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({
    filePath: '/app/cache/bulletin123.pdf',
    numberOfPages: '2',
    base64: '',
  })),
}));

it('converts the page count, which the library returns as a string', async () => {
  expect(await nativePdfRenderer.renderHtml('<p>', 'landscape')).toEqual({
    path: '/app/cache/bulletin123.pdf',
    pageCount: 2,
  });
});

it.each([
  ['landscape', 842, 595],
  ['portrait', 595, 842],
] as const)('prints A4 %s at %i × %i points', async (orientation, width, height) => {
  await nativePdfRenderer.renderHtml('<p>', orientation);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({width, height, padding: 0}),
  );
});

it('rejects when the library does', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF conversion timed out'));

  await expect(nativePdfRenderer.renderHtml('<p>', 'landscape')).rejects.toThrow('timed out');
});
