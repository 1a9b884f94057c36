import {useState, type ReactElement} from 'react';
import {LANGUAGES} from '../../src/domain/codes';
import {DATASET_NAMES} from '../datasets/storeDataset';
import {LOCATION_SCENARIOS} from '../fakes/fakeLocationProvider';
import {FAULT_LABELS, type Fault} from '../fakes/faults';
import type {BrowserServices} from './createBrowserServices';
import {PanelSelect} from './PanelSelect';
import {
  MAP_KEY_STATES,
  NETWORK_STATES,
  removeQueryParameter,
  setQueryParameter,
  type PreviewOptions,
} from './previewOptions';

interface DevPanelProps {
  services: BrowserServices;
  options: PreviewOptions;
}

export function DevPanel({services, options}: DevPanelProps): ReactElement {
  const {faults, locationProvider, networkMonitor} = services;
  const [isOpen, setIsOpen] = useState(options.isPanelOpen);

  function restartApp(): void {
    setQueryParameter('fault', ...faults);
    window.location.reload();
  }

  function closePanel(): void {
    removeQueryParameter('panel');
    setIsOpen(false);
  }

  return (
    <aside className={isOpen ? 'panel open' : 'panel'}>
      <h1>Preview controls</h1>
      <PanelSelect
        label="Replace data with"
        parameterName="dataset"
        values={DATASET_NAMES}
        initialValue={undefined}
        onChange={restartApp}
      />
      <PanelSelect
        label="Device language"
        parameterName="language"
        values={LANGUAGES}
        initialValue={options.language}
        onChange={restartApp}
      />
      <PanelSelect
        label="Location"
        parameterName="location"
        values={LOCATION_SCENARIOS}
        initialValue={options.location}
        onChange={locationProvider.setScenario}
      />
      <PanelSelect
        label="Network"
        parameterName="network"
        values={NETWORK_STATES}
        initialValue={options.network}
        onChange={network => networkMonitor.setIsConnected(network === 'online')}
      />
      <PanelSelect
        label="Maps key"
        parameterName="mapKey"
        values={MAP_KEY_STATES}
        initialValue={options.mapKey}
        onChange={restartApp}
      />
      <fieldset>
        <legend>Faults</legend>
        {(Object.keys(FAULT_LABELS) as Fault[]).map(fault => (
          <label key={fault}>
            {FAULT_LABELS[fault]}
            <input
              type="checkbox"
              defaultChecked={faults.has(fault)}
              onChange={event => (event.target.checked ? faults.add(fault) : faults.delete(fault))}
            />
          </label>
        ))}
      </fieldset>
      <button onClick={restartApp}>Restart the app</button>
      {isOpen && <button onClick={closePanel}>Close the controls</button>}
    </aside>
  );
}
