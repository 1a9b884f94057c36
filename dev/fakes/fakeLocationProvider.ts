import type {LocationFix} from '../../src/domain/location';
import type {Coordinates} from '../../src/domain/records';
import type {Clock} from '../../src/services/clock/Clock';
import type {LocationFailure, LocationProvider} from '../../src/services/location/LocationProvider';

export const LOCATION_SCENARIOS = [
  'precise',
  'low-accuracy',
  'denied',
  'timeout',
  'disabled',
  'not-asked',
] as const;
export type LocationScenario = (typeof LOCATION_SCENARIOS)[number];

export interface FakeLocationProvider extends LocationProvider {
  setScenario(scenario: LocationScenario): void;
  /** Sends the scenario's fix or failure to the running watches. */
  emitPosition(coordinates?: Coordinates): void;
}

interface Watcher {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

export function createFakeLocationProvider(
  clock: Clock,
  initialScenario: LocationScenario,
): FakeLocationProvider {
  const watchers = new Set<Watcher>();
  let scenario = initialScenario;
  let position: Coordinates = {latitude: -19.91852, longitude: -43.93871};

  function notifyWatcher({onFix, onFailure}: Watcher): void {
    if (scenario === 'precise' || scenario === 'low-accuracy') {
      const accuracyM = scenario === 'precise' ? 8 : 85;
      onFix({...position, accuracyM, timestamp: clock.getTimestamp()});
    } else if (scenario !== 'timeout') {
      onFailure(scenario === 'disabled' ? 'UNAVAILABLE' : 'PERMISSION_DENIED');
    }
  }

  function setScenario(newScenario: LocationScenario): void {
    scenario = newScenario;
    watchers.forEach(notifyWatcher);
  }

  return {
    setScenario,
    emitPosition(coordinates = position) {
      position = coordinates;
      watchers.forEach(notifyWatcher);
    },
    needsPermissionReason: async () => scenario === 'not-asked',
    async requestPermission() {
      if (scenario === 'not-asked') {
        setScenario('precise');
      }
      return scenario === 'denied' ? 'BLOCKED' : 'GRANTED';
    },
    watchPosition(onFix, onFailure) {
      const watcher = {onFix, onFailure};
      watchers.add(watcher);
      notifyWatcher(watcher);
      return () => watchers.delete(watcher);
    },
    // Behaves as if the user turned location on and came back.
    openSystemSettings: async () => setScenario('precise'),
  };
}
