import {expect} from '@playwright/test';
import {completeSetup, failStalledRead} from '../support/commonSteps';
import {defineScreenshots, type ScreenshotContext} from '../support/screenshots';

const FIRST_ROW = /^OV-001.*, /;
const MARKER = /^OV-.*: /;

async function openOvitraps({preview, t}: ScreenshotContext) {
  await preview.openHomeLink(t('home.links.Ovitraps'));
  await expect(preview.getButton(FIRST_ROW)).toBeVisible();
}

defineScreenshots('ovitrap list', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  await expect(preview.getButton(new RegExp(`^${t('home.links.Ovitraps')}`))).toBeVisible();
  await preview.enableFault('READ_STALL');
  await preview.openHomeLink(t('home.links.Ovitraps'));
  await captureState('ovitraps-loading');

  await failStalledRead(preview, t);
  await captureState('ovitraps-error');

  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await expect(preview.getButton(FIRST_ROW)).toBeVisible();
  await captureAllWidths('ovitraps-list');

  await preview.pressButton(t('ovitraps.files.title'));
  await captureState('ovitraps-files');
  await preview.pressButton(t('common.actions.close'));

  await preview.enterText(t('ovitraps.list.search'), 'xyz');
  await captureState('ovitraps-no-results');
  await preview.pressButton(t('common.actions.clearSearch'));

  await preview.selectOption(new RegExp(`^${t('ovitraps.list.filters.UNREAD')}`));
  await preview.pressButton(t('ovitraps.list.recordReadings'));
  await preview.pressButton(t('ovitraps.reading.saveAndNext'));
  await captureState('ovitraps-reading-invalid');

  await preview.enterText(t('ovitraps.reading.eggCount'), '142');
  await captureAllWidths('ovitraps-reading');

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('ovitraps.reading.saveAndNext'));
  await captureState('ovitraps-reading-busy');
  await preview.disableFault('WRITE_STALL');

  for (const code of ['OV-002', 'OV-003', 'OV-004']) {
    await expect(preview.getText(t('ovitraps.reading.title', {code}))).toBeVisible();
    await preview.selectOption(t('ovitraps.statuses.LOST'));
    await captureState('ovitraps-reading-next');
    await preview.pressButton(t('ovitraps.reading.saveAndNext'));
  }
  await expect(preview.getText(t('ovitraps.list.allReadTitle'))).toBeVisible();
  await captureState('ovitraps-all-read');
});

defineScreenshots('ovitrap detail', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  await openOvitraps(context);
  await preview.pressButton(/^OV-005, /);
  await expect(preview.getText(t('ovitraps.detail.chartTitle'))).toBeVisible();
  await captureAllWidths('ovitraps-detail');

  await preview.pressButton(t('ovitraps.recordReading'));
  await preview.enterText(t('ovitraps.reading.eggCount'), '7');
  await preview.pressButton(t('common.actions.save'));
  await expect(preview.getText(t('ovitraps.reading.replaceTitle'))).toBeVisible();
  await captureState('ovitraps-reading-replace');
  await preview.pressButton(t('ovitraps.reading.replace'));
  await preview.pressButton(t('common.actions.dismiss'));

  await preview.pressButton(/^2 mar 2027: /i);
  await captureState('ovitraps-reading-edit');
  await preview.pressButton(t('ovitraps.reading.deleteReading'));
  await captureState('ovitraps-reading-delete');
  await preview.pressButton(t('common.actions.delete'));
  await preview.pressButton(t('common.actions.dismiss'));

  await preview.pressButton(t('ovitraps.detail.deactivateOvitrap'));
  await captureState('ovitraps-deactivate');
  await preview.pressButton(t('ovitraps.detail.deactivate'));
  await preview.getText(t('ovitraps.detail.inactiveNotice')).scrollIntoViewIfNeeded();
  await captureState('ovitraps-detail-inactive');
});

defineScreenshots('ovitrap form', async ({preview, t, captureState, captureAllWidths}) => {
  await preview.openApp({dataset: 'empty', location: 'timeout'});
  await completeSetup(preview, t);
  await preview.openHomeLink(t('home.links.Ovitraps'));
  await expect(preview.getText(t('ovitraps.list.emptyTitle'))).toBeVisible();
  await captureState('ovitraps-empty');

  await preview.selectOption(t('ovitraps.views.MAP'));
  await captureState('ovitraps-map-empty');

  await preview.pressButton(t('ovitraps.newOvitrap'));
  await preview.pressButton(t('ovitraps.form.save'));
  await captureState('ovitraps-form-invalid');

  await preview.enterText(t('ovitraps.form.code'), 'OV-001');
  await preview.selectOption(t('ovitraps.form.sources.MANUAL'));
  await preview.enterText(t('ovitraps.form.latitude'), '-19,9185');
  await preview.enterText(t('ovitraps.form.longitude'), '-43,9387');
  await captureAllWidths('ovitraps-form-typed');

  await preview.pressButton(t('ovitraps.form.save'));
  await preview.pressButton(t('common.actions.dismiss'));
  await preview.pressButton(MARKER);
  await captureState('ovitraps-map-single');

  await preview.pressButton(t('ovitraps.map.openOvitrap', {code: 'OV-001'}));
  await expect(preview.getText(t('ovitraps.detail.noReadingsTitle'))).toBeVisible();
  await captureState('ovitraps-detail-empty');
  await preview.pressButton(t('ovitraps.detail.deleteOvitrap'));
  await captureState('ovitraps-delete');
});

defineScreenshots('ovitrap grid', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp({network: 'offline'});
  await openOvitraps(context);
  await preview.selectOption(t('ovitraps.views.MAP'));
  await captureAllWidths('ovitraps-map');

  await preview.pressButton(MARKER);
  await expect(preview.getButton(t('ovitraps.recordReading'))).toBeVisible();
  await captureState('ovitraps-map-selected');

  await preview.pressButton(new RegExp(`^${t('ovitraps.map.period')}`));
  await captureState('ovitraps-map-period');
  await preview.selectOption(t('terms.weekOfYear', {weekNumber: 10, year: 2027}));
  await preview.pressButton(t('ovitraps.map.zoomIn'));
  await captureState('ovitraps-map-week');
});

defineScreenshots('ovitrap street map', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp({mapKey: 'present'});
  await openOvitraps(context);
  await preview.selectOption(t('ovitraps.views.MAP'));
  await captureState('ovitraps-map-consent');

  await preview.pressButton(t('ovitraps.map.showStreetMap'));
  await expect(preview.page.getByTestId('fake-map-view')).toBeVisible();
  await captureState('ovitraps-map-streets');
});

defineScreenshots('ovitrap long names', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp({dataset: 'long-names'});
  await openOvitraps(context);
  await captureState('ovitraps-list-long');

  await preview.selectOption(t('ovitraps.views.MAP'));
  await preview.pressButton(MARKER);
  await expect(preview.getButton(t('ovitraps.recordReading'))).toBeVisible();
  await captureState('ovitraps-map-long');

  await preview.pressButton(t('ovitraps.recordReading'));
  await captureState('ovitraps-reading-long');
  await preview.pressButton(t('common.actions.close'));

  await preview.pressButton(new RegExp(t('ovitraps.map.openOvitrap', {code: 'OV-'})));
  await expect(preview.getText(t('ovitraps.detail.chartTitle'))).toBeVisible();
  await captureState('ovitraps-detail-long');

  await preview.pressButton(t('ovitraps.form.editTitle'));
  await preview.selectOption(t('ovitraps.form.sources.GPS'));
  await captureState('ovitraps-form-long');
});
