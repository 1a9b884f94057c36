import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const SUGGESTED_ROW = 'button[aria-selected=true]';

test.beforeEach(async ({preview}) => {
  await preview.openApp();
  await preview.openHomeLink('Properties');
});

test('opens with the suggested house and the previous one in view', async ({page, preview}) => {
  await expect(page.locator(SUGGESTED_ROW)).toBeInViewport({ratio: 1});
  await expect(preview.getButton(/Rua das Acácias, 188/)).toBeInViewport({ratio: 1});
});

test('follows the suggestion as visits are saved', async ({page, preview}) => {
  for (const number of ['194', '198', '202', '210']) {
    await expect(page.locator(SUGGESTED_ROW)).toContainText(`Rua das Acácias, ${number}`);
    await preview.pressButton('No deposits');
  }

  await expect(page.locator(SUGGESTED_ROW, {hasText: '222'})).toBeInViewport({ratio: 1});
});

test('returns to the suggestion when a search is cleared', async ({page, preview}) => {
  await preview.enterText('Address, block or neighbourhood', 'tiradentes');
  await expect(preview.getText('Rua Tiradentes').first()).toBeVisible();

  await preview.pressButton('Clear search');

  await expect(page.locator(SUGGESTED_ROW)).toBeInViewport({ratio: 1});
});
