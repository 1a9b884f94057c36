import {useEffect, useState} from 'react';

/** Longer than the interval between the two presses of a double tap. */
const SETTLE_DELAY_MS = 600;

/** Whether `version` has kept one value, other than null, for SETTLE_DELAY_MS. */
export function useIsSettled(version: number | null): boolean {
  const [settledVersion, setSettledVersion] = useState<number | null>(null);

  useEffect(() => {
    if (version === null) {
      setSettledVersion(null);
      return undefined;
    }
    const timer = setTimeout(() => setSettledVersion(version), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [version]);

  return version !== null && version === settledVersion;
}
