import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyType} from '../../../domain/codes';
import {ChoiceBottomSheet} from '../../../shared/components/overlay/ChoiceBottomSheet';
import {Chip} from '../../../shared/components/ui/Chip';
import {listPropertyTypeOptions} from '../utils/listPropertyTypeOptions';

interface PropertyTypeChipProps {
  value: PropertyType;
  onChange(type: PropertyType): void;
}

export function PropertyTypeChip({value, onChange}: PropertyTypeChipProps): ReactElement {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('properties.form.type');
  const typeName = t(`terms.propertyTypes.${value}`);
  return (
    <>
      <Chip
        label={typeName}
        accessibilityLabel={`${label}: ${typeName}`}
        trailingIcon="chevron-down"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceBottomSheet
          label={label}
          options={listPropertyTypeOptions(t)}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
