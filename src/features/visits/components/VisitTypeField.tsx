import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {VISIT_TYPES, type VisitType} from '../../../domain/codes';
import {SegmentedControl} from '../../../shared/components/ui/SegmentedControl';
import {useFormField} from '../../../shared/hooks/useFormField';

export function VisitTypeField(): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<VisitType>('visitType');
  return (
    <View style={styles.field}>
      <SegmentedControl
        label={t('visits.visitType')}
        options={VISIT_TYPES.map(value => ({value, label: t(`terms.visitTypes.${value}`)}))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
