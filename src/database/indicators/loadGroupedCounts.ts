import type {RawBuilder} from 'kysely';
import type {LocalDate} from '../../domain/dates';
import {
  EMPTY_INDICATOR_COUNTS,
  type IndicatorCounts,
} from '../../domain/indicators/IndicatorCounts';
import {SURVEY_ACTIVITIES} from '../../domain/indicators/riskLevel';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {sql} from '../kysely';
import type {Database} from '../tables';
import {selectFilteredVisits, type VisitQuery} from './selectFilteredVisits';

type GroupedVisitQuery = VisitQuery<{groupKey: string}>;
type CountRow = Partial<IndicatorCounts> & {groupKey: string};

const IS_SURVEY = sql`activity in (${sql.join(SURVEY_ACTIVITIES.map(sql.lit))})`;
const IS_INSPECTED = sql`pendingStatus = 'NONE'`;
const IS_RECOVERABLE = sql`activity <> 'LIRAA'`;
const PROPERTY_CYCLE_KEY = sql`propertyId || cycleYear || '/' || cycle`;

/** The inner query has one row per property and cycle, so the outer sums count each once. */
function countVisits(database: Database, visits: GroupedVisitQuery): Promise<CountRow[]> {
  const propertyCycles = visits
    .select([
      sql`count(*)`.as('visitCount'),
      sql`sum(pendingStatus = 'CLOSED')`.as('closedVisitCount'),
      sql`sum(pendingStatus = 'REFUSED')`.as('refusedVisitCount'),
      sql`sum(${IS_SURVEY})`.as('surveyVisitCount'),
      sql`min(date)`.as('firstVisitDate'),
      sql`max(date)`.as('lastVisitDate'),
      sql`max(${IS_INSPECTED})`.as('isInspected'),
      sql`max(${IS_INSPECTED} and ${IS_SURVEY})`.as('isSurveyInspected'),
      // Null when the property has only LIRAa visits.
      sql`min(not ${IS_INSPECTED}) filter (where ${IS_RECOVERABLE})`.as('isPending'),
    ])
    .groupBy(['propertyId', 'cycleYear', 'cycle', 'groupKey']);
  return database
    .selectFrom(propertyCycles.as('propertyCycles'))
    .select([
      'groupKey',
      sql<number>`sum(visitCount)`.as('visitCount'),
      sql<number>`sum(closedVisitCount)`.as('closedVisitCount'),
      sql<number>`sum(refusedVisitCount)`.as('refusedVisitCount'),
      sql<number>`sum(surveyVisitCount)`.as('surveyVisitCount'),
      sql<LocalDate>`min(firstVisitDate)`.as('firstVisitDate'),
      sql<LocalDate>`max(lastVisitDate)`.as('lastVisitDate'),
      sql<number>`sum(isInspected)`.as('inspectedPropertyCount'),
      sql<number>`sum(isSurveyInspected)`.as('surveyInspectedPropertyCount'),
      sql<number>`count(isPending)`.as('visitedPropertyCount'),
      sql<number>`sum(isPending is 1)`.as('pendingPropertyCount'),
    ])
    .groupBy('groupKey')
    .execute();
}

function countDeposits(visits: GroupedVisitQuery): Promise<CountRow[]> {
  return visits
    .innerJoin('depositCounts', 'depositCounts.visitId', 'visits.id')
    .select([
      sql<number>`sum(inspectedCount)`.as('inspectedDepositCount'),
      sql<number>`sum(eliminatedCount)`.as('eliminatedDepositCount'),
    ])
    .groupBy('groupKey')
    .execute();
}

function countSamples(visits: GroupedVisitQuery): Promise<CountRow[]> {
  const propertyCount = sql`count(distinct ${PROPERTY_CYCLE_KEY})`;
  return visits
    .innerJoin('samples', 'samples.visitId', 'visits.id')
    .select([
      sql<number>`sum(tubeEnd - tubeStart + 1)`.as('tubeCount'),
      sql<number>`sum(isPositive is null)`.as('awaitingSampleCount'),
      sql<number>`sum(isPositive is 1)`.as('positiveDepositCount'),
      sql<number>`${propertyCount} filter (where isPositive)`.as('positivePropertyCount'),
      sql<number>`${propertyCount} filter (where isPositive and ${IS_SURVEY})`.as(
        'surveyPositivePropertyCount',
      ),
    ])
    .groupBy('groupKey')
    .execute();
}

function countTreatments(visits: GroupedVisitQuery): Promise<CountRow[]> {
  return visits
    .innerJoin('treatments', 'treatments.visitId', 'visits.id')
    .select([
      sql<number>`sum(treatedDepositCount)`.as('treatedDepositCount'),
      sql<number>`round(sum(larvicideGrams), 2)`.as('larvicideGrams'),
      sql<number>`round(sum(adulticideLoads), 2)`.as('adulticideLoads'),
    ])
    .groupBy('groupKey')
    .execute();
}

/** Aggregates the visits that match `filter` for each value of `groupKey` that has a visit. */
export async function loadGroupedCounts(
  database: Database,
  filter: VisitFilter,
  groupKey: RawBuilder<string>,
): Promise<Map<string, IndicatorCounts>> {
  const visits = selectFilteredVisits(database, filter).select(groupKey.as('groupKey'));
  const rowSets = await Promise.all([
    countVisits(database, visits),
    countDeposits(visits),
    countSamples(visits),
    countTreatments(visits),
  ]);
  const countsByKey = new Map<string, IndicatorCounts>();
  for (const {groupKey: key, ...counts} of rowSets.flat()) {
    countsByKey.set(key, {...(countsByKey.get(key) ?? EMPTY_INDICATOR_COUNTS), ...counts});
  }
  return countsByKey;
}
