import type {Timestamp} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {getWorkDayKey} from '../../domain/work-days/workDayKey';
import {workDaySchema, type WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {getSettings} from './settingsRepository';
import {
  findWorkDayByKey,
  getWorkDay,
  saveWorkDayChanges,
  setCurrentWorkDay,
} from './workDayRepository';

export interface WorkDayEdit {
  workDayId: string;
  values: WorkDayFormValues;
}

/** Saves nothing, and returns the other work day, when `values` take another work day's key. */
export function updateWorkDay(
  database: Database,
  {workDayId, values}: WorkDayEdit,
  now: Timestamp,
): Promise<{conflictingWorkDay: WorkDay | null}> {
  return runInTransaction(database, async transaction => {
    const workDay = await getWorkDay(transaction, workDayId);
    const editedWorkDay = {...workDay, ...workDaySchema.parse(values)};
    const hasNewKey = getWorkDayKey(editedWorkDay) !== getWorkDayKey(workDay);
    const conflictingWorkDay = hasNewKey
      ? await findWorkDayByKey(transaction, editedWorkDay)
      : null;
    if (conflictingWorkDay) {
      return {conflictingWorkDay};
    }
    await saveWorkDayChanges(transaction, workDay, editedWorkDay, now);
    const {lastOpenedWorkDayId} = await getSettings(transaction);
    if (workDayId === lastOpenedWorkDayId && editedWorkDay.cycle !== workDay.cycle) {
      await setCurrentWorkDay(transaction, editedWorkDay);
    }
    return {conflictingWorkDay: null};
  });
}
