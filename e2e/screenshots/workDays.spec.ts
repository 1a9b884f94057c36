import {expect} from '@playwright/test';
import {formatLocalizedDate} from '../../src/i18n/dateFormats';
import {failStalledRead} from '../support/commonSteps';
import type {Preview} from '../support/Preview';
import {defineScreenshots} from '../support/screenshots';

/** Presses Home's card, whose accessible name starts with the preview's date. */
async function pressTodayCard(preview: Preview) {
  await preview.openHomeLink(formatLocalizedDate('2027-03-09', 'longWeekday', preview.language));
}

defineScreenshots('work day form', async ({preview, t, captureState, captureAllWidths}) => {
  await preview.openApp();
  await preview.pressButton(t('home.openAnotherWorkDay'));
  await expect(preview.getButton(t('workDays.form.open'))).toBeVisible();
  await captureAllWidths('work-day-form');

  await preview.enterText(t('terms.neighbourhood'), '');
  await preview.pressButton(t('workDays.form.open'));
  await expect(preview.getText(t('common.validation.required'))).toBeVisible();
  await captureState('work-day-form-invalid');

  await preview.pressButton('Bela Vista');
  await preview.pressButton(t('workDays.header.title'));
  await preview.selectOption(t('workDays.header.no'));
  await captureState('work-day-form-header');

  await preview.pickDateTime(t('terms.date'), '2027-03-06');
  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('workDays.form.open'));
  await captureState('work-day-form-busy');

  await preview.disableFault('WRITE_STALL');
  await expect(preview.getText(t('workDays.detail.emptyTitle'))).toBeVisible();
  await captureState('work-day-empty');

  await preview.pressButton(t('workDays.deletion.action'));
  await captureState('work-day-delete');
  await preview.pressButton(t('common.actions.cancel'));

  await preview.pressButton(t('workDays.form.editTitle'));
  await preview.pickDateTime(t('terms.date'), '2027-03-08');
  await preview.pressButton(t('common.actions.save'));
  await expect(preview.getText(t('workDays.join.title'))).toBeVisible();
  await captureState('work-day-join');

  await preview.pressButton(t('workDays.join.confirm'));
  await expect(preview.getText(t('workDays.detail.totals'))).toBeVisible();
  await captureState('work-day-joined');

  await preview.pressButton(t('workDays.detail.addVisit'));
  await preview.enterText(t('properties.list.search'), 'Rua da Lua, 7');
  await expect(preview.getText(t('properties.picker.emptyMessage'))).toBeVisible();
  await captureState('work-day-add-visit-no-match');

  await preview.pressButton(t('properties.list.register'));
  await expect(preview.getButton(t('properties.form.saveAndVisit'))).toBeVisible();
  await captureState('work-day-register-property');
});

defineScreenshots('work day detail', async ({preview, t, captureState, captureAllWidths}) => {
  const menuName = new RegExp(`^${t('workDays.visitActions.label', {address: ''})}`);
  await preview.openApp();
  await expect(preview.getText(/%$/)).toBeVisible();
  await preview.enableFault('READ_STALL');
  await pressTodayCard(preview);
  await captureState('work-day-loading');

  await failStalledRead(preview, t);
  await captureState('work-day-error');

  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await expect(preview.getButton(/FAD-01/)).toBeAttached();
  await captureAllWidths('work-day');

  await preview.page.mouse.move(180, 400);
  await preview.page.mouse.wheel(0, 520);
  await captureState('work-day-visits');

  await preview.pressButton(menuName);
  await captureState('work-day-visit-menu');

  await preview.pressButton(t('workDays.visitActions.moveToWorkDay'));
  await expect(preview.getButton(/^Bela Vista/).first()).toBeVisible();
  await captureState('work-day-move');

  await preview.pressButton(t('common.actions.close'));
  await preview.pressButton(t('workDays.detail.addVisit'));
  await expect(preview.page.getByRole('progressbar')).toHaveCount(0);
  await captureState('work-day-add-visit');
});

defineScreenshots('work day with long names', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'long-names'});
  await pressTodayCard(preview);
  await expect(preview.getText(t('workDays.detail.totals'))).toBeVisible();
  await captureState('work-day-long');

  await preview.page.mouse.wheel(0, 760);
  await captureState('work-day-visits-long');
});
