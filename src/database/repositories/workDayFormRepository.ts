import type {LocalDate} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {
  prefillWorkDay,
  toWorkDayFormValues,
  type WorkDayHistory,
} from '../../domain/work-days/workDayPrefill';
import type {WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import {normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';
import {listNeighbourhoods} from './propertyRepository';
import {getSettings} from './settingsRepository';
import {findLatestWorkDay, getWorkDay} from './workDayRepository';

export interface WorkDayFormData {
  initialValues: WorkDayFormValues;
  history: WorkDayHistory;
  neighbourhoods: string[];
}

interface WorkDayFormTarget {
  workDayId?: string;
  sourceWorkDayId?: string;
  neighbourhood?: string;
}

async function findLatestWorkDaysByNeighbourhood(
  database: Database,
): Promise<Map<string, WorkDay>> {
  // With max(), SQLite takes `id` from the row that holds the maximum.
  const latestIds = database
    .selectFrom('workDays')
    .select(['id as latestId', sql`max(date || id)`.as('sortKey')])
    .where('deletedAt', 'is', null)
    .groupBy('neighbourhoodKey');
  const rows = await database
    .selectFrom(latestIds.as('latestIds'))
    .innerJoin('workDays', 'id', 'latestId')
    .selectAll('workDays')
    .orderBy('sortKey', 'desc')
    .execute();
  return new Map(rows.map(row => [row.neighbourhoodKey, toWorkDay(row)]));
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
  {workDayId, sourceWorkDayId, neighbourhood}: WorkDayFormTarget,
  today: LocalDate,
): Promise<WorkDayFormData> {
  const {defaultCycle} = await getSettings(database);
  const sourceWorkDay = sourceWorkDayId ? await getWorkDay(database, sourceWorkDayId) : null;
  const {date, cycle} = sourceWorkDay ?? {date: today, cycle: defaultCycle};
  const history = {
    previousWorkDay: sourceWorkDay ?? (await findLatestWorkDay(database, today)),
    latestWorkDaysByNeighbourhood: await findLatestWorkDaysByNeighbourhood(database),
  };
  return {
    history,
    neighbourhoods: await listNeighbourhoodSuggestions(database, history),
    initialValues: workDayId
      ? toWorkDayFormValues(await getWorkDay(database, workDayId))
      : prefillWorkDay(history, date, cycle, neighbourhood),
  };
}
