import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PropertySearch} from '../../../database/repositories/propertyListRepository';
import {getBlockKey} from '../../../domain/properties/coverage';
import type {PropertyListItem} from '../../../domain/properties/propertyList';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors, sizes, spacing} from '../../../theme';
import {insertBlockHeaders, type ListEntry} from '../utils/insertBlockHeaders';
import {BlockHeader} from './BlockHeader';
import {PropertyListRow} from './PropertyListRow';
import {RegisterAddressButton} from './RegisterAddressButton';

/** One entry lies under the sticky header, and the other shows the previous property. */
const ENTRY_COUNT_ABOVE_TARGET = 2;

/** About one row on each side, because each keystroke in the search renders every drawn row. */
const DRAW_DISTANCE = 80;

const STICKY_HEADER_CONFIG = {useNativeDriver: false};

interface PropertyListProps {
  /** Not empty. */
  items: readonly PropertyListItem[];
  search: PropertySearch;
  suggestedPropertyId: string | null;
  /** The property to keep in view, which is in `search.currentBlock`. Null scrolls to the top. */
  scrollTargetId: string | null;
  onEndReached(): void;
}

export function PropertyList({
  items,
  search,
  suggestedPropertyId,
  scrollTargetId,
  onEndReached,
}: PropertyListProps): ReactElement {
  const {t} = useTranslation();
  const {searchText, filter, today, latestWorkDay, currentBlock} = search;
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const entries = useMemo(() => insertBlockHeaders(items), [items]);
  const headerIndices = useMemo(
    () => entries.flatMap((entry, index) => (entry.kind === 'HEADER' ? index : [])),
    [entries],
  );
  const targetIndex = entries.findIndex(entry => entry.key === scrollTargetId);
  const topIndex = Math.max(0, targetIndex - ENTRY_COUNT_ABOVE_TARGET);
  const [initialTopIndex] = useState(topIndex);
  const scrollKey = `${filter}:${topIndex}:${searchText}`;
  // `initialScrollIndex` applies the first key, because `scrollToIndex` renders the rows on its way.
  const scrollKeyRef = useRef(scrollKey);
  const isCurrentBlockPartial =
    currentBlock !== null &&
    getBlockKey(items[items.length - 1].property) === getBlockKey(currentBlock);

  useEffect(() => {
    if (scrollTargetId !== null && targetIndex < 0 && isCurrentBlockPartial) {
      onEndReached();
    }
  }, [isCurrentBlockPartial, onEndReached, scrollTargetId, targetIndex]);

  useEffect(() => {
    if (scrollKeyRef.current === scrollKey) {
      return;
    }
    scrollKeyRef.current = scrollKey;
    if (topIndex === 0) {
      listRef.current?.scrollToTop({animated: false});
    } else {
      listRef.current?.scrollToIndex({index: topIndex, animated: false});
    }
  }, [scrollKey, topIndex]);

  const renderEntry = useCallback(
    ({item: entry, target}: ListRenderItemInfo<ListEntry>) =>
      entry.kind === 'HEADER' ? (
        // The sticky copy would make a screen reader announce the header twice.
        <View aria-hidden={target === 'StickyHeader'}>
          <BlockHeader
            neighbourhood={entry.block.neighbourhood}
            block={entry.block.block}
            workDay={latestWorkDay}
          />
        </View>
      ) : (
        <PropertyListRow
          item={entry.item}
          today={today}
          cycleActivity={latestWorkDay}
          isSuggested={entry.key === suggestedPropertyId}
        />
      ),
    [latestWorkDay, suggestedPropertyId, today],
  );

  return (
    <VirtualList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      renderItem={renderEntry}
      stickyHeaderIndices={headerIndices}
      stickyHeaderConfig={STICKY_HEADER_CONFIG}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={initialTopIndex || undefined}
      onEndReached={onEndReached}
      ListFooterComponent={
        <View style={styles.footer}>
          {searchText.trim() !== '' && filter === 'ALL' && (
            <>
              <AppText color={colors.secondaryText} style={styles.question}>
                {t('properties.list.notListed')}
              </AppText>
              <RegisterAddressButton searchText={searchText} variant="secondary" />
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The minimum height lets the last row scroll above a toast.
  footer: {minHeight: sizes.touchHeight + spacing.xxl, gap: spacing.sm, padding: spacing.lg},
  question: {textAlign: 'center'},
});
