import type {LocalDate} from '../../domain/dates';
import {
  prefillWorkDay,
  toWorkDayFormValues,
  type WorkDayHistory,
} from '../../domain/work-days/workDayPrefill';
import type {WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import {normalizeText} from '../../shared/utils/text';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';
import {listNeighbourhoods} from './propertyRepository';
import {getSettings} from './settingsRepository';
import {findLatestWorkDay, getWorkDay, selectLiveWorkDays} from './workDayRepository';

export interface WorkDayFormData {
  initialValues: WorkDayFormValues;
  history: WorkDayHistory;
  neighbourhoods: string[];
}

async function loadWorkDayHistory(database: Database, today: LocalDate): Promise<WorkDayHistory> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await selectLiveWorkDays(database)
    .select(builder => builder.fn.max(builder('date', '||', builder.ref('id'))).as('sortKey'))
    .groupBy('neighbourhoodKey')
    .orderBy('sortKey', 'desc')
    .execute();
  return {
    previousWorkDay: await findLatestWorkDay(database, today),
    latestWorkDaysByNeighbourhood: new Map(rows.map(row => [row.neighbourhoodKey, toWorkDay(row)])),
  };
}

/** Returns the neighbourhoods that were worked, the latest first, then those that were not. */
async function listNeighbourhoodSuggestions(
  database: Database,
  {latestWorkDaysByNeighbourhood}: WorkDayHistory,
): Promise<string[]> {
  const registeredNames = await listNeighbourhoods(database);
  return [
    ...Array.from(latestWorkDaysByNeighbourhood.values(), workDay => workDay.neighbourhood),
    ...registeredNames.filter(name => !latestWorkDaysByNeighbourhood.has(normalizeText(name))),
  ];
}

/** Loads the values of the work day with `workDayId`, or the prefilled values of a new one. */
export async function loadWorkDayForm(
  database: Database,
  {workDayId, neighbourhood}: {workDayId?: string; neighbourhood?: string},
  today: LocalDate,
): Promise<WorkDayFormData> {
  const {defaultCycle} = await getSettings(database);
  const history = await loadWorkDayHistory(database, today);
  return {
    history,
    neighbourhoods: await listNeighbourhoodSuggestions(database, history),
    initialValues: workDayId
      ? toWorkDayFormValues(await getWorkDay(database, workDayId))
      : prefillWorkDay(history, today, defaultCycle, neighbourhood),
  };
}
