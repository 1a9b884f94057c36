import {formatStreetAddress} from '../../domain/addresses';
import type {Timestamp} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {findSampleCategoryViolations} from '../../domain/visits/visitRules';
import {combineHeaders} from '../../domain/work-days/combineHeaders';
import {getWorkDayKey} from '../../domain/work-days/workDayKey';
import {workDaySchema, type WorkDayFormValues} from '../../domain/work-days/workDaySchema';
import {UserFacingError} from '../../shared/utils/errors';
import {findWorkDayVisits} from '../records/visitRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {listDrafts} from './draftRepository';
import {getSettings} from './settingsRepository';
import {moveVisit} from './visitRepository';
import {
  findWorkDayByKey,
  getWorkDay,
  openWorkDay,
  saveWorkDayChanges,
  setCurrentWorkDay,
} from './workDayRepository';

export interface WorkDayEdit {
  workDayId: string;
  values: WorkDayFormValues;
}

/** The LIRAa bulletin counts samples by deposit category, so it would omit a sample with none. */
async function assertSampleCategories(database: Database, {id, activity}: WorkDay): Promise<void> {
  for (const visit of await findWorkDayVisits(database, [id])) {
    const violations = findSampleCategoryViolations(visit, activity);
    if (violations.some(({rule}) => rule === 'SAMPLE_CATEGORY_MISSING')) {
      throw new UserFacingError(`Visit "${visit.id}" has a sample with no depositCategory`, {
        key: 'workDays.errors.sampleCategoryMissing',
        values: {address: formatStreetAddress(visit.property)},
      });
    }
  }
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
    if (editedWorkDay.activity !== workDay.activity) {
      await assertSampleCategories(transaction, editedWorkDay);
    }
    await saveWorkDayChanges(transaction, workDay, editedWorkDay, now);
    const {lastOpenedWorkDayId} = await getSettings(transaction);
    if (workDayId === lastOpenedWorkDayId && editedWorkDay.cycle !== workDay.cycle) {
      await setCurrentWorkDay(transaction, editedWorkDay);
    }
    return {conflictingWorkDay: null};
  });
}

async function assertWorkDayEmpty(database: Database, workDayId: string): Promise<void> {
  const visits = await findWorkDayVisits(database, [workDayId]);
  if (visits.length > 0) {
    throw new UserFacingError(`workDayId "${workDayId}" has ${visits.length} live visits`, {
      key: 'workDays.errors.hasVisits',
    });
  }
  const hasDraft = (await listDrafts(database)).some(
    ({routeParams = {}}) => 'workDayId' in routeParams && routeParams.workDayId === workDayId,
  );
  if (hasDraft) {
    throw new UserFacingError(`A visit draft refers to workDayId "${workDayId}"`, {
      key: 'workDays.errors.hasDraft',
    });
  }
}

export function deleteWorkDay(
  database: Database,
  workDayId: string,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const workDay = await getWorkDay(transaction, workDayId);
    await assertWorkDayEmpty(transaction, workDayId);
    await saveWorkDayChanges(transaction, workDay, {deletedAt: now}, now);
  });
}

/**
 * Moves the visits and completed blocks of the edited work day to `targetWorkDayId`, then deletes
 * it. Nothing changes when one visit cannot move, as with a tube number that both days use.
 */
export function joinWorkDays(
  database: Database,
  {workDayId, values, targetWorkDayId}: WorkDayEdit & {targetWorkDayId: string},
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const source = {...(await getWorkDay(transaction, workDayId)), ...workDaySchema.parse(values)};
    const target = await getWorkDay(transaction, targetWorkDayId);
    for (const visit of await findWorkDayVisits(transaction, [workDayId])) {
      await moveVisit(transaction, {visitId: visit.id, workDayId: targetWorkDayId}, now);
    }
    await saveWorkDayChanges(transaction, target, combineHeaders(target, source), now);
    await deleteWorkDay(transaction, workDayId, now);
    if (workDayId === (await getSettings(transaction)).lastOpenedWorkDayId) {
      await setCurrentWorkDay(transaction, target);
    }
  });
}

/** Opens a work day and, when `movedVisitId` is given, moves that visit to it. */
export function openWorkDayWithVisit(
  database: Database,
  {values, movedVisitId}: {values: WorkDayFormValues; movedVisitId?: string},
  now: Timestamp,
): Promise<WorkDay> {
  return runInTransaction(database, async transaction => {
    const workDay = await openWorkDay(transaction, values, now);
    if (movedVisitId) {
      await moveVisit(transaction, {visitId: movedVisitId, workDayId: workDay.id}, now);
    }
    return workDay;
  });
}
