import {getAddressKey, isUnnumbered} from '../addresses';
import type {MergeContext} from './MergeContext';
import {isLive} from './recordComparison';

/** Adds a notice for each new property whose address is in use. Local ones come first in `merged`. */
export function reportDuplicateAddresses(context: MergeContext): Promise<void> {
  const usedAddressKeys = new Set<string>();
  return context.forEachItem(context.merged.properties.values(), property => {
    if (!isLive(property) || isUnnumbered(property.number)) {
      return;
    }
    const addressKey = getAddressKey(property);
    if (!usedAddressKeys.has(addressKey)) {
      usedAddressKeys.add(addressKey);
    } else if (!context.local.records.properties.has(property.id)) {
      context.notices.push({
        kind: 'DUPLICATE_ADDRESS',
        tableName: 'properties',
        recordId: property.id,
      });
    }
  });
}
