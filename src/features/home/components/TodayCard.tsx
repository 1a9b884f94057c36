import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HomeSummary} from '../../../database/repositories/homeRepository';
import {setCurrentWorkDay} from '../../../database/repositories/workDayRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {LocalDate} from '../../../domain/dates';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {CurrentWorkDayRow} from './CurrentWorkDayRow';

interface TodayCardProps {
  today: LocalDate;
  summary: HomeSummary;
  onOpenWorkDayForm(): void;
}

export const TodayCard = memo(
  ({today, summary, onOpenWorkDayForm}: TodayCardProps): ReactElement => {
    const {t} = useTranslation();
    const {showToast} = useFeedback();
    const navigation = useAppNavigation();
    const {currentWorkDay, otherWorkDays} = summary;

    const switchAction = useDatabaseMutation(setCurrentWorkDay, {
      onSuccess: (_result, {neighbourhood, activity}) => {
        const name = joinDetails([neighbourhood, ACTIVITY_ABBREVIATIONS[activity]]);
        showToast({kind: 'success', message: t('home.switched', {name})});
      },
    });

    function openCurrentWorkDay(): void {
      if (currentWorkDay) {
        navigation.navigate('WorkDayDetail', {workDayId: currentWorkDay.id});
      } else {
        onOpenWorkDayForm();
      }
    }

    return (
      <RowGroup>
        <CurrentWorkDayRow today={today} summary={summary} onPress={openCurrentWorkDay} />
        {otherWorkDays.map(workDay => (
          <ListRow
            key={workDay.id}
            title={workDay.neighbourhood}
            description={joinDetails([
              ACTIVITY_ABBREVIATIONS[workDay.activity],
              t('terms.visitCount', {count: workDay.visitCount}),
            ])}
            trailing={<TonePill tone="neutral" icon="swap-vertical" label={t('home.switch')} />}
            onPress={() => switchAction.runAction(workDay)}
          />
        ))}
      </RowGroup>
    );
  },
);
