import {HAS_MAPS_KEY} from '../config/appInfo';
import {systemClock} from './clock/Clock';
import {nativeDatabaseDriver} from './database-driver/nativeDatabaseDriver';
import {NativeDateTimePicker} from './date-time-picker/NativeDateTimePicker';
import {nativeFilePicker} from './file-picker/nativeFilePicker';
import {nativeFileSystem} from './file-system/nativeFileSystem';
import {createNativeLocationProvider} from './location/nativeLocationProvider';
import {NativeMapView} from './map/NativeMapView';
import {createNativeNetworkMonitor} from './network/nativeNetworkMonitor';
import {nativePdfRenderer} from './pdf/nativePdfRenderer';
import {nativeSecureStore} from './secure-store/nativeSecureStore';
import type {Services} from './Services';
import {nativeShareSheet} from './share/nativeShareSheet';

export function createNativeServices(): Services {
  return {
    databaseDriver: nativeDatabaseDriver,
    secureStore: nativeSecureStore,
    locationProvider: createNativeLocationProvider(),
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    shareSheet: nativeShareSheet,
    pdfRenderer: nativePdfRenderer,
    networkMonitor: createNativeNetworkMonitor(),
    clock: systemClock,
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    MapView: HAS_MAPS_KEY ? NativeMapView : null,
    DateTimePicker: NativeDateTimePicker,
  };
}
