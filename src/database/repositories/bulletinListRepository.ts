import type {SelectQueryBuilder} from 'kysely';
import type {BulletinState} from '../../domain/bulletins/bulletinState';
import {getEpidemiologicalWeek, type EpidemiologicalWeek} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {groupBy} from '../../shared/utils/collections';
import {normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {sql} from '../kysely';
import type {PageRange} from '../PageRange';
import {toWorkDay} from '../records/workDayRecords';
import type {Database, Tables} from '../tables';
import {findBulletinStates, listOutdatedBulletins} from './bulletinRepository';

export interface BulletinFilter {
  /** Null for every agent. */
  agentName: string | null;
  isOutdatedOnly: boolean;
}

interface AgentWorkload {
  agentName: string;
  visitCount: number;
}

export interface BulletinWeek extends EpidemiologicalWeek {
  /** The filter's agents that have visits, over the whole week and not only the loaded pages. */
  workloads: AgentWorkload[];
}

export interface BulletinDay {
  workDay: WorkDay;
  week: BulletinWeek;
  visitCount: number;
  states: BulletinState[];
}

const VISIT_COUNT = sql<number>`(
  select count(*) from visits where workDayId = workDays.id and visits.deletedAt is null
)`;

function selectWorkDays(
  database: Database,
  agentName: string | null,
  week?: EpidemiologicalWeek,
): SelectQueryBuilder<Tables, 'workDays', object> {
  let query = database.selectFrom('workDays').where('deletedAt', 'is', null);
  if (agentName !== null) {
    query = query.where('agentKey', '=', normalizeText(agentName));
  }
  return week ? query.where('date', '>=', week.startDate).where('date', '<=', week.endDate) : query;
}

export async function listWeekWorkDayIds(
  database: Database,
  week: EpidemiologicalWeek,
  agentName: string | null,
): Promise<string[]> {
  const rows = await selectWorkDays(database, agentName, week).select('id').execute();
  return rows.map(row => row.id);
}

async function loadBulletinWeek(
  database: Database,
  week: EpidemiologicalWeek,
  agentName: string | null,
): Promise<BulletinWeek> {
  const workloads = await selectWorkDays(database, agentName, week)
    .select(['agentName', sql<number>`sum(${VISIT_COUNT})`.as('visitCount')])
    .groupBy('agentKey')
    .orderBy('agentKey')
    .execute();
  return {...week, workloads: workloads.filter(workload => workload.visitCount > 0)};
}

/** Lists work days, newest first. Within a date, those of `ownAgentName` come first. */
export async function listBulletinDays(
  database: Database,
  {agentName, isOutdatedOnly}: BulletinFilter,
  ownAgentName: string,
  {offset, limit}: PageRange,
): Promise<BulletinDay[]> {
  let query = selectWorkDays(database, agentName).selectAll().select(VISIT_COUNT.as('visitCount'));
  if (isOutdatedOnly) {
    const outdatedStates = await listOutdatedBulletins(database, agentName);
    query = query.where('id', 'in', selectValues(outdatedStates.map(state => state.workDayId)));
  }
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy(sql`agentKey = ${normalizeText(ownAgentName)}`, 'desc')
    .orderBy('agentKey')
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  const workDayIds = rows.map(row => row.id);
  const states = await findBulletinStates(database, workDayIds);
  const statesByWorkDayId = groupBy(states, state => state.workDayId);

  const days: BulletinDay[] = [];
  let week: BulletinWeek | undefined;
  for (const {visitCount, ...row} of rows) {
    if (!week || row.date < week.startDate) {
      week = await loadBulletinWeek(database, getEpidemiologicalWeek(row.date), agentName);
    }
    const dayStates = statesByWorkDayId.get(row.id) ?? [];
    days.push({workDay: toWorkDay(row), week, visitCount, states: dayStates});
  }
  return days;
}
