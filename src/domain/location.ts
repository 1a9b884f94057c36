import type {Timestamp} from './dates';
import type {Coordinates, RecordLocation} from './records';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timestamp: Timestamp;
}

const MAX_FIX_AGE_MS = 2 * 60 * 1000;
export const MAX_ACCURACY_M = 50;
const RECENT_FIX_WINDOW_MS = 10 * 1000;

export const NO_LOCATION: RecordLocation = {
  latitude: null,
  longitude: null,
  gpsAccuracyM: null,
  isLowAccuracy: false,
};

/** Returns `fixes` with `newFix` last, without the fixes that can no longer be selected. */
export function appendFix(fixes: readonly LocationFix[], newFix: LocationFix): LocationFix[] {
  const recentFixes = fixes.filter(fix => newFix.timestamp - fix.timestamp <= RECENT_FIX_WINDOW_MS);
  return [...recentFixes, newFix];
}

/**
 * Selects the location to store: the newest fix, unless one from the last 10 seconds is more
 * accurate. `fixes` is in arrival order. A fix from before `previousVisitSavedAt` may be the
 * previous property's, so it is never preferred and is marked as low accuracy.
 */
export function selectLocation(
  fixes: readonly LocationFix[],
  now: Timestamp,
  previousVisitSavedAt: Timestamp = 0,
): RecordLocation {
  if (fixes.length === 0) {
    return NO_LOCATION;
  }
  const windowStart = Math.max(now - RECENT_FIX_WINDOW_MS, previousVisitSavedAt);
  const fix = fixes
    .filter(candidate => candidate.timestamp >= windowStart)
    .reduceRight(
      (best, candidate) => (candidate.accuracyM < best.accuracyM ? candidate : best),
      fixes[fixes.length - 1],
    );
  return {
    latitude: roundCoordinate(fix.latitude),
    longitude: roundCoordinate(fix.longitude),
    gpsAccuracyM: Math.ceil(fix.accuracyM),
    isLowAccuracy:
      fix.accuracyM > MAX_ACCURACY_M ||
      now - fix.timestamp > MAX_FIX_AGE_MS ||
      fix.timestamp < previousVisitSavedAt,
  };
}

/** Six decimals resolve about 0.1 m. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6));
}
