import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfRenderer} from './PdfRenderer';

const A4_SIZES_PT = {landscape: {width: 842, height: 595}, portrait: {width: 595, height: 842}};

export const nativePdfRenderer: PdfRenderer = {
  async renderHtml(html, orientation) {
    // With a `directory` option, Android would write to shared storage instead of the cache.
    const {filePath, numberOfPages} = await generatePDF({
      html,
      fileName: 'bulletin',
      ...A4_SIZES_PT[orientation],
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    // Despite its type, numberOfPages is a string on both platforms.
    return {path: filePath, pageCount: Number(numberOfPages)};
  },
};
