import {sumBy} from '../../shared/utils/collections';
import type {Sample, Visit} from '../records';

export type VisitResult = 'CLOSED' | 'REFUSED' | 'POSITIVE' | 'AWAITING_LAB' | 'INSPECTED';

export type TubeRange = Pick<Sample, 'tubeStart' | 'tubeEnd'>;

export function isVisitPending(visit: Pick<Visit, 'pendingStatus'>): boolean {
  return visit.pendingStatus !== 'NONE';
}

export function getVisitResult(visit: Pick<Visit, 'pendingStatus' | 'samples'>): VisitResult {
  if (visit.pendingStatus !== 'NONE') {
    return visit.pendingStatus;
  }
  if (visit.samples.some(sample => sample.isPositive)) {
    return 'POSITIVE';
  }
  return visit.samples.some(sample => sample.isPositive === null) ? 'AWAITING_LAB' : 'INSPECTED';
}

export function countInspectedDeposits(visit: Pick<Visit, 'depositCounts'>): number {
  return sumBy(visit.depositCounts, count => count.inspectedCount);
}

export function countEliminatedDeposits(visit: Pick<Visit, 'depositCounts'>): number {
  return sumBy(visit.depositCounts, count => count.eliminatedCount);
}

export function countTubes(samples: readonly TubeRange[]): number {
  return sumBy(samples, sample => sample.tubeEnd - sample.tubeStart + 1);
}

/** Returns the lowest and highest tube numbers of `samples`, or null when there is no sample. */
export function getTubeRange(samples: readonly TubeRange[]): TubeRange | null {
  if (samples.length === 0) {
    return null;
  }
  return {
    tubeStart: Math.min(...samples.map(sample => sample.tubeStart)),
    tubeEnd: Math.max(...samples.map(sample => sample.tubeEnd)),
  };
}

/** A product name with no quantity is stored for the next visit, but is not a treatment. */
export function hasLarvicideApplied({treatment}: Pick<Visit, 'treatment'>): boolean {
  return treatment !== null && (treatment.larvicideGrams > 0 || treatment.treatedDepositCount > 0);
}

export function hasAdulticideApplied({treatment}: Pick<Visit, 'treatment'>): boolean {
  return treatment !== null && treatment.adulticideLoads > 0;
}
