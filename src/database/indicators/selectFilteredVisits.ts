import type {SelectQueryBuilder} from 'kysely';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {normalizeText} from '../../shared/utils/text';
import type {Database, Tables} from '../tables';

export type VisitQuery<Row = object> = SelectQueryBuilder<Tables, 'workDays' | 'visits', Row>;

type JoinedVisitQuery<TableName extends keyof Tables, Row> = SelectQueryBuilder<
  Tables,
  'workDays' | 'visits' | TableName,
  Row
>;

function selectPropertyIds(
  database: Database,
  neighbourhood: string,
): SelectQueryBuilder<Tables, 'properties', {id: string}> {
  return database
    .selectFrom('properties')
    .select('id')
    .where('neighbourhoodKey', '=', normalizeText(neighbourhood));
}

/**
 * Joins the work days that match `filter` to their visits, tombstones included.
 * SQLite keeps the table order of a cross join, so it tests each work day once, not once per visit.
 */
function selectWorkDayVisits(database: Database, filter: VisitFilter): VisitQuery {
  let query = database
    .selectFrom('workDays')
    .crossJoin('visits')
    .whereRef('visits.workDayId', '=', 'workDays.id');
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
  return query;
}

/** Starts a query on the live visits that match `filter`. */
export function selectFilteredVisits(database: Database, filter: VisitFilter): VisitQuery {
  const query = selectWorkDayVisits(database, filter).where('visits.deletedAt', 'is', null);
  if (!filter.neighbourhood) {
    return query;
  }
  // The property of a live visit is live, and only live properties are indexed by neighbourhood.
  const propertyIds = selectPropertyIds(database, filter.neighbourhood).where(
    'deletedAt',
    'is',
    null,
  );
  return query.where('visits.propertyId', 'in', propertyIds);
}

/** Starts a query on the deleted visits that match `filter`. */
export function selectDeletedVisits(database: Database, filter: VisitFilter): VisitQuery {
  const query = selectWorkDayVisits(database, filter).where('visits.deletedAt', 'is not', null);
  return filter.neighbourhood
    ? query.where('visits.propertyId', 'in', selectPropertyIds(database, filter.neighbourhood))
    : query;
}

/** With an inner join, SQLite could start at the samples and read every work day for each one. */
export function joinSamples<Row>(visits: VisitQuery<Row>): JoinedVisitQuery<'samples', Row> {
  return visits
    .where('hasSamples', '=', 1)
    .crossJoin('samples')
    .whereRef('samples.visitId', '=', 'visits.id');
}

export function joinPositiveSamples(visits: VisitQuery): JoinedVisitQuery<'samples', object> {
  return joinSamples(visits).where('isPositive', '=', 1);
}

export function joinTreatments<Row>(visits: VisitQuery<Row>): JoinedVisitQuery<'treatments', Row> {
  return visits
    .where('hasTreatment', '=', 1)
    .crossJoin('treatments')
    .whereRef('treatments.visitId', '=', 'visits.id');
}
