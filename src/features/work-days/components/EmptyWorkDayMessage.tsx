import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useWorkDayDeletion} from '../hooks/useWorkDayDeletion';

interface EmptyWorkDayMessageProps {
  workDayId: string;
}

export function EmptyWorkDayMessage({workDayId}: EmptyWorkDayMessageProps): ReactElement {
  const {t} = useTranslation();
  const {confirmDeletion, isDeleting} = useWorkDayDeletion(workDayId);
  return (
    <CenteredMessage
      icon="walk-outline"
      title={t('workDays.detail.emptyTitle')}
      message={t('workDays.detail.emptyMessage')}
    >
      <ActionButton
        label={t('workDays.deletion.action')}
        icon="trash-outline"
        variant="destructive"
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
    </CenteredMessage>
  );
}
