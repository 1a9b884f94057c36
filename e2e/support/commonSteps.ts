import {expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Preview} from './Preview';

export async function completeSetup(preview: Preview, t: TFunction) {
  await preview.enterText(t('terms.municipality'), 'Vila Serena');
  await preview.enterText(t('terms.agentName'), 'Ana Souza');
  await preview.pressButton(t('setup.start'));
}

/** Replaces READ_STALL with READ_FAILURE, and waits for the error state. */
export async function failStalledRead(preview: Preview, t: TFunction) {
  await preview.enableFault('READ_FAILURE');
  await preview.disableFault('READ_STALL');
  await expect(preview.getText(t('common.errors.loadTitle'))).toBeVisible();
}

/** Replaces WRITE_STALL with FULL_DISK, and waits for the error message. */
export async function failStalledWrite(preview: Preview, t: TFunction) {
  await preview.enableFault('FULL_DISK');
  await preview.disableFault('WRITE_STALL');
  await expect(preview.getText(t('common.errors.diskFull'))).toBeVisible();
}
