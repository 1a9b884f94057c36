import {computePercentage} from './computeRatio';
import type {IndicatorCounts} from './IndicatorCounts';
import {getRiskLevel, type RiskLevel} from './riskLevel';

/** Each index is `numerator ÷ divisor × 100`. */
const INDEX_FORMULAS = {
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

export interface IndexTerms {
  numerator: number;
  divisor: number;
}

/** An index is rounded to one decimal, and is null when its divisor is 0. */
export interface Indicators extends IndicatorCounts, Record<IndexName, number | null> {
  /** The level of `surveyInfestationIndex`. */
  riskLevel: RiskLevel | null;
  isProvisional: boolean;
}

export function getIndexTerms(indexName: IndexName, counts: IndicatorCounts): IndexTerms {
  const {numerator, divisor} = INDEX_FORMULAS[indexName];
  return {numerator: counts[numerator], divisor: counts[divisor]};
}

function computeIndex(indexName: IndexName, counts: IndicatorCounts): number | null {
  const {numerator, divisor} = getIndexTerms(indexName, counts);
  return computePercentage(numerator, divisor);
}

export function computeIndicators(counts: IndicatorCounts): Indicators {
  const surveyInfestationIndex = computeIndex('surveyInfestationIndex', counts);
  return {
    ...counts,
    buildingInfestationIndex: computeIndex('buildingInfestationIndex', counts),
    surveyInfestationIndex,
    breteauIndex: computeIndex('breteauIndex', counts),
    containerIndex: computeIndex('containerIndex', counts),
    pendingIndex: computeIndex('pendingIndex', counts),
    riskLevel: surveyInfestationIndex === null ? null : getRiskLevel(surveyInfestationIndex),
    isProvisional: counts.awaitingSampleCount > 0,
  };
}
