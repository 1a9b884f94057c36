import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WorkDayFormData} from '../../../database/repositories/workDayFormRepository';
import type {WorkDayDestination} from '../../../shared/navigation/routes';
import {useNewWorkDayForm} from '../hooks/useNewWorkDayForm';
import {WorkDayFormLayout} from './WorkDayFormLayout';

interface NewWorkDayFormProps {
  formData: WorkDayFormData;
  destination: WorkDayDestination;
}

export function NewWorkDayForm({formData, destination}: NewWorkDayFormProps): ReactElement {
  const {t} = useTranslation();
  const controller = useNewWorkDayForm(formData, destination);
  return (
    <WorkDayFormLayout
      title={t('workDays.title')}
      submitLabel={t('workDays.form.open')}
      controller={controller}
      neighbourhoods={formData.neighbourhoods}
    />
  );
}
