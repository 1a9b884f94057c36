import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LabResult} from '../../../domain/visits/labResults';
import {LabeledField} from '../../../shared/components/form/LabeledField';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useFormField} from '../../../shared/hooks/useFormField';
import {LabResultControl} from '../../lab-results';

interface SampleResultFieldProps {
  sampleIndex: number;
  isInitiallyExpanded: boolean;
}

/** Collapsed in a new visit, whose result usually arrives days later. */
export function SampleResultField({
  sampleIndex,
  isInitiallyExpanded,
}: SampleResultFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<LabResult>(`samples.${sampleIndex}.labResult`);
  const [isExpanded, setIsExpanded] = useState(
    () => isInitiallyExpanded || field.value.isPositive !== null,
  );
  const label = t('visits.samples.labResult');
  return isExpanded ? (
    <LabeledField label={label}>
      <LabResultControl label={label} result={field.value} onChange={field.onChange} />
    </LabeledField>
  ) : (
    <ActionButton
      variant="text"
      label={t('visits.samples.enterLabResult')}
      onPress={() => setIsExpanded(true)}
    />
  );
}
