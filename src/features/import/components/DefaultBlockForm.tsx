import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {requiredTextSchema} from '../../../domain/fieldSchemas';
import {TextField} from '../../../shared/components/form/TextField';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Banner} from '../../../shared/components/ui/Banner';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';

const defaultBlockSchema = z.object({block: requiredTextSchema});

interface DefaultBlockFormProps {
  onSubmit(defaultBlock: string): void;
}

export function DefaultBlockForm({onSubmit}: DefaultBlockFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(defaultBlockSchema, {block: ''});
  const submitForm = form.handleSubmit(values => onSubmit(defaultBlockSchema.parse(values).block));
  return (
    <FormProvider {...form}>
      <Banner icon="help-circle" tone="info" message={t('fileImport.defaultBlock.question')} />
      <TextField name="block" label={t('terms.block')} autoCapitalize="characters" />
      <ActionButton label={t('fileImport.defaultBlock.submit')} onPress={submitForm} />
    </FormProvider>
  );
}
