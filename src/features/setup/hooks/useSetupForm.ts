import {completeSetup} from '../../../database/repositories/settingsRepository';
import {identificationSchema, type IdentificationFormValues} from '../../../domain/settings';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';

const INITIAL_VALUES = {municipality: '', agentName: '', agentCode: '', defaultCycle: '1'};

export function useSetupForm(): FormController<IdentificationFormValues> {
  const language = useLanguage();
  const form = useSchemaForm(identificationSchema, INITIAL_VALUES);
  const saveAction = useDatabaseMutation((database, values: IdentificationFormValues) =>
    completeSetup(database, values, language),
  );
  return {
    form,
    submitForm: form.handleSubmit(saveAction.runAction),
    isSaving: saveAction.isRunning,
  };
}
