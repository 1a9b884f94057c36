import type {LocalDate} from '../../domain/dates';
import type {Block} from '../../domain/properties/coverage';
import {getSuggestedBlock, type Suggestion} from '../../domain/properties/suggestion';
import type {WorkDay} from '../../domain/records';
import type {Database} from '../tables';
import {countCycleRecoveries, findLatestVisit} from './coverageRepository';
import {findLastSavedProperty} from './propertyRepository';
import {loadSuggestion, type SuggestionMode} from './suggestionRepository';
import {findLatestWorkDay} from './workDayRepository';

/** What the Properties screen shows around its list. */
export interface PropertyOverview {
  today: LocalDate;
  hasProperties: boolean;
  recoveryCount: number;
  latestWorkDay: WorkDay | null;
  latestVisitId: string | null;
  /** Null unless `latestWorkDay` is today's. */
  suggestion: Suggestion | null;
  currentBlock: Block | null;
}

export async function loadPropertyOverview(
  database: Database,
  today: LocalDate,
  mode?: SuggestionMode,
): Promise<PropertyOverview> {
  const latestWorkDay = await findLatestWorkDay(database, today);
  const latestVisit = latestWorkDay && (await findLatestVisit(database, latestWorkDay));
  const suggestion =
    latestWorkDay?.date === today
      ? await loadSuggestion(database, latestWorkDay, latestVisit, mode)
      : null;
  const address = suggestion ? getSuggestedBlock(suggestion) : latestVisit?.property;
  return {
    today,
    hasProperties: latestVisit !== null || (await findLastSavedProperty(database)) !== null,
    recoveryCount: latestWorkDay ? await countCycleRecoveries(database, latestWorkDay) : 0,
    latestWorkDay,
    latestVisitId: latestVisit?.id ?? null,
    suggestion,
    currentBlock: address ? {neighbourhood: address.neighbourhood, block: address.block} : null,
  };
}
