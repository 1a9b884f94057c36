import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WorkDayFormData} from '../../../database/repositories/workDayFormRepository';
import {useEditWorkDayForm} from '../hooks/useEditWorkDayForm';
import {WorkDayFormLayout} from './WorkDayFormLayout';

interface EditWorkDayFormProps {
  formData: WorkDayFormData;
  workDayId: string;
}

export function EditWorkDayForm({formData, workDayId}: EditWorkDayFormProps): ReactElement {
  const {t} = useTranslation();
  const controller = useEditWorkDayForm(workDayId, formData.initialValues);
  return (
    <WorkDayFormLayout
      title={t('workDays.form.editTitle')}
      submitLabel={t('common.actions.save')}
      controller={controller}
      neighbourhoods={formData.neighbourhoods}
    />
  );
}
