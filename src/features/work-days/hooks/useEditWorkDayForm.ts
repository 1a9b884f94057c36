import {useTranslation} from 'react-i18next';
import {updateWorkDay} from '../../../database/repositories/workDayEditRepository';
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
  const {showToast} = useFeedback();
  const navigation = useAppNavigation();
  const form = useSchemaForm(workDaySchema, initialValues);
  const {disableGuard} = useDiscardGuard(form.formState.isDirty);

  const updateAction = useDatabaseMutation(updateWorkDay, {
    onSuccess: () => {
      disableGuard();
      showToast({kind: 'success', message: t('workDays.form.saved')});
      navigation.goBack();
    },
  });
  return {
    form,
    submitForm: form.handleSubmit(values => updateAction.runAction({workDayId, values})),
    isSaving: updateAction.isRunning,
  };
}
