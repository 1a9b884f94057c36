import type {VisitWithProperty, WorkDay} from '../../domain/records';
import {computeVisitTotals, type VisitTotals} from '../../domain/totals/computeVisitTotals';
import {normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';
import type {PageRange} from '../PageRange';
import {findWorkDayVisits} from '../records/visitRecords';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';
import {getWorkDay, selectLiveWorkDays} from './workDayRepository';

export interface WorkDayDetail {
  workDay: WorkDay;
  /** In bulletin order. */
  visits: VisitWithProperty[];
  totals: VisitTotals;
}

export async function loadWorkDayDetail(
  database: Database,
  workDayId: string,
): Promise<WorkDayDetail> {
  const workDay = await getWorkDay(database, workDayId);
  const visits = await findWorkDayVisits(database, [workDayId]);
  return {workDay, visits, totals: computeVisitTotals(visits)};
}

/** Returns the other work days of the same agent, the nearest in date first. */
export async function listOtherWorkDays(
  database: Database,
  workDay: WorkDay,
  {offset, limit}: PageRange,
): Promise<WorkDay[]> {
  const rows = await selectLiveWorkDays(database)
    .where('agentKey', '=', normalizeText(workDay.agentName))
    .where('id', '!=', workDay.id)
    .orderBy(sql`abs(julianday(date) - julianday(${workDay.date}))`)
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toWorkDay);
}
