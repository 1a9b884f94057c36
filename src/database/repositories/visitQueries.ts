import {toLocalDate, type Timestamp} from '../../domain/dates';
import type {Sample, WorkDay} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';
import {toSample} from '../records/visitRecords';
import type {Database, VisitRow} from '../tables';
import {NEWEST_VISIT_FIRST} from './propertyConditions';
import {getSettings} from './settingsRepository';

type DatedVisitRow = VisitRow & Pick<WorkDay, 'date' | 'cycle' | 'cycleYear' | 'activity'>;

/** Returns the property's live visits, newest first. */
export function listPropertyVisitRows(
  database: Database,
  propertyId: string,
): Promise<DatedVisitRow[]> {
  return database
    .selectFrom('visits')
    .innerJoin('workDays', 'workDays.id', 'visits.workDayId')
    .selectAll('visits')
    .select(['date', 'cycle', 'cycleYear', 'activity'])
    .where('propertyId', '=', propertyId)
    .where('visits.deletedAt', 'is', null)
    .orderBy(NEWEST_VISIT_FIRST)
    .execute();
}

/** Returns the samples of the work day's live visits other than `visitId`, in the order saved. */
export async function listOtherSamples(
  database: Database,
  workDayId: string,
  visitId: string,
): Promise<Sample[]> {
  const rows = await database
    .selectFrom('visits')
    .innerJoin('samples', 'samples.visitId', 'visits.id')
    .selectAll('samples')
    .where('workDayId', '=', workDayId)
    .where('deletedAt', 'is', null)
    .where('visits.id', '!=', visitId)
    .orderBy('createdAt')
    .orderBy('tubeStart')
    .execute();
  return rows.map(toSample);
}

/**
 * Returns when the agent in Settings first saved today's latest visit, or 0 when there is none.
 * It ignores times after `now`, which come from a clock change.
 */
export async function findPreviousVisitSavedAt(
  database: Database,
  now: Timestamp,
): Promise<Timestamp> {
  const {agentName} = await getSettings(database);
  const {savedAt} = await database
    .selectFrom('workDays')
    .innerJoin('visits', 'visits.workDayId', 'workDays.id')
    .select(({fn}) => fn.max<Timestamp | null>('createdAt').as('savedAt'))
    .where('date', '=', toLocalDate(now))
    .where('agentKey', '=', normalizeText(agentName))
    .where('visits.deletedAt', 'is', null)
    .where('createdAt', '<=', now)
    .executeTakeFirstOrThrow();
  return savedAt ?? 0;
}

/** Whether `neighbourhood` is the work day's own, or one in which it already has a visit. */
export async function coversNeighbourhood(
  database: Database,
  workDay: WorkDay,
  neighbourhood: string,
): Promise<boolean> {
  const neighbourhoodKey = normalizeText(neighbourhood);
  if (neighbourhoodKey === normalizeText(workDay.neighbourhood)) {
    return true;
  }
  const row = await database
    .selectFrom('visits')
    .innerJoin('properties', 'properties.id', 'visits.propertyId')
    .select('visits.id')
    .where('workDayId', '=', workDay.id)
    .where('visits.deletedAt', 'is', null)
    .where('neighbourhoodKey', '=', neighbourhoodKey)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns each product once, whatever its case and accents. */
export async function listProducts(
  database: Database,
  columnName: 'larvicideProduct' | 'adulticideProduct',
): Promise<string[]> {
  const column = sql.ref(columnName);
  // One index seek per product: `select distinct` would read an index entry per treatment.
  const {rows} = await sql<{name: string}>`
    with recursive products (name) as (
      select ''
      union all
      select (select min(${column}) from treatments where ${column} > name)
      from products where name is not null
    )
    select name from products
    where exists (
      select 1 from treatments join visits on visits.id = visitId
      where ${column} = name and deletedAt is null
    )`.execute(database);
  return [...new Map(rows.map(({name}) => [normalizeText(name), name])).values()];
}
