import {useCallback, useEffect, useState, type ReactElement} from 'react';
import type {MapCanvasProps} from '../../../../services/map/MapViewProps';
import {useServices} from '../../../../shared/hooks/useServices';

const TILE_TIMEOUT_MS = 10_000;

interface StreetMapProps extends MapCanvasProps {
  /** Must be memoised. Also called for a rejected API key, for which the SDK emits no event. */
  onTileTimeout(): void;
}

export function StreetMap({onTileTimeout, ...canvasProps}: StreetMapProps): ReactElement | null {
  const {MapView} = useServices();
  const [hasTiles, setHasTiles] = useState(false);
  const handleTilesLoaded = useCallback(() => setHasTiles(true), []);

  useEffect(() => {
    if (hasTiles) {
      return undefined;
    }
    const timer = setTimeout(onTileTimeout, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles, onTileTimeout]);

  return MapView && <MapView {...canvasProps} onTilesLoaded={handleTilesLoaded} />;
}
