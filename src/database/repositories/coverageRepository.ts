import {VISIT_TYPES, type VisitType} from '../../domain/codes';
import type {LocalDate} from '../../domain/dates';
import type {Block, BlockProgress, CycleActivity} from '../../domain/properties/coverage';
import type {Property, Visit, WorkDay} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';
import {toProperty} from '../records/propertyRecords';
import type {Database} from '../tables';
import {isInBlock, isInCycleActivity, isToRecover, PROPERTY_VISITS} from './propertyConditions';
import {findLatestWorkDay} from './workDayRepository';

export interface LatestVisit extends Pick<Visit, 'id' | 'workDayId' | 'visitType'> {
  property: Property;
}

/** Counts the active properties that the agent in Settings has yet to recover in this cycle. */
export async function countPropertiesToRecover(
  database: Database,
  today: LocalDate,
): Promise<number> {
  const workDay = await findLatestWorkDay(database, today);
  return workDay ? countCycleRecoveries(database, workDay) : 0;
}

/** Counts the active properties that the agent of `workDay` has yet to recover in its cycle. */
export async function countCycleRecoveries(database: Database, workDay: WorkDay): Promise<number> {
  const {propertyCount} = await database
    .selectFrom('properties')
    .select(({fn}) => fn.countAll<number>().as('propertyCount'))
    .where('deletedAt', 'is', null)
    .where('isActive', '=', 1)
    .where(isToRecover(workDay))
    .executeTakeFirstOrThrow();
  return propertyCount;
}

/**
 * Returns the last visit of `workDay` or, while it has none, of the agent's previous work day in
 * the same neighbourhood, cycle and activity.
 */
export async function findLatestVisit(
  database: Database,
  workDay: WorkDay,
  visitTypes: readonly VisitType[] = VISIT_TYPES,
): Promise<LatestVisit | null> {
  const isCandidate = sql<boolean>`visits.deletedAt is null and visitType in (${sql.join(visitTypes)})`;
  const latestWorkDayId = database
    .selectFrom('workDays')
    .select('id')
    .where('agentKey', '=', normalizeText(workDay.agentName))
    .where('neighbourhoodKey', '=', normalizeText(workDay.neighbourhood))
    .where(isInCycleActivity(workDay))
    .where('date', '<=', workDay.date)
    .where(
      sql<boolean>`exists (select 1 from visits where workDayId = workDays.id and ${isCandidate})`,
    )
    .orderBy('date', 'desc')
    .orderBy(sql`id = ${workDay.id}`, 'desc')
    .limit(1);
  const row = await database
    .selectFrom('visits')
    .innerJoin('properties', 'properties.id', 'visits.propertyId')
    .selectAll('properties')
    .select(['visits.id as visitId', 'workDayId', 'visitType'])
    .where('workDayId', '=', latestWorkDayId)
    .where(isCandidate)
    .orderBy('visits.createdAt', 'desc')
    .orderBy('entryTime', 'desc')
    .orderBy('visits.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const {visitId, workDayId, visitType} = row;
  return {id: visitId, workDayId, visitType, property: toProperty(row)};
}

/** With a null `cycleActivity`, no property counts as visited. */
export async function getBlockProgress(
  database: Database,
  {neighbourhood, block}: Block,
  cycleActivity: CycleActivity | null,
): Promise<BlockProgress> {
  const isCounted = cycleActivity ? isInCycleActivity(cycleActivity) : sql`0`;
  // isInspected is null for a property with no visit.
  const {rows} = await sql<Omit<BlockProgress, keyof Block>>`
    with states as materialized (
      select (select max(pendingStatus = 'NONE') ${PROPERTY_VISITS} and ${isCounted}) as isInspected
      from properties
      where deletedAt is null and isActive = 1 and ${isInBlock({neighbourhood, block})}
    )
    select count(*) as propertyCount,
      count(*) filter (where isInspected = 1) as inspectedCount,
      count(*) filter (where isInspected = 0) as pendingCount
    from states`.execute(database);
  return {neighbourhood, block, ...rows[0]};
}

/** Returns the progress of the block where the agent last was. PE days do not go by blocks. */
export async function findCurrentBlockProgress(
  database: Database,
  workDay: WorkDay,
): Promise<BlockProgress | null> {
  const latestVisit = workDay.activity === 'PE' ? null : await findLatestVisit(database, workDay);
  return latestVisit && getBlockProgress(database, latestVisit.property, workDay);
}
