import type {MergeableRecord, RecordSet} from '../records';
import type {MergeContext} from './MergeContext';
import {isDerivedId, isUneditedDerivedRecord} from './naturalKeys';
import {isLive} from './recordComparison';

/** Removes the live records that satisfy `isReplaceable` from `records`, and returns them. */
async function extractRecords<Item extends MergeableRecord>(
  {forEachItem}: MergeContext,
  records: Map<string, Item>,
  isReplaceable: (record: Item) => boolean,
): Promise<Item[]> {
  const extractedRecords: Item[] = [];
  await forEachItem(records.values(), record => {
    if (isLive(record) && isReplaceable(record)) {
      extractedRecords.push(record);
      records.delete(record.id);
    }
  });
  return extractedRecords;
}

/** Leaves out the ovitrap of an unedited derived reading, because the two are extracted together. */
async function collectReferencedIds({
  merged,
  forEachItem,
}: MergeContext): Promise<Set<string | null>> {
  const ids = new Set<string | null>();
  await forEachItem(merged.visits.values(), visit =>
    ids.add(visit.propertyId).add(visit.workDayId),
  );
  await forEachItem(merged.ovitraps.values(), ovitrap => ids.add(ovitrap.propertyId));
  await forEachItem(merged.ovitrapReadings.values(), reading => {
    if (!isLive(reading) || !isUneditedDerivedRecord(reading)) {
      ids.add(reading.ovitrapId);
    }
  });
  return ids;
}

/**
 * Removes from `context.merged`, and returns, the derived records that a record with the same
 * natural key may replace: each derived visit, each unedited derived parent to which no remaining
 * record refers, and the readings of the removed ovitraps.
 */
export async function extractReplaceableRecords(context: MergeContext): Promise<RecordSet> {
  const {local, merged} = context;
  const visits = await extractRecords(context, merged.visits, visit => isDerivedId(visit.id));
  const referencedIds = await collectReferencedIds(context);

  function extractParents<Item extends MergeableRecord>(
    parents: Map<string, Item>,
    localParents: ReadonlyMap<string, Item>,
  ): Promise<Item[]> {
    return extractRecords(context, parents, parent => {
      const {id} = parent;
      const canHaveUnloadedDependents = localParents.has(id) && !local.fullyLoadedIds.has(id);
      return (
        isUneditedDerivedRecord(parent) && !referencedIds.has(id) && !canHaveUnloadedDependents
      );
    });
  }

  const properties = await extractParents(merged.properties, local.records.properties);
  const workDays = await extractParents(merged.workDays, local.records.workDays);
  const ovitraps = await extractParents(merged.ovitraps, local.records.ovitraps);
  const ovitrapReadings = await extractRecords(
    context,
    merged.ovitrapReadings,
    reading => !merged.ovitraps.has(reading.ovitrapId),
  );
  return {properties, workDays, visits, ovitraps, ovitrapReadings};
}
