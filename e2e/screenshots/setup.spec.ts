import {expect} from '@playwright/test';
import {failStalledWrite} from '../support/commonSteps';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('setup', async ({preview, t, captureState, captureAllWidths}) => {
  await preview.openApp({dataset: 'empty'});
  await captureAllWidths('setup-empty');

  await preview.pressButton(new RegExp(`^${t('terms.language')}`));
  await captureState('setup-language');
  await preview.pressButton(t('common.actions.close'));

  await preview.pressButton(t('setup.start'));
  await expect(preview.getText(t('common.validation.required'))).toHaveCount(2);
  await captureState('setup-invalid');

  await preview.enterText(t('terms.municipality'), 'Vila Serena');
  await preview.enterText(t('terms.agentName'), 'Ana Souza');
  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('setup.start'));
  await captureState('setup-busy');

  await failStalledWrite(preview, t);
  await captureState('setup-save-error');
});
