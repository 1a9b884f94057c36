import {useTranslation} from 'react-i18next';
import {deleteVisit} from '../../../database/repositories/visitRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';

/** Deletes a visit after a confirmation, then calls `onDeleted`. */
export function useVisitDeletion(onDeleted?: () => void): {
  confirmDeletion(visitId: string): Promise<void>;
} {
  const {t} = useTranslation();
  const {requestConfirmation, showToast} = useFeedback();
  const deleteAction = useDatabaseMutation(deleteVisit, {
    onSuccess: () => {
      onDeleted?.();
      showToast({kind: 'success', message: t('visits.deletion.done')});
    },
  });

  async function confirmDeletion(visitId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('visits.deletion.title'),
      message: t('visits.deletion.message'),
      confirmLabel: t('common.actions.delete'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(visitId);
    }
  }

  return {confirmDeletion};
}
