import type {MergeContext} from './MergeContext';
import type {MergeNotice} from './MergePlan';
import {isLive} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

/** Undoes the deletion of each parent that has a live dependent, and returns a notice for each. */
export async function keepReferencedParents(context: MergeContext): Promise<MergeNotice[]> {
  const {merged, forEachItem} = context;
  const notices: MergeNotice[] = [];

  function keepParent<Name extends TableName>(tableName: Name, recordId: string): void {
    const records: Map<string, TableRecord<Name>> = merged[tableName];
    const parent = records.get(recordId);
    if (parent && !isLive(parent)) {
      records.set(recordId, {...parent, deletedAt: null});
      notices.push({kind: 'KEPT_FOR_DEPENDENTS', tableName, recordId});
    }
  }

  // Readings come before ovitraps, because a kept ovitrap also keeps its property.
  await forEachItem(merged.ovitrapReadings.values(), reading => {
    if (isLive(reading)) {
      keepParent('ovitraps', reading.ovitrapId);
    }
  });
  await forEachItem(merged.ovitraps.values(), ovitrap => {
    if (isLive(ovitrap) && ovitrap.propertyId !== null) {
      keepParent('properties', ovitrap.propertyId);
    }
  });
  await forEachItem(merged.visits.values(), visit => {
    if (isLive(visit)) {
      keepParent('properties', visit.propertyId);
      keepParent('workDays', visit.workDayId);
    }
  });
  return notices;
}
