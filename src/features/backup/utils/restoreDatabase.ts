import {applyMergePlan} from '../../../database/merge/applyMergePlan';
import {planMerge} from '../../../database/merge/planMerge';
import {replaceUnreadableDatabase, type StorageServices} from '../../../database/openDatabase';
import type {ImportSource} from '../../../domain/merge/ImportSource';
import {scaleProgress, type ProgressReporter} from '../../../shared/utils/progress';

const PLAN_FRACTION = 0.2;

/** Renames the unreadable database, then creates a new one from `backup` and closes it. */
export async function restoreDatabase(
  services: StorageServices,
  backup: ImportSource,
  reportProgress: ProgressReporter,
): Promise<void> {
  const database = await replaceUnreadableDatabase(services);
  try {
    const plan = await planMerge(
      database,
      [backup],
      scaleProgress(reportProgress, 0, PLAN_FRACTION),
    );
    await applyMergePlan(database, plan, scaleProgress(reportProgress, PLAN_FRACTION, 1));
  } finally {
    await database.destroy();
  }
}
