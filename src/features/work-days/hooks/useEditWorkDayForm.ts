import {useTranslation} from 'react-i18next';
import {
  joinWorkDays,
  updateWorkDay,
  type WorkDayEdit,
} from '../../../database/repositories/workDayEditRepository';
import {workDaySchema, type WorkDayFormValues} from '../../../domain/work-days/workDaySchema';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

export function useEditWorkDayForm(
  workDayId: string,
  initialValues: WorkDayFormValues,
): FormController<WorkDayFormValues> {
  const {t} = useTranslation();
  const {requestConfirmation, showToast} = useFeedback();
  const navigation = useAppNavigation();
  const form = useSchemaForm(workDaySchema, initialValues);
  const {disableGuard} = useDiscardGuard(form.formState.isDirty);

  function closeForm(savedWorkDayId: string, message: string): void {
    disableGuard();
    showToast({kind: 'success', message});
    navigation.popTo('WorkDayDetail', {workDayId: savedWorkDayId});
  }

  const joinAction = useDatabaseMutation(joinWorkDays, {
    onSuccess: (_result, {targetWorkDayId}) => closeForm(targetWorkDayId, t('workDays.join.done')),
  });

  async function offerJoin(edit: WorkDayEdit, targetWorkDayId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'git-merge-outline',
      tone: 'warning',
      title: t('workDays.join.title'),
      message: t('workDays.join.message'),
      confirmLabel: t('workDays.join.confirm'),
    });
    if (isConfirmed) {
      await joinAction.runAction({...edit, targetWorkDayId});
    }
  }

  const updateAction = useDatabaseMutation(updateWorkDay, {
    onSuccess: ({conflictingWorkDay}, edit) =>
      conflictingWorkDay
        ? offerJoin(edit, conflictingWorkDay.id)
        : closeForm(workDayId, t('workDays.form.saved')),
  });

  return {
    form,
    submitForm: form.handleSubmit(values => updateAction.runAction({workDayId, values})),
    isSaving: updateAction.isRunning || joinAction.isRunning,
  };
}
