import {compareNaturally, getNaturalSortKey} from '../../shared/utils/text';
import type {WorkDay} from '../records';

export function isBlockCompleted(
  workDay: Pick<WorkDay, 'completedBlocks'>,
  block: string,
): boolean {
  return workDay.completedBlocks.some(otherBlock => compareNaturally(otherBlock, block) === 0);
}

/** Returns one spelling of each block, in natural order. */
export function listDistinctBlocks(blocks: readonly string[]): string[] {
  const blocksByKey = new Map(blocks.map(block => [getNaturalSortKey(block), block]));
  return [...blocksByKey.values()].sort(compareNaturally);
}
