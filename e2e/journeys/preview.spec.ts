import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

test('the preview keeps its data across a reload', async ({preview, page}) => {
  await preview.openApp({dataset: 'empty'});
  await preview.enterText('Municipality', 'Vila Serena');
  await preview.enterText('Agent name', 'Elza Rocha');
  await preview.pressButton('Get started');
  await expect(preview.getButton(/^Properties/)).toBeVisible();

  await page.reload();

  await expect(preview.getText('Elza Rocha')).toBeVisible();
});

test('the demo dataset opens on Home', async ({preview}) => {
  await preview.openApp({dataset: 'demo'});

  await expect(preview.getText('Ana Souza')).toBeVisible();
});
