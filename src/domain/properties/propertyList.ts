import type {Property, Visit, WorkDay} from '../records';
import type {VisitResult} from '../visits/visitMeasures';
import type {CycleActivity} from './coverage';

export const PROPERTY_FILTERS = [
  'ALL',
  'TO_VISIT',
  'TO_RECOVER',
  'POSITIVE',
  'DEACTIVATED',
] as const;
export type PropertyFilter = (typeof PROPERTY_FILTERS)[number];

export interface VisitSummary
  extends CycleActivity, Pick<WorkDay, 'date'>, Pick<Visit, 'id' | 'propertyId' | 'entryTime'> {
  result: VisitResult;
}

export interface PropertyListItem {
  property: Property;
  lastVisit: VisitSummary | null;
  /** The attempts under TO_RECOVER, or the positive visits under POSITIVE, the oldest first. */
  matchingVisits: VisitSummary[];
  isDue: boolean;
}
