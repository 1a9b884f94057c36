import {DEPOSIT_CATEGORIES} from '../../domain/codes';
import type {LocalDate} from '../../domain/dates';
import type {PositiveProperty} from '../../domain/indicators/breakdowns';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {getRequired, indexById} from '../../shared/utils/collections';
import {sql} from '../kysely';
import type {PageRange} from '../PageRange';
import {findPropertiesByIds} from '../records/propertyRecords';
import type {Database} from '../tables';
import {joinPositiveSamples, selectFilteredVisits} from './selectFilteredVisits';

/** Lists a property once per cycle in which it was positive, the most recent first. */
export async function listPositiveProperties(
  database: Database,
  filter: VisitFilter,
  {offset, limit}: PageRange,
): Promise<PositiveProperty[]> {
  const rows = await joinPositiveSamples(selectFilteredVisits(database, filter))
    .select([
      'propertyId',
      'cycleYear',
      'cycle',
      // SQLite reads agentName from the row that has the maximum date.
      'agentName',
      sql<LocalDate>`max(date)`.as('date'),
      sql<number>`count(*)`.as('positiveDepositCount'),
      sql<string>`json_group_array(depositCategory)`.as('categoriesJson'),
    ])
    .groupBy(['propertyId', 'cycleYear', 'cycle'])
    .orderBy('date', 'desc')
    .orderBy('propertyId')
    .orderBy('cycleYear')
    .orderBy('cycle')
    .limit(limit)
    .offset(offset)
    .execute();
  const propertyIds = rows.map(row => row.propertyId);
  const propertiesById = indexById(await findPropertiesByIds(database, propertyIds));
  return rows.map(({propertyId, categoriesJson, ...row}) => {
    const categories: unknown[] = JSON.parse(categoriesJson);
    return {
      ...row,
      property: getRequired(propertiesById, propertyId),
      depositCategories: DEPOSIT_CATEGORIES.filter(category => categories.includes(category)),
    };
  });
}
