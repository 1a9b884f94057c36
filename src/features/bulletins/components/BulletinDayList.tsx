import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BulletinDay} from '../../../database/repositories/bulletinListRepository';
import {getEpidemiologicalWeek} from '../../../domain/dates';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {useToday} from '../../../shared/hooks/useToday';
import {spacing} from '../../../theme';
import type {BulletinList} from '../hooks/useBulletinList';
import {BulletinDayCard} from './BulletinDayCard';
import {WeekHeading} from './WeekHeading';

interface BulletinDayListProps {
  days: readonly BulletinDay[];
  list: BulletinList;
}

export function BulletinDayList({days, list}: BulletinDayListProps): ReactElement {
  const {query, filter, pdfGeneration, requestWeeklySummary} = list;
  const currentYear = getEpidemiologicalWeek(useToday()).year;

  function renderDay({item: day, index}: {item: BulletinDay; index: number}): ReactElement {
    const isFirstOfWeek = days[index - 1]?.week.startDate !== day.week.startDate;
    return (
      <View style={styles.item}>
        {isFirstOfWeek && (
          <WeekHeading
            week={day.week}
            currentYear={currentYear}
            activeRequest={pdfGeneration.activeRequest}
            onSummaryPress={() => requestWeeklySummary(day.week)}
          />
        )}
        <BulletinDayCard day={day} isFirst={index === 0} pdfGeneration={pdfGeneration} />
      </View>
    );
  }

  return (
    <VirtualList
      // A new `filter` resets the scroll offset.
      key={JSON.stringify(filter)}
      data={days}
      keyExtractor={day => day.workDay.id}
      renderItem={renderDay}
      onEndReached={query.loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  item: {gap: spacing.sm, paddingTop: spacing.md},
});
