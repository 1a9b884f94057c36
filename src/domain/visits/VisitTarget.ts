import type {Visit} from '../records';

export type NewVisitTarget = Pick<Visit, 'propertyId' | 'workDayId'>;

/** The write that resolveProperty made when the visit started. undoVisit reverts it. */
export type PropertyChange = 'REGISTERED' | 'REACTIVATED';

/** What a visit form opens on: a saved visit, or the property and work day of a new one. */
export type VisitTarget = {visitId: string} | NewVisitTarget;
