import {expect} from '@playwright/test';
import {failStalledRead, failStalledWrite} from '../support/commonSteps';
import {defineScreenshots, type ScreenshotContext} from '../support/screenshots';

async function openNextVisit({preview, t}: ScreenshotContext) {
  await preview.openHomeLink(t('home.links.Properties'));
  await preview.pressButton(t('properties.bar.visit'));
  await expect(preview.getButton(t('visits.save'))).toBeVisible();
}

async function scrollToSection({preview}: ScreenshotContext, title: string) {
  const heading = preview.getHeading(title);
  await heading.evaluate(element => element.parentElement?.parentElement?.scrollIntoView());
}

async function enterCounts(
  {preview, t}: ScreenshotContext,
  category: string,
  inspectedCount: string,
  eliminatedCount: string,
) {
  await preview.enterText(t('visits.deposits.inspectedCount', {category}), inspectedCount);
  await preview.enterText(t('visits.deposits.eliminatedCount', {category}), eliminatedCount);
  await preview.page.keyboard.press('Enter');
}

defineScreenshots('visit form', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  await openNextVisit(context);
  await captureState('visit-empty');

  await enterCounts(context, 'A1', '1', '0');
  await enterCounts(context, 'A2', '2', '3');
  await enterCounts(context, 'B', '4', '2');
  await captureAllWidths('visit-invalid');

  await enterCounts(context, 'A2', '2', '1');
  await captureState('visit-filled');
  await preview.enterText(t('visits.treatment.larvicide.product'), 'Bti WDG');
  await preview.enterText(t('visits.treatment.larvicide.quantity'), '1,5');
  await preview.enterText(t('visits.treatment.treatedDeposits'), '1');
  await preview.pressButton(t('visits.samples.add'));
  await preview.selectOption(/^B · /);
  await scrollToSection(context, t('visits.samples.title'));
  await captureAllWidths('visit-samples');

  await preview.enterText(t('visits.samples.tubeStart'), '1');
  await preview.enterText(t('visits.samples.tubeEnd'), '3');
  await preview.pressButton(t('visits.samples.otherCategories'));
  await preview.enterText(t('visits.treatment.treatedDeposits'), '9');
  await preview.pressButton(t('visits.save'));
  await expect(preview.page.getByLabel(t('visits.samples.tubeStart'))).toBeFocused();
  await captureState('visit-sample-invalid');

  await preview.enterText(t('visits.treatment.larvicide.quantity'), '1.2,3');
  await preview.pressButton(t('visits.save'));
  await captureState('visit-quantity-invalid');

  await preview.pressButton(t('common.actions.back'));
  await captureState('visit-discard');
  await preview.pressButton(t('common.discardChanges.keepEditing'));

  await preview.selectOption(t('terms.pendingStatuses.REFUSED'));
  await captureState('visit-clear-findings');
  await preview.pressButton(t('common.actions.confirm'));
  await captureState('visit-refused');

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('visits.save'));
  await captureState('visit-busy');

  await failStalledWrite(preview, t);
  await captureState('visit-save-error');

  await preview.disableFault('FULL_DISK');
  await preview.pressButton(t('common.actions.ok'));
  await preview.pressButton(t('visits.save'));
  await expect(preview.getButton(t('common.actions.undo'))).toBeVisible();
  await captureState('visit-saved');
});

defineScreenshots('visit draft', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp({dataset: 'long-names', location: 'denied'});
  await openNextVisit(context);
  await enterCounts(context, 'A1', '1250', '130');
  await captureState('visit-long-text');

  await preview.page.reload();
  await expect(preview.getButton(t('visits.drafts.resume'))).toBeVisible({timeout: 60_000});
  await captureState('visit-draft-offer');

  await preview.pressButton(t('common.actions.discard'));
  await captureState('visit-draft-discard');
  await preview.pressButton(t('common.actions.cancel'));

  await preview.enableFault('READ_STALL');
  await preview.pressButton(t('visits.drafts.resume'));
  await captureState('visit-loading');

  await failStalledRead(preview, t);
  await captureState('visit-load-error');

  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await expect(preview.getText(t('visits.notices.resumed'))).toBeVisible();
  await captureState('visit-draft-resumed');
});

defineScreenshots('visit in another neighbourhood', async ({preview, t, captureState}) => {
  await preview.openApp();
  await preview.openHomeLink(t('home.links.Properties'));
  await preview.enterText(t('properties.list.search'), 'Parque das Águas');
  await expect(preview.getText(/^Parque das Águas · /).first()).toBeVisible();
  await preview.pressButton(/^(Rua|Avenida|Travessa) /);
  await preview.pressButton(t('properties.detail.newVisit'));
  await expect(preview.getButton(t('common.actions.notNow'))).toBeVisible();
  await captureState('visit-work-day-offer');
});

defineScreenshots('visit editing', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp();
  await preview.openHomeLink(t('home.links.LabResults'));
  await preview.pressButton(/^(Sample|Amostra) \d/);
  await expect(preview.getButton(t('visits.save'))).toBeVisible();
  await captureState('visit-edit');

  await preview.selectOption(t('labResults.positive'));
  await scrollToSection(context, t('visits.samples.title'));
  await captureState('visit-edit-result');
  await scrollToSection(context, t('visits.treatment.title'));
  await captureState('visit-edit-location');

  await preview.pressButton(t('visits.deletion.action'));
  await captureState('visit-delete');
});
