import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

/** FlashList's default keeps the scroll anchor, which hides a row inserted at the top. */
const NO_SCROLL_ANCHOR = {disabled: true};

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList with the app's defaults. Rows are recycled, so they must hold no state. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...props}
    />
  );
}
