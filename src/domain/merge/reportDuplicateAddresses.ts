import {getAddressKey, isUnnumbered} from '../addresses';
import type {MergeContext} from './MergeContext';
import {hasCommonOrigin, isLive} from './recordComparison';

/** Adds a notice for each property that the merge puts beside another with the same address. */
export function reportDuplicateAddresses(context: MergeContext): Promise<void> {
  const firstIdsByAddress = new Map<string, string>();
  return context.forEachItem(context.merged.properties.values(), property => {
    if (!isLive(property) || isUnnumbered(property.number)) {
      return;
    }
    const addressKey = getAddressKey(property);
    const firstId = firstIdsByAddress.get(addressKey);
    if (firstId === undefined) {
      firstIdsByAddress.set(addressKey, property.id);
    } else if (!hasCommonOrigin(context, firstId, property.id)) {
      context.notices.push({
        kind: 'DUPLICATE_ADDRESS',
        tableName: 'properties',
        recordId: property.id,
      });
    }
  });
}
