import {useCallback, useEffect, useState} from 'react';
import {updateSettings} from '../../../database/repositories/settingsRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useServices} from '../../../shared/hooks/useServices';
import {useSettings} from '../../../shared/hooks/useSettings';

type StreetMapStatus = 'UNAVAILABLE' | 'NEEDS_CONSENT' | 'VISIBLE' | 'HIDDEN' | 'TIMED_OUT';

export interface StreetMapState {
  status: StreetMapStatus;
  /** Shows the street map or, without consent, the request for it. */
  requestStreetMap(): void;
  hideStreetMap(): void;
  grantConsent(): void;
  reportTileTimeout(): void;
}

/** Decides between the street map and the grid. Google's SDK is never mounted without consent. */
export function useStreetMap(): StreetMapState {
  const {MapView, networkMonitor} = useServices();
  const {isBaseMapEnabled} = useSettings();
  const [isConnected, setIsConnected] = useState(false);
  const [fallbackStatus, setFallbackStatus] = useState<'HIDDEN' | 'TIMED_OUT' | null>(null);
  const consentAction = useDatabaseMutation(database =>
    updateSettings(database, {isBaseMapEnabled: true}),
  );

  useEffect(() => networkMonitor.watchConnection(setIsConnected), [networkMonitor]);

  function getStatus(): StreetMapStatus {
    if (!MapView || !isConnected) {
      return 'UNAVAILABLE';
    }
    return fallbackStatus ?? (isBaseMapEnabled ? 'VISIBLE' : 'NEEDS_CONSENT');
  }

  return {
    status: getStatus(),
    requestStreetMap: () => setFallbackStatus(null),
    hideStreetMap: () => setFallbackStatus('HIDDEN'),
    grantConsent: consentAction.runAction,
    reportTileTimeout: useCallback(() => setFallbackStatus('TIMED_OUT'), []),
  };
}
