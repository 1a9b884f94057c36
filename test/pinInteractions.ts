import {hashPin} from '../src/domain/app-lock/pinHash';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';
import type {SeedData} from './testDatabase';

export const TEST_PIN = '2580';

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
  await pressButton('Confirm');
}

/** Starts the app on its lock, with TEST_PIN as the PIN. */
export function renderLockedApp({settings, ...records}: SeedData = {}) {
  return renderApp({...records, settings: {...settings, pinHash: hashPin(TEST_PIN)}});
}
