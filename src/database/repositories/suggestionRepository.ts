import type {Block} from '../../domain/properties/coverage';
import {
  suggestInBlock,
  type RegisteredSuggestion,
  type Suggestion,
} from '../../domain/properties/suggestion';
import type {Property, WorkDay} from '../../domain/records';
import {getNaturalSortKey, normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {sql} from '../kysely';
import {toProperty} from '../records/propertyRecords';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';
import {findLatestVisit, type LatestVisit} from './coverageRepository';
import {
  isInBlock,
  isInCycleActivity,
  isInNeighbourhood,
  isInRecoveryScope,
  isToRecover,
  isToVisit,
  LIST_ORDER_COLUMNS,
  OLDEST_VISIT_FIRST,
  PROPERTY_VISITS,
  type PropertyCondition,
} from './propertyConditions';
import {selectLiveWorkDays} from './workDayRepository';

/** AUTOMATIC suggests a recovery after a recovery visit, and an unvisited property otherwise. */
export type SuggestionMode = 'AUTOMATIC' | 'UNVISITED' | 'RECOVERY';

/** Searches one neighbourhood in list order, starting after `previousProperty` and wrapping around. */
async function findNextInListOrder(
  database: Database,
  workDay: WorkDay,
  previousProperty: Property | undefined,
  condition: PropertyCondition,
): Promise<Property | null> {
  const previousPosition = sql`
    select ${LIST_ORDER_COLUMNS} from properties where id = ${previousProperty?.id ?? null}`;
  const row = await database
    .selectFrom('properties')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('isActive', '=', 1)
    .where(isInNeighbourhood((previousProperty ?? workDay).neighbourhood))
    .where(condition)
    .orderBy(sql`(${LIST_ORDER_COLUMNS}) <= (${previousPosition})`)
    .orderBy(LIST_ORDER_COLUMNS)
    .limit(1)
    .executeTakeFirst();
  return row ? toProperty(row) : null;
}

function createSuggestion(
  reason: RegisteredSuggestion['reason'],
  property: Property | null,
): Suggestion {
  return property
    ? {kind: 'REGISTERED', reason, property, canCompleteBlock: false}
    : {kind: 'EMPTY', reason, completedBlock: null};
}

/**
 * A property that was closed again is not suggested a second time on the same work day. The return
 * is a NORMAL visit when the first attempt was in another activity, so the attempts are counted too.
 */
function isAwaitingRecovery(workDay: WorkDay): PropertyCondition {
  const attemptCount = sql`(select count(*) ${PROPERTY_VISITS} and ${isInRecoveryScope(workDay)})`;
  return sql`${isToRecover(workDay)} and not exists (
    select 1 ${PROPERTY_VISITS} and workDays.id = ${workDay.id}
      and (visitType = 'RECOVERY' or ${attemptCount} > 1)
  )`;
}

/** Covers the agent, neighbourhood, cycle and activity of `workDay`. */
async function listCompletedBlockKeys(database: Database, workDay: WorkDay): Promise<string[]> {
  const rows = await selectLiveWorkDays(database)
    .where('agentKey', '=', normalizeText(workDay.agentName))
    .where('neighbourhoodKey', '=', normalizeText(workDay.neighbourhood))
    .where(isInCycleActivity(workDay))
    .execute();
  return rows.flatMap(row => toWorkDay(row).completedBlocks).map(getNaturalSortKey);
}

async function loadBlockSuggestion(
  database: Database,
  workDay: WorkDay,
  block: Block,
): Promise<Suggestion> {
  const rows = await database
    .selectFrom('properties')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where(isInBlock(block))
    .orderBy(LIST_ORDER_COLUMNS)
    .execute();
  const visits = await database
    .selectFrom('visits')
    .innerJoin('workDays', 'workDays.id', 'visits.workDayId')
    .select(['propertyId', 'cycleYear', 'cycle', 'activity'])
    .where('propertyId', 'in', selectValues(rows.map(row => row.id)))
    .where('visits.deletedAt', 'is', null)
    .orderBy(OLDEST_VISIT_FIRST)
    .execute();
  return suggestInBlock(rows.map(toProperty), visits, workDay);
}

/** Stays in the block of the last normal visit until it is completed, then moves to the next. */
async function suggestUnvisited(
  database: Database,
  workDay: WorkDay,
  latestVisit: LatestVisit | null,
): Promise<Suggestion> {
  const normalVisit =
    latestVisit?.visitType === 'RECOVERY'
      ? await findLatestVisit(database, workDay, ['NORMAL'])
      : latestVisit;
  const lastProperty = normalVisit?.property;
  const isUnvisited = isToVisit(workDay, workDay.date);
  if (workDay.activity === 'PE') {
    const strategicPoint = await findNextInListOrder(database, workDay, lastProperty, isUnvisited);
    return createSuggestion('STRATEGIC_POINT', strategicPoint);
  }
  const completedKeys = await listCompletedBlockKeys(database, workDay);
  if (lastProperty && !completedKeys.includes(getNaturalSortKey(lastProperty.block))) {
    return loadBlockSuggestion(database, workDay, lastProperty);
  }
  const nextBlock = await findNextInListOrder(
    database,
    workDay,
    lastProperty,
    sql`blockKey not in ${selectValues(completedKeys)} and ${isUnvisited}`,
  );
  return nextBlock
    ? loadBlockSuggestion(database, workDay, nextBlock)
    : {kind: 'EMPTY', reason: 'UNVISITED', completedBlock: lastProperty ?? null};
}

/** Returns the suggestion that follows `latestVisit`, which comes from findLatestVisit. */
export async function loadSuggestion(
  database: Database,
  workDay: WorkDay,
  latestVisit: LatestVisit | null,
  mode: SuggestionMode = 'AUTOMATIC',
): Promise<Suggestion> {
  if (mode === 'UNVISITED' || workDay.activity === 'LIRAA') {
    return suggestUnvisited(database, workDay, latestVisit);
  }
  const isRecovering =
    latestVisit?.workDayId === workDay.id && latestVisit.visitType === 'RECOVERY';
  if (mode === 'RECOVERY' || (isRecovering && workDay.activity !== 'PE')) {
    const property = await findNextInListOrder(
      database,
      workDay,
      isRecovering ? latestVisit.property : undefined,
      isAwaitingRecovery(workDay),
    );
    if (property || mode === 'RECOVERY') {
      return createSuggestion('RECOVERY', property);
    }
  }
  return suggestUnvisited(database, workDay, latestVisit);
}
