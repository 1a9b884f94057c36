import {groupBy} from '../../shared/utils/collections';
import {compareText, normalizeText} from '../../shared/utils/text';
import type {LocalDate} from '../dates';
import type {WorkDay} from '../records';
import {computeLabTotals, type LabTotals} from '../totals/computeLabTotals';
import {computeVisitTotals, type VisitTotals} from '../totals/computeVisitTotals';
import {combineHeaders} from '../work-days/combineHeaders';
import type {BulletinContent} from './bulletinContent';

export interface WeeklySummary {
  /** The last work day, with every completed block and the earlier days' values where it has none. */
  header: WorkDay;
  /** The distinct dates that were worked, in order. */
  dates: LocalDate[];
  agentNames: string[];
  totals: VisitTotals;
  labTotals: LabTotals;
}

function getSummaryKey({neighbourhood, activity, cycleYear, cycle}: WorkDay): string {
  return [normalizeText(neighbourhood), activity, cycleYear, cycle].join('\n');
}

/** `contents` is in date order. */
function summarizeWorkDays(contents: readonly BulletinContent[]): WeeklySummary {
  const workDays = contents.map(content => content.workDay);
  const visits = contents.flatMap(content => content.visits);
  const workDaysByAgent = groupBy(workDays, workDay => normalizeText(workDay.agentName));
  return {
    header: workDays.reduce((earlier, later) => ({...later, ...combineHeaders(later, earlier)})),
    dates: [...new Set(workDays.map(workDay => workDay.date))],
    agentNames: [...workDaysByAgent.values()].map(([workDay]) => workDay.agentName),
    totals: computeVisitTotals(visits),
    labTotals: computeLabTotals(visits),
  };
}

/** A work day that was opened and left empty was not worked, so it adds no day and no agent. */
function hasRecordedWork({workDay, visits}: BulletinContent): boolean {
  return visits.length > 0 || workDay.completedBlocks.length > 0;
}

/** Returns one summary per neighbourhood, activity and cycle of one week's work days. */
export function listWeeklySummaries(contents: readonly BulletinContent[]): WeeklySummary[] {
  const workedContents = contents
    .filter(hasRecordedWork)
    .sort((left, right) => compareText(left.workDay.date, right.workDay.date));
  return [...groupBy(workedContents, content => getSummaryKey(content.workDay))]
    .sort(([leftKey], [rightKey]) => compareText(leftKey, rightKey))
    .map(([_key, group]) => summarizeWorkDays(group));
}
