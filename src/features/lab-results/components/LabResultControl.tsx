import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NO_LAB_RESULT, type LabResult} from '../../../domain/visits/labResults';
import {Columns} from '../../../shared/components/layout/Columns';
import {Chip} from '../../../shared/components/ui/Chip';
import {spacing} from '../../../theme';
import {LabResultOption} from './LabResultOption';

interface LabResultControlProps {
  label: string;
  result: LabResult;
  onChange(result: LabResult): void;
}

/** Negative or positive for Aedes aegypti. The secondary choices appear once there is a result. */
export function LabResultControl({label, result, onChange}: LabResultControlProps): ReactElement {
  const {t} = useTranslation();
  const {isPositive} = result;
  const hasAlbopictus = result.hasAlbopictus ?? false;
  return (
    <View style={styles.control}>
      <View role="radiogroup" aria-label={label}>
        <Columns>
          <LabResultOption
            label={t('labResults.negative')}
            icon="checkmark-circle"
            tone="success"
            isSelected={isPositive === false}
            onPress={() => onChange({isPositive: false, hasAlbopictus})}
          />
          <LabResultOption
            label={t('labResults.positive')}
            icon="warning"
            tone="danger"
            isSelected={isPositive === true}
            onPress={() => onChange({isPositive: true, hasAlbopictus})}
          />
        </Columns>
      </View>
      {isPositive !== null && (
        <View style={styles.secondaryChoices}>
          <Chip
            role="checkbox"
            label={t('labResults.albopictus')}
            icon={hasAlbopictus ? 'checkbox' : 'square-outline'}
            isSelected={hasAlbopictus}
            onPress={() => onChange({isPositive, hasAlbopictus: !hasAlbopictus})}
          />
          <Chip
            label={t('labResults.clear')}
            icon="arrow-undo-outline"
            onPress={() => onChange(NO_LAB_RESULT)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {gap: spacing.xs},
  secondaryChoices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
});
