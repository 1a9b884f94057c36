import {compareText, getNaturalSortKey} from '../../shared/utils/text';

/** Returns `items` in natural order of code (OV-2 before OV-10). */
export function sortByCode<Item extends {code: string}>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({item, sortKey: getNaturalSortKey(item.code)}))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({item}) => item);
}
