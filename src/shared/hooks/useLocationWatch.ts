import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Timestamp} from '../../domain/dates';
import {selectLocation} from '../../domain/location';
import type {RecordLocation} from '../../domain/records';
import type {LocationFailure} from '../../services/location/LocationProvider';
import {useAppStores} from './useAppStores';
import {useFeedback} from './useFeedback';
import {useLocationPermission} from './useLocationPermission';
import {useServices} from './useServices';

interface LocationWatch {
  /** Returns at once, with null coordinates when there is no fix. */
  readLocation(previousVisitSavedAt?: Timestamp): RecordLocation;
  /** Reads the position again. Asks for the permission, or offers the system settings, if needed. */
  refreshLocation(): Promise<void>;
  /** Shows the "Location off" notice when `savedLocation` has no coordinates. */
  warnIfUnlocated(savedLocation: RecordLocation): void;
}

/** Watches the position while this screen is focused. A new fix does not render the caller. */
export function useLocationWatch(isEnabled = true): LocationWatch {
  const {t} = useTranslation();
  const {clock, locationProvider} = useServices();
  const {locationTracker} = useAppStores();
  const {requestConfirmation, showToast} = useFeedback();
  const isNeeded = useIsFocused() && isEnabled;
  const {hasAnswer} = useLocationPermission(isNeeded);

  useEffect(
    () => (isNeeded && hasAnswer ? locationTracker.retainWatch() : undefined),
    [hasAnswer, isNeeded, locationTracker],
  );

  async function offerSystemSettings(failure: LocationFailure): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'location-outline',
      tone: 'warning',
      title: t(`location.statuses.${failure}`),
      message: t(`location.settingsHints.${failure}`),
      confirmLabel: t('location.openSettings'),
      cancelLabel: t('common.actions.notNow'),
    });
    if (isConfirmed) {
      await locationProvider.openSystemSettings(failure);
    }
  }

  async function refreshLocation(): Promise<void> {
    const isUnavailable = locationTracker.store.getState().status === 'UNAVAILABLE';
    const permission = await locationProvider.requestPermission();
    locationTracker.restartWatch();
    if (permission === 'BLOCKED') {
      await offerSystemSettings('PERMISSION_DENIED');
    } else if (isUnavailable) {
      await offerSystemSettings('UNAVAILABLE');
    }
  }

  function readLocation(previousVisitSavedAt?: Timestamp): RecordLocation {
    const {fixes} = locationTracker.store.getState();
    return selectLocation(fixes, clock.getTimestamp(), previousVisitSavedAt);
  }

  function warnIfUnlocated(savedLocation: RecordLocation): void {
    if (savedLocation.latitude === null) {
      showToast({kind: 'warning', message: t('location.savedWithoutCoordinates')});
    }
  }

  return {readLocation, refreshLocation, warnIfUnlocated};
}
