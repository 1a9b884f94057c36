import type {RecordSet} from '../records';
import type {MergeContext} from './MergeContext';
import {isDerivedId, isUneditedRow} from './naturalKeys';
import {isLive} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

async function extractRecords<Name extends TableName>(
  context: MergeContext,
  tableName: Name,
  isExtracted: (record: TableRecord<Name>) => boolean,
): Promise<Array<TableRecord<Name>>> {
  const records: Map<string, TableRecord<Name>> = context.merged[tableName];
  const extractedRecords: Array<TableRecord<Name>> = [];
  await context.forEachItem(records.values(), record => {
    if (isLive(record) && isExtracted(record)) {
      extractedRecords.push(record);
      records.delete(record.id);
    }
  });
  return extractedRecords;
}

/**
 * Takes the records that an earlier import made from rows without ids out of `context.merged`, so
 * that they can be matched again: the phone that recorded the same work may have sent it by now.
 * A parent stays when any record that stays refers to it, so no phone's record is ever re-linked.
 */
export async function extractStoredRows(context: MergeContext): Promise<RecordSet> {
  const {merged, local, forEachItem} = context;
  const referencedIds = new Set<string | null>();

  function extractParents<Name extends TableName>(
    tableName: Name,
  ): Promise<Array<TableRecord<Name>>> {
    return extractRecords(context, tableName, parent => {
      const areDependentsKnown =
        local.fullyLoadedIds.has(parent.id) || !local.records[tableName].has(parent.id);
      return isUneditedRow(parent) && areDependentsKnown && !referencedIds.has(parent.id);
    });
  }

  const visits = await extractRecords(context, 'visits', visit => isDerivedId(visit.id));
  await forEachItem(merged.visits.values(), ({propertyId, workDayId}) =>
    referencedIds.add(propertyId).add(workDayId),
  );
  await forEachItem(merged.ovitraps.values(), ({propertyId}) => referencedIds.add(propertyId));
  await forEachItem(merged.ovitrapReadings.values(), reading => {
    if (!isLive(reading) || !isUneditedRow(reading)) {
      referencedIds.add(reading.ovitrapId);
    }
  });

  const properties = await extractParents('properties');
  const workDays = await extractParents('workDays');
  const ovitraps = await extractParents('ovitraps');
  const ovitrapReadings = await extractRecords(
    context,
    'ovitrapReadings',
    ({ovitrapId}) => !merged.ovitraps.has(ovitrapId),
  );
  return {properties, workDays, visits, ovitraps, ovitrapReadings};
}
