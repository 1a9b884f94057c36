import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteReading} from '../../../../database/repositories/ovitrapReadingRepository';
import type {OvitrapReading} from '../../../../domain/records';
import {formatLocalizedDate} from '../../../../i18n/dateFormats';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {useDatabaseMutation} from '../../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../../shared/hooks/useLanguage';

interface DeleteReadingButtonProps {
  reading: OvitrapReading;
  onDeleted(): void;
}

export function DeleteReadingButton({reading, onDeleted}: DeleteReadingButtonProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {requestConfirmation, showToast} = useFeedback();
  const deleteAction = useDatabaseMutation(deleteReading, {
    onSuccess: () => {
      onDeleted();
      showToast({kind: 'success', message: t('ovitraps.reading.deleted')});
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('ovitraps.reading.deleteTitle'),
      message: t('ovitraps.reading.deleteMessage', {
        date: formatLocalizedDate(reading.collectedOn, 'numeric', language),
      }),
      confirmLabel: t('common.actions.delete'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(reading.id);
    }
  }

  return (
    <ActionButton
      label={t('common.actions.delete')}
      accessibilityLabel={t('ovitraps.reading.deleteReading')}
      icon="trash-outline"
      variant="destructive"
      isBusy={deleteAction.isRunning}
      onPress={confirmDeletion}
    />
  );
}
