import type {PendingStatus} from '../../domain/codes';
import type {Timestamp} from '../../domain/dates';
import type {PropertyFormValues} from '../../domain/properties/propertySchema';
import type {Property, RecordLocation, Visit} from '../../domain/records';
import type {PropertyChange} from '../../domain/visits/VisitTarget';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {findPropertyByAddress, saveProperty, setPropertyActive} from './propertyRepository';
import {loadVisitForm, saveVisit} from './visitRepository';

/** A registered property, or an address that may be new. */
export type PropertyTarget = {property: Property} | {values: PropertyFormValues};

export interface ResolvedProperty {
  property: Property;
  propertyChange?: PropertyChange;
}

interface QuickVisitInput {
  target: PropertyTarget;
  workDayId: string;
  pendingStatus: PendingStatus;
  location: RecordLocation;
}

/** Registers the address of `target`, unless a property has it. A deactivated one is reactivated. */
export async function resolveProperty(
  database: Database,
  {target, location}: Pick<QuickVisitInput, 'target' | 'location'>,
  now: Timestamp,
): Promise<ResolvedProperty> {
  if ('property' in target) {
    return target;
  }
  const {values} = target;
  const property = await findPropertyByAddress(database, values);
  if (!property) {
    return {
      property: await saveProperty(database, {values, location}, now),
      propertyChange: 'REGISTERED',
    };
  }
  if (!property.isActive) {
    await setPropertyActive(database, {propertyId: property.id, isActive: true}, now);
    return {property, propertyChange: 'REACTIVATED'};
  }
  return {property};
}

/** Stores what the visit form would store if only its pending status were set. */
export function saveQuickVisit(
  database: Database,
  input: QuickVisitInput,
  now: Timestamp,
): Promise<ResolvedProperty & {visit: Visit}> {
  const {workDayId, pendingStatus, location} = input;
  return runInTransaction(database, async transaction => {
    const {property, propertyChange} = await resolveProperty(transaction, input, now);
    const visitTarget = {propertyId: property.id, workDayId};
    const {visitId, values} = await loadVisitForm(transaction, visitTarget, now);
    const visitInput = {...visitTarget, visitId, values: {...values, pendingStatus}, location};
    return {property, propertyChange, visit: await saveVisit(transaction, visitInput, now)};
  });
}
