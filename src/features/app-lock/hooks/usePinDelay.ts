import {useEffect, useEffectEvent, useState} from 'react';
import {clearPinDelay} from '../../../database/repositories/pinRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useServices} from '../../../shared/hooks/useServices';
import {useSettings} from '../../../shared/hooks/useSettings';

const POLL_INTERVAL_MS = 250;

/**
 * Returns the seconds until the next PIN attempt. The countdown uses the monotonic clock, so a
 * change of date has no effect. An unfinished delay stays stored, and runs in full after a restart.
 */
export function usePinDelay(): number {
  const {clock} = useServices();
  const {pendingPinDelayMs, failedPinAttemptCount} = useSettings();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const clearAction = useDatabaseMutation(clearPinDelay);
  const finishDelay = useEffectEvent(() => clearAction.runAction());
  const updateSeconds = useEffectEvent((seconds: number) => {
    if (seconds !== remainingSeconds) {
      setRemainingSeconds(seconds);
    }
  });

  useEffect(() => {
    if (pendingPinDelayMs === 0) {
      return undefined;
    }
    const deadlineMs = clock.getMonotonicMs() + pendingPinDelayMs;
    const timer = setInterval(updateCountdown, POLL_INTERVAL_MS);

    function updateCountdown(): void {
      const remainingMs = Math.max(0, deadlineMs - clock.getMonotonicMs());
      updateSeconds(Math.ceil(remainingMs / 1000));
      if (remainingMs === 0) {
        clearInterval(timer);
        finishDelay();
      }
    }

    updateCountdown();
    return () => clearInterval(timer);
  }, [clock, failedPinAttemptCount, pendingPinDelayMs]);

  return pendingPinDelayMs === 0 ? 0 : remainingSeconds;
}
