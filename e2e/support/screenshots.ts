import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import path from 'node:path';
import {LANGUAGES} from '../../src/domain/codes';
import {createTranslator} from '../../src/i18n/translation';
import {typography} from '../../src/theme';
import {test} from './fixtures';
import type {Preview} from './Preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const STANDARD_VIEWPORT = {width: 360, height: 740};
const OTHER_VIEWPORTS = [
  {width: 320, height: 640},
  {width: 412, height: 915},
];

const LARGE_FONT_SCALE = 1.3;

/** Imitates the system font setting, which the browser lacks. Icons keep their size, as on a phone. */
const LARGE_FONT_CSS = Object.values(typography)
  .map(
    ({fontSize, lineHeight}) => `[style*="font-size: ${fontSize}px"]:not([style*="Ionicons"]) {
      font-size: ${fontSize * LARGE_FONT_SCALE}px !important;
      line-height: ${lineHeight * LARGE_FONT_SCALE}px !important;
    }`,
  )
  .join('\n');

export interface ScreenshotContext {
  preview: Preview;
  t: TFunction;
  /** Saves `build/screenshots/<language>/<name>.png`. Wait for the state's content first. */
  captureState(name: string): Promise<void>;
  /** Also saves `<name>-320.png`, `<name>-412.png` and `<name>-large-font.png`, for a main screen. */
  captureAllWidths(name: string): Promise<void>;
}

/** Repeats the screenshot until two in a row are equal, so that layout and animations have ended. */
async function saveStableScreenshot(page: Page, filePath: string) {
  let previousImage = Buffer.alloc(0);
  await test
    .expect(async () => {
      const image = await page.screenshot({path: filePath, animations: 'disabled'});
      const isStable = image.equals(previousImage);
      previousImage = image;
      test.expect(isStable).toBe(true);
    })
    .toPass({intervals: [100]});
}

/** Declares one test per language that walks through states and captures them. */
export function defineScreenshots(
  title: string,
  captureStates: (context: ScreenshotContext) => Promise<void>,
) {
  for (const language of LANGUAGES) {
    test.describe(language, () => {
      test.use({language});
      test(title, async ({preview, page}) => {
        function captureState(name: string) {
          return saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, language, `${name}.png`));
        }

        async function captureAllWidths(name: string) {
          for (const viewport of OTHER_VIEWPORTS) {
            await page.setViewportSize(viewport);
            await captureState(`${name}-${viewport.width}`);
          }
          await page.setViewportSize(STANDARD_VIEWPORT);
          const largeFontStyle = await page.addStyleTag({content: LARGE_FONT_CSS});
          await captureState(`${name}-large-font`);
          await largeFontStyle.evaluate(element => element.remove());
          await captureState(name);
        }

        await captureStates({
          preview,
          t: createTranslator(language),
          captureState,
          captureAllWidths,
        });
      });
    });
  }
}
