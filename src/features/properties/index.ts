import type {ScreenRegistry} from '../../shared/navigation/routes';
import {PropertiesScreen} from './screens/PropertiesScreen';
import {PropertyDetailScreen} from './screens/PropertyDetailScreen';
import {PropertyFormScreen} from './screens/PropertyFormScreen';

export const propertyScreens: ScreenRegistry = {
  Properties: PropertiesScreen,
  PropertyDetail: PropertyDetailScreen,
  PropertyForm: PropertyFormScreen,
};
