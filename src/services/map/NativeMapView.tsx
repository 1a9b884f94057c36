import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Circle, PROVIDER_GOOGLE, type Camera, type Region} from 'react-native-maps';
import {getEggBand} from '../../domain/ovitraps/eggBands';
import {
  createProjection,
  getMetresPerLongitudeDegree,
  type MapCamera,
} from '../../domain/ovitraps/map/mapCamera';
import {colors, eggBandColors} from '../../theme';
import type {MapViewProps} from './MapViewProps';
import {NativeMapMarker} from './NativeMapMarker';

/** At zoom level 0, Google draws 360° of longitude in 256 pixels. Each level doubles that. */
const DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 256;
const CAMERA_ANIMATION = {duration: 200};
const HALO_ALPHA_HEX = '40';
/** A circle has a hard edge, so it is drawn smaller than the grid's fading halo. */
const HALO_RADIUS_RATIO = 0.6;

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

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      // The toolbar would pass a trap's coordinates to the Google Maps app.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoaded()}
      onRegionChangeComplete={reportRegion}
      onPress={event => onPress(createProjection(camera)(event.nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {layers.halos.map(({point}) => (
        <Circle
          key={point.id}
          center={{latitude: point.latitude, longitude: point.longitude}}
          radius={layers.haloRadius * HALO_RADIUS_RATIO * camera.metresPerPixel}
          fillColor={eggBandColors[getEggBand(point.eggCount)] + HALO_ALPHA_HEX}
          // iOS ignores an initial strokeWidth of 0.
          strokeColor={colors.transparent}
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
