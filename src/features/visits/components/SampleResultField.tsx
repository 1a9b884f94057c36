import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LabResult} from '../../../domain/visits/labResults';
import {LabeledField} from '../../../shared/components/form/LabeledField';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {Chip} from '../../../shared/components/ui/Chip';
import {useFormField} from '../../../shared/hooks/useFormField';
import {colors, spacing} from '../../../theme';
import {LabResultControl} from '../../lab-results';

interface SampleResultFieldProps {
  sampleIndex: number;
  isInitiallyExpanded: boolean;
  /** A button at the end of the last line. */
  trailing: ReactNode;
}

/** Collapsed in a new visit, whose result usually arrives days later. */
export function SampleResultField({
  sampleIndex,
  isInitiallyExpanded,
  trailing,
}: SampleResultFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<LabResult>(`samples.${sampleIndex}.labResult`);
  const [isExpanded, setIsExpanded] = useState(
    () => isInitiallyExpanded || field.value.isPositive !== null,
  );
  const label = t('visits.samples.labResult');
  return (
    <>
      {isExpanded && (
        <LabeledField label={label}>
          <LabResultControl label={label} result={field.value} onChange={field.onChange} />
        </LabeledField>
      )}
      <InlineStack style={[styles.actions, isExpanded && styles.singleAction]}>
        {!isExpanded && (
          <Chip
            icon="flask-outline"
            label={t('visits.samples.enterLabResult')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {trailing}
      </InlineStack>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  singleAction: {justifyContent: 'flex-end'},
});
