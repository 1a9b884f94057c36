import type {MergePlan} from '../../domain/merge/MergePlan';
import type {TableName} from '../../domain/merge/recordMaps';
import type {Bulletin, Ovitrap} from '../../domain/records';
import {splitIntoBatches} from '../../shared/utils/collections';
import {ignoreProgress, type ProgressReporter} from '../../shared/utils/progress';
import {selectValues} from '../expressions';
import {upsertRecordSet} from '../records/upsertRecordSet';
import {deleteVisitDetails} from '../records/visitRecords';
import {saveSettings} from '../repositories/settingsRepository';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';

const BULLETINS_PER_STATEMENT = 250;

async function deleteByIds(
  transaction: Database,
  tableName: TableName,
  ids: readonly string[],
): Promise<void> {
  await transaction.deleteFrom(tableName).where('id', 'in', selectValues(ids)).execute();
}

async function deleteVisits(transaction: Database, ids: readonly string[]): Promise<void> {
  await deleteVisitDetails(transaction, ids);
  await deleteByIds(transaction, 'visits', ids);
}

async function deleteWorkDays(transaction: Database, ids: readonly string[]): Promise<void> {
  await transaction.deleteFrom('bulletins').where('workDayId', 'in', selectValues(ids)).execute();
  await deleteByIds(transaction, 'workDays', ids);
}

/**
 * SQLite checks the unique code index row by row, which fails when two ovitraps swap codes.
 * A non-null `deletedAt` excludes `ovitraps` from that index until the upsert overwrites it.
 */
async function releaseOvitrapCodes(
  transaction: Database,
  ovitraps: readonly Ovitrap[],
): Promise<void> {
  await transaction
    .updateTable('ovitraps')
    .set({deletedAt: 0})
    .where('id', 'in', selectValues(ovitraps.map(({id}) => id)))
    .execute();
}

/** Keeps the later generation of each bulletin. */
async function mergeBulletins(transaction: Database, bulletins: Bulletin[]): Promise<void> {
  await transaction
    .insertInto('bulletins')
    .values(bulletins)
    .onConflict(conflict =>
      conflict
        .columns(['workDayId', 'kind'])
        .doUpdateSet(({ref}) => ({
          generatedAt: ref('excluded.generatedAt'),
          contentHash: ref('excluded.contentHash'),
        }))
        .whereRef('excluded.generatedAt', '>', 'bulletins.generatedAt'),
    )
    .execute();
}

/** Writes all of `plan` or none of it. No record may have changed since planMerge. */
export function applyMergePlan(
  database: Database,
  plan: MergePlan,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<void> {
  const {recordsToWrite, idsToRemove, settingsToRestore} = plan;
  return runInTransaction(database, async transaction => {
    await deleteVisits(transaction, idsToRemove.visits);
    await deleteByIds(transaction, 'ovitrapReadings', idsToRemove.ovitrapReadings);
    await deleteByIds(transaction, 'ovitraps', idsToRemove.ovitraps);
    await releaseOvitrapCodes(transaction, recordsToWrite.ovitraps);
    await upsertRecordSet(transaction, recordsToWrite, reportProgress);
    // These deletions follow the upsert, which points their visits at the replacing records.
    await deleteWorkDays(transaction, idsToRemove.workDays);
    await deleteByIds(transaction, 'properties', idsToRemove.properties);

    for (const bulletins of splitIntoBatches(plan.bulletins, BULLETINS_PER_STATEMENT)) {
      await mergeBulletins(transaction, bulletins);
      await reportProgress(1);
    }
    if (settingsToRestore) {
      await saveSettings(transaction, settingsToRestore);
    }
  });
}
