import type {ScreenRegistry} from '../../shared/navigation/routes';
import {PinSetupScreen} from '../app-lock';
import {IdentificationScreen} from './screens/IdentificationScreen';
import {SettingsScreen} from './screens/SettingsScreen';

export const settingsScreens: ScreenRegistry = {
  Settings: SettingsScreen,
  Identification: IdentificationScreen,
  PinSetup: PinSetupScreen,
};
