import {groupBy} from '../../shared/utils/collections';
import {compareNaturally, getNaturalSortKey} from '../../shared/utils/text';

/** Returns each block once, in its first spelling and in natural order. */
export function listDistinctBlocks(blocks: readonly string[]): string[] {
  const spellingsByKey = groupBy([...new Set(blocks)], getNaturalSortKey);
  return [...spellingsByKey.values()].map(spellings => spellings[0]).sort(compareNaturally);
}
