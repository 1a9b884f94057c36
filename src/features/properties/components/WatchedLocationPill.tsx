import type {ReactElement} from 'react';
import {CurrentLocationPill} from '../../../shared/components/location/CurrentLocationPill';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';

/** Keeps the location watch running for the next-property bar, also while a search hides the bar. */
export function WatchedLocationPill(): ReactElement {
  const {refreshLocation} = useLocationWatch();
  return <CurrentLocationPill onPress={refreshLocation} />;
}
