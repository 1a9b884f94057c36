import {getNextUpdatedAt, toLocalTime, type LocalDate, type Timestamp} from '../../domain/dates';
import type {
  MergeableRecord,
  Property,
  RecordLocation,
  Sample,
  Visit,
  WorkDay,
} from '../../domain/records';
import {addMergeTimestamps} from '../../domain/visits/addMergeTimestamps';
import {createEmptyFindings, toVisitFormValues} from '../../domain/visits/visitFormValues';
import {isVisitPending} from '../../domain/visits/visitMeasures';
import {suggestVisitType} from '../../domain/visits/visitPrefill';
import {findSampleCategoryViolations, findTubeViolations} from '../../domain/visits/visitRules';
import {createVisitSchema, type VisitFormValues} from '../../domain/visits/visitSchema';
import type {NewVisitTarget, VisitTarget} from '../../domain/visits/VisitTarget';
import {decodeMessage} from '../../i18n/messages';
import {getRequired, indexById} from '../../shared/utils/collections';
import {UserFacingError} from '../../shared/utils/errors';
import {generateId} from '../../shared/utils/ids';
import {findPropertiesByIds} from '../records/propertyRecords';
import {findVisitsByIds, upsertVisits} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {getSettings} from './settingsRepository';
import {findPreviousVisitSavedAt, listOtherSamples, listPropertyVisitRows} from './visitQueries';

interface DatedVisit extends Visit {
  date: LocalDate;
}

export interface VisitFormData {
  /** Fixed here for a new visit, so that saving the same form twice stores one visit. */
  visitId: string;
  /** Null for a new visit. */
  storedVisit: Visit | null;
  property: Property;
  workDay: WorkDay;
  values: VisitFormValues;
  /** The property's visit before this one. */
  lastVisit: DatedVisit | null;
  /** The last one that was not pending, which supplies the products and the categories seen. */
  lastInspection: Visit | null;
  /** The samples of the work day's other visits, in the order saved. */
  otherSamples: Sample[];
  previousVisitSavedAt: Timestamp;
}

export interface VisitInput {
  visitId: string;
  propertyId: string;
  workDayId: string;
  values: VisitFormValues;
  /** Ignored for a visit that is already stored, which keeps its coordinates. */
  location: RecordLocation;
}

async function getLiveRecord<Item extends MergeableRecord>(
  findByIds: (database: Database, ids: string[]) => Promise<Item[]>,
  database: Database,
  id: string,
): Promise<Item> {
  const [record] = await findByIds(database, [id]);
  if (record?.deletedAt !== null) {
    throw new UserFacingError(`No live record has id "${id}"`, {key: 'visits.errors.deleted'});
  }
  return record;
}

async function resolveTarget(
  database: Database,
  target: VisitTarget,
): Promise<NewVisitTarget & {storedVisit: Visit | null}> {
  if (!('visitId' in target)) {
    return {...target, storedVisit: null};
  }
  const storedVisit = await getLiveRecord(findVisitsByIds, database, target.visitId);
  return {propertyId: storedVisit.propertyId, workDayId: storedVisit.workDayId, storedVisit};
}

export async function loadVisitForm(
  database: Database,
  target: VisitTarget,
  now: Timestamp,
): Promise<VisitFormData> {
  const {storedVisit, propertyId, workDayId} = await resolveTarget(database, target);
  const visitId = storedVisit?.id ?? generateId();
  const property = await getLiveRecord(findPropertiesByIds, database, propertyId);
  const workDay = await getLiveRecord(findWorkDaysByIds, database, workDayId);

  const rows = await listPropertyVisitRows(database, property.id);
  const earlierRows = storedVisit
    ? rows.slice(rows.findIndex(row => row.id === visitId) + 1)
    : rows.filter(row => row.date <= workDay.date);
  const lastRows = [earlierRows[0], earlierRows.find(row => !isVisitPending(row))];
  const lastIds = lastRows.flatMap(row => row?.id ?? []);
  const visitsById = indexById(await findVisitsByIds(database, lastIds));
  const [lastVisit, lastInspection] = lastRows.map(row =>
    row ? {...getRequired(visitsById, row.id), date: row.date} : null,
  );

  const values: VisitFormValues = storedVisit
    ? toVisitFormValues(storedVisit, (await getSettings(database)).language)
    : {
        pendingStatus: 'NONE',
        entryTime: toLocalTime(now),
        visitType: suggestVisitType(earlierRows, workDay),
        ...createEmptyFindings(lastInspection?.treatment),
      };
  return {
    visitId,
    storedVisit,
    property,
    workDay,
    values,
    lastVisit,
    lastInspection,
    otherSamples: await listOtherSamples(database, workDay.id, visitId),
    previousVisitSavedAt: await findPreviousVisitSavedAt(database, now),
  };
}

/** Creates the visit or replaces its content. A pending visit is stored without findings. */
export function saveVisit(database: Database, input: VisitInput, now: Timestamp): Promise<Visit> {
  const {visitId, propertyId, workDayId, values, location} = input;
  return runInTransaction(database, async transaction => {
    await getLiveRecord(findPropertiesByIds, transaction, propertyId);
    const {activity} = await getLiveRecord(findWorkDaysByIds, transaction, workDayId);
    const otherSamples = await listOtherSamples(transaction, workDayId, visitId);
    const {data: content, error} = createVisitSchema(activity, otherSamples).safeParse(values);
    if (error) {
      const [{path, message}] = error.issues;
      throw new UserFacingError(`Visit field ${path.join('.')} is invalid`, decodeMessage(message));
    }

    const [storedVisit] = await findVisitsByIds(transaction, [visitId]);
    const visit: Visit = {
      ...(storedVisit?.deletedAt === null
        ? storedVisit
        : {...location, id: visitId, propertyId, workDayId, createdAt: now, deletedAt: null}),
      ...addMergeTimestamps(content, storedVisit, now),
    };
    await upsertVisits(transaction, [visit]);
    return visit;
  });
}

/** Leaves a tombstone, so that the next import does not restore the visit. */
export function deleteVisit(database: Database, visitId: string, now: Timestamp): Promise<void> {
  return runInTransaction(database, async transaction => {
    const [visit] = await findVisitsByIds(transaction, [visitId]);
    if (visit?.deletedAt === null) {
      const updatedAt = getNextUpdatedAt(now, visit.updatedAt);
      await upsertVisits(transaction, [{...visit, updatedAt, deletedAt: updatedAt}]);
    }
  });
}

async function assertSamplesFit(
  database: Database,
  visit: Visit,
  workDayId: string,
): Promise<void> {
  const {activity} = await getLiveRecord(findWorkDaysByIds, database, workDayId);
  const violations = [
    ...findTubeViolations(visit.samples, await listOtherSamples(database, workDayId, visit.id)),
    ...findSampleCategoryViolations(visit, activity),
  ];
  for (const {rule, ...values} of violations) {
    if (rule === 'TUBE_IN_USE' || rule === 'SAMPLE_CATEGORY_MISSING') {
      throw new UserFacingError(`Visit "${visit.id}" violates ${rule} in work day "${workDayId}"`, {
        key: `visits.errors.move.${rule}`,
        values,
      });
    }
  }
}

/** Moves a visit to another work day, another property or both. */
export function moveVisit(
  database: Database,
  move: {visitId: string; workDayId?: string; propertyId?: string},
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const visit = await getLiveRecord(findVisitsByIds, transaction, move.visitId);
    const {workDayId = visit.workDayId, propertyId = visit.propertyId} = move;
    await getLiveRecord(findPropertiesByIds, transaction, propertyId);
    if (workDayId !== visit.workDayId) {
      await assertSamplesFit(transaction, visit, workDayId);
    }
    const updatedAt = getNextUpdatedAt(now, visit.updatedAt);
    await upsertVisits(transaction, [{...visit, workDayId, propertyId, updatedAt}]);
  });
}
