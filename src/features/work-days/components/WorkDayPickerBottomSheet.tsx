import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listOtherWorkDays} from '../../../database/repositories/workDayDetailRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {WorkDay} from '../../../domain/records';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {useDatabasePages} from '../../../shared/hooks/useDatabasePages';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSettings} from '../../../shared/hooks/useSettings';
import {joinDetails} from '../../../shared/utils/text';

interface WorkDayPickerBottomSheetProps {
  sourceWorkDay: WorkDay;
  onSelect(workDay: WorkDay): void;
  onCreate(): void;
  onClose(): void;
}

export function WorkDayPickerBottomSheet({
  sourceWorkDay,
  onSelect,
  onCreate,
  onClose,
}: WorkDayPickerBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const {agentName} = useSettings();
  const language = useLanguage();
  const query = useDatabasePages(['otherWorkDays', sourceWorkDay.id], (database, range) =>
    listOtherWorkDays(database, sourceWorkDay, range),
  );

  function renderWorkDay({item: workDay}: {item: WorkDay}): ReactElement {
    return (
      <ListRow
        icon="calendar-outline"
        title={workDay.neighbourhood}
        description={joinDetails([
          formatLocalizedDate(workDay.date, 'dayMonthYear', language),
          ACTIVITY_ABBREVIATIONS[workDay.activity],
          t('terms.numberedCycle', {cycle: workDay.cycle}),
        ])}
        onPress={() => onSelect(workDay)}
      />
    );
  }

  return (
    <BottomSheet title={t('workDays.visitActions.moveToWorkDay')} isFullHeight onClose={onClose}>
      <ListRow
        icon="add"
        tone="danger"
        title={t('workDays.visitActions.newWorkDay')}
        description={agentName}
        onPress={onCreate}
      />
      <QueryContent query={query}>
        {workDays => (
          <VirtualList
            data={workDays}
            keyExtractor={workDay => workDay.id}
            renderItem={renderWorkDay}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </BottomSheet>
  );
}
