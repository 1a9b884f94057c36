import type {ScreenRegistry} from '../../shared/navigation/routes';
import {HomeScreen} from './screens/HomeScreen';

export const homeScreens: ScreenRegistry = {Home: HomeScreen};
