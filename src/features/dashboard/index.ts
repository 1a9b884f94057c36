import type {ScreenRegistry} from '../../shared/navigation/routes';

export const dashboardScreens: ScreenRegistry = {};
