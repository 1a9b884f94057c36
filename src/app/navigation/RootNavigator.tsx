import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useContext, type ComponentType, type ReactElement} from 'react';
import {bulletinScreens} from '../../features/bulletins';
import {dashboardScreens} from '../../features/dashboard';
import {homeScreens} from '../../features/home';
import {importScreens} from '../../features/import';
import {labResultScreens} from '../../features/lab-results';
import {ovitrapScreens} from '../../features/ovitraps';
import {propertyScreens} from '../../features/properties';
import {settingsScreens} from '../../features/settings';
import {setupScreens} from '../../features/setup';
import {visitScreens} from '../../features/visits';
import {workDayScreens} from '../../features/work-days';
import {FeedbackHost} from '../../shared/components/overlay/FeedbackHost';
import {SettingsContext} from '../../shared/hooks/useSettings';
import type {ScreenRegistry} from '../../shared/navigation/routes';
import {colors} from '../../theme';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, primary: colors.primary, background: colors.background},
};

// From iOS 26 a swipe anywhere goes back by default, which conflicts with dragging the map.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

// The first screen of each registry is its initial route.
const FIRST_RUN_SCREENS: ScreenRegistry = {...setupScreens, ...importScreens};
const MAIN_SCREENS: ScreenRegistry = {
  ...homeScreens,
  ...workDayScreens,
  ...propertyScreens,
  ...visitScreens,
  ...labResultScreens,
  ...bulletinScreens,
  ...dashboardScreens,
  ...ovitrapScreens,
  ...importScreens,
  ...settingsScreens,
};

export function RootNavigator(): ReactElement {
  const isFirstRun = useContext(SettingsContext) === null;
  const screens = isFirstRun ? FIRST_RUN_SCREENS : MAIN_SCREENS;
  return (
    <FeedbackHost>
      <NavigationContainer
        key={isFirstRun ? 'firstRun' : 'main'}
        theme={THEME}
        documentTitle={{enabled: false}}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </FeedbackHost>
  );
}
