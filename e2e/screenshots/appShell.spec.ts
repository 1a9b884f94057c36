import {expect} from '@playwright/test';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('app shell: crash and launch', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'empty', fault: 'READ_FAILURE'});
  await expect(preview.getText(t('common.errors.crashTitle'))).toBeVisible();
  await captureState('crash');

  await preview.enableFault('READ_STALL');
  await preview.pressButton(t('common.actions.retry'));
  await expect(preview.page.getByRole('progressbar')).toBeVisible();
  await captureState('launch');
});

defineScreenshots('app shell: location dialogs', async ({preview, t, captureState}) => {
  await preview.openApp({location: 'not-asked'});
  await preview.openHomeLink(t('home.links.Properties'));
  await expect(preview.getText(t('location.reason.title'))).toBeVisible();
  await captureState('location-reason');

  for (const [location, failure] of [
    ['denied', 'PERMISSION_DENIED'],
    ['disabled', 'UNAVAILABLE'],
  ] as const) {
    await preview.openApp({location});
    await preview.openHomeLink(t('home.links.Properties'));
    await preview.pressButton(t(`location.statuses.${failure}`));
    await expect(preview.getButton(t('location.openSettings'))).toBeVisible();
    await captureState(`location-${location}`);
  }
});
