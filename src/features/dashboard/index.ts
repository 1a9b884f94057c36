import type {ScreenRegistry} from '../../shared/navigation/routes';
import {DashboardScreen} from './screens/DashboardScreen';
import {PositivePropertiesScreen} from './screens/PositivePropertiesScreen';

export const dashboardScreens: ScreenRegistry = {
  Dashboard: DashboardScreen,
  PositiveProperties: PositivePropertiesScreen,
};
