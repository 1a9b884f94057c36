import {DEPOSIT_CATEGORIES} from '../../domain/codes';
import {
  computeContainerTypeIndices,
  rankByInfestation,
  type ContainerTypeIndex,
  type NamedIndicators,
  type PositiveDepositCount,
  type PositiveProperty,
  type WeeklyIndicators,
} from '../../domain/indicators/breakdowns';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import type {DepositCount} from '../../domain/records';
import {computeProductTotals, type ProductTotals} from '../../domain/totals/computeProductTotals';
import {sql} from '../kysely';
import {
  loadIndicatorsByAgent,
  loadIndicatorsByNeighbourhood,
  loadIndicatorsByWeek,
} from '../repositories/indicatorRepository';
import type {Database} from '../tables';
import {listPositiveProperties} from './listPositiveProperties';
import {
  joinPositiveSamples,
  joinTreatments,
  selectFilteredVisits,
  type VisitQuery,
} from './selectFilteredVisits';

const RECENT_POSITIVES_RANGE = {offset: 0, limit: 3};

/** The dashboard's figures below the headline. */
export interface Breakdowns {
  /** Every category, in category order. */
  deposits: DepositCount[];
  /** Only the categories that have a positive deposit, the most frequent first. */
  containerTypeIndices: ContainerTypeIndex[];
  rankedNeighbourhoods: NamedIndicators[];
  weeks: WeeklyIndicators[];
  agents: NamedIndicators[];
  products: ProductTotals;
  recentPositiveProperties: PositiveProperty[];
}

async function sumDeposits(visits: VisitQuery): Promise<DepositCount[]> {
  const rows = await visits
    .innerJoin('depositCounts', 'depositCounts.visitId', 'visits.id')
    .select([
      'category',
      sql<number>`sum(inspectedCount)`.as('inspectedCount'),
      sql<number>`sum(eliminatedCount)`.as('eliminatedCount'),
    ])
    .groupBy('category')
    .execute();
  return DEPOSIT_CATEGORIES.map(
    category =>
      rows.find(row => row.category === category) ?? {
        category,
        inspectedCount: 0,
        eliminatedCount: 0,
      },
  );
}

function countPositiveDeposits(visits: VisitQuery): Promise<PositiveDepositCount[]> {
  return joinPositiveSamples(visits)
    .select(['depositCategory as category', sql<number>`count(*)`.as('positiveCount')])
    .groupBy('category')
    .orderBy('positiveCount', 'desc')
    .orderBy('category')
    .execute();
}

/** SQL sums each spelling, and the bulletins' rule then joins the spellings of one product. */
async function sumProducts(visits: VisitQuery): Promise<ProductTotals> {
  const treatments = await joinTreatments(visits)
    .select([
      'larvicideProduct',
      'adulticideProduct',
      sql<number>`sum(larvicideGrams)`.as('larvicideGrams'),
      sql<number>`sum(treatedDepositCount)`.as('treatedDepositCount'),
      sql<number>`sum(adulticideLoads)`.as('adulticideLoads'),
    ])
    .groupBy(['larvicideProduct', 'adulticideProduct'])
    .orderBy(sql`count(*)`, 'desc')
    .execute();
  return computeProductTotals(treatments.map(treatment => ({treatment})));
}

export async function loadBreakdowns(database: Database, filter: VisitFilter): Promise<Breakdowns> {
  const visits = selectFilteredVisits(database, filter);
  return {
    deposits: await sumDeposits(visits),
    containerTypeIndices: computeContainerTypeIndices(await countPositiveDeposits(visits)),
    rankedNeighbourhoods: rankByInfestation(await loadIndicatorsByNeighbourhood(database, filter)),
    weeks: await loadIndicatorsByWeek(database, filter),
    agents: await loadIndicatorsByAgent(database, filter),
    products: await sumProducts(visits),
    recentPositiveProperties: await listPositiveProperties(
      database,
      filter,
      RECENT_POSITIVES_RANGE,
    ),
  };
}
