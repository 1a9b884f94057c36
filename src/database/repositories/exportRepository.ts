import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import type {Visit} from '../../domain/records';
import type {SpreadsheetVisitRow} from '../../formats/spreadsheets/columns/visitColumns';
import {getRequired, indexById} from '../../shared/utils/collections';
import {
  selectDeletedVisits,
  selectFilteredVisits,
  type VisitQuery,
} from '../indicators/selectFilteredVisits';
import {findPropertiesByIds} from '../records/propertyRecords';
import {findVisitsByIds} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import type {Database} from '../tables';

export type VisitReference = Pick<Visit, 'id' | 'workDayId'>;

function listInFileOrder(visits: VisitQuery): Promise<VisitReference[]> {
  return visits
    .select(['visits.id', 'workDayId'])
    .orderBy('date')
    .orderBy('agentKey')
    .orderBy('entryTime')
    .orderBy('visits.createdAt')
    .orderBy('visits.id')
    .execute();
}

/** Lists only ids, so that an export can read the records one page at a time with loadVisitRows. */
export function listExportedVisits(
  database: Database,
  filter: VisitFilter,
): Promise<VisitReference[]> {
  return listInFileOrder(selectFilteredVisits(database, filter));
}

export function listDeletedVisits(
  database: Database,
  filter: VisitFilter,
): Promise<VisitReference[]> {
  return listInFileOrder(selectDeletedVisits(database, filter));
}

/** Keeps the order of `references`. */
export async function loadVisitRows(
  database: Database,
  references: readonly VisitReference[],
): Promise<SpreadsheetVisitRow[]> {
  const visitIds = references.map(reference => reference.id);
  const visits = await findVisitsByIds(database, visitIds);
  const propertyIds = visits.map(visit => visit.propertyId);
  const workDayIds = visits.map(visit => visit.workDayId);
  const visitsById = indexById(visits);
  const propertiesById = indexById(await findPropertiesByIds(database, propertyIds));
  const workDaysById = indexById(await findWorkDaysByIds(database, workDayIds));
  return visitIds.map(id => {
    const visit = getRequired(visitsById, id);
    return {
      visit,
      property: getRequired(propertiesById, visit.propertyId),
      workDay: getRequired(workDaysById, visit.workDayId),
    };
  });
}
