import {createEmptyRecordSet, type MergeableRecord} from '../records';
import type {MergeContext} from './MergeContext';
import type {MergeCounts, MergePlan} from './MergePlan';
import {hasSameContent, isDeepEqual, isLive} from './recordComparison';
import {mapTables, TABLE_NAMES} from './recordMaps';

type MergeSummary = Pick<MergePlan, 'recordsToWrite' | 'idsToRemove' | 'counts' | 'notices'>;

/** Returns null for the tombstone of a record that this phone does not show. */
function classifyChange(
  previous: MergeableRecord | undefined,
  record: MergeableRecord,
): keyof MergeCounts | null {
  if (!previous || !isLive(previous)) {
    return isLive(record) ? 'newCount' : null;
  }
  if (!isLive(record)) {
    return 'deletedCount';
  }
  return hasSameContent(previous, record) ? 'unchangedCount' : 'updatedCount';
}

/** Derives the writes and the preview from one comparison of the merged and the local records. */
export async function summarizeMerge(context: MergeContext): Promise<MergeSummary> {
  const {local, merged, importedIds, conflictingIds, replacedRows, notices} = context;
  const recordsToWrite = createEmptyRecordSet();
  const counts = mapTables(() => ({
    newCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    deletedCount: 0,
  }));

  for (const tableName of TABLE_NAMES) {
    const changedRecords: MergeableRecord[] = recordsToWrite[tableName];
    await context.forEachItem<MergeableRecord>(merged[tableName].values(), record => {
      const recordId = record.id;
      const localRecord = local.records[tableName].get(recordId);
      if (!isDeepEqual(localRecord, record)) {
        changedRecords.push(record);
      }
      if (!importedIds.has(recordId)) {
        return;
      }
      const change = classifyChange(localRecord ?? replacedRows.get(recordId), record);
      if (change) {
        counts[tableName][change] += 1;
      }
      const isLocalVersion =
        localRecord?.updatedAt === record.updatedAt && localRecord.deletedAt === record.deletedAt;
      if (change === 'deletedCount') {
        notices.push({kind: 'DELETED', tableName, recordId});
      } else if (isLocalVersion && conflictingIds.has(recordId)) {
        notices.push({kind: 'KEPT_LOCAL', tableName, recordId});
      }
    });
  }

  const idsToRemove = mapTables(tableName =>
    [...local.records[tableName].keys()].filter(id => !merged[tableName].has(id)),
  );
  return {recordsToWrite, idsToRemove, counts, notices};
}
