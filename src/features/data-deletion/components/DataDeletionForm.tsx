import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createDeletionSchema, DELETION_KEYWORDS} from '../../../domain/deletionSchema';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useDataDeletion} from '../hooks/useDataDeletion';

interface DataDeletionFormProps {
  onCancel(): void;
}

export function DataDeletionForm({onCancel}: DataDeletionFormProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const deleteAction = useDataDeletion();
  const form = useSchemaForm(createDeletionSchema(language), {keyword: ''});
  return (
    <FormProvider {...form}>
      <TextField
        name="keyword"
        label={t('settings.deletion.keywordLabel', {keyword: DELETION_KEYWORDS[language]})}
        autoCapitalize="characters"
      />
      <Columns>
        <ActionButton label={t('common.actions.cancel')} variant="secondary" onPress={onCancel} />
        <ActionButton
          label={t('settings.deletion.confirm')}
          onPress={form.handleSubmit(() => deleteAction.runAction())}
        />
      </Columns>
    </FormProvider>
  );
}
