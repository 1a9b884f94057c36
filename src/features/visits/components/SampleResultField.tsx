import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LabResult} from '../../../domain/visits/labResults';
import {LabeledField} from '../../../shared/components/form/LabeledField';
import {useFormField} from '../../../shared/hooks/useFormField';
import {LabResultControl} from '../../lab-results';

interface SampleResultFieldProps {
  sampleIndex: number;
}

export function SampleResultField({sampleIndex}: SampleResultFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<LabResult>(`samples.${sampleIndex}.labResult`);
  const label = t('visits.samples.labResult');
  return (
    <LabeledField label={label}>
      <LabResultControl label={label} result={field.value} onChange={field.onChange} />
    </LabeledField>
  );
}
