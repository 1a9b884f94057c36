import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {GridMap} from '../src/features/ovitraps/components/map/GridMap';
import type {MapViewProps} from '../src/services/map/MapViewProps';

/** The grid over a fixed pattern of invented streets, whose "tiles" load at once. */
export function FakeMapView({onTilesLoaded, ...canvasProps}: MapViewProps): ReactElement {
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return (
    <View testID="fake-map-view" style={StyleSheet.absoluteFill}>
      <Svg {...canvasProps.size} aria-hidden>
        <Defs>
          <Pattern
            id="streets"
            width={216}
            height={192}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(24)"
          >
            <Rect width={216} height={192} fill="#e5e7eb" />
            <Rect x={108} y={72} width={72} height={48} fill="#c5e8c8" />
            <Path
              d="M36 0v192M108 0v192M180 0v192M0 24h216M0 72h216M0 120h216M0 168h216"
              stroke="#ffffff"
              strokeWidth={5}
            />
            <Path d="M36 0v192" stroke="#ffffff" strokeWidth={11} />
          </Pattern>
        </Defs>
        <Rect {...canvasProps.size} fill="url(#streets)" />
      </Svg>
      <GridMap {...canvasProps} />
    </View>
  );
}
