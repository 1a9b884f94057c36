import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {periodSchema, type Period} from '../../../../domain/indicators/periods';
import {DateTimeField} from '../../../../shared/components/form/DateTimeField';
import {Columns} from '../../../../shared/components/layout/Columns';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {useSchemaForm} from '../../../../shared/hooks/useSchemaForm';

interface PeriodFormProps {
  period: Period;
  onSubmit(period: Period): void;
}

export function PeriodForm({period, onSubmit}: PeriodFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(periodSchema, {
    startDate: period.startDate ?? null,
    endDate: period.endDate ?? null,
  });
  const submitForm = form.handleSubmit(({startDate, endDate}) =>
    onSubmit({startDate: startDate ?? undefined, endDate: endDate ?? undefined}),
  );
  return (
    <FormProvider {...form}>
      <Columns>
        <DateTimeField name="startDate" mode="date" label={t('dashboard.period.startDate')} />
        <DateTimeField name="endDate" mode="date" label={t('dashboard.period.endDate')} />
      </Columns>
      <ActionButton label={t('dashboard.period.apply')} onPress={submitForm} />
    </FormProvider>
  );
}
