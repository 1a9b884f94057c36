import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import type {LocationFix} from '../../domain/location';
import type {LocationFailure, LocationPermission, LocationProvider} from './LocationProvider';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

async function requestAndroidPermission(): Promise<LocationPermission> {
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]),
  );
  if (results.includes('granted')) {
    return 'GRANTED';
  }
  return results.includes('never_ask_again') ? 'BLOCKED' : 'DENIED';
}

/** iOS prompts once. Later calls resolve the stored answer, through the patch in `patches/`. */
function requestIosPermission(): Promise<LocationPermission> {
  return new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve('GRANTED'),
      () => resolve('BLOCKED'),
    ),
  );
}

async function getGrantedAccuracy(): Promise<'PRECISE' | 'APPROXIMATE' | null> {
  if (Platform.OS === 'ios') {
    return (await requestIosPermission()) === 'GRANTED' ? 'PRECISE' : null;
  }
  if (await PermissionsAndroid.check(FINE_LOCATION)) {
    return 'PRECISE';
  }
  return (await PermissionsAndroid.check(COARSE_LOCATION)) ? 'APPROXIMATE' : null;
}

function toLocationFix({coords, timestamp}: GeolocationResponse): LocationFix {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    // Android's watch delivers only new fixes, in satellite time, which a wrong phone clock
    // would make look old. iOS can deliver a cached fix, in the phone's time.
    timestamp: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

function watchPosition(
  onFix: (fix: LocationFix) => void,
  onFailure: (failure: LocationFailure) => void,
): () => void {
  let watchId: number | undefined;
  let isStopped = false;

  function handlePosition(position: GeolocationResponse): void {
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy >= 0) {
      onFix(toLocationFix(position));
    }
  }

  function handleError(error: GeolocationError): void {
    if (error.code === error.PERMISSION_DENIED) {
      onFailure('PERMISSION_DENIED');
    } else if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
      // iOS sends this code while it is still searching.
      onFailure('UNAVAILABLE');
    }
  }

  async function startWatch(): Promise<void> {
    const accuracy = await getGrantedAccuracy();
    if (isStopped) {
      return;
    }
    if (accuracy === null) {
      onFailure('PERMISSION_DENIED');
      return;
    }
    // With the default 100 m filter, the next house would get the previous house's position.
    const options = {enableHighAccuracy: accuracy === 'PRECISE', distanceFilter: 0, maximumAge: 0};
    watchId = Geolocation.watchPosition(handlePosition, handleError, options);
  }

  startWatch().catch(() => onFailure('UNAVAILABLE'));
  return () => {
    isStopped = true;
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
    }
  };
}

export function createNativeLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The system's own provider, which does not involve Google Play services.
    locationProvider: 'android',
  });
  return {
    needsPermissionReason: async () =>
      Platform.OS === 'android' && (await getGrantedAccuracy()) === null,
    requestPermission: Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,
    watchPosition,
    openSystemSettings: failure =>
      failure === 'UNAVAILABLE' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
