import {getNextUpdatedAt, type Timestamp} from '../dates';
import type {Sample} from '../records';

export type LabResult = Pick<Sample, 'isPositive' | 'hasAlbopictus'>;

export const NO_LAB_RESULT: LabResult = {isPositive: null, hasAlbopictus: null};

/** Advances only when `result` differs from the stored one, because the merge compares it. */
export function getResultUpdatedAt(
  result: LabResult,
  storedSample: Sample | undefined,
  now: Timestamp,
): Timestamp | null {
  const {isPositive, hasAlbopictus} = storedSample ?? NO_LAB_RESULT;
  const storedUpdatedAt = storedSample?.resultUpdatedAt ?? null;
  const isUnchanged = result.isPositive === isPositive && result.hasAlbopictus === hasAlbopictus;
  return isUnchanged ? storedUpdatedAt : getNextUpdatedAt(now, storedUpdatedAt);
}
