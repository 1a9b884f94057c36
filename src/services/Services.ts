import type {ComponentType} from 'react';
import type {Clock} from './clock/Clock';
import type {DatabaseDriver} from './database-driver/DatabaseDriver';
import type {DateTimePickerProps} from './date-time-picker/DateTimePickerProps';
import type {FilePicker} from './file-picker/FilePicker';
import type {FileSystem} from './file-system/FileSystem';
import type {LocationProvider} from './location/LocationProvider';
import type {MapViewProps} from './map/MapViewProps';
import type {NetworkMonitor} from './network/NetworkMonitor';
import type {PdfRenderer} from './pdf/PdfRenderer';
import type {SecureStore} from './secure-store/SecureStore';
import type {ShareSheet} from './share/ShareSheet';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  databaseDriver: DatabaseDriver;
  secureStore: SecureStore;
  locationProvider: LocationProvider;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  /** A BCP 47 tag such as `pt-BR`. */
  deviceLocale: string;
  /** Null when the build has no Maps key, because a map mounted without one crashes Android. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
