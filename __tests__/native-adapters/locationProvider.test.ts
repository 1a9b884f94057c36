import Geolocation from '@react-native-community/geolocation';
import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {createNativeLocationProvider} from '../../src/services/location/nativeLocationProvider';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: {openSettings: jest.fn(), sendIntent: jest.fn()},
  PermissionsAndroid: {check: jest.fn(), requestMultiple: jest.fn()},
}));
jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const COORDINATES = {latitude: -19.9, longitude: -43.9};

async function startWatch() {
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  const stopWatch = createNativeLocationProvider().watchPosition(onFix, onFailure);
  await waitForEventLoop();
  const [emitPosition, emitError, options] =
    jest.mocked(Geolocation.watchPosition).mock.lastCall ?? [];
  return {onFix, onFailure, stopWatch, emitPosition, emitError, options};
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);
  });

  it.each([
    ['denied', 'granted', 'GRANTED'],
    ['denied', 'denied', 'DENIED'],
    ['never_ask_again', 'never_ask_again', 'BLOCKED'],
  ])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
    jest.mocked(PermissionsAndroid.requestMultiple).mockResolvedValue({fine, coarse});

    expect(await createNativeLocationProvider().requestPermission()).toBe(expected);
  });

  it('watches with no distance filter and no cached position', async () => {
    const {options} = await startWatch();

    expect(options).toEqual({enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0});
  });

  it('watches without high accuracy when only approximate location is allowed', async () => {
    jest.mocked(PermissionsAndroid.check).mockImplementation(async name => name.includes('COARSE'));

    const {options} = await startWatch();

    expect(options.enableHighAccuracy).toBe(false);
  });

  it('reports a missing permission', async () => {
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    const {onFailure} = await startWatch();

    expect(onFailure).toHaveBeenCalledWith('PERMISSION_DENIED');
  });

  it("stamps a fix with the phone's clock", async () => {
    const {onFix, emitPosition} = await startWatch();
    jest.spyOn(Date, 'now').mockReturnValue(9000);

    emitPosition({coords: {...COORDINATES, accuracy: 8}, timestamp: 1000});

    expect(onFix).toHaveBeenCalledWith({...COORDINATES, accuracyM: 8, timestamp: 9000});
  });

  it('reports that location is turned off', async () => {
    const {onFailure, emitError} = await startWatch();

    emitError({...ERROR_CODES, code: 2});

    expect(onFailure).toHaveBeenCalledWith('UNAVAILABLE');
  });

  it('clears the watch when it is stopped', async () => {
    jest.mocked(Geolocation.watchPosition).mockReturnValue(1000);
    const {stopWatch} = await startWatch();

    stopWatch();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('never starts a watch that is stopped during the permission check', async () => {
    const stopWatch = createNativeLocationProvider().watchPosition(jest.fn(), jest.fn());

    stopWatch();
    await waitForEventLoop();

    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('opens the location switch when location is turned off', async () => {
    await createNativeLocationProvider().openSystemSettings('UNAVAILABLE');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    jest.mocked(Geolocation.requestAuthorization).mockImplementation(onGranted => onGranted());
  });

  it('treats a refusal as blocked, because the system prompts only once', async () => {
    jest
      .mocked(Geolocation.requestAuthorization)
      .mockImplementation((_onGranted, onRefused) => onRefused());

    expect(await createNativeLocationProvider().requestPermission()).toBe('BLOCKED');
  });

  it('keeps the timestamp of a cached fix', async () => {
    const {onFix, emitPosition} = await startWatch();

    emitPosition({coords: {...COORDINATES, accuracy: 8}, timestamp: 1000});

    expect(onFix).toHaveBeenCalledWith({...COORDINATES, accuracyM: 8, timestamp: 1000});
  });

  it('drops a fix with a negative accuracy', async () => {
    const {onFix, emitPosition} = await startWatch();

    emitPosition({coords: {...COORDINATES, accuracy: -1}, timestamp: 1000});

    expect(onFix).not.toHaveBeenCalled();
  });

  it('keeps searching while the position is unknown', async () => {
    const {onFailure, emitError} = await startWatch();

    emitError({...ERROR_CODES, code: 2});

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('reports a permission that is revoked during the watch', async () => {
    const {onFailure, emitError} = await startWatch();

    emitError({...ERROR_CODES, code: 1});

    expect(onFailure).toHaveBeenCalledWith('PERMISSION_DENIED');
  });
});
