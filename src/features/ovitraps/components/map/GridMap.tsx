import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {createProjection} from '../../../../domain/ovitraps/map/mapCamera';
import {OVERSCAN} from '../../../../domain/ovitraps/map/mapLayers';
import type {MapCanvasProps} from '../../../../services/map/MapViewProps';
import {useGridGesture} from '../../hooks/useGridGesture';
import {GridDrawing} from './GridDrawing';
import {GridMarkers} from './GridMarkers';
import {ScaleBar} from './ScaleBar';

/** The map without tiles. A gesture transforms the drawn layers, which are computed again when it ends. */
export function GridMap(props: MapCanvasProps): ReactElement {
  const {t} = useTranslation();
  const {camera, size, layers, onPress} = props;
  const {gesture, liveCamera} = useGridGesture(props);
  const {x, y} = createProjection(liveCamera)(camera);
  const scale = camera.metresPerPixel / liveCamera.metresPerPixel;
  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label={t('ovitraps.map.grid')} collapsable={false} style={styles.map}>
        <View style={[styles.layers, {transform: [{translateX: x}, {translateY: y}, {scale}]}]}>
          <View aria-hidden style={styles.drawing}>
            <GridDrawing camera={camera} size={size} layers={layers} />
          </View>
          <GridMarkers layers={layers} onPress={onPress} />
        </View>
        <ScaleBar metresPerPixel={liveCamera.metresPerPixel} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, overflow: 'hidden'},
  layers: {position: 'absolute', inset: -OVERSCAN},
  // The native SVG view would hit-test the outline of every dot, on the UI thread, at each touch.
  drawing: {pointerEvents: 'none'},
});
