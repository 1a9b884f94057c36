import {LANGUAGES, type Language} from '../../src/domain/codes';
import {DATASET_NAMES, type DatasetName} from '../datasets/storeDataset';
import {LOCATION_SCENARIOS, type LocationScenario} from '../fakes/fakeLocationProvider';
import type {Fault} from '../fakes/faults';

export const NETWORK_STATES = ['online', 'offline'] as const;
export const MAP_KEY_STATES = ['missing', 'present'] as const;

export interface PreviewOptions {
  dataset: DatasetName | undefined;
  language: Language | undefined;
  location: LocationScenario;
  network: (typeof NETWORK_STATES)[number];
  mapKey: (typeof MAP_KEY_STATES)[number];
  faults: Fault[];
  isPanelOpen: boolean;
}

export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(window.location.search);

  function readChoice<Value extends string>(
    name: string,
    values: readonly Value[],
  ): Value | undefined {
    return values.find(value => value === parameters.get(name));
  }

  return {
    dataset: readChoice('dataset', DATASET_NAMES),
    language: readChoice('language', LANGUAGES),
    location: readChoice('location', LOCATION_SCENARIOS) ?? 'precise',
    network: readChoice('network', NETWORK_STATES) ?? 'online',
    mapKey: readChoice('mapKey', MAP_KEY_STATES) ?? 'missing',
    faults: parameters.getAll('fault') as Fault[],
    isPanelOpen: parameters.has('panel'),
  };
}

export function setQueryParameter(name: string, ...values: string[]): void {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  values.forEach(value => url.searchParams.append(name, value));
  window.history.replaceState(null, '', url);
}

export function removeQueryParameter(name: string): void {
  setQueryParameter(name);
}
