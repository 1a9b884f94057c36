import {compareNaturally} from '../../shared/utils/text';
import type {WorkDay} from '../records';

export function isBlockCompleted(
  workDay: Pick<WorkDay, 'completedBlocks'>,
  block: string,
): boolean {
  return workDay.completedBlocks.some(otherBlock => compareNaturally(otherBlock, block) === 0);
}
