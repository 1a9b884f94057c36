import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createDeletionSchema, DELETION_KEYWORDS} from '../../../domain/deletionSchema';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';

interface DataDeletionFormProps {
  isDeleting: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DataDeletionForm({
  isDeleting,
  onConfirm,
  onCancel,
}: DataDeletionFormProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm(createDeletionSchema(language), {keyword: ''});
  return (
    <FormProvider {...form}>
      <TextField
        name="keyword"
        label={t('settings.deletion.keywordLabel', {keyword: DELETION_KEYWORDS[language]})}
        autoCapitalize="characters"
        isDisabled={isDeleting}
      />
      <Columns>
        <ActionButton
          label={t('common.actions.cancel')}
          variant="secondary"
          isDisabled={isDeleting}
          onPress={onCancel}
        />
        <ActionButton
          label={t('settings.deletion.confirm')}
          isBusy={isDeleting}
          onPress={form.handleSubmit(() => onConfirm())}
        />
      </Columns>
    </FormProvider>
  );
}
