import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  planWorkDayCorrections,
  saveIdentification,
} from '../../../database/repositories/identificationRepository';
import {
  fullIdentificationSchema,
  type FullIdentificationFormValues,
} from '../../../domain/settings';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface IdentificationForm extends FormController<FullIdentificationFormValues> {
  /** Above 0 while the offer to correct that many work days awaits an answer. */
  correctableWorkDayCount: number;
  answerCorrectionOffer(isAccepted: boolean): void;
  dismissCorrectionOffer(): void;
}

export function useIdentificationForm(): IdentificationForm {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const settings = useSettings();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const [correctableWorkDayCount, setCorrectableWorkDayCount] = useState(0);
  const form = useSchemaForm(fullIdentificationSchema, {
    municipality: settings.municipality,
    stateCode: settings.stateCode ?? '',
    agentName: settings.agentName,
    agentCode: settings.agentCode ?? '',
    defaultCycle: String(settings.defaultCycle),
  });
  const {disableGuard} = useDiscardGuard(form.formState.isDirty);

  const saveAction = useDatabaseMutation(saveIdentification, {
    onSuccess: () => {
      disableGuard();
      showToast({kind: 'success', message: t('settings.identification.saved')});
      navigation.goBack();
    },
  });

  const submitAction = useAsyncAction(async (values: FullIdentificationFormValues) => {
    const workDays = await planWorkDayCorrections(database, values);
    if (workDays.length > 0) {
      setCorrectableWorkDayCount(workDays.length);
    } else {
      await saveAction.runAction({values, isAppliedToWorkDays: false});
    }
  }, t('common.errors.saveTitle'));

  function dismissCorrectionOffer(): void {
    setCorrectableWorkDayCount(0);
  }

  function answerCorrectionOffer(isAccepted: boolean): void {
    dismissCorrectionOffer();
    saveAction.runAction({values: form.getValues(), isAppliedToWorkDays: isAccepted});
  }

  return {
    form,
    submitForm: form.handleSubmit(submitAction.runAction),
    isSaving: submitAction.isRunning || saveAction.isRunning,
    correctableWorkDayCount,
    answerCorrectionOffer,
    dismissCorrectionOffer,
  };
}
