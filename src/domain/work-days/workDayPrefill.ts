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

type LocalityValues = Pick<WorkDayFormValues, (typeof LOCALITY_FIELD_NAMES)[number]>;

export interface WorkDayHistory {
  /** The agent's latest work day up to today. */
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

export function prefillLocality(history: WorkDayHistory, neighbourhood: string): LocalityValues {
  return getLocalityValues(history.latestWorkDaysByNeighbourhood.get(normalizeText(neighbourhood)));
}

/**
 * Returns the year of `date`, unless the agent already worked `cycle` in that year under another
 * cycle year, as when cycle 6 ends in January.
 */
export function prefillCycleYear(
  {previousWorkDay}: WorkDayHistory,
  {date, cycle}: Pick<WorkDayFormValues, 'date' | 'cycle'>,
): string {
  const year = date.slice(0, 4);
  const isSameCycle =
    previousWorkDay?.cycle === Number(cycle) && previousWorkDay.date.startsWith(year);
  return isSameCycle ? String(previousWorkDay.cycleYear) : year;
}

export function prefillWorkDay(
  history: WorkDayHistory,
  today: LocalDate,
  defaultCycle: number,
  neighbourhood = history.previousWorkDay?.neighbourhood ?? '',
): WorkDayFormValues {
  const cycle = String(defaultCycle);
  return {
    ...prefillLocality(history, neighbourhood),
    date: today,
    activity: history.previousWorkDay?.activity ?? DEFAULT_ACTIVITY,
    cycle,
    cycleYear: prefillCycleYear(history, {date: today, cycle}),
    neighbourhood,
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
