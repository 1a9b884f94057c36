import {useTranslation} from 'react-i18next';
import {undoVisit, type NewVisit} from '../../../database/repositories/visitFormRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';

/** Confirms a new visit with a toast that offers Undo, also after the caller has unmounted. */
export function useSavedVisitToast(): {showSavedVisitToast(newVisit: NewVisit): void} {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const undoAction = useDatabaseMutation(undoVisit, {
    onSuccess: () => showToast({kind: 'success', message: t('visits.undone')}),
  });

  function showSavedVisitToast(newVisit: NewVisit): void {
    showToast({
      kind: 'success',
      message: t('visits.saved', {number: newVisit.property.number}),
      action: {label: t('common.actions.undo'), onPress: () => undoAction.runAction(newVisit)},
    });
  }

  return {showSavedVisitToast};
}
