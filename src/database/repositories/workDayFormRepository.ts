import type {LocalDate} from '../../domain/dates';
import {
  prefillWorkDay,
  toWorkDayFormValues,
  type WorkDayHistory,
} from '../../domain/work-days/workDayPrefill';
import type {WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';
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

/** Loads the values of the work day with `workDayId`, or the prefilled values of a new one. */
export async function loadWorkDayForm(
  database: Database,
  {workDayId, neighbourhood}: {workDayId?: string; neighbourhood?: string},
  today: LocalDate,
): Promise<WorkDayFormData> {
  const {defaultCycle} = await getSettings(database);
  const history = await loadWorkDayHistory(database, today);
  const workedNeighbourhoods = [...history.latestWorkDaysByNeighbourhood.values()].map(
    workDay => workDay.neighbourhood,
  );
  return {
    history,
    neighbourhoods: workedNeighbourhoods,
    initialValues: workDayId
      ? toWorkDayFormValues(await getWorkDay(database, workDayId))
      : prefillWorkDay(history, today, defaultCycle, neighbourhood),
  };
}
