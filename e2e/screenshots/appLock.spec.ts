import {expect} from '@playwright/test';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('app lock', async ({preview, t, captureState, captureAllWidths}) => {
  async function pressDigits(digits: string) {
    for (const digit of digits) {
      await preview.pressButton(digit);
    }
  }

  async function enterPin(pin: string) {
    await pressDigits(pin);
    await preview.pressButton(t('common.actions.confirm'));
  }

  await preview.openApp();
  await preview.openHomeLink(t('home.links.Settings'));
  await preview.pressButton(new RegExp(`^${t('appLock.actions.SET')}`));
  await captureState('pin-warning');

  await preview.pressButton(t('common.actions.continue'));
  await pressDigits('25801');
  await captureState('pin-new');

  await preview.pressButton(t('common.actions.confirm'));
  await enterPin('2580');
  await captureState('pin-mismatch');

  await enterPin('2580');
  await enterPin('2580');
  await expect(preview.getText(t('appLock.actions.REMOVE'))).toBeVisible();
  await captureState('pin-set');

  await preview.page.reload();
  await expect(preview.getText(t('appLock.prompts.UNLOCK'))).toBeVisible();
  await captureAllWidths('lock');

  await preview.enableFault('FULL_DISK');
  await enterPin('2580');
  await expect(preview.getText(t('common.errors.diskFull'))).toBeVisible();
  await captureState('lock-full-disk');
  await preview.pressButton(t('common.actions.ok'));
  await preview.disableFault('FULL_DISK');

  await enterPin('0000');
  await expect(preview.getText(t('appLock.errors.wrongPin'))).toBeVisible();
  await captureState('lock-wrong-pin');

  for (const wrongPin of ['1111', '2222', '3333', '4444']) {
    await enterPin(wrongPin);
  }
  await expect(preview.getText(t('appLock.errors.tooManyAttempts'))).toBeVisible();
  await captureState('lock-delay');

  await preview.pressButton(t('appLock.forgottenPin.action'));
  await captureState('lock-forgotten-pin');
});
