import {getPinDelayMs} from '../../domain/app-lock/lockTiming';
import {hashPin, isPinCorrect} from '../../domain/app-lock/pinHash';
import type {Database} from '../tables';
import {getSettings, updateSettings} from './settingsRepository';

/** A null `pin` removes the lock. */
export async function savePin(database: Database, pin: string | null): Promise<void> {
  await updateSettings(database, {pinHash: pin === null ? null : hashPin(pin)});
}

function saveFailedAttemptCount(database: Database, failedPinAttemptCount: number): Promise<void> {
  return updateSettings(database, {
    failedPinAttemptCount,
    pendingPinDelayMs: getPinDelayMs(failedPinAttemptCount),
  });
}

/**
 * Resolves whether `pin` is correct. The attempt is committed as a failure before the comparison,
 * so neither a full disk nor a killed process gives an uncounted attempt.
 */
export async function verifyPin(database: Database, pin: string): Promise<boolean> {
  const {pinHash, failedPinAttemptCount} = await getSettings(database);
  await saveFailedAttemptCount(database, failedPinAttemptCount + 1);
  const isCorrect = pinHash !== null && isPinCorrect(pin, pinHash);
  if (isCorrect) {
    await saveFailedAttemptCount(database, 0);
  }
  return isCorrect;
}

export function clearPinDelay(database: Database): Promise<void> {
  return updateSettings(database, {pendingPinDelayMs: 0});
}
