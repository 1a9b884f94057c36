import type {RawBuilder, SqlBool} from 'kysely';
import type {LocalDate} from '../../domain/dates';
import {getDueCutoffDate, type Block, type CycleActivity} from '../../domain/properties/coverage';
import type {WorkDay} from '../../domain/records';
import {getNaturalSortKey, normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';

/** A condition on the `properties` row of the enclosing query. */
export type PropertyCondition = RawBuilder<SqlBool>;

// `cross join` fixes the join order, which SQLite would otherwise guess without statistics.

/** The `from` and `where` clauses that select the live visits of the enclosing query's property. */
export const PROPERTY_VISITS = sql`
  from visits cross join workDays on workDays.id = visits.workDayId
  where visits.propertyId = properties.id and visits.deletedAt is null`;

function isInCycle({cycleYear, cycle}: CycleActivity): RawBuilder<SqlBool> {
  return sql`workDays.cycleYear = ${cycleYear} and workDays.cycle = ${cycle}`;
}

/** A condition on the `workDays` row of the enclosing query. */
export function isInCycleActivity(cycleActivity: CycleActivity): RawBuilder<SqlBool> {
  return sql`${isInCycle(cycleActivity)} and workDays.activity = ${cycleActivity.activity}`;
}

export function isInNeighbourhood(neighbourhood: string): PropertyCondition {
  return sql`properties.neighbourhoodKey = ${normalizeText(neighbourhood)}`;
}

export function isInBlock({neighbourhood, block}: Block): PropertyCondition {
  return sql`(${isInNeighbourhood(neighbourhood)}
    and properties.blockKey = ${getNaturalSortKey(block)})`;
}

/** Strategic points are visited each fortnight, and all other activities once per cycle. */
export function isToVisit(cycleActivity: CycleActivity, today: LocalDate): PropertyCondition {
  return cycleActivity.activity === 'PE'
    ? sql`properties.type = 'PE'
        and not exists (select 1 ${PROPERTY_VISITS} and workDays.date > ${getDueCutoffDate(today)})`
    : sql`not exists (select 1 ${PROPERTY_VISITS} and ${isInCycleActivity(cycleActivity)})`;
}

/** A condition on `workDays`. LIRAa replaces a closed property instead of recovering it. */
export function isInRecoveryScope(cycleActivity: CycleActivity): RawBuilder<SqlBool> {
  return sql`${isInCycle(cycleActivity)} and workDays.activity <> 'LIRAA'`;
}

/** The agent of `workDay` left the property pending in that cycle, and nobody inspected it. */
export function isToRecover(workDay: WorkDay): PropertyCondition {
  const isRelevantWorkDay = isInRecoveryScope(workDay);
  return sql`properties.id in (
      select visits.propertyId from workDays cross join visits on visits.workDayId = workDays.id
      where workDays.agentKey = ${normalizeText(workDay.agentName)} and ${isRelevantWorkDay}
        and visits.deletedAt is null and visits.pendingStatus <> 'NONE'
    ) and not exists (
      select 1 ${PROPERTY_VISITS} and visits.pendingStatus = 'NONE' and ${isRelevantWorkDay}
    )`;
}

/** A positive result stands until the property is inspected in a later cycle. */
export const IS_POSITIVE: PropertyCondition = sql`exists (
  select 1 from visits as positiveVisit
    cross join samples on samples.visitId = positiveVisit.id and samples.isPositive = 1
    cross join workDays as positiveDay on positiveDay.id = positiveVisit.workDayId
  where positiveVisit.propertyId = properties.id and positiveVisit.deletedAt is null and not exists (
    select 1 ${PROPERTY_VISITS} and visits.pendingStatus = 'NONE'
      and (workDays.cycleYear, workDays.cycle) > (positiveDay.cycleYear, positiveDay.cycle)
  )
)`;

export const LIST_ORDER_COLUMNS = sql`neighbourhoodKey, blockKey, orderInBlockKey, id`;

export const OLDEST_VISIT_FIRST = sql`date, entryTime, visits.createdAt, visits.id`;
export const NEWEST_VISIT_FIRST = sql`date desc, entryTime desc, visits.createdAt desc, visits.id desc`;
