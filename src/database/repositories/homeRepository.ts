import type {LocalDate} from '../../domain/dates';
import type {BlockProgress} from '../../domain/properties/coverage';
import type {WorkDay} from '../../domain/records';
import {computeVisitTotals, type VisitTotals} from '../../domain/totals/computeVisitTotals';
import {findWorkDayVisits} from '../records/visitRecords';
import type {Database} from '../tables';
import {countOutdatedBulletins} from './bulletinRepository';
import {countPropertiesToRecover, findCurrentBlockProgress} from './coverageRepository';
import {loadIndicators} from './indicatorRepository';
import {countUnreadOvitraps} from './ovitrapListRepository';
import {countSamplesAwaitingResult} from './sampleRepository';
import {getSettings} from './settingsRepository';
import {findCurrentWorkDay, findLatestWorkDay, listAgentWorkDays} from './workDayRepository';

interface WorkDaySummary extends WorkDay {
  visitCount: number;
}

export interface HomeSummary {
  /** The work day that new visits go to. */
  currentWorkDay: WorkDaySummary | null;
  otherWorkDays: WorkDaySummary[];
  blockProgress: BlockProgress | null;
  /** Over all of today's work days. */
  totals: VisitTotals;
  recoveryPropertyCount: number;
  awaitingSampleCount: number;
  unreadOvitrapCount: number;
}

export interface HomeReportFigures {
  outdatedBulletinCount: number;
  /** Over the agent's visits in the cycle of their latest work day. */
  cycleInfestationIndex: number | null;
}

/** Reads the first content of Home, for the agent in Settings. */
export async function loadHome(database: Database, today: LocalDate): Promise<HomeSummary> {
  const {agentName} = await getSettings(database);
  const currentWorkDay = await findCurrentWorkDay(database, today);
  const workDays = await listAgentWorkDays(database, {agentName, date: today});
  const workDayIds = workDays.map(workDay => workDay.id);
  const visits = await findWorkDayVisits(database, workDayIds);
  const summaries = workDays.map(workDay => ({
    ...workDay,
    visitCount: visits.filter(visit => visit.workDayId === workDay.id).length,
  }));
  return {
    currentWorkDay: summaries.find(summary => summary.id === currentWorkDay?.id) ?? null,
    otherWorkDays: summaries.filter(summary => summary.id !== currentWorkDay?.id),
    blockProgress: currentWorkDay && (await findCurrentBlockProgress(database, currentWorkDay)),
    totals: computeVisitTotals(visits),
    recoveryPropertyCount: await countPropertiesToRecover(database, today),
    awaitingSampleCount: await countSamplesAwaitingResult(database),
    unreadOvitrapCount: await countUnreadOvitraps(database, today),
  };
}

/** Reads the figures that Home shows later, because they cover a cycle or hash many bulletins. */
export async function loadHomeReportFigures(
  database: Database,
  today: LocalDate,
): Promise<HomeReportFigures> {
  const {agentName} = await getSettings(database);
  const latestWorkDay = await findLatestWorkDay(database, today);
  const indicators =
    latestWorkDay && (await loadIndicators(database, {agentName, cycle: latestWorkDay}));
  return {
    cycleInfestationIndex: indicators?.buildingInfestationIndex ?? null,
    outdatedBulletinCount: await countOutdatedBulletins(database, agentName),
  };
}
