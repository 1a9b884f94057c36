import {toLocalDate, type Timestamp} from '../../domain/dates';
import type {DraftId} from '../../domain/drafts/Draft';
import type {PropertyFormState} from '../../domain/properties/propertyForm';
import {
  EMPTY_PROPERTY_VALUES,
  toPropertyFormValues,
  type PropertyFormValues,
} from '../../domain/properties/propertySchema';
import type {Property} from '../../domain/records';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {deleteDraft, findDraft} from './draftRepository';
import {
  findLastSavedProperty,
  getProperty,
  listNeighbourhoods,
  saveProperty,
  type PropertyInput,
} from './propertyRepository';
import {findPreviousVisitSavedAt} from './visitQueries';
import {findCurrentWorkDay} from './workDayRepository';

interface PropertyFormTarget {
  propertyId?: string;
  prefill?: Partial<PropertyFormValues>;
}

export interface PropertyFormData {
  /** Null for a new property. */
  storedProperty: Property | null;
  initialValues: PropertyFormState;
  draftId: DraftId;
  isResumed: boolean;
  neighbourhoods: string[];
  previousVisitSavedAt: Timestamp;
}

async function loadReusedValues(database: Database, now: Timestamp): Promise<PropertyFormValues> {
  const lastProperty = await findLastSavedProperty(database);
  if (lastProperty) {
    const {street, neighbourhood, block, side} = toPropertyFormValues(lastProperty);
    return {...EMPTY_PROPERTY_VALUES, street, neighbourhood, block, side};
  }
  const workDay = await findCurrentWorkDay(database, toLocalDate(now));
  return {...EMPTY_PROPERTY_VALUES, neighbourhood: workDay?.neighbourhood ?? ''};
}

export async function loadPropertyForm(
  database: Database,
  {propertyId, prefill = {}}: PropertyFormTarget,
  now: Timestamp,
): Promise<PropertyFormData> {
  const draftId: DraftId = {kind: 'PROPERTY', draftKey: propertyId ?? JSON.stringify(prefill)};
  const draft = await findDraft<PropertyFormState>(database, draftId);
  const storedProperty = propertyId ? await getProperty(database, propertyId) : null;
  const values = storedProperty
    ? {...toPropertyFormValues(storedProperty), location: storedProperty}
    : {...(await loadReusedValues(database, now)), ...prefill, location: null};
  return {
    storedProperty,
    initialValues: draft ? {...draft.values, location: draft.location} : values,
    draftId,
    isResumed: draft !== null,
    neighbourhoods: await listNeighbourhoods(database),
    previousVisitSavedAt: await findPreviousVisitSavedAt(database, now),
  };
}

export function savePropertyForm(
  database: Database,
  {draftId, ...input}: PropertyInput & {draftId: DraftId},
  now: Timestamp,
): Promise<Property> {
  return runInTransaction(database, async transaction => {
    await deleteDraft(transaction, draftId);
    return saveProperty(transaction, input, now);
  });
}
