import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  moveCamera,
  zoomCamera,
  type MapCamera,
  type PixelOffset,
} from '../../../domain/ovitraps/map/mapCamera';
import type {MapCanvasProps} from '../../../services/map/MapViewProps';

const MAX_TAP_DISTANCE = 10;

interface GridGesture {
  gesture: ComposedGesture;
  /** Changes on each frame of a gesture, and equals `camera` between gestures. */
  liveCamera: MapCamera;
}

export function useGridGesture({
  camera,
  size,
  onCameraChange,
  onPress,
}: MapCanvasProps): GridGesture {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  // Pan and pinch events can both arrive before the next render, and each builds on the other's.
  const latestCameraRef = useRef(camera);
  useLayoutEffect(() => {
    latestCameraRef.current = camera;
  }, [camera]);

  const gesture = useMemo(() => {
    function toOffset(x: number, y: number): PixelOffset {
      return {x: x - size.width / 2, y: y - size.height / 2};
    }

    function previewCamera(nextCamera: MapCamera): void {
      latestCameraRef.current = nextCamera;
      setGestureCamera(nextCamera);
    }

    function commitCamera(): void {
      onCameraChange(latestCameraRef.current);
      setGestureCamera(null);
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .withTestId('grid-pan')
      .averageTouches(true)
      .onChange(({changeX, changeY}) =>
        previewCamera(moveCamera(latestCameraRef.current, {x: -changeX, y: -changeY})),
      )
      .onEnd(commitCamera);
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .withTestId('grid-pinch')
      .onChange(({scaleChange, focalX, focalY}) =>
        previewCamera(zoomCamera(latestCameraRef.current, scaleChange, toOffset(focalX, focalY))),
      )
      .onEnd(commitCamera);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('grid-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({x, y}) => onPress(toOffset(x, y)));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [onCameraChange, onPress, size]);

  return {gesture, liveCamera: gestureCamera ?? camera};
}
