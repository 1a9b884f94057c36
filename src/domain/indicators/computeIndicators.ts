import {computePercentage} from './computeRatio';
import type {IndicatorCounts} from './IndicatorCounts';
import {getRiskLevel, type RiskLevel} from './riskLevel';

/** Each index is `numerator ÷ divisor × 100`. */
export const INDEX_FORMULAS = {
  buildingInfestationIndex: {numerator: 'positivePropertyCount', divisor: 'inspectedPropertyCount'},
  surveyInfestationIndex: {
    numerator: 'surveyPositivePropertyCount',
    divisor: 'surveyInspectedPropertyCount',
  },
  breteauIndex: {numerator: 'positiveDepositCount', divisor: 'inspectedPropertyCount'},
  containerIndex: {numerator: 'positiveDepositCount', divisor: 'inspectedDepositCount'},
  pendingIndex: {numerator: 'pendingPropertyCount', divisor: 'visitedPropertyCount'},
} as const;

export type IndexName = keyof typeof INDEX_FORMULAS;

/** An index is rounded to one decimal, and is null when its divisor is 0. */
export interface Indicators extends IndicatorCounts, Record<IndexName, number | null> {
  pendingVisitCount: number;
  /** The level of `surveyInfestationIndex`. */
  riskLevel: RiskLevel | null;
  /** Whether the visits include both surveys and other activities. */
  hasMixedActivities: boolean;
  isProvisional: boolean;
}

function computeIndex(indexName: IndexName, counts: IndicatorCounts): number | null {
  const {numerator, divisor} = INDEX_FORMULAS[indexName];
  return computePercentage(counts[numerator], counts[divisor]);
}

export function computeIndicators(counts: IndicatorCounts): Indicators {
  const surveyInfestationIndex = computeIndex('surveyInfestationIndex', counts);
  return {
    ...counts,
    pendingVisitCount: counts.closedVisitCount + counts.refusedVisitCount,
    buildingInfestationIndex: computeIndex('buildingInfestationIndex', counts),
    surveyInfestationIndex,
    breteauIndex: computeIndex('breteauIndex', counts),
    containerIndex: computeIndex('containerIndex', counts),
    pendingIndex: computeIndex('pendingIndex', counts),
    riskLevel: surveyInfestationIndex === null ? null : getRiskLevel(surveyInfestationIndex),
    hasMixedActivities: counts.surveyVisitCount > 0 && counts.surveyVisitCount < counts.visitCount,
    isProvisional: counts.awaitingSampleCount > 0,
  };
}
