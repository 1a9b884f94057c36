import type {SelectQueryBuilder} from 'kysely';
import {getNextUpdatedAt, toLocalDate, type LocalDate, type Timestamp} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {listDistinctBlocks} from '../../domain/work-days/completedBlocks';
import {combineHeaders} from '../../domain/work-days/combineHeaders';
import {getWorkDayKey, type WorkDayIdentity} from '../../domain/work-days/workDayKey';
import {workDaySchema, type WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import {UserFacingError} from '../../shared/utils/errors';
import {generateId} from '../../shared/utils/ids';
import {compareNaturally, normalizeText} from '../../shared/utils/text';
import {toWorkDay, upsertWorkDays} from '../records/workDayRecords';
import type {Database, Tables, WorkDayRow} from '../tables';
import {runInTransaction} from '../transactions';
import {getSettings, updateSettings} from './settingsRepository';

interface BlockCompletion {
  workDayId: string;
  block: string;
  isCompleted: boolean;
}

export function selectLiveWorkDays(
  database: Database,
): SelectQueryBuilder<Tables, 'workDays', WorkDayRow> {
  return database.selectFrom('workDays').selectAll().where('deletedAt', 'is', null);
}

export async function getWorkDay(database: Database, workDayId: string): Promise<WorkDay> {
  const row = await selectLiveWorkDays(database).where('id', '=', workDayId).executeTakeFirst();
  if (!row) {
    throw new UserFacingError(`No live work day has workDayId "${workDayId}"`, {
      key: 'workDays.errors.notFound',
    });
  }
  return toWorkDay(row);
}

/** Returns the work days of `agentName` on `date`, in creation order. */
export async function listAgentWorkDays(
  database: Database,
  {agentName, date}: Pick<WorkDay, 'agentName' | 'date'>,
): Promise<WorkDay[]> {
  const rows = await selectLiveWorkDays(database)
    .where('date', '=', date)
    .where('agentKey', '=', normalizeText(agentName))
    .orderBy('id')
    .execute();
  return rows.map(toWorkDay);
}

export async function findWorkDayByKey(
  database: Database,
  identity: WorkDayIdentity,
): Promise<WorkDay | null> {
  const workDays = await listAgentWorkDays(database, identity);
  return workDays.find(workDay => getWorkDayKey(workDay) === getWorkDayKey(identity)) ?? null;
}

/** Returns the last opened work day of the agent in Settings, on their latest date up to `today`. */
export async function findLatestWorkDay(
  database: Database,
  today: LocalDate,
): Promise<WorkDay | null> {
  const {agentName, lastOpenedWorkDayId} = await getSettings(database);
  const row = await selectLiveWorkDays(database)
    .where('agentKey', '=', normalizeText(agentName))
    .where('date', '<=', today)
    .orderBy('date', 'desc')
    .orderBy(builder => builder('id', 'is', lastOpenedWorkDayId), 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toWorkDay(row) : null;
}

/** Returns the work day that new visits go to: today's last opened one of the agent in Settings. */
export async function findCurrentWorkDay(
  database: Database,
  today: LocalDate,
): Promise<WorkDay | null> {
  const workDay = await findLatestWorkDay(database, today);
  return workDay?.date === today ? workDay : null;
}

/** Directs new visits to `workDay`, and makes its cycle the default for the next work day. */
export function setCurrentWorkDay(database: Database, workDay: WorkDay): Promise<void> {
  return updateSettings(database, {lastOpenedWorkDayId: workDay.id, defaultCycle: workDay.cycle});
}

/** Leaves `updatedAt` alone when no value differs, so that the write cannot win a later merge. */
export async function saveWorkDayChanges(
  database: Database,
  workDay: WorkDay,
  changes: Partial<WorkDay>,
  now: Timestamp,
): Promise<WorkDay> {
  if (JSON.stringify({...workDay, ...changes}) === JSON.stringify(workDay)) {
    return workDay;
  }
  const savedWorkDay = {
    ...workDay,
    ...changes,
    updatedAt: getNextUpdatedAt(now, workDay.updatedAt),
  };
  await upsertWorkDays(database, [savedWorkDay]);
  return savedWorkDay;
}

/**
 * Creates a work day for the agent in Settings, or opens the one with the same key. An existing
 * one keeps each header field that `values` leaves empty.
 */
export function openWorkDay(
  database: Database,
  values: WorkDayFormValues,
  now: Timestamp,
): Promise<WorkDay> {
  return runInTransaction(database, async transaction => {
    const {agentName, agentCode, municipality} = await getSettings(transaction);
    let workDay: WorkDay = {
      ...workDaySchema.parse(values),
      id: generateId(),
      agentName,
      agentCode,
      municipality,
      completedBlocks: [],
      updatedAt: now,
      deletedAt: null,
    };
    const existingWorkDay = await findWorkDayByKey(transaction, workDay);
    if (existingWorkDay) {
      const header = combineHeaders(workDay, existingWorkDay);
      workDay = await saveWorkDayChanges(transaction, existingWorkDay, header, now);
    } else {
      await upsertWorkDays(transaction, [workDay]);
    }
    if (workDay.date === toLocalDate(now)) {
      await setCurrentWorkDay(transaction, workDay);
    }
    return workDay;
  });
}

export function setBlockCompletion(
  database: Database,
  {workDayId, block, isCompleted}: BlockCompletion,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const workDay = await getWorkDay(transaction, workDayId);
    const completedBlocks = isCompleted
      ? listDistinctBlocks([...workDay.completedBlocks, block])
      : workDay.completedBlocks.filter(otherBlock => compareNaturally(otherBlock, block) !== 0);
    await saveWorkDayChanges(transaction, workDay, {completedBlocks}, now);
  });
}
