import type {Visit} from '../records';

export type NewVisitTarget = Pick<Visit, 'propertyId' | 'workDayId'>;

/** What the press that started a visit did to its property. Undo reverts it with the visit. */
export type PropertyChange = 'REGISTERED' | 'REACTIVATED';

/** What a visit form opens on: a saved visit, or the property and work day of a new one. */
export type VisitTarget = {visitId: string} | NewVisitTarget;
