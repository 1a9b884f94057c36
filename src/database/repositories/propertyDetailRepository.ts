import type {Property, Visit, WorkDay} from '../../domain/records';
import {getRequired, indexById} from '../../shared/utils/collections';
import {attachVisitDetails} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import type {Database} from '../tables';
import {NEWEST_VISIT_FIRST} from './propertyConditions';
import {getProperty, hasDependentRecords} from './propertyRepository';

export interface HistoryEntry {
  visit: Visit;
  workDay: WorkDay;
}

export interface PropertyDetail {
  property: Property;
  /** The newest visit first. */
  history: HistoryEntry[];
  canDelete: boolean;
}

export async function loadPropertyDetail(
  database: Database,
  propertyId: string,
): Promise<PropertyDetail> {
  const rows = await database
    .selectFrom('visits')
    .innerJoin('workDays', 'workDays.id', 'visits.workDayId')
    .selectAll('visits')
    .where('propertyId', '=', propertyId)
    .where('visits.deletedAt', 'is', null)
    .orderBy(NEWEST_VISIT_FIRST)
    .execute();
  const visits = await attachVisitDetails(database, rows);
  const workDayIds = visits.map(visit => visit.workDayId);
  const workDaysById = indexById(await findWorkDaysByIds(database, workDayIds));
  return {
    property: await getProperty(database, propertyId),
    history: visits.map(visit => ({visit, workDay: getRequired(workDaysById, visit.workDayId)})),
    canDelete: !(await hasDependentRecords(database, propertyId)),
  };
}
