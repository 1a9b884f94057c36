import type {StoreApi} from 'zustand/vanilla';
import {createLocationTracker, type LocationTracker} from '../../services/location/locationTracker';
import {createPdfQueue, type PdfQueue} from '../../services/pdf/renderPdf';
import type {Services} from '../../services/Services';
import {createBulkTaskStore, type BulkTaskState} from './bulkTaskStore';
import {createDialogStore, type DialogState} from './dialogStore';
import {createToastStore, type ToastState} from './toastStore';

export interface AppStores {
  toastStore: StoreApi<ToastState>;
  dialogStore: StoreApi<DialogState>;
  bulkTaskStore: StoreApi<BulkTaskState>;
  locationTracker: LocationTracker;
  pdfQueue: PdfQueue;
}

export function createAppStores(services: Services): AppStores {
  return {
    toastStore: createToastStore(),
    dialogStore: createDialogStore(),
    bulkTaskStore: createBulkTaskStore(),
    locationTracker: createLocationTracker(services.locationProvider),
    pdfQueue: createPdfQueue(services),
  };
}
