import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../../domain/addresses';
import type {Property} from '../../../../domain/records';
import {inputStyles} from '../../../../shared/components/form/inputStyles';
import {LabeledField} from '../../../../shared/components/form/LabeledField';
import {PropertyPickerBottomSheet} from '../../../../shared/components/records/PropertyPickerBottomSheet';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {IconButton} from '../../../../shared/components/ui/IconButton';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import {colors, sizes, spacing} from '../../../../theme';

interface PropertyFieldProps {
  property: Property | null;
  onChange(property: Property | null): void;
}

export function PropertyField({property, onChange}: PropertyFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('ovitraps.form.property');
  const valueText = property ? formatStreetAddress(property) : t('ovitraps.form.chooseProperty');

  function selectProperty(selectedProperty: Property): void {
    setIsChoosing(false);
    onChange(selectedProperty);
  }

  return (
    <LabeledField label={t('common.optionalLabel', {label})}>
      <View style={[inputStyles.box, property && styles.filledBox]}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={() => setIsChoosing(true)}
          style={styles.button}
        >
          <Icon name="home-outline" />
          <AppText color={property ? colors.text : colors.placeholderText} style={styles.value}>
            {valueText}
          </AppText>
          {!property && <Icon name="chevron-down" color={colors.secondaryText} />}
        </Touchable>
        {property && (
          <IconButton
            icon="close-circle"
            label={t('ovitraps.form.removeProperty')}
            color={colors.secondaryText}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isChoosing && (
        <PropertyPickerBottomSheet onSelect={selectProperty} onClose={() => setIsChoosing(false)} />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  filledBox: {paddingLeft: spacing.md, paddingRight: 0},
  button: {
    flex: 1,
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: {flex: 1, paddingVertical: spacing.sm},
});
