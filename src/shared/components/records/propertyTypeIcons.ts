import type {PropertyType} from '../../../domain/codes';
import type {IconName} from '../ui/Icon';

export const PROPERTY_TYPE_ICONS: Record<PropertyType, IconName> = {
  R: 'home-outline',
  C: 'storefront-outline',
  TB: 'leaf-outline',
  PE: 'construct-outline',
  O: 'business-outline',
};
