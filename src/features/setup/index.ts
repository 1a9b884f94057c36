import type {ScreenRegistry} from '../../shared/navigation/routes';
import {SetupScreen} from './screens/SetupScreen';

export const setupScreens: ScreenRegistry = {Setup: SetupScreen};
export {IdentificationFields} from './components/IdentificationFields';
export {LanguageBottomSheet} from './components/LanguageBottomSheet';
