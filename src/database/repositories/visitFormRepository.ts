import {toLocalDate, type Timestamp} from '../../domain/dates';
import type {DraftId} from '../../domain/drafts/Draft';
import {NO_LOCATION} from '../../domain/location';
import type {Property, RecordLocation, Visit} from '../../domain/records';
import {getVisitDraftId, restoreDraftValues} from '../../domain/visits/visitDraft';
import type {VisitFormValues} from '../../domain/visits/visitSchema';
import type {PropertyChange, VisitTarget} from '../../domain/visits/VisitTarget';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {deleteDraft, findDraft} from './draftRepository';
import {deleteProperty, setPropertyActive} from './propertyRepository';
import {coversNeighbourhood, listProducts} from './visitQueries';
import {
  deleteVisit,
  loadVisitForm,
  saveVisit,
  type VisitFormData,
  type VisitInput,
} from './visitRepository';

/** Everything that the form screen reads. It does not change while the form is open. */
export interface VisitFormSnapshot extends VisitFormData {
  draftId: DraftId;
  isResumed: boolean;
  /** Decided when the form opens, so that midnight does not change how it saves. */
  isNewVisitToday: boolean;
  /** Null when the visit takes the current fix, which is only while the agent is at the property. */
  presetLocation: RecordLocation | null;
  isNeighbourhoodCovered: boolean;
  larvicideProducts: string[];
  adulticideProducts: string[];
}

export async function loadVisitFormSnapshot(
  database: Database,
  target: VisitTarget,
  now: Timestamp,
): Promise<VisitFormSnapshot> {
  const data = await loadVisitForm(database, target, now);
  const {storedVisit, workDay, property} = data;
  const draftId = getVisitDraftId(target);
  const draft = await findDraft<VisitFormValues>(database, draftId);
  const isNewVisitToday = storedVisit === null && workDay.date === toLocalDate(now);
  return {
    ...data,
    values: draft ? restoreDraftValues(draft.values, data.values) : data.values,
    draftId,
    isResumed: draft !== null,
    isNewVisitToday,
    presetLocation: draft?.location ?? (isNewVisitToday ? null : NO_LOCATION),
    isNeighbourhoodCovered: await coversNeighbourhood(database, workDay, property.neighbourhood),
    larvicideProducts: await listProducts(database, 'larvicideProduct'),
    adulticideProducts: await listProducts(database, 'adulticideProduct'),
  };
}

/** Stores the visit and deletes its draft in one transaction. */
export function saveVisitForm(
  database: Database,
  {draftId, ...input}: VisitInput & {draftId: DraftId},
  now: Timestamp,
): Promise<Visit> {
  return runInTransaction(database, async transaction => {
    await deleteDraft(transaction, draftId);
    return saveVisit(transaction, input, now);
  });
}

export interface NewVisit {
  visitId: string;
  property: Pick<Property, 'id' | 'number'>;
  propertyChange?: PropertyChange;
}

export function undoVisit(database: Database, newVisit: NewVisit, now: Timestamp): Promise<void> {
  const {visitId, property, propertyChange} = newVisit;
  return runInTransaction(database, async transaction => {
    await deleteVisit(transaction, visitId, now);
    if (propertyChange === 'REGISTERED') {
      await deleteProperty(transaction, property.id, now);
    } else if (propertyChange === 'REACTIVATED') {
      await setPropertyActive(transaction, {propertyId: property.id, isActive: false}, now);
    }
  });
}
