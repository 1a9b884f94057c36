import type {RecordSet} from '../../domain/records';
import {splitIntoBatches, sumBy} from '../../shared/utils/collections';
import {ignoreProgress, type ProgressReporter} from '../../shared/utils/progress';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {upsertOvitrapReadings, upsertOvitraps} from './ovitrapRecords';
import {upsertProperties} from './propertyRecords';
import {upsertVisits} from './visitRecords';
import {upsertWorkDays} from './workDayRecords';

const RECORDS_PER_BATCH = 500;

/** Writes `recordSet` unchanged, parents first, in one transaction. */
export function upsertRecordSet(
  database: Database,
  recordSet: Partial<RecordSet>,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<void> {
  const recordCount = sumBy(Object.values(recordSet), records => records.length);
  let writtenCount = 0;

  return runInTransaction(database, async transaction => {
    async function upsertInBatches<Item>(
      upsertBatch: (transaction: Database, batch: Item[]) => Promise<void>,
      records: readonly Item[] = [],
    ): Promise<void> {
      for (const batch of splitIntoBatches(records, RECORDS_PER_BATCH)) {
        await upsertBatch(transaction, batch);
        writtenCount += batch.length;
        await reportProgress(writtenCount / recordCount);
      }
    }

    await upsertInBatches(upsertProperties, recordSet.properties);
    await upsertInBatches(upsertWorkDays, recordSet.workDays);
    await upsertInBatches(upsertVisits, recordSet.visits);
    await upsertInBatches(upsertOvitraps, recordSet.ovitraps);
    await upsertInBatches(upsertOvitrapReadings, recordSet.ovitrapReadings);
  });
}
