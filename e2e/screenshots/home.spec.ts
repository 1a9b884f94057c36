import {expect} from '@playwright/test';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('home states', async ({preview, t, captureState, captureAllWidths}) => {
  await preview.openApp();
  await expect(preview.getText(/%$/)).toBeVisible();
  await captureAllWidths('home');

  await preview.pressButton(t('home.openAnotherWorkDay'));
  await preview.enterText(t('terms.neighbourhood'), 'Centro');
  await preview.pressButton(t('workDays.form.open'));
  await expect(preview.page.getByRole('searchbox')).toBeVisible();
  await preview.pressButton(t('common.actions.back'));
  await preview.pressButton(/^Jardim Aurora/);
  await expect(preview.getButton(/^Centro/)).toBeVisible();
  await captureState('home-two-work-days');

  await preview.page.clock.setSystemTime(new Date('2027-03-22T07:30:00-03:00'));
  await expect(preview.getText(t('home.noVisits'))).toBeVisible();
  await captureState('home-no-work-day');

  await preview.enableFault('READ_FAILURE');
  await preview.page.clock.setSystemTime(new Date('2027-03-23T07:30:00-03:00'));
  await expect(preview.getText(t('common.errors.loadTitle'))).toBeVisible();
  await captureState('home-error');
});

defineScreenshots('home on first use', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'empty'});
  await preview.enterText(t('terms.municipality'), 'Vila Serena');
  await preview.enterText(t('terms.agentName'), 'Elza Rocha');
  // The settings must load first, so the reads stall only once Home has mounted.
  await preview.page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (document.querySelector('[aria-label$=": —"]')) {
        window.previewFaults.add('READ_STALL');
        observer.disconnect();
      }
    });
    observer.observe(document.body, {childList: true, subtree: true});
  });
  await preview.pressButton(t('setup.start'));
  await expect(preview.getButton(t('home.newVisit'))).toBeVisible();
  await captureState('home-loading');

  await preview.disableFault('READ_STALL');
  await expect(preview.getText(t('home.noVisits'))).toBeVisible();
  await captureState('home-empty');
});

defineScreenshots('home with long names', async ({preview, captureState}) => {
  await preview.openApp({dataset: 'long-names'});
  await expect(preview.getText(/%$/)).toBeVisible();
  await captureState('home-long');
});
