import type {Message} from '../../i18n/messages';
import {DEPOSIT_CATEGORIES, type Activity, type DepositCategory} from '../codes';
import type {Sample, Visit} from '../records';
import {
  countEliminatedDeposits,
  countInspectedDeposits,
  hasAdulticideApplied,
  hasLarvicideApplied,
  isVisitPending,
  type TubeRange,
} from './visitMeasures';

/** The parsed values that the rules read. A stored Visit satisfies it. */
interface VisitFindings extends Pick<Visit, 'pendingStatus' | 'depositCounts' | 'treatment'> {
  samples: ReadonlyArray<TubeRange & Pick<Sample, 'depositCategory'>>;
}

export type VisitViolation =
  | {rule: 'PENDING_WITH_FINDINGS'}
  | {rule: 'ELIMINATED_ABOVE_INSPECTED'; category: DepositCategory}
  | {rule: 'TREATED_ABOVE_REMAINING'; max: number}
  | {rule: 'TUBE_RANGE_REVERSED'; sampleIndex: number}
  | {rule: 'TUBE_IN_USE'; sampleIndex: number; tubeNumber: number}
  | {rule: 'SAMPLE_CATEGORY_MISSING'; sampleIndex: number}
  | {rule: 'SAMPLES_ABOVE_INSPECTED'; category: DepositCategory};

export function getViolationMessage({rule, ...values}: VisitViolation): Message {
  return {key: `visits.violations.${rule}`, values};
}

/** An eliminated deposit no longer holds water, so only the others can be treated. */
export function countTreatableDeposits(visit: Pick<Visit, 'depositCounts'>): number {
  return Math.max(0, countInspectedDeposits(visit) - countEliminatedDeposits(visit));
}

/** A product name alone is not a finding, because the form prefills it. */
function hasFindings(visit: Omit<VisitFindings, 'pendingStatus'>): boolean {
  return (
    countInspectedDeposits(visit) + countEliminatedDeposits(visit) + visit.samples.length > 0 ||
    hasLarvicideApplied(visit) ||
    hasAdulticideApplied(visit)
  );
}

function findCountViolations(visit: VisitFindings): VisitViolation[] {
  const violations: VisitViolation[] = visit.depositCounts
    .filter(count => count.eliminatedCount > count.inspectedCount)
    .map(({category}) => ({rule: 'ELIMINATED_ABOVE_INSPECTED', category}));
  const max = countTreatableDeposits(visit);
  if (visit.treatment && visit.treatment.treatedDepositCount > max) {
    violations.push({rule: 'TREATED_ABOVE_REMAINING', max});
  }
  return violations;
}

/** `usedTubeRanges` holds the tubes of the work day's other visits. */
export function findTubeViolations(
  samples: readonly TubeRange[],
  usedTubeRanges: readonly TubeRange[],
): VisitViolation[] {
  return samples.flatMap(({tubeStart, tubeEnd}, sampleIndex): VisitViolation[] => {
    if (tubeEnd < tubeStart) {
      return [{rule: 'TUBE_RANGE_REVERSED', sampleIndex}];
    }
    const overlap = [...usedTubeRanges, ...samples.slice(0, sampleIndex)].find(
      range => range.tubeStart <= tubeEnd && tubeStart <= range.tubeEnd,
    );
    return overlap
      ? [{rule: 'TUBE_IN_USE', sampleIndex, tubeNumber: Math.max(tubeStart, overlap.tubeStart)}]
      : [];
  });
}

/** Checks the rules that hold for every visit, whether it is typed or imported. */
export function findVisitViolations(
  visit: VisitFindings,
  usedTubeRanges: readonly TubeRange[],
): VisitViolation[] {
  if (isVisitPending(visit)) {
    return hasFindings(visit) ? [{rule: 'PENDING_WITH_FINDINGS'}] : [];
  }
  return [...findCountViolations(visit), ...findTubeViolations(visit.samples, usedTubeRanges)];
}

/** Checks the rules that need each sample's deposit, which a spreadsheet row does not state. */
export function findSampleCategoryViolations(
  {depositCounts, samples}: VisitFindings,
  activity: Activity,
): VisitViolation[] {
  const violations: VisitViolation[] = [];
  samples.forEach((sample, sampleIndex) => {
    if (activity === 'LIRAA' && sample.depositCategory === null) {
      violations.push({rule: 'SAMPLE_CATEGORY_MISSING', sampleIndex});
    }
  });
  for (const category of DEPOSIT_CATEGORIES) {
    const depositCount = depositCounts.find(count => count.category === category);
    const sampleCount = samples.filter(sample => sample.depositCategory === category).length;
    if (sampleCount > (depositCount?.inspectedCount ?? 0)) {
      violations.push({rule: 'SAMPLES_ABOVE_INSPECTED', category});
    }
  }
  return violations;
}
