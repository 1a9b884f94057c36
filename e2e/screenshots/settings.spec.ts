import {expect} from '@playwright/test';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('settings screen', async ({preview, t, captureState, captureAllWidths}) => {
  const deletionButton = preview.getButton(new RegExp(`^${t('settings.deletion.action')}`));
  await preview.openApp();
  await preview.openHomeLink(t('home.links.Settings'));
  await captureAllWidths('settings');

  await preview.pressButton(/^Ana Souza/);
  await captureState('settings-identification');

  await preview.enterText(t('terms.agentName'), 'Ana de Souza Albuquerque Cavalcanti dos Santos');
  await preview.pressButton(t('common.actions.save'));
  await expect(preview.getText(t('settings.correction.title'))).toBeVisible();
  await captureState('settings-correction');

  await preview.pressButton(t('settings.correction.decline'));
  await expect(preview.getText(t('settings.identification.saved'))).toBeVisible();
  await captureState('settings-saved-long');

  await preview.page.getByRole('switch').click();
  await expect(preview.getText(t('settings.identification.saved'))).toBeHidden();
  await captureState('settings-preferences');

  await deletionButton.scrollIntoViewIfNeeded();
  await captureState('settings-about');

  await deletionButton.click();
  await preview.pressButton(t('settings.deletion.confirm'));
  await captureState('settings-delete-invalid');

  await preview.enterText(/DELETE|APAGAR/, 'DELETE');
  await preview.pressButton(t('settings.deletion.confirm'));
  await expect(preview.getButton(t('setup.restore'))).toBeVisible();
});
