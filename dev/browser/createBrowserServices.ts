import {systemClock} from '../../src/services/clock/Clock';
import type {Services} from '../../src/services/Services';
import {FakeMapView} from '../../test/FakeMapView';
import {createFakeFileSystem} from '../fakes/fakeFileSystem';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
  type LocationScenario,
} from '../fakes/fakeLocationProvider';
import {createFakeNetworkMonitor, type FakeNetworkMonitor} from '../fakes/fakeNetworkMonitor';
import {createFakePdfRenderer} from '../fakes/fakePdfRenderer';
import {createFakeSecureStore} from '../fakes/fakeSecureStore';
import {injectDatabaseFaults, type Faults} from '../fakes/faults';
import {browserDatabaseDriver} from './browserDatabaseDriver';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {createBrowserFilePicker, createBrowserShareSheet, printWithChromium} from './browserFiles';
import type {PreviewOptions} from './previewOptions';

const FIX_INTERVAL_MS = 1000;

export interface BrowserServices extends Services {
  faults: Faults;
  locationProvider: FakeLocationProvider;
  networkMonitor: FakeNetworkMonitor;
}

function startLocationProvider(scenario: LocationScenario): FakeLocationProvider {
  const locationProvider = createFakeLocationProvider(systemClock, scenario);
  setInterval(() => locationProvider.emitPosition(), FIX_INTERVAL_MS);
  navigator.permissions.query({name: 'geolocation'}).then(permission => {
    function applyPermission(): void {
      locationProvider.setScenario(permission.state === 'denied' ? 'denied' : scenario);
    }
    applyPermission();
    permission.addEventListener('change', applyPermission);
  });
  return locationProvider;
}

function startNetworkMonitor(isOnline: boolean): FakeNetworkMonitor {
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setIsConnected(isOnline && navigator.onLine);
  window.addEventListener('online', () => networkMonitor.setIsConnected(true));
  window.addEventListener('offline', () => networkMonitor.setIsConnected(false));
  return networkMonitor;
}

export function createBrowserServices(options: PreviewOptions): BrowserServices {
  const faults: Faults = new Set();
  const fileSystem = createFakeFileSystem(faults);
  return {
    faults,
    fileSystem,
    databaseDriver: injectDatabaseFaults(browserDatabaseDriver, faults),
    secureStore: createFakeSecureStore(faults, {
      get: name => localStorage.getItem(name),
      set: (name, value) => localStorage.setItem(name, value),
    }),
    locationProvider: startLocationProvider(options.location),
    filePicker: createBrowserFilePicker(fileSystem),
    shareSheet: createBrowserShareSheet(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem, faults, printWithChromium),
    networkMonitor: startNetworkMonitor(options.network === 'online'),
    clock: systemClock,
    deviceLocale: options.language ?? navigator.language,
    MapView: options.mapKey === 'present' ? FakeMapView : null,
    DateTimePicker: BrowserDateTimePicker,
  };
}
