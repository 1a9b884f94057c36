import type {ScreenRegistry} from '../../shared/navigation/routes';
import {WorkDayDetailScreen} from './screens/WorkDayDetailScreen';
import {WorkDayFormScreen} from './screens/WorkDayFormScreen';

export const workDayScreens: ScreenRegistry = {
  WorkDayForm: WorkDayFormScreen,
  WorkDayDetail: WorkDayDetailScreen,
};
