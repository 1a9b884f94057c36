import type {ScreenRegistry} from '../../shared/navigation/routes';
import {WorkDayFormScreen} from './screens/WorkDayFormScreen';

export const workDayScreens: ScreenRegistry = {WorkDayForm: WorkDayFormScreen};
