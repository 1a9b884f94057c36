import {normalizeText} from '../../shared/utils/text';
import type {Activity} from '../codes';
import type {LocalDate} from '../dates';
import type {WorkDay} from '../records';
import type {WorkDayFormValues} from './workDaySchema';

const DEFAULT_ACTIVITY: Activity = 'LI_T';

/** The header fields that describe a neighbourhood, and so carry over between its work days. */
export const LOCALITY_FIELD_NAMES = [
  'localityCode',
  'localityCategory',
  'zone',
  'stratum',
  'localityType',
] as const;

export const DEPENDENT_FIELD_NAMES = ['cycleYear', ...LOCALITY_FIELD_NAMES] as const;

type LocalityValues = Pick<WorkDayFormValues, (typeof LOCALITY_FIELD_NAMES)[number]>;
type SourceValues = Pick<WorkDayFormValues, 'date' | 'cycle' | 'neighbourhood'>;

export interface WorkDayHistory {
  /** Supplies the activity, neighbourhood and cycle year. Usually the agent's latest work day. */
  previousWorkDay: WorkDay | null;
  /** The latest work day of any agent, by normalised neighbourhood. */
  latestWorkDaysByNeighbourhood: ReadonlyMap<string, WorkDay>;
}

function getLocalityValues(workDay: WorkDay | undefined): LocalityValues {
  return {
    localityCode: workDay?.localityCode ?? '',
    localityCategory: workDay?.localityCategory ?? '',
    zone: workDay?.zone ?? '',
    stratum: workDay?.stratum ?? '',
    localityType: workDay?.localityType ?? null,
  };
}

/**
 * Returns the year of `date`, unless the agent already worked `cycle` in that year under another
 * cycle year, as when cycle 6 ends in January.
 */
function getDefaultCycleYear(
  previousWorkDay: WorkDay | null,
  date: LocalDate,
  cycle: number,
): number {
  const year = date.slice(0, 4);
  const isSameCycle = previousWorkDay?.cycle === cycle && previousWorkDay.date.startsWith(year);
  return isSameCycle ? previousWorkDay.cycleYear : Number(year);
}

export function prefillDependentFields(
  {previousWorkDay, latestWorkDaysByNeighbourhood}: WorkDayHistory,
  {date, cycle, neighbourhood}: SourceValues,
): LocalityValues & {cycleYear: string} {
  return {
    ...getLocalityValues(latestWorkDaysByNeighbourhood.get(normalizeText(neighbourhood))),
    cycleYear: String(getDefaultCycleYear(previousWorkDay, date, Number(cycle))),
  };
}

export function prefillWorkDay(
  history: WorkDayHistory,
  date: LocalDate,
  cycle: number,
  neighbourhood = history.previousWorkDay?.neighbourhood ?? '',
): WorkDayFormValues {
  const sourceValues = {date, cycle: String(cycle), neighbourhood};
  return {
    ...sourceValues,
    ...prefillDependentFields(history, sourceValues),
    activity: history.previousWorkDay?.activity ?? DEFAULT_ACTIVITY,
    isLocalityCompleted: null,
  };
}

export function toWorkDayFormValues(workDay: WorkDay): WorkDayFormValues {
  return {
    ...getLocalityValues(workDay),
    date: workDay.date,
    activity: workDay.activity,
    cycle: String(workDay.cycle),
    cycleYear: String(workDay.cycleYear),
    neighbourhood: workDay.neighbourhood,
    isLocalityCompleted: workDay.isLocalityCompleted,
  };
}
