import type {RawBuilder} from 'kysely';
import type {LocalDate} from '../../domain/dates';
import {isStrategicPointDue, type Block} from '../../domain/properties/coverage';
import type {
  PropertyFilter,
  PropertyListItem,
  VisitSummary,
} from '../../domain/properties/propertyList';
import {parseSearchTerms} from '../../domain/properties/searchText';
import type {Property, WorkDay} from '../../domain/records';
import {getVisitResult} from '../../domain/visits/visitMeasures';
import {groupBy} from '../../shared/utils/collections';
import {getNaturalSortKey} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {sql} from '../kysely';
import type {PageRange} from '../PageRange';
import {toProperty} from '../records/propertyRecords';
import {toSample} from '../records/visitRecords';
import type {Database, PropertyRow} from '../tables';
import {
  IS_POSITIVE,
  isInBlock,
  isInNeighbourhood,
  isInRecoveryScope,
  isToRecover,
  isToVisit,
  LIST_ORDER_COLUMNS,
  NEWEST_VISIT_FIRST,
  OLDEST_VISIT_FIRST,
  PROPERTY_VISITS,
  type PropertyCondition,
} from './propertyConditions';

export interface PropertySearch {
  searchText: string;
  filter: PropertyFilter;
  today: LocalDate;
  /** Defines this cycle and activity. Null until the agent has a work day. */
  latestWorkDay: WorkDay | null;
  /** Listed first, followed by the rest of its neighbourhood. */
  currentBlock: Block | null;
}

function matchesFilter({filter, latestWorkDay, today}: PropertySearch): PropertyCondition {
  switch (filter) {
    case 'ALL':
      return sql`isActive = 1`;
    case 'TO_VISIT':
      return sql`isActive = 1 and ${latestWorkDay ? isToVisit(latestWorkDay, today) : sql`true`}`;
    case 'TO_RECOVER':
      return sql`isActive = 1 and ${latestWorkDay ? isToRecover(latestWorkDay) : sql`false`}`;
    case 'POSITIVE':
      return sql`isActive = 1 and ${IS_POSITIVE}`;
    case 'DEACTIVATED':
      return sql`isActive = 0`;
  }
}

/** Uses `instr`, in which `%` and `_` are ordinary characters. */
function listTextConditions(searchText: string): PropertyCondition[] {
  const {words, block} = parseSearchTerms(searchText);
  const conditions = words.map(word => sql<boolean>`instr(searchText, ${word})`);
  return block ? [sql`blockKey = ${getNaturalSortKey(block)}`, ...conditions] : conditions;
}

/** Splits the list into consecutive ranges, so that the index gives the order within each. */
function listSegments({currentBlock, latestWorkDay}: PropertySearch): PropertyCondition[] {
  const neighbourhood = (currentBlock ?? latestWorkDay)?.neighbourhood;
  if (neighbourhood === undefined) {
    return [sql`true`];
  }
  const isNearby = isInNeighbourhood(neighbourhood);
  const nearbySegments: PropertyCondition[] = currentBlock
    ? [isInBlock(currentBlock), sql`${isNearby} and not ${isInBlock(currentBlock)}`]
    : [isNearby];
  return [...nearbySegments, sql`not ${isNearby}`];
}

/** Returns one page of the matching properties, without their visits. */
export async function findMatchingProperties(
  database: Database,
  search: PropertySearch,
  {offset, limit}: PageRange,
): Promise<Property[]> {
  const isMatch = sql.join(
    [...listTextConditions(search.searchText), matchesFilter(search)],
    sql` and `,
  );
  const segmentQueries = listSegments(search).map(
    isInSegment => sql`select * from (
      select rowid as matchedRowId from properties
      where deletedAt is null and ${isInSegment} and ${isMatch}
      order by ${LIST_ORDER_COLUMNS} limit ${offset + limit}
    )`,
  );
  const {rows} = await sql<PropertyRow>`
    select properties.*
    from (${sql.join(segmentQueries, sql` union all `)} limit ${limit} offset ${offset})
      cross join properties on properties.rowid = matchedRowId`.execute(database);
  return rows.map(toProperty);
}

/** Returns the summaries of `visitIds` by property id, the oldest first. */
async function loadVisitSummaries(
  database: Database,
  visitIds: RawBuilder<string>,
): Promise<Map<string, VisitSummary[]>> {
  const rows = await database
    .selectFrom('visits')
    .innerJoin('workDays', 'workDays.id', 'visits.workDayId')
    .select(['visits.id', 'propertyId', 'entryTime', 'pendingStatus'])
    .select(['date', 'cycleYear', 'cycle', 'activity'])
    .where('visits.id', 'in', visitIds)
    .orderBy(OLDEST_VISIT_FIRST)
    .execute();
  const sampleRows = await database
    .selectFrom('samples')
    .selectAll()
    .where('visitId', 'in', selectValues(rows.map(row => row.id)))
    .execute();
  const samplesByVisitId = groupBy(sampleRows, row => row.visitId);
  const summaries = rows.map(({pendingStatus, ...summary}) => {
    const samples = (samplesByVisitId.get(summary.id) ?? []).map(toSample);
    return {...summary, result: getVisitResult({pendingStatus, samples})};
  });
  return groupBy(summaries, summary => summary.propertyId);
}

function selectLastVisitIds(propertyIds: RawBuilder<string>): RawBuilder<string> {
  return sql`(
    select (select visits.id ${PROPERTY_VISITS} order by ${NEWEST_VISIT_FIRST} limit 1)
    from properties where id in ${propertyIds}
  )`;
}

/** Returns null for a filter that no particular visit explains. */
function selectMatchingVisitIds(
  propertyIds: RawBuilder<string>,
  {filter, latestWorkDay}: PropertySearch,
): RawBuilder<string> | null {
  const liveVisitIds = sql`
    select visits.id from visits cross join workDays on workDays.id = visits.workDayId
    where propertyId in ${propertyIds} and visits.deletedAt is null`;
  if (filter === 'TO_RECOVER' && latestWorkDay) {
    return sql`(${liveVisitIds} and ${isInRecoveryScope(latestWorkDay)})`;
  }
  if (filter === 'POSITIVE') {
    return sql`(${liveVisitIds}
      and exists (select 1 from samples where visitId = visits.id and isPositive = 1))`;
  }
  return null;
}

/** Returns one page of the Properties list. */
export async function searchProperties(
  database: Database,
  search: PropertySearch,
  range: PageRange,
): Promise<PropertyListItem[]> {
  const properties = await findMatchingProperties(database, search, range);
  const propertyIds = selectValues(properties.map(property => property.id));
  const lastVisits = await loadVisitSummaries(database, selectLastVisitIds(propertyIds));
  const matchingVisitIds = selectMatchingVisitIds(propertyIds, search);
  const matchingVisits = matchingVisitIds && (await loadVisitSummaries(database, matchingVisitIds));
  return properties.map(property => {
    const lastVisit = lastVisits.get(property.id)?.[0] ?? null;
    return {
      property,
      lastVisit,
      matchingVisits: matchingVisits?.get(property.id) ?? [],
      isDue: isStrategicPointDue(property, lastVisit?.date, search.today),
    };
  });
}
