import {getNextUpdatedAt, type Timestamp} from '../../domain/dates';
import type {WorkDay} from '../../domain/records';
import {fullIdentificationSchema, type FullIdentificationFormValues} from '../../domain/settings';
import {correctIdentification} from '../../domain/work-days/correctIdentification';
import {normalizeText} from '../../shared/utils/text';
import {toWorkDay, upsertWorkDays} from '../records/workDayRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {getSettings, updateSettings} from './settingsRepository';
import {selectLiveWorkDays} from './workDayRepository';

interface IdentificationEdit {
  values: FullIdentificationFormValues;
  isAppliedToWorkDays: boolean;
}

/** Returns the agent's work days that `values` would change, with the changes applied. */
export async function planWorkDayCorrections(
  database: Database,
  values: FullIdentificationFormValues,
): Promise<WorkDay[]> {
  const identification = fullIdentificationSchema.parse(values);
  const settings = await getSettings(database);
  const rows = await selectLiveWorkDays(database)
    .where('agentKey', '=', normalizeText(settings.agentName))
    .execute();
  return rows.flatMap(row => correctIdentification(toWorkDay(row), settings, identification) ?? []);
}

export function saveIdentification(
  database: Database,
  {values, isAppliedToWorkDays}: IdentificationEdit,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    if (isAppliedToWorkDays) {
      const workDays = await planWorkDayCorrections(transaction, values);
      await upsertWorkDays(
        transaction,
        workDays.map(workDay => ({
          ...workDay,
          updatedAt: getNextUpdatedAt(now, workDay.updatedAt),
        })),
      );
    }
    await updateSettings(transaction, fullIdentificationSchema.parse(values));
  });
}
