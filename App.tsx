import type {ReactElement} from 'react';
import {RootNavigator} from './src/app/navigation/RootNavigator';
import {CrashBoundary} from './src/app/providers/CrashBoundary';
import {DeviceProviders} from './src/app/providers/DeviceProviders';
import {DatabaseLoader} from './src/app/startup/DatabaseLoader';
import {SettingsLoader} from './src/app/startup/SettingsLoader';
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
            <RootNavigator />
          </SettingsLoader>
        </DatabaseLoader>
      </CrashBoundary>
    </DeviceProviders>
  );
}
