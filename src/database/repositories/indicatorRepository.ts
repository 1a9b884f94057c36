import {getEpidemiologicalWeek} from '../../domain/dates';
import type {NamedIndicators, WeeklyIndicators} from '../../domain/indicators/breakdowns';
import {computeIndicators, type Indicators} from '../../domain/indicators/computeIndicators';
import {
  EMPTY_INDICATOR_COUNTS,
  type IndicatorCounts,
} from '../../domain/indicators/IndicatorCounts';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';
import {compareText, normalizeText} from '../../shared/utils/text';
import {listAgentNames} from '../indicators/loadFilterOptions';
import {loadGroupedCounts, TOTAL_KEY} from '../indicators/loadGroupedCounts';
import {sql} from '../kysely';
import type {Database} from '../tables';
import {listNeighbourhoods} from './propertyRepository';

const AGENT_KEY = sql<string>`workDays.agentKey`;
const NEIGHBOURHOOD_KEY = sql<string>`(
  select properties.neighbourhoodKey from properties where properties.id = visits.propertyId
)`;
/** The Sunday on or before the work day. */
const WEEK_KEY = sql<string>`date(workDays.date, '-6 days', 'weekday 0')`;

/** Returns the counts and indices of the visits that match `filter`. */
export async function loadIndicators(database: Database, filter: VisitFilter): Promise<Indicators> {
  const countsByKey = await loadGroupedCounts(database, filter);
  return computeIndicators(countsByKey.get(TOTAL_KEY) ?? EMPTY_INDICATOR_COUNTS);
}

/** Keeps the order of `names`, and leaves out each name that has no visit. */
function attachNames(
  countsByKey: ReadonlyMap<string, IndicatorCounts>,
  names: readonly string[],
): NamedIndicators[] {
  return names.flatMap(name => {
    const counts = countsByKey.get(normalizeText(name));
    return counts ? {...computeIndicators(counts), name} : [];
  });
}

export async function loadIndicatorsByNeighbourhood(
  database: Database,
  filter: VisitFilter,
): Promise<NamedIndicators[]> {
  const countsByKey = await loadGroupedCounts(database, filter, NEIGHBOURHOOD_KEY);
  return attachNames(countsByKey, await listNeighbourhoods(database));
}

/** A property that two agents inspected in one cycle counts once for each of them. */
export async function loadIndicatorsByAgent(
  database: Database,
  filter: VisitFilter,
): Promise<NamedIndicators[]> {
  const countsByKey = await loadGroupedCounts(database, filter, AGENT_KEY);
  return attachNames(countsByKey, await listAgentNames(database));
}

/** Returns the epidemiological weeks that have a visit, the earliest first. */
export async function loadIndicatorsByWeek(
  database: Database,
  filter: VisitFilter,
): Promise<WeeklyIndicators[]> {
  const countsByKey = await loadGroupedCounts(database, filter, WEEK_KEY);
  return [...countsByKey]
    .sort(([leftDate], [rightDate]) => compareText(leftDate, rightDate))
    .map(([date, counts]) => ({...computeIndicators(counts), week: getEpidemiologicalWeek(date)}));
}
