import {normalizeText} from '../../shared/utils/text';
import type {WorkDay} from '../records';

export type WorkDayIdentity = Pick<
  WorkDay,
  'date' | 'activity' | 'cycle' | 'cycleYear' | 'neighbourhood' | 'agentName'
>;

/** Returns the natural key of a work day: its date, activity, cycle, neighbourhood and agent. */
export function getWorkDayKey(workDay: WorkDayIdentity): string {
  // normalizeText removes line breaks, so no value contains the separator.
  return [
    workDay.date,
    workDay.activity,
    `${workDay.cycle}/${workDay.cycleYear}`,
    normalizeText(workDay.neighbourhood),
    normalizeText(workDay.agentName),
  ].join('\n');
}
