import type {LocalDate} from '../dates';

/** The sums behind the indices. Each `…PropertyCount` counts a property once per cycle. */
export interface IndicatorCounts {
  visitCount: number;
  closedVisitCount: number;
  refusedVisitCount: number;
  firstVisitDate: LocalDate | null;
  lastVisitDate: LocalDate | null;
  /** The dates that have a visit. */
  dayCount: number;
  inspectedPropertyCount: number;
  positivePropertyCount: number;
  /** The three `survey…` counts cover SURVEY_ACTIVITIES only. */
  surveyVisitCount: number;
  surveyInspectedPropertyCount: number;
  surveyPositivePropertyCount: number;
  /** Leaves out LIRAa visits, because LIRAa replaces a closed house instead of recovering it. */
  visitedPropertyCount: number;
  /** The visited properties that have only pending visits. */
  pendingPropertyCount: number;
  inspectedDepositCount: number;
  eliminatedDepositCount: number;
  /** One positive sample is one positive deposit. */
  positiveDepositCount: number;
  tubeCount: number;
  /** The samples that have no lab result. */
  awaitingSampleCount: number;
  treatedDepositCount: number;
  larvicideGrams: number;
  adulticideLoads: number;
}

export const EMPTY_INDICATOR_COUNTS: IndicatorCounts = {
  visitCount: 0,
  closedVisitCount: 0,
  refusedVisitCount: 0,
  firstVisitDate: null,
  lastVisitDate: null,
  dayCount: 0,
  inspectedPropertyCount: 0,
  positivePropertyCount: 0,
  surveyVisitCount: 0,
  surveyInspectedPropertyCount: 0,
  surveyPositivePropertyCount: 0,
  visitedPropertyCount: 0,
  pendingPropertyCount: 0,
  inspectedDepositCount: 0,
  eliminatedDepositCount: 0,
  positiveDepositCount: 0,
  tubeCount: 0,
  awaitingSampleCount: 0,
  treatedDepositCount: 0,
  larvicideGrams: 0,
  adulticideLoads: 0,
};
