import type {MergeableRecord, RecordSet, Settings} from '../records';
import {createInitialSettings} from '../settings';
import {extractReplaceableRecords} from './extractReplaceableRecords';
import {findDuplicateAddresses} from './findDuplicateAddresses';
import type {ImportSource} from './ImportSource';
import {keepReferencedParents} from './keepReferencedParents';
import {mergeById} from './mergeById';
import {mergeByNaturalKey} from './mergeByNaturalKey';
import type {LocalSnapshot, MergeContext} from './MergeContext';
import type {MergePlan} from './MergePlan';
import {resolveOvitrapCodes} from './ovitrapCodes';
import {createRecordMaps, TABLE_NAMES, type RecordMaps} from './recordMaps';
import {summarizeMerge} from './summarizeMerge';
import {createYieldingLoop} from './yieldingLoop';

/** Returns the record ids of each of `collections`. */
async function collectIdSets(
  {forEachItem}: MergeContext,
  collections: ReadonlyArray<RecordMaps | RecordSet>,
): Promise<Array<Set<string>>> {
  const idSets: Array<Set<string>> = [];
  for (const collection of collections) {
    const ids = new Set<string>();
    for (const tableName of TABLE_NAMES) {
      await forEachItem<MergeableRecord>(collection[tableName].values(), ({id}) => ids.add(id));
    }
    idSets.push(ids);
  }
  return idSets;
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

/**
 * Decides the whole import of `sources`, and modifies neither `local` nor `sources`.
 *
 * A file holds exported records, which match by id, and derived records, which come from
 * spreadsheet rows without ids and match by natural key (see ImportSource). The numbered stages
 * apply both to `merged`, a copy of the local records.
 */
export async function buildMergePlan(
  local: LocalSnapshot,
  sources: readonly ImportSource[],
  yieldToUi: () => Promise<void>,
): Promise<MergePlan> {
  const merged = createRecordMaps(local.records);
  const context: MergeContext = {local, merged, forEachItem: createYieldingLoop(yieldToUi)};
  const exportedSets = sources.map(source => source.exportedRecords);
  const derivedSets = sources.map(source => source.derivedRecords);
  const recordIdsByDevice = await collectIdSets(context, [local.records, ...exportedSets]);
  const hasMultipleDevices = recordIdsByDevice.filter(ids => ids.size > 0).length > 1;

  // 1. Keep the later version of each exported record.
  const conflictingIds = await mergeById(context, exportedSets);

  // 2. Match the derived records of earlier imports again, because stage 1 may have added the
  //    same property or visit under the id that it has on the agent's device.
  const replaceableSets = hasMultipleDevices ? [await extractReplaceableRecords(context)] : [];
  const storedMatches = await mergeByNaturalKey(context, replaceableSets, recordIdsByDevice);
  const addressNotices = hasMultipleDevices ? await findDuplicateAddresses(context) : [];

  // 3. Add each derived record of the files, or fill in the record that it matches.
  const fileMatches = await mergeByNaturalKey(context, derivedSets, recordIdsByDevice);

  // 4. Restore the constraints: a live record has live parents, and ovitrap codes are unique.
  const parentNotices = await keepReferencedParents(context);
  const codeNotices = resolveOvitrapCodes(context, sources);

  // 5. Compare `merged` with `local`, which gives the writes and the counts of the preview.
  const summary = await summarizeMerge(context, {
    exportedIdSets: recordIdsByDevice.slice(1),
    conflictingIds,
    storedMatches,
    fileMatches,
  });
  return {
    ...summary,
    notices: summary.notices.concat(addressNotices, parentNotices, codeNotices),
    bulletins: sources
      .flatMap(({bulletins = []}) => bulletins)
      .filter(({workDayId}) => merged.workDays.has(workDayId)),
    settingsToRestore: local.settings ? null : findBackupSettings(sources),
    mergedRecords: merged,
  };
}
