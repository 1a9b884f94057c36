import {getAddressKey, isUnnumbered} from '../addresses';
import type {MergeContext} from './MergeContext';
import type {MergeNotice} from './MergePlan';
import {isLive} from './recordComparison';

/** Returns a notice for each new property whose address another property has. */
export async function findDuplicateAddresses(context: MergeContext): Promise<MergeNotice[]> {
  const notices: MergeNotice[] = [];
  const usedAddressKeys = new Set<string>();
  // A Map iterates in insertion order, so the local properties come first.
  await context.forEachItem(context.merged.properties.values(), property => {
    if (!isLive(property) || isUnnumbered(property.number)) {
      return;
    }
    const addressKey = getAddressKey(property);
    if (usedAddressKeys.has(addressKey) && !context.local.records.properties.has(property.id)) {
      notices.push({kind: 'DUPLICATE_ADDRESS', tableName: 'properties', recordId: property.id});
    }
    usedAddressKeys.add(addressKey);
  });
  return notices;
}
