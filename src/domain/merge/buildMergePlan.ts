import {splitIntoBatches} from '../../shared/utils/collections';
import type {MergeableRecord, Settings} from '../records';
import {createInitialSettings} from '../settings';
import {extractStoredRows} from './extractStoredRows';
import type {ImportSource} from './ImportSource';
import {keepReferencedParents} from './keepReferencedParents';
import {mergeById} from './mergeById';
import {mergeByNaturalKey} from './mergeByNaturalKey';
import type {LocalSnapshot, MergeContext} from './MergeContext';
import type {MergePlan} from './MergePlan';
import {resolveOvitrapCodes} from './ovitrapCodes';
import {createRecordMaps, TABLE_NAMES, type TableName} from './recordMaps';
import {reportDuplicateAddresses} from './reportDuplicateAddresses';
import {summarizeMerge} from './summarizeMerge';

const ITEMS_PER_BATCH = 250;

type RecordCollections = Record<TableName, {values(): Iterable<MergeableRecord>}>;

function createMergeContext(local: LocalSnapshot, yieldToUi: () => Promise<void>): MergeContext {
  return {
    local,
    merged: createRecordMaps(local.records),
    importedIds: new Set(),
    conflictingIds: new Set(),
    replacedRows: new Map(),
    originIdSets: [],
    notices: [],
    async forEachItem(items, processItem) {
      for (const batch of splitIntoBatches(Array.from(items), ITEMS_PER_BATCH)) {
        batch.forEach(processItem);
        await yieldToUi();
      }
    },
  };
}

async function collectIds(
  context: MergeContext,
  collections: RecordCollections,
  ids: Set<string>,
): Promise<Set<string>> {
  for (const tableName of TABLE_NAMES) {
    await context.forEachItem(collections[tableName].values(), ({id}) => ids.add(id));
  }
  return ids;
}

/** Looks for one thing that the database and the files with ids hold under different ids. */
async function reconcileOrigins(
  context: MergeContext,
  sources: readonly ImportSource[],
): Promise<void> {
  for (const origin of [context.local.records, ...sources.map(source => source.recordsWithIds)]) {
    const ids = await collectIds(context, origin, new Set());
    if (ids.size > 0) {
      context.originIdSets.push(ids);
    }
  }
  if (context.originIdSets.length > 1) {
    await mergeByNaturalKey(context, await extractStoredRows(context));
    await reportDuplicateAddresses(context);
  }
}

/** Returns the settings of the newest backup among `sources`, with no PIN. */
function findBackupSettings(sources: readonly ImportSource[]): Settings | null {
  const [newestBackup] = sources
    .filter(({settings}) => settings)
    .sort((left, right) => (right.datedAt ?? 0) - (left.datedAt ?? 0));
  if (!newestBackup?.settings) {
    return null;
  }
  const {settings, datedAt} = newestBackup;
  return {
    ...createInitialSettings(settings, settings.language),
    ...settings,
    lastBackupAt: datedAt,
  };
}

/** Decides the whole import of `sources`. It modifies neither `local` nor `sources`. */
export async function buildMergePlan(
  local: LocalSnapshot,
  sources: readonly ImportSource[],
  yieldToUi: () => Promise<void>,
): Promise<MergePlan> {
  const context = createMergeContext(local, yieldToUi);
  for (const {recordsWithIds} of sources) {
    await mergeById(context, recordsWithIds);
  }
  await reconcileOrigins(context, sources);
  for (const {recordsWithoutIds} of sources) {
    await collectIds(context, recordsWithoutIds, context.importedIds);
    await mergeByNaturalKey(context, recordsWithoutIds);
  }
  await keepReferencedParents(context);
  resolveOvitrapCodes(context, sources);

  return {
    ...(await summarizeMerge(context)),
    bulletins: sources
      .flatMap(({bulletins = []}) => bulletins)
      .filter(({workDayId}) => context.merged.workDays.has(workDayId)),
    settingsToRestore: local.settings ? null : findBackupSettings(sources),
    mergedRecords: context.merged,
  };
}
