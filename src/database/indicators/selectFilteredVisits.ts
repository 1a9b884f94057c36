import type {SelectQueryBuilder} from 'kysely';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {normalizeText} from '../../shared/utils/text';
import type {Database, Tables} from '../tables';

export type VisitQuery<Row = object> = SelectQueryBuilder<Tables, 'workDays' | 'visits', Row>;

/**
 * Starts a query on the live visits that match `filter`, each joined to its work day.
 * SQLite keeps the table order of a cross join, so it tests each work day once, not once per visit.
 */
export function selectFilteredVisits(database: Database, filter: VisitFilter): VisitQuery {
  let query = database
    .selectFrom('workDays')
    .crossJoin('visits')
    .whereRef('visits.workDayId', '=', 'workDays.id')
    .where('visits.deletedAt', 'is', null);
  if (filter.startDate) {
    query = query.where('workDays.date', '>=', filter.startDate);
  }
  if (filter.endDate) {
    query = query.where('workDays.date', '<=', filter.endDate);
  }
  if (filter.activity) {
    query = query.where('workDays.activity', '=', filter.activity);
  }
  if (filter.cycle) {
    query = query
      .where('workDays.cycleYear', '=', filter.cycle.cycleYear)
      .where('workDays.cycle', '=', filter.cycle.cycle);
  }
  if (filter.agentName) {
    query = query.where('workDays.agentKey', '=', normalizeText(filter.agentName));
  }
  if (filter.neighbourhood) {
    const propertyIds = database
      .selectFrom('properties')
      .select('id')
      .where('deletedAt', 'is', null)
      .where('neighbourhoodKey', '=', normalizeText(filter.neighbourhood));
    query = query.where('visits.propertyId', 'in', propertyIds);
  }
  return query;
}
