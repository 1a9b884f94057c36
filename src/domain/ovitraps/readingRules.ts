import type {ReadingStatus} from '../codes';
import type {OvitrapReading} from '../records';

/** LOST and CLOSED return no paddle to count. The paddle of a DRY or REMOVED ovitrap may be counted. */
export function canHaveEggCount(status: ReadingStatus): boolean {
  return status !== 'LOST' && status !== 'CLOSED';
}

/** Returns the count to store, so that a 0 entered for a lost ovitrap enters no divisor. */
export function resolveEggCount(status: ReadingStatus, eggCount: number | null): number | null {
  return canHaveEggCount(status) ? eggCount : null;
}

export function isInstalledAfterCollection(
  reading: Pick<OvitrapReading, 'installedOn' | 'collectedOn'>,
): boolean {
  return reading.installedOn !== null && reading.installedOn > reading.collectedOn;
}
