import {useCallback, useContext, useRef, useState} from 'react';
import type {AppStateStatus} from 'react-native';
import {hasBackgroundTimedOut, type ClockReading} from '../../../domain/app-lock/lockTiming';
import {useAppStateChange} from '../../../shared/hooks/useAppStateChange';
import {useServices} from '../../../shared/hooks/useServices';
import {SettingsContext} from '../../../shared/hooks/useSettings';

/** With a PIN set, the app is locked at launch and on return from a long time in the background. */
export function useAppLock(): {isLocked: boolean; unlockApp(): void} {
  const {clock} = useServices();
  const hasPin = Boolean(useContext(SettingsContext)?.pinHash);
  const [isLocked, setIsLocked] = useState(hasPin);
  const backgroundStartRef = useRef<ClockReading>(null);

  const handleAppStateChange = useCallback(
    (status: AppStateStatus) => {
      const reading = {timestamp: clock.getTimestamp(), monotonicMs: clock.getMonotonicMs()};
      if (status === 'background') {
        backgroundStartRef.current ??= reading;
      } else if (status === 'active' && backgroundStartRef.current) {
        if (hasPin && hasBackgroundTimedOut(backgroundStartRef.current, reading)) {
          setIsLocked(true);
        }
        backgroundStartRef.current = null;
      }
    },
    [clock, hasPin],
  );
  useAppStateChange(handleAppStateChange);

  return {isLocked, unlockApp: () => setIsLocked(false)};
}
