import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import {MAX_EGG_COUNT} from '../../config/limits';
import {getEggBand} from '../../domain/ovitraps/eggBands';
import {
  createProjection,
  getMetresPerLongitudeDegree,
  type MapCamera,
} from '../../domain/ovitraps/map/mapCamera';
import {isWithinMap} from '../../domain/ovitraps/map/mapLayers';
import {selectSpacedPoints} from '../../domain/ovitraps/map/pointSpacing';
import {colors, eggBandColors} from '../../theme';
import type {MapViewProps} from './MapViewProps';
import {NativeMapCircle} from './NativeMapCircle';
import {NativeMapMarker} from './NativeMapMarker';

/** At zoom level 0, Google draws 360° of longitude in 256 pixels. Each level doubles that. */
const DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 256;
const CAMERA_ANIMATION = {duration: 200};
const HALO_ALPHA_HEX = '40';
/** A circle has a hard edge, so it is drawn smaller than the grid's fading halo. */
const HALO_RADIUS_RATIO = 0.6;
const DOT_RADIUS = 6;
/** A circle's `zIndex` is its count, plus this for a dot, so that every dot is above every halo. */
const DOT_Z_INDEX = MAX_EGG_COUNT + 1;
/** A tap on one of Google's place icons raises no `onPress`, so it would miss the dot beside it. */
const MAP_STYLE: MapStyleElement[] = ['poi', 'transit'].map(featureType => ({
  featureType,
  elementType: 'labels',
  stylers: [{visibility: 'off'}],
}));

function toGoogleCamera({latitude, longitude, metresPerPixel}: MapCamera): Camera {
  const degreesPerPixel = metresPerPixel / getMetresPerLongitudeDegree(latitude);
  const zoom = Math.log2(DEGREES_PER_PIXEL_AT_ZOOM_0 / degreesPerPixel);
  return {center: {latitude, longitude}, zoom, heading: 0, pitch: 0};
}

/**
 * The Google street map. Circles draw the heat overlay, because the library's Heatmap scales to the
 * highest count on the map. It takes a camera, not a region, which Android can fit only after layout.
 */
export function NativeMapView({
  camera,
  size,
  layers,
  onCameraChange,
  onPress,
  onTilesLoaded,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const nativeCameraRef = useRef(camera);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  // The native map ignores commands until it is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera !== nativeCameraRef.current) {
      nativeCameraRef.current = camera;
      mapRef.current?.animateCamera(toGoogleCamera(camera), CAMERA_ANIMATION);
    }
  }, [camera, isReady]);

  function reportRegion({latitude, longitude, longitudeDelta}: Region): void {
    // A map that has not been laid out reports an empty region.
    if (longitudeDelta > 0) {
      const metresPerPixel = (longitudeDelta * getMetresPerLongitudeDegree(latitude)) / size.width;
      nativeCameraRef.current = {latitude, longitude, metresPerPixel};
      onCameraChange(nativeCameraRef.current);
    }
  }

  // The reported scale varies slightly with each drag, and a new radius replaces every circle.
  const metresPerPixel = Number(camera.metresPerPixel.toPrecision(2));
  // Each circle is a native view, so a dot that one with a higher count would overlap is omitted.
  const dots = selectSpacedPoints(
    layers.dots.filter(dot => isWithinMap(dot, size, DOT_RADIUS)),
    2 * DOT_RADIUS,
  );
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      userInterfaceStyle="light"
      customMapStyle={MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      // The toolbar would pass an ovitrap's coordinates to the Google Maps app.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoaded()}
      onRegionChangeComplete={reportRegion}
      onPress={event => onPress(createProjection(camera)(event.nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {layers.halos.map(({point}) => (
        <NativeMapCircle
          key={point.id}
          center={point}
          radiusM={layers.haloRadius * HALO_RADIUS_RATIO * metresPerPixel}
          fillColor={eggBandColors[getEggBand(point.eggCount)] + HALO_ALPHA_HEX}
          // iOS ignores an initial strokeWidth of 0.
          strokeColor={colors.transparent}
          zIndex={point.eggCount ?? 0}
        />
      ))}
      {dots.map(({point}) => (
        <NativeMapCircle
          key={point.id}
          center={point}
          radiusM={DOT_RADIUS * metresPerPixel}
          fillColor={eggBandColors[getEggBand(point.eggCount)]}
          strokeColor={colors.surface}
          zIndex={DOT_Z_INDEX + (point.eggCount ?? 0)}
        />
      ))}
      {layers.markers.map(({point, x, y}) => {
        const isSelected = point.id === layers.selectedId;
        return (
          <NativeMapMarker
            key={`${point.id}:${point.eggCount}:${isSelected}`}
            point={point}
            isSelected={isSelected}
            onPress={() => onPress({x, y})}
          />
        );
      })}
    </MapView>
  );
}
