import {createEmptyRecordSet, type MergeableRecord} from '../records';
import type {KeyMatch} from './mergeByNaturalKey';
import type {MergeContext} from './MergeContext';
import type {MergeCounts, MergeNotice, MergePlan} from './MergePlan';
import {hasSameContent, isDeepEqual, isLive} from './recordComparison';
import {mapTables, TABLE_NAMES} from './recordMaps';

/** What the stages of buildMergePlan return. */
interface StageResults {
  /** The ids of the exported records of each file. */
  exportedIdSets: ReadonlyArray<ReadonlySet<string>>;
  /** The ids for which a file holds a different version that was not kept. */
  conflictingIds: ReadonlySet<string>;
  /** The outcomes for the derived records of earlier imports. */
  storedMatches: readonly KeyMatch[];
  /** The outcomes for the derived records of the files. */
  fileMatches: readonly KeyMatch[];
}

type MergeWrites = Pick<MergePlan, 'recordsToWrite' | 'idsToRemove'>;
type MergeReport = Pick<MergePlan, 'counts' | 'notices'>;

async function listWrites({local, merged, forEachItem}: MergeContext): Promise<MergeWrites> {
  const recordsToWrite = createEmptyRecordSet();
  const idsToRemove = mapTables((): string[] => []);
  for (const tableName of TABLE_NAMES) {
    const changedRecords: MergeableRecord[] = recordsToWrite[tableName];
    await forEachItem<MergeableRecord>(merged[tableName].values(), record => {
      if (!isDeepEqual(local.records[tableName].get(record.id), record)) {
        changedRecords.push(record);
      }
    });
    await forEachItem(local.records[tableName].keys(), id => {
      if (!merged[tableName].has(id)) {
        idsToRemove[tableName].push(id);
      }
    });
  }
  return {recordsToWrite, idsToRemove};
}

/** Returns null for the tombstone of a record that this device does not show. */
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

/** Counts the records that the files hold or match. `merged` also has other, related records. */
async function reportChanges(
  {local, merged, forEachItem}: MergeContext,
  {exportedIdSets, conflictingIds, storedMatches, fileMatches}: StageResults,
): Promise<MergeReport> {
  const counts = mapTables(() => ({
    newCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    deletedCount: 0,
  }));
  const notices: MergeNotice[] = [];
  const isExported = (id: string): boolean => exportedIdSets.some(ids => ids.has(id));
  const storedMatchesById = new Map<string, KeyMatch>();
  const fileMatchesById = new Map<string, KeyMatch>();
  await forEachItem(storedMatches, match => storedMatchesById.set(match.recordId, match));
  await forEachItem(fileMatches, match => fileMatchesById.set(match.recordId, match));

  for (const tableName of TABLE_NAMES) {
    const localRecords = local.records[tableName];
    await forEachItem<MergeableRecord>(merged[tableName].values(), record => {
      const recordId = record.id;
      const storedMatch = storedMatchesById.get(recordId);
      const fileMatch = fileMatchesById.get(recordId);
      const replacedId = storedMatch?.derivedId ?? recordId;
      if (!fileMatch && !isExported(recordId) && !isExported(replacedId)) {
        return;
      }
      const localRecord = localRecords.get(recordId);
      const change = classifyChange(localRecord ?? localRecords.get(replacedId), record);
      if (change) {
        counts[tableName][change] += 1;
      }
      const isLocalVersion =
        localRecord?.updatedAt === record.updatedAt && localRecord.deletedAt === record.deletedAt;
      const hasOtherVersionInFile =
        conflictingIds.has(recordId) || (fileMatch ?? storedMatch)?.outcome === 'MATCHED_TOMBSTONE';
      if (change === 'deletedCount') {
        notices.push({kind: 'DELETED', tableName, recordId});
      } else if (isLocalVersion && hasOtherVersionInFile) {
        notices.push({kind: 'KEPT_LOCAL', tableName, recordId});
      }
    });
  }
  return {counts, notices};
}

async function reportDifferences(
  {forEachItem}: MergeContext,
  {storedMatches, fileMatches}: StageResults,
): Promise<MergeNotice[]> {
  const notices: MergeNotice[] = [];
  await forEachItem(storedMatches.concat(fileMatches), ({tableName, recordId, differences}) => {
    if (differences?.length) {
      notices.push({kind: 'DIFFERENT_VALUES', tableName, recordId, differences});
    }
  });
  return notices;
}

/** Derives both the writes and the preview from `context.merged`, so that they cannot differ. */
export async function summarizeMerge(
  context: MergeContext,
  stageResults: StageResults,
): Promise<MergeWrites & MergeReport> {
  const {counts, notices} = await reportChanges(context, stageResults);
  return {
    ...(await listWrites(context)),
    counts,
    notices: notices.concat(await reportDifferences(context, stageResults)),
  };
}
