import {splitIntoBatches} from '../../shared/utils/collections';

const ITEMS_PER_BATCH = 250;

/** Calls `processItem` for each item of a copy of `items`, in order. */
export type YieldingLoop = <Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
) => Promise<void>;

/** Returns a loop that awaits `yieldToUi` after each batch of items. */
export function createYieldingLoop(yieldToUi: () => Promise<void>): YieldingLoop {
  return async (items, processItem) => {
    for (const batch of splitIntoBatches(Array.from(items), ITEMS_PER_BATCH)) {
      batch.forEach(processItem);
      await yieldToUi();
    }
  };
}
