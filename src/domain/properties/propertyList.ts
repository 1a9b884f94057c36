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
  /** This cycle's closed and refused visits, the oldest first. Only TO_RECOVER reads them. */
  recoveryAttempts: VisitSummary[];
  isDue: boolean;
}
