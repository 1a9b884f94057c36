import {expect, test, type Page} from '@playwright/test';
import {LANGUAGES} from '../../src/domain/codes';
import type {PdfDocument} from '../../src/services/pdf/renderPdf';
import {buildBulletinContent} from '../../test/bulletinFixtures';
import {buildTreatment} from '../../test/factories';
import {buildFormDocuments, buildLargestContent, LONG_TEXT_MARKER} from '../../test/formDocuments';

/** The width of the iOS page, and a height that leaves a margin within it. */
const IOS_LIMITS = {landscape: {width: 1052, height: 700}, portrait: {width: 743, height: 1000}};

/** The fonts of Android and iOS. */
const FONT_FAMILIES = ['Roboto, Helvetica', 'Helvetica'];

const CONTENTS = {
  'the largest values': buildLargestContent(),
  'three products': buildBulletinContent(
    ['Bti WDG', 'Piriproxifeno'].map(larvicideProduct => ({
      treatment: buildTreatment({
        larvicideProduct,
        larvicideGrams: 12.25,
        adulticideProduct: 'Fludora Fusion',
        adulticideLoads: 0.5,
      }),
    })),
  ),
};

async function showDocument(page: Page, {html, orientation}: PdfDocument, fontFamily: string) {
  await page.setViewportSize(IOS_LIMITS[orientation]);
  await page.setContent(html);
  await page.addStyleTag({content: `body {font-family: ${fontFamily}}`});
}

function measureSheetHeight(page: Page) {
  return page
    .locator('.sheet')
    .evaluateAll(sheets => Math.max(...sheets.map(sheet => sheet.scrollHeight)));
}

/** Lists each text that has hidden lines or is wider than its cell or box. */
function listCutTexts(page: Page) {
  return page.locator('.grid td, .grid th, .field').evaluateAll(boxes =>
    boxes.flatMap(box => {
      const {left, right} = box.getBoundingClientRect();
      const leaves = [box, ...box.querySelectorAll('*')].filter(
        element => element.childElementCount === 0 && element.textContent,
      );
      return leaves
        .filter(leaf => {
          const range = document.createRange();
          range.selectNodeContents(leaf);
          const textBounds = range.getBoundingClientRect();
          const hasHiddenLine = leaf.scrollHeight - leaf.clientHeight > 4;
          return hasHiddenLine || textBounds.left < left || textBounds.right > right;
        })
        .map(leaf => leaf.textContent!);
    }),
  );
}

for (const language of LANGUAGES) {
  for (const fontFamily of FONT_FAMILIES) {
    for (const [contentName, content] of Object.entries(CONTENTS)) {
      test.describe(`forms with ${contentName}, in ${language} and ${fontFamily}`, () => {
        test('fit the iOS page', async ({page}) => {
          for (const pdfDocument of buildFormDocuments(content, language)) {
            await showDocument(page, pdfDocument, fontFamily);

            const sheetHeight = await measureSheetHeight(page);

            const {height} = IOS_LIMITS[pdfDocument.orientation];
            expect(sheetHeight, pdfDocument.fileName).toBeLessThan(height);
          }
        });

        test('cut no total, count or label', async ({page}) => {
          for (const pdfDocument of buildFormDocuments(content, language)) {
            await showDocument(page, pdfDocument, fontFamily);

            const cutTexts = await listCutTexts(page);

            const unexpectedTexts = cutTexts.filter(text => !text.includes(LONG_TEXT_MARKER));
            expect(unexpectedTexts, pdfDocument.fileName).toEqual([]);
          }
        });
      });
    }
  }
}

test('a street of 200 characters is cut within its row', async ({page}) => {
  const content = buildLargestContent();
  await showDocument(page, buildFormDocuments(content, 'en')[0], 'Helvetica');

  const cutTexts = await listCutTexts(page);

  expect(cutTexts).toContain(content.visits[0].property.street);
});
