import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {updateSettings} from '../../database/repositories/settingsRepository';
import type {LocationPermission} from '../../services/location/LocationProvider';
import {useDatabase} from './useDatabase';
import {useFeedback} from './useFeedback';
import {useServices} from './useServices';
import {useSettings} from './useSettings';

/** Asks for the location permission once per launch, when first needed. The first time, it says why. */
export function useLocationPermission(isNeeded: boolean): {hasAnswer: boolean} {
  const {t} = useTranslation();
  const {locationProvider} = useServices();
  const {requestConfirmation} = useFeedback();
  const {hasSeenLocationReason} = useSettings();
  const database = useDatabase();

  async function requestPermission(): Promise<LocationPermission> {
    if (!hasSeenLocationReason && (await locationProvider.needsPermissionReason())) {
      await requestConfirmation({
        icon: 'location-outline',
        tone: 'info',
        title: t('location.reason.title'),
        message: t('location.reason.message'),
        confirmLabel: t('common.actions.continue'),
        cancelLabel: null,
      });
      await updateSettings(database, {hasSeenLocationReason: true});
    }
    return locationProvider.requestPermission();
  }

  const query = useQuery({
    queryKey: ['locationPermission'],
    queryFn: requestPermission,
    enabled: isNeeded,
    staleTime: 'static',
    gcTime: Infinity,
  });
  return {hasAnswer: !query.isPending};
}
