import {useTranslation} from 'react-i18next';
import {deleteWorkDay} from '../../../database/repositories/workDayEditRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface WorkDayDeletion {
  confirmDeletion(): Promise<void>;
  isDeleting: boolean;
}

export function useWorkDayDeletion(workDayId: string): WorkDayDeletion {
  const {t} = useTranslation();
  const {requestConfirmation, showToast} = useFeedback();
  const navigation = useAppNavigation();
  const deleteAction = useDatabaseMutation(deleteWorkDay, {
    onSuccess: () => {
      showToast({kind: 'success', message: t('workDays.deletion.done')});
      navigation.goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('workDays.deletion.title'),
      message: t('workDays.deletion.message'),
      confirmLabel: t('common.actions.delete'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(workDayId);
    }
  }

  return {confirmDeletion, isDeleting: deleteAction.isRunning};
}
