import {expect} from '@playwright/test';
import {completeSetup} from '../support/commonSteps';
import {defineScreenshots, type ScreenshotContext} from '../support/screenshots';

async function openProperties({preview, t}: ScreenshotContext) {
  await preview.openHomeLink(t('home.links.Properties'));
}

async function waitForBar({preview, t}: ScreenshotContext) {
  await expect(preview.getButton(t('properties.bar.noDeposits'))).toBeEnabled();
}

function getRows({preview}: ScreenshotContext) {
  return preview.page.getByRole('button', {name: /±\d+ m/});
}

defineScreenshots('properties list', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  await openProperties(context);
  await waitForBar(context);
  await captureAllWidths('properties-filled');

  await preview.selectOption(t('properties.list.filters.TO_VISIT'));
  await waitForBar(context);
  await captureState('properties-to-visit');

  await preview.selectOption(t('properties.list.filters.POSITIVE'));
  await waitForBar(context);
  await captureState('properties-positive');

  await preview.selectOption(t('properties.list.filters.DEACTIVATED'));
  await expect(preview.getText(t('properties.empty.DEACTIVATED.title'))).toBeVisible();
  await captureState('properties-empty-filter');

  await preview.selectOption(t('properties.list.filters.ALL'));
  await preview.enterText(t('properties.list.search'), 'acacias 11');
  await captureState('properties-search');

  await preview.enterText(t('properties.list.search'), 'Rua Nova, 7');
  await expect(preview.getText(t('properties.empty.NO_MATCH.title'))).toBeVisible();
  await captureState('properties-no-results');

  await preview.pressButton(t('common.actions.clearSearch'));
  await preview.selectOption(new RegExp(`^${t('properties.list.filters.TO_RECOVER')}`));
  await waitForBar(context);
  await captureState('properties-to-recover');

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('properties.bar.noDeposits'));
  await captureState('properties-busy');

  await preview.disableFault('WRITE_STALL');
  await preview.selectOption(t('properties.list.filters.ALL'));
  await waitForBar(context);
  await captureState('properties-after-recovery');
});

defineScreenshots('properties first block', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp({dataset: 'empty'});
  await completeSetup(preview, t);
  await openProperties(context);
  await expect(preview.getText(t('properties.empty.NO_PROPERTIES.title'))).toBeVisible();
  await captureState('properties-empty');

  await preview.pressButton(t('properties.list.register'));
  await preview.pressButton(t('common.actions.save'));
  await expect(preview.getText(t('common.validation.required'))).toHaveCount(4);
  await captureState('property-form-invalid');

  await preview.enterText(t('properties.form.street'), 'Rua das Acácias');
  await preview.enterText(t('properties.form.number'), '10');
  await preview.enterText(t('terms.neighbourhood'), 'Jardim Aurora');
  await preview.enterText(t('terms.block'), '12');
  await captureAllWidths('property-form-filled');

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('common.actions.save'));
  await captureState('property-form-busy');
  await preview.disableFault('WRITE_STALL');
  await expect(getRows(context)).toHaveCount(1);
  await captureState('properties-no-work-day');

  await getRows(context).click();
  await expect(preview.getText(t('properties.detail.noVisitsHint'))).toBeVisible();
  await captureState('property-detail-empty');
  await preview.pressButton(t('properties.removal.delete'));
  await captureState('property-detail-delete');
  await preview.pressButton(t('common.actions.cancel'));
  await preview.pressButton(t('common.actions.back'));

  await preview.pressButton(t('properties.bar.openWorkDay'));
  await preview.enterText(t('terms.neighbourhood'), 'Jardim Aurora');
  await preview.pressButton(t('workDays.form.open'));
  await preview.pressButton(t('properties.bar.closed'));
  await preview.pressButton(t('properties.bar.noDeposits'));
  await expect(getRows(context)).toHaveCount(2);
  await waitForBar(context);
  await captureAllWidths('properties-predicted');

  await preview.pressButton(new RegExp(`^${t('properties.form.type')}`));
  await captureState('properties-type-choice');
  await preview.pressButton(t('common.actions.close'));

  await preview.pressButton(t('properties.bar.completeBlock'));
  await expect(preview.getButton(t('properties.bar.empty.BLOCK_COMPLETED.action'))).toBeVisible();
  await captureState('properties-block-completed');

  await preview.pressButton(t('properties.form.newTitle'));
  await preview.enterText(t('properties.form.number'), '10');
  await expect(preview.getButton(t('properties.form.duplicate'))).toBeVisible();
  await captureState('property-form-duplicate');
  await preview.pressButton(t('common.actions.save'));
  await expect(preview.getButton(t('properties.form.saveAnyway'))).toBeVisible();
  await captureState('property-form-duplicate-dialog');
});

defineScreenshots('properties detail', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  await openProperties(context);
  await preview.selectOption(t('properties.list.filters.POSITIVE'));
  await waitForBar(context);
  await getRows(context).first().click();
  await expect(preview.getText(t('properties.detail.history'))).toBeVisible();
  await captureAllWidths('property-detail-filled');

  await preview.pressButton(t('properties.removal.delete'));
  await captureState('property-detail-deactivate');
  await preview.pressButton(t('properties.removal.deactivate'));
  await expect(preview.getButton(t('properties.removal.reactivate'))).toBeVisible();
  await captureState('property-detail-deactivated');
});

defineScreenshots('properties long text', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp({dataset: 'long-names', location: 'denied'});
  await openProperties(context);
  await waitForBar(context);
  await captureAllWidths('properties-long-text');

  await preview.page.locator('[aria-selected=true]').click();
  await expect(preview.getText(t('properties.detail.history'))).toBeVisible();
  await captureState('property-detail-long-text');

  await preview.pressButton(t('properties.form.editTitle'));
  await expect(preview.getButton(t('location.capture'))).toBeVisible();
  await captureState('property-form-long-text');
});

defineScreenshots('properties loading and error', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp();
  await expect(preview.getButton(new RegExp(`^${t('home.links.Properties')}`))).toBeVisible();
  await preview.enableFault('READ_STALL');
  await openProperties(context);
  await captureState('properties-loading');

  await preview.enableFault('READ_FAILURE');
  await preview.disableFault('READ_STALL');
  await expect(preview.getButton(t('common.actions.retry'))).toBeVisible();
  await captureState('properties-error');
});
