import type {RawBuilder, SelectQueryBuilder} from 'kysely';
import type {LocalDate} from '../../domain/dates';
import {
  EMPTY_INDICATOR_COUNTS,
  type IndicatorCounts,
} from '../../domain/indicators/IndicatorCounts';
import {SURVEY_ACTIVITIES} from '../../domain/indicators/riskLevel';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {sql} from '../kysely';
import type {Database, Tables} from '../tables';
import {
  joinSamples,
  joinTreatments,
  selectFilteredVisits,
  type VisitQuery,
} from './selectFilteredVisits';

type KeyedVisitQuery = VisitQuery<{groupKey: string}>;
type CountQuery = SelectQueryBuilder<Tables, never, Partial<IndicatorCounts> & {groupKey: string}>;

export const TOTAL_KEY = 'total';

const IS_SURVEY = sql`activity in (${sql.join(SURVEY_ACTIVITIES.map(sql.lit))})`;
const IS_INSPECTED = sql`pendingStatus = 'NONE'`;

function countVisits(visits: KeyedVisitQuery): CountQuery {
  return visits.select([
    sql<number>`count(*)`.as('visitCount'),
    sql<number>`sum(pendingStatus = 'CLOSED')`.as('closedVisitCount'),
    sql<number>`sum(pendingStatus = 'REFUSED')`.as('refusedVisitCount'),
    sql<number>`sum(${IS_SURVEY})`.as('surveyVisitCount'),
    sql<LocalDate>`min(date)`.as('firstVisitDate'),
    sql<LocalDate>`max(date)`.as('lastVisitDate'),
    sql<number>`count(distinct date)`.as('dayCount'),
    sql<number>`sum(inspectedDepositCount)`.as('inspectedDepositCount'),
    sql<number>`sum(eliminatedDepositCount)`.as('eliminatedDepositCount'),
  ]);
}

/** The inner query has one row per property and cycle, so the outer sums count each once. */
function countProperties(database: Database, visits: KeyedVisitQuery): CountQuery {
  const propertyCycles = visits
    .select([
      sql`max(${IS_INSPECTED})`.as('isInspected'),
      sql`max(${IS_INSPECTED} and ${IS_SURVEY})`.as('isSurveyInspected'),
      // Null when the property has only LIRAa visits.
      sql`min(not ${IS_INSPECTED}) filter (where activity <> 'LIRAA')`.as('isPending'),
    ])
    .groupBy(['propertyId', 'cycleYear', 'cycle', 'groupKey']);
  return database
    .selectFrom(propertyCycles.as('propertyCycles'))
    .select([
      'groupKey',
      sql<number>`sum(isInspected)`.as('inspectedPropertyCount'),
      sql<number>`sum(isSurveyInspected)`.as('surveyInspectedPropertyCount'),
      sql<number>`count(isPending)`.as('visitedPropertyCount'),
      sql<number>`sum(isPending is 1)`.as('pendingPropertyCount'),
    ]);
}

function countSamples(visits: KeyedVisitQuery): CountQuery {
  const propertyCount = sql`count(distinct json_array(propertyId, cycleYear, cycle))`;
  return joinSamples(visits).select([
    sql<number>`sum(tubeEnd - tubeStart + 1)`.as('tubeCount'),
    sql<number>`sum(isPositive is null)`.as('awaitingSampleCount'),
    sql<number>`sum(isPositive is 1)`.as('positiveDepositCount'),
    sql<number>`${propertyCount} filter (where isPositive)`.as('positivePropertyCount'),
    sql<number>`${propertyCount} filter (where isPositive and ${IS_SURVEY})`.as(
      'surveyPositivePropertyCount',
    ),
  ]);
}

function countTreatments(visits: KeyedVisitQuery): CountQuery {
  return joinTreatments(visits).select([
    sql<number>`sum(treatedDepositCount)`.as('treatedDepositCount'),
    sql<number>`round(sum(larvicideGrams), 2)`.as('larvicideGrams'),
    sql<number>`round(sum(adulticideLoads), 2)`.as('adulticideLoads'),
  ]);
}

/**
 * Aggregates the visits that match `filter` for each value of `keyExpression` that has a visit.
 * Without `keyExpression`, all of them are under TOTAL_KEY.
 */
export async function loadGroupedCounts(
  database: Database,
  filter: VisitFilter,
  keyExpression?: RawBuilder<string>,
): Promise<Map<string, IndicatorCounts>> {
  const keyColumn = (keyExpression ?? sql.lit<string>(TOTAL_KEY)).as('groupKey');
  const visits = selectFilteredVisits(database, filter).select(keyColumn);
  const queries = [
    countVisits(visits),
    countProperties(database, visits),
    countSamples(visits),
    countTreatments(visits),
  ];
  const countsByKey = new Map<string, IndicatorCounts>();
  for (const query of queries) {
    // SQLite would sort every row even to group by a constant.
    const groupedQuery = keyExpression ? query.groupBy('groupKey') : query;
    const rows = await groupedQuery.having(sql`count(*)`, '>', 0).execute();
    for (const {groupKey, ...counts} of rows) {
      countsByKey.set(groupKey, {
        ...(countsByKey.get(groupKey) ?? EMPTY_INDICATOR_COUNTS),
        ...counts,
      });
    }
  }
  return countsByKey;
}
