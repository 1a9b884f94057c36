import {useEffect, useState, type ReactElement} from 'react';
import {Marker} from 'react-native-maps';
import type {MapPoint} from '../../domain/ovitraps/map/mapLayers';
import {CountMarker} from './CountMarker';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const VIEW_TRACKING_DURATION_MS = 1_000;

interface NativeMapMarkerProps {
  point: MapPoint;
  isSelected: boolean;
  onPress(): void;
}

/**
 * The Maps SDK draws a snapshot of the view, which iOS retakes on each frame while it is tracked.
 * Tracking ends soon after mounting, so the `key` must change when the appearance does.
 */
export function NativeMapMarker({point, isSelected, onPress}: NativeMapMarkerProps): ReactElement {
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{latitude: point.latitude, longitude: point.longitude}}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracked}
      // The press event would also bubble to the map's onPress.
      stopPropagation
      onPress={() => onPress()}
    >
      <CountMarker eggCount={point.eggCount} isSelected={isSelected} />
    </Marker>
  );
}
