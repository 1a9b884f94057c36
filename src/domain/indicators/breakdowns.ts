import {sumBy} from '../../shared/utils/collections';
import type {DepositCategory} from '../codes';
import type {EpidemiologicalWeek, LocalDate} from '../dates';
import type {Property} from '../records';
import {INDEX_FORMULAS, type Indicators} from './computeIndicators';
import {computePercentage} from './computeRatio';
import type {Cycle} from './VisitFilter';

/** The indicators of one neighbourhood or one agent. */
export interface NamedIndicators extends Indicators {
  name: string;
}

export interface WeeklyIndicators extends Indicators {
  week: EpidemiologicalWeek;
}

export interface PositiveDepositCount {
  /** Null for the samples that have no deposit category. */
  category: DepositCategory | null;
  positiveCount: number;
}

/** The ITR: one category's percentage of all `totalCount` positive deposits. */
export interface ContainerTypeIndex extends PositiveDepositCount {
  totalCount: number;
  value: number | null;
}

/** A property in one cycle in which it was positive. */
export interface PositiveProperty extends Cycle {
  property: Property;
  /** The date and the agent of its last positive visit in that cycle. */
  date: LocalDate;
  agentName: string;
  positiveDepositCount: number;
  depositCategories: DepositCategory[];
}

interface RatedIndex {
  value: number | null;
  positiveCount: number;
  inspectedCount: number;
}

/** Returns the index that sets the risk level or, without a survey, that of all activities. */
export function getRatedIndex(indicators: Indicators): RatedIndex {
  const indexName = indicators.riskLevel ? 'surveyInfestationIndex' : 'buildingInfestationIndex';
  const {numerator, divisor} = INDEX_FORMULAS[indexName];
  return {
    value: indicators[indexName],
    positiveCount: indicators[numerator],
    inspectedCount: indicators[divisor],
  };
}

/** Orders from the highest index to the lowest. An area with no inspected property is last. */
export function rankByInfestation(areas: readonly NamedIndicators[]): NamedIndicators[] {
  return [...areas].sort(
    (left, right) => (getRatedIndex(right).value ?? -1) - (getRatedIndex(left).value ?? -1),
  );
}

export function computeContainerTypeIndices(
  counts: readonly PositiveDepositCount[],
): ContainerTypeIndex[] {
  const totalCount = sumBy(counts, count => count.positiveCount);
  return counts.map(count => ({
    ...count,
    totalCount,
    value: computePercentage(count.positiveCount, totalCount),
  }));
}
