import {computeIndicators, type Indicators} from '../../domain/indicators/computeIndicators';
import {EMPTY_INDICATOR_COUNTS} from '../../domain/indicators/IndicatorCounts';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {loadGroupedCounts} from '../indicators/loadGroupedCounts';
import {sql} from '../kysely';
import type {Database} from '../tables';

const TOTAL_KEY = 'total';

/** Returns the counts and indices of the visits that match `filter`. */
export async function loadIndicators(database: Database, filter: VisitFilter): Promise<Indicators> {
  const countsByKey = await loadGroupedCounts(database, filter, sql.lit(TOTAL_KEY));
  return computeIndicators(countsByKey.get(TOTAL_KEY) ?? EMPTY_INDICATOR_COUNTS);
}
