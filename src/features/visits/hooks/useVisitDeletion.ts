import {useTranslation} from 'react-i18next';
import {deleteVisit} from '../../../database/repositories/visitRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

/** Deletes the visit after a confirmation, calls `onDeleted`, and closes the screen. */
export function useVisitDeletion(
  visitId: string,
  onDeleted: () => void,
): {confirmDeletion(): Promise<void>} {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestConfirmation, showToast} = useFeedback();
  const deleteAction = useDatabaseMutation(deleteVisit, {
    onSuccess: () => {
      onDeleted();
      showToast({kind: 'success', message: t('visits.deletion.done')});
      navigation.goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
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
