import type {Timestamp} from '../dates';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

/** Allows for the small corrections of network time. */
const CLOCK_DRIFT_TOLERANCE_MS = 5_000;

const UNDELAYED_ATTEMPT_COUNT = 5;
const INITIAL_PIN_DELAY_MS = 30 * 1000;
const MAX_PIN_DELAY_MS = 15 * 60 * 1000;

export interface ClockReading {
  timestamp: Timestamp;
  monotonicMs: number;
}

/** The delay doubles with each failure from the fifth on, up to MAX_PIN_DELAY_MS. */
export function getPinDelayMs(failedAttemptCount: number): number {
  const exponent = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  return exponent < 0 ? 0 : Math.min(INITIAL_PIN_DELAY_MS * 2 ** exponent, MAX_PIN_DELAY_MS);
}

/**
 * The user can set the wall clock, and the monotonic clock stops while the phone sleeps. So the
 * timeout expires by either clock, and also when the wall clock has fallen behind the other.
 */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.timestamp - start.timestamp;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS
  );
}
