import {getBlockKey, type Block} from '../../../domain/properties/coverage';
import type {PropertyListItem} from '../../../domain/properties/propertyList';
import {groupBy} from '../../../shared/utils/collections';

export type ListEntry =
  | {kind: 'HEADER'; key: string; block: Block}
  | {kind: 'PROPERTY'; key: string; item: PropertyListItem};

export function insertBlockHeaders(items: readonly PropertyListItem[]): ListEntry[] {
  const itemsByBlockKey = groupBy(items, item => getBlockKey(item.property));
  return [...itemsByBlockKey].flatMap(([blockKey, blockItems]): ListEntry[] => [
    {kind: 'HEADER', key: blockKey, block: blockItems[0].property},
    ...blockItems.map((item): ListEntry => ({kind: 'PROPERTY', key: item.property.id, item})),
  ]);
}
