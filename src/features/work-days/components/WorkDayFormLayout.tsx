import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_YEAR} from '../../../config/limits';
import type {WorkDayFormValues} from '../../../domain/work-days/workDaySchema';
import {DateTimeField} from '../../../shared/components/form/DateTimeField';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {StepperField} from '../../../shared/components/form/StepperField';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Divider} from '../../../shared/components/ui/Divider';
import type {FormController} from '../../../shared/hooks/useSchemaForm';
import {ActivityField} from './ActivityField';
import {OptionalHeaderFields} from './OptionalHeaderFields';

interface WorkDayFormLayoutProps {
  title: string;
  submitLabel: string;
  controller: FormController<WorkDayFormValues>;
  neighbourhoods: readonly string[];
}

export function WorkDayFormLayout({
  title,
  submitLabel,
  controller: {form, submitForm, isSaving},
  neighbourhoods,
}: WorkDayFormLayoutProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={title} />}
      footer={<ActionButton label={submitLabel} isBusy={isSaving} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormScrollView>
          <DateTimeField name="date" label={t('terms.date')} mode="date" />
          <TextField
            name="neighbourhood"
            label={t('terms.neighbourhood')}
            suggestions={neighbourhoods}
            selectTextOnFocus
          />
          <ActivityField />
          <Columns>
            <StepperField name="cycle" label={t('terms.cycle')} min={1} />
            <StepperField name="cycleYear" label={t('workDays.form.cycleYear')} min={MIN_YEAR} />
          </Columns>
          <Divider />
          <OptionalHeaderFields />
        </FormScrollView>
      </FormProvider>
    </Screen>
  );
}
