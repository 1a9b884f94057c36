import type {LocalDate} from '../../domain/dates';
import {isStrategicPointDue} from '../../domain/properties/coverage';
import type {Property, Visit, WorkDay} from '../../domain/records';
import {attachVisitDetails} from '../records/visitRecords';
import type {Database} from '../tables';
import {getProperty, hasDependentRecords} from './propertyRepository';
import {listPropertyVisitRows} from './visitQueries';
import {findCurrentWorkDay} from './workDayRepository';

export type HistoryEntry = Visit & Pick<WorkDay, 'date' | 'activity' | 'cycle'>;

export interface PropertyDetail {
  property: Property;
  /** The newest visit first. */
  history: HistoryEntry[];
  canDelete: boolean;
  isDue: boolean;
  currentWorkDay: WorkDay | null;
}

export async function loadPropertyDetail(
  database: Database,
  propertyId: string,
  today: LocalDate,
): Promise<PropertyDetail> {
  const property = await getProperty(database, propertyId);
  const rows = await listPropertyVisitRows(database, propertyId);
  const visits = await attachVisitDetails(database, rows);
  return {
    property,
    history: rows.map(({date, activity, cycle}, index) => ({
      ...visits[index],
      date,
      activity,
      cycle,
    })),
    canDelete: !(await hasDependentRecords(database, propertyId)),
    isDue: isStrategicPointDue(property, rows[0]?.date, today),
    currentWorkDay: await findCurrentWorkDay(database, today),
  };
}
