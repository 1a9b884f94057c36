import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WorkDayDetail} from '../../../database/repositories/workDayDetailRepository';
import type {VisitWithProperty} from '../../../domain/records';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {Divider} from '../../../shared/components/ui/Divider';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {spacing} from '../../../theme';
import {WorkDayBulletins} from '../../bulletins';
import {useVisitActions} from '../hooks/useVisitActions';
import {CompletedBlocksCard} from './CompletedBlocksCard';
import {EmptyWorkDayMessage} from './EmptyWorkDayMessage';
import {VisitActionsBottomSheet} from './VisitActionsBottomSheet';
import {WorkDayHeaderCard} from './WorkDayHeaderCard';
import {WorkDayTotalsCard} from './WorkDayTotalsCard';
import {WorkDayVisitRow} from './WorkDayVisitRow';

interface WorkDayVisitListProps {
  detail: WorkDayDetail;
}

/** The work day's cards, followed by its visits. */
export function WorkDayVisitList({
  detail: {workDay, visits, totals},
}: WorkDayVisitListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const visitActions = useVisitActions();
  const hasVisits = visits.length > 0;

  function renderVisit({item: visit}: {item: VisitWithProperty}): ReactElement {
    return (
      <WorkDayVisitRow
        visit={visit}
        onPress={() => navigation.navigate('VisitForm', {visitId: visit.id})}
        onMenuPress={() => visitActions.setSelection({visit, bottomSheet: 'MENU'})}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={visits}
        keyExtractor={visit => visit.id}
        renderItem={renderVisit}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.cards}>
            <WorkDayHeaderCard workDay={workDay} />
            {hasVisits ? (
              <WorkDayTotalsCard totals={totals} />
            ) : (
              <EmptyWorkDayMessage workDayId={workDay.id} />
            )}
            <WorkDayBulletins workDayId={workDay.id} />
            <CompletedBlocksCard workDay={workDay} visitedBlocks={totals.visitedBlocks} />
            {hasVisits && <SectionHeading title={t('terms.visitCount', {count: visits.length})} />}
          </View>
        }
      />
      <VisitActionsBottomSheet workDay={workDay} actions={visitActions} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md},
});
