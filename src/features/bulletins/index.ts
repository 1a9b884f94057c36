import type {ScreenRegistry} from '../../shared/navigation/routes';

export const bulletinScreens: ScreenRegistry = {};
