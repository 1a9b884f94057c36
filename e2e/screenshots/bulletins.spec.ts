import {expect} from '@playwright/test';
import {completeSetup, failStalledRead} from '../support/commonSteps';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('bulletins', async ({preview, t, captureState, captureAllWidths}) => {
  const generateLabel = t('bulletins.generate', {kind: 'FAD-01'});
  await preview.openApp();
  await preview.openHomeLink(t('home.links.Bulletins'));
  await expect(preview.getButton(generateLabel).first()).toBeVisible();
  await captureAllWidths('bulletins');

  await preview.pressButton(t('bulletins.weeklySummary.label', {weekNumber: 10}));
  await captureState('bulletins-weekly-summary');
  await preview.enableFault('PDF_STALL');
  await preview.pressButton(new RegExp(`^${t('terms.allAgents')}`));
  await captureState('bulletins-weekly-summary-busy');

  await preview.enableFault('PDF_FAILURE');
  await preview.disableFault('PDF_STALL');
  await expect(preview.getText(t('bulletins.errors.title'))).toBeVisible();
  await captureState('bulletins-pdf-error');
  await preview.pressButton(t('common.actions.ok'));
  await preview.disableFault('PDF_FAILURE');

  await preview.enableFault('PDF_STALL');
  await preview.pressButton(generateLabel);
  await captureState('bulletins-busy');
  await preview.disableFault('PDF_STALL');
  await expect(preview.getText(/, 10:\d\d$/)).toBeVisible();
  await captureState('bulletins-generated');

  await preview.pressButton(new RegExp(`^${t('terms.agent')}:`));
  await captureState('bulletins-agent-filter');
  await preview.selectOption('Ana Souza');
  await preview.page.mouse.move(180, 400);
  await preview.page.mouse.wheel(0, 1500);
  await expect(preview.getButton(t('bulletins.generate', {kind: 'LIRAa'})).first()).toBeVisible();
  await captureState('bulletins-liraa');
});

defineScreenshots('bulletins outdated', async ({preview, t, captureState}) => {
  const generateLabel = t('bulletins.generate', {kind: 'FAD-01'});
  await preview.openApp();
  await preview.openHomeLink(t('home.links.Bulletins'));
  await preview.downloadFile(generateLabel);
  await preview.pressButton(/Jardim Aurora/);
  await preview.pressButton(new RegExp(`\\d\\d:\\d\\d · ${t('terms.block')}`));
  await preview.selectOption(t('terms.visitTypes.RECOVERY'));
  await preview.pressButton(t('visits.save'));
  await preview.getText(t('bulletins.outdatedHint')).scrollIntoViewIfNeeded();
  await captureState('bulletins-work-day-card');

  await preview.pressButton(t('common.actions.back'));
  await preview.getText(t('bulletins.outdatedFilter', {outdatedCount: 1})).click();
  await expect(preview.getButton(generateLabel)).toHaveCount(1);
  await captureState('bulletins-outdated');

  await preview.downloadFile(generateLabel);
  await expect(preview.getText(t('bulletins.upToDate.title'))).toBeVisible();
  await captureState('bulletins-no-results');
});

defineScreenshots('bulletins loading and long names', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'long-names'});
  await expect(preview.getText(t('home.links.Bulletins'))).toBeVisible();
  await preview.enableFault('READ_STALL');
  await preview.openHomeLink(t('home.links.Bulletins'));
  await captureState('bulletins-loading');

  await failStalledRead(preview, t);
  await captureState('bulletins-error');

  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await expect(preview.getText(t('bulletins.states.notGenerated')).first()).toBeVisible();
  await captureState('bulletins-long-names');
});

defineScreenshots('bulletins empty', async ({preview, t, captureState}) => {
  await preview.openApp({dataset: 'empty'});
  await completeSetup(preview, t);
  await preview.openHomeLink(t('home.links.Bulletins'));
  await expect(preview.getText(t('bulletins.empty.title'))).toBeVisible();
  await captureState('bulletins-empty');
});
