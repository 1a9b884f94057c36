import type {Property, Visit, WorkDay} from '../../domain/records';
import {attachVisitDetails} from '../records/visitRecords';
import type {Database} from '../tables';
import {getProperty, hasDependentRecords} from './propertyRepository';
import {listPropertyVisitRows} from './visitQueries';

export type HistoryEntry = Visit & Pick<WorkDay, 'date' | 'activity' | 'cycle'>;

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
  const rows = await listPropertyVisitRows(database, propertyId);
  const visits = await attachVisitDetails(database, rows);
  return {
    property: await getProperty(database, propertyId),
    history: rows.map(({date, activity, cycle}, index) => ({
      ...visits[index],
      date,
      activity,
      cycle,
    })),
    canDelete: !(await hasDependentRecords(database, propertyId)),
  };
}
