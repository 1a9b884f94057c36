import {toLocalDate, type LocalDate, type Timestamp} from '../../domain/dates';
import type {DraftId} from '../../domain/drafts/Draft';
import {NO_LOCATION} from '../../domain/location';
import type {PropertyFormState} from '../../domain/properties/propertyForm';
import {
  EMPTY_PROPERTY_VALUES,
  toPropertyFormValues,
  type PropertyFormValues,
} from '../../domain/properties/propertySchema';
import type {Property, WorkDay} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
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
import {findCurrentWorkDay, getWorkDay} from './workDayRepository';

interface PropertyFormTarget {
  propertyId?: string;
  prefill?: Partial<PropertyFormValues>;
  workDayId?: string;
}

export interface PropertyFormData {
  /** Null for a new property. */
  storedProperty: Property | null;
  /** The work day whose screen opened the form, if any. */
  targetWorkDay: WorkDay | null;
  initialValues: PropertyFormState;
  draftId: DraftId;
  isResumed: boolean;
  neighbourhoods: string[];
  previousVisitSavedAt: Timestamp;
}

/** Reuses the last saved address, unless `targetWorkDay` is in another neighbourhood. */
async function loadReusedValues(
  database: Database,
  targetWorkDay: WorkDay | null,
  today: LocalDate,
): Promise<PropertyFormValues> {
  const lastProperty = await findLastSavedProperty(database);
  if (lastProperty) {
    const {street, neighbourhood, block, side} = toPropertyFormValues(lastProperty);
    if (
      !targetWorkDay ||
      normalizeText(targetWorkDay.neighbourhood) === normalizeText(neighbourhood)
    ) {
      return {...EMPTY_PROPERTY_VALUES, street, neighbourhood, block, side};
    }
  }
  const workDay = targetWorkDay ?? (await findCurrentWorkDay(database, today));
  return {...EMPTY_PROPERTY_VALUES, neighbourhood: workDay?.neighbourhood ?? ''};
}

export async function loadPropertyForm(
  database: Database,
  {propertyId, prefill = {}, workDayId}: PropertyFormTarget,
  now: Timestamp,
): Promise<PropertyFormData> {
  const draftId: DraftId = {
    kind: 'PROPERTY',
    draftKey: propertyId ?? JSON.stringify({...prefill, workDayId}),
  };
  const draft = await findDraft<PropertyFormState>(database, draftId);
  const storedProperty = propertyId ? await getProperty(database, propertyId) : null;
  const today = toLocalDate(now);
  const targetWorkDay = workDayId ? await getWorkDay(database, workDayId) : null;
  // An agent who types up another date is not at the property, so the current fix does not apply.
  const location = targetWorkDay && targetWorkDay.date !== today ? NO_LOCATION : null;
  const values = storedProperty
    ? {...toPropertyFormValues(storedProperty), location: storedProperty}
    : {...(await loadReusedValues(database, targetWorkDay, today)), ...prefill, location};
  return {
    storedProperty,
    targetWorkDay,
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
