import type {TFunction} from 'i18next';
import {PROPERTY_TYPES, type PropertyType} from '../../../domain/codes';
import type {Option} from '../../../shared/components/ui/Option';

export function listPropertyTypeOptions(t: TFunction): Array<Option<PropertyType>> {
  return PROPERTY_TYPES.map(type => ({value: type, label: t(`terms.propertyTypes.${type}`)}));
}
