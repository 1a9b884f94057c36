import {createStore, type StoreApi} from 'zustand/vanilla';
import {appendFix, type LocationFix} from '../../domain/location';
import type {LocationFailure, LocationProvider} from './LocationProvider';

const LOCATION_TIMEOUT_MS = 30_000;

/** Android sends no event when location is turned on from the quick settings. */
const RETRY_DELAY_MS = 10_000;

/** Keeps the receiver running across the transition between two screens that both need it. */
const STOP_DELAY_MS = 2_000;

export type LocationStatus = 'SEARCHING' | 'LOCATED' | 'TIMED_OUT' | LocationFailure;

interface LocationState {
  status: LocationStatus;
  fixes: LocationFix[];
}

export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Runs the shared watch until the returned function is called. */
  retainWatch(): () => void;
  /** Discards the known fixes and, when the watch is retained, starts it again. */
  restartWatch(): void;
  stopWatch(): void;
}

const INITIAL_STATE: LocationState = {status: 'SEARCHING', fixes: []};

/** Shares one position watch between the screens that need it. */
export function createLocationTracker(locationProvider: LocationProvider): LocationTracker {
  const store = createStore<LocationState>(() => INITIAL_STATE);
  let retainCount = 0;
  let stopProviderWatch: (() => void) | null = null;
  let searchTimer: ReturnType<typeof setTimeout> | undefined;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: LocationFix): void {
    clearTimeout(searchTimer);
    store.setState(state => ({status: 'LOCATED', fixes: appendFix(state.fixes, fix)}));
  }

  function handleFailure(failure: LocationFailure): void {
    clearTimeout(searchTimer);
    store.setState({status: failure, fixes: []});
    if (failure === 'UNAVAILABLE') {
      searchTimer = setTimeout(startProviderWatch, RETRY_DELAY_MS);
    }
  }

  function startProviderWatch(): void {
    stopProviderWatch?.();
    stopProviderWatch = locationProvider.watchPosition(handleFix, handleFailure);
  }

  function startWatch(): void {
    searchTimer = setTimeout(() => store.setState({status: 'TIMED_OUT'}), LOCATION_TIMEOUT_MS);
    startProviderWatch();
  }

  /** Discards the fixes too: the agent may be anywhere when the next watch starts. */
  function stopWatch(): void {
    clearTimeout(searchTimer);
    clearTimeout(stopTimer);
    stopProviderWatch?.();
    stopProviderWatch = null;
    store.setState(INITIAL_STATE);
  }

  function releaseWatch(): void {
    retainCount -= 1;
    if (retainCount === 0 && stopProviderWatch) {
      stopTimer = setTimeout(stopWatch, STOP_DELAY_MS);
    }
  }

  function retainWatch(): () => void {
    retainCount += 1;
    clearTimeout(stopTimer);
    if (!stopProviderWatch) {
      startWatch();
    }
    return releaseWatch;
  }

  function restartWatch(): void {
    stopWatch();
    if (retainCount > 0) {
      startWatch();
    }
  }

  return {store, retainWatch, restartWatch, stopWatch};
}
