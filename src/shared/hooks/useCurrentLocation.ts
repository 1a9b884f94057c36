import {useStore} from 'zustand';
import {selectLocation} from '../../domain/location';
import type {RecordLocation} from '../../domain/records';
import type {LocationStatus} from '../../services/location/locationTracker';
import {useAppStores} from './useAppStores';
import {useServices} from './useServices';

/** Renders the caller on each fix, so use it in a leaf component. useLocationWatch starts the fixes. */
export function useCurrentLocation(): {status: LocationStatus; location: RecordLocation} {
  const {clock} = useServices();
  const {status, fixes} = useStore(useAppStores().locationTracker.store);
  return {status, location: selectLocation(fixes, clock.getTimestamp())};
}
