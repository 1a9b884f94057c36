import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ListedSample} from '../../../database/repositories/sampleRepository';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useToday} from '../../../shared/hooks/useToday';
import {spacing} from '../../../theme';
import {SampleCard} from './SampleCard';

interface SampleRow {
  sample: ListedSample;
  isFirstOfDay: boolean;
}

interface SampleListProps {
  samples: ListedSample[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  onEndReached(): void;
  onResultChange(sampleId: string): void;
}

export function SampleList({
  samples,
  filterKey,
  onEndReached,
  onResultChange,
}: SampleListProps): ReactElement {
  const language = useLanguage();
  const [currentYear] = useToday().split('-');
  const listRef = useRef<FlashListRef<SampleRow>>(null);
  const rows = useMemo(
    () =>
      samples.map((sample, index) => ({
        sample,
        isFirstOfDay: sample.date !== samples[index - 1]?.date,
      })),
    [samples],
  );

  useEffect(() => listRef.current?.scrollToTop({animated: false}), [filterKey]);

  function renderRow({item: {sample, isFirstOfDay}}: {item: SampleRow}): ReactElement {
    const dateStyle = sample.date.startsWith(currentYear) ? 'longWeekday' : 'dayMonthYear';
    return (
      <View style={styles.row}>
        {isFirstOfDay && (
          <SectionHeading title={formatLocalizedDate(sample.date, dateStyle, language)} />
        )}
        <SampleCard sample={sample} onResultChange={onResultChange} />
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.sample.id}
      renderItem={renderRow}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  row: {gap: spacing.md, paddingBottom: spacing.md},
});
