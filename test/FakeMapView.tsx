import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../src/services/map/MapViewProps';
import {Chip} from '../src/shared/components/ui/Chip';

/** A map whose tiles load at once. */
export function FakeMapView({points, onPointPress, onTilesLoaded}: MapViewProps): ReactElement {
  useEffect(onTilesLoaded, [onTilesLoaded]);
  return (
    <View testID="fake-map-view">
      {points.map(point => (
        <Chip key={point.id} label={point.label} onPress={() => onPointPress(point.id)} />
      ))}
    </View>
  );
}
