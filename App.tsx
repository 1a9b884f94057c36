import type {ReactElement} from 'react';
import {RootNavigator} from './src/app/navigation/RootNavigator';
import {CrashBoundary} from './src/app/providers/CrashBoundary';
import {DeviceProviders} from './src/app/providers/DeviceProviders';
import {DatabaseLoader} from './src/app/startup/DatabaseLoader';
import {SettingsLoader} from './src/app/startup/SettingsLoader';
import {AppLock} from './src/features/app-lock';
import type {Services} from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  return (
    <DeviceProviders services={services}>
      <CrashBoundary>
        <DatabaseLoader>
          <SettingsLoader>
            <AppLock>
              <RootNavigator />
            </AppLock>
          </SettingsLoader>
        </DatabaseLoader>
      </CrashBoundary>
    </DeviceProviders>
  );
}
