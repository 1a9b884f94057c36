import type {TFunction} from 'i18next';
import {
  ACTIVITY_ABBREVIATIONS,
  ACTIVITY_FORM_CODES,
  type Activity,
  type LocalityType,
} from '../../domain/codes';
import type {EpidemiologicalWeek} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {joinDetails} from '../../shared/utils/text';
import {padToTwoDigits} from '../padToTwoDigits';

const LOCALITY_TYPE_CODES: Record<LocalityType, number> = {SEAT: 1, OTHER: 2};

function prefixCode(code: string | number | null, name: string): string {
  return code === null ? name : `${code} - ${name}`;
}

/** Formats a cycle or an epidemiological week, as in `02/2027`. */
export function formatPeriod(periodNumber: number, year: number): string {
  return `${padToTwoDigits(periodNumber)}/${year}`;
}

/** Puts the year first, so that the files of several weeks sort by date. */
export function formatWeekForFileName(
  {year, weekNumber}: EpidemiologicalWeek,
  t: TFunction,
): string {
  return `${year} ${t('terms.numberedWeek', {weekNumber: padToTwoDigits(weekNumber)})}`;
}

export function formatLocality(workDay: WorkDay): string {
  return prefixCode(workDay.localityCode, workDay.neighbourhood);
}

export function formatActivity(activity: Activity, t: TFunction): string {
  const name = `${ACTIVITY_ABBREVIATIONS[activity]} ${t(`terms.activities.${activity}`)}`;
  return prefixCode(ACTIVITY_FORM_CODES[activity], name);
}

export function formatAgent(agent: Pick<WorkDay, 'agentName' | 'agentCode'>): string {
  return joinDetails([agent.agentName, agent.agentCode]);
}

export function getLocalityTypeCode({localityType}: WorkDay): number | null {
  return localityType && LOCALITY_TYPE_CODES[localityType];
}

export function getCompletionCode({isLocalityCompleted}: WorkDay): string | null {
  if (isLocalityCompleted === null) {
    return null;
  }
  return isLocalityCompleted ? 'S' : 'N';
}
