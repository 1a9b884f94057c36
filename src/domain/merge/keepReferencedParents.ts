import type {MergeContext} from './MergeContext';
import {isLive} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

function keepParent<Name extends TableName>(
  context: MergeContext,
  tableName: Name,
  recordId: string,
): void {
  const records: Map<string, TableRecord<Name>> = context.merged[tableName];
  const parent = records.get(recordId);
  if (parent && !isLive(parent)) {
    records.set(recordId, {...parent, deletedAt: null});
    context.notices.push({kind: 'KEPT_FOR_DEPENDENTS', tableName, recordId});
  }
}

/** Undoes the deletion of each property, work day and ovitrap that has a live dependent. */
export async function keepReferencedParents(context: MergeContext): Promise<void> {
  const {merged, forEachItem} = context;
  await forEachItem(merged.ovitrapReadings.values(), reading => {
    if (isLive(reading)) {
      keepParent(context, 'ovitraps', reading.ovitrapId);
    }
  });
  // This follows the readings, because an ovitrap that they keep also keeps its property.
  await forEachItem(merged.ovitraps.values(), ovitrap => {
    if (isLive(ovitrap) && ovitrap.propertyId !== null) {
      keepParent(context, 'properties', ovitrap.propertyId);
    }
  });
  await forEachItem(merged.visits.values(), visit => {
    if (isLive(visit)) {
      keepParent(context, 'properties', visit.propertyId);
      keepParent(context, 'workDays', visit.workDayId);
    }
  });
}
