import {useCallback, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, type AppStateStatus} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createI18n, resolveLanguage} from '../../i18n/translation';
import type {LocationTracker} from '../../services/location/locationTracker';
import type {Services} from '../../services/Services';
import {useAppStateChange} from '../../shared/hooks/useAppStateChange';
import {AppStoresContext} from '../../shared/hooks/useAppStores';
import {ServicesContext} from '../../shared/hooks/useServices';
import {createAppStores} from '../../shared/stores/appStores';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The contexts that exist before the database opens. */
export function DeviceProviders({services, children}: DeviceProvidersProps): ReactElement {
  const [i18n] = useState(() => createI18n(resolveLanguage(services.deviceLocale)));
  const [stores] = useState(() => createAppStores(services));
  useForegroundOnlyLocation(stores.locationTracker);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <AppStoresContext value={stores}>{children}</AppStoresContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Restarting on return also picks up a permission that changed in the system settings. */
function useForegroundOnlyLocation({restartWatch, stopWatch}: LocationTracker): void {
  const handleAppStateChange = useCallback(
    (status: AppStateStatus) => {
      if (status === 'background') {
        stopWatch();
      } else if (status === 'active') {
        restartWatch();
      }
    },
    [restartWatch, stopWatch],
  );
  useAppStateChange(handleAppStateChange);
  useEffect(() => stopWatch, [stopWatch]);
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
