import {expect} from '@playwright/test';
import {test} from '../support/fixtures';
import {readPdfPages} from '../support/readPdfPages';

test('a work day with 25 visits prints a FAD-01 of two numbered pages', async ({preview}) => {
  await preview.openApp({dataset: 'agent'});
  await preview.openHomeLink('Bulletins');
  await preview.pressButton(/25 visits · 2 sheets/);
  await expect(preview.getText('Day totals')).toBeVisible();

  const {path} = await preview.downloadFile('Generate FAD-01 PDF');

  expect(readPdfPages(path)).toEqual([
    expect.stringMatching(/Sheet 1 \/ 2.*Municipality.*Vila Serena.*Agent.*Ana Souza/s),
    expect.stringMatching(/Sheet 2 \/ 2.*Municipality.*Vila Serena.*Agent.*Ana Souza/s),
  ]);
});
