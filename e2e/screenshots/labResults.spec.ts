import {expect} from '@playwright/test';
import {completeSetup, failStalledRead} from '../support/commonSteps';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('lab results', async ({preview, t, captureState, captureAllWidths}) => {
  const cards = preview.page.getByRole('radiogroup', {name: /^(Sample|Amostra) \d/});
  await preview.openApp();
  await preview.enableFault('READ_STALL');
  await preview.openHomeLink(t('home.links.LabResults'));
  await captureState('lab-loading');

  await failStalledRead(preview, t);
  await captureState('lab-error');

  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await expect(cards.first()).toBeVisible();
  await captureState('lab-awaiting');

  await cards.nth(0).getByLabel(t('labResults.positive')).click();
  await cards.nth(1).getByLabel(t('labResults.negative')).click();
  await preview.page.getByRole('checkbox').nth(1).click();
  await captureAllWidths('lab-results-entered');

  await preview.selectOption(t('labResults.examined'));
  await preview.pressButton(t('labResults.search.open'));
  await preview.enterText(t('labResults.search.placeholder'), 'carla');
  await expect(preview.getText('Bruno Lima')).toHaveCount(0);
  await captureState('lab-search');

  await preview.enterText(t('labResults.search.placeholder'), '9999');
  await expect(preview.getText(t('labResults.noMatch.title'))).toBeVisible();
  await captureState('lab-no-match');
});

defineScreenshots('lab results with long names', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'long-names'});
  await preview.openHomeLink(t('home.links.LabResults'));
  await expect(preview.getText(t('labResults.negative')).first()).toBeVisible();
  await captureState('lab-long-text');
});

defineScreenshots('lab results with no samples', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'empty'});
  await completeSetup(preview, t);
  await preview.openHomeLink(t('home.links.LabResults'));
  await expect(preview.getText(t('labResults.empty.AWAITING.title'))).toBeVisible();
  await captureState('lab-empty');
});
