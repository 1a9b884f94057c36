import {useMemo, useState, type ReactElement} from 'react';
import {
  excludeOutliers,
  fitCamera,
  zoomCamera,
  type MapCamera,
  type MapSize,
  type PixelOffset,
} from '../../../../domain/ovitraps/map/mapCamera';
import {
  computeMapLayers,
  findTappedPointId,
  type MapPoint,
} from '../../../../domain/ovitraps/map/mapLayers';
import type {HeatMapState} from '../../hooks/useHeatMap';
import {GridMap} from './GridMap';
import {StreetMap} from './StreetMap';
import {ZoomButtons} from './ZoomButtons';

const ZOOM_FACTOR = 2;

interface HeatMapCanvasProps {
  points: readonly MapPoint[];
  size: MapSize;
  topInset: number;
  heatMap: HeatMapState;
}

/** Holds the camera, which frames the points, outliers aside, until the user moves it. */
export function HeatMapCanvas({points, size, topInset, heatMap}: HeatMapCanvasProps): ReactElement {
  const {selectedId, setSelectedId, streetMap} = heatMap;
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [isFramingAll, setIsFramingAll] = useState(false);
  const framedPoints = useMemo(
    () => (isFramingAll ? points : excludeOutliers(points)),
    [isFramingAll, points],
  );
  const camera = useMemo(
    () => movedCamera ?? fitCamera(framedPoints, size, topInset),
    [framedPoints, movedCamera, size, topInset],
  );
  const layers = useMemo(
    () => computeMapLayers(points, camera, size, selectedId),
    [camera, points, selectedId, size],
  );

  function selectPoint(offset: PixelOffset): void {
    // The selected ovitrap's card resizes the map, which must not frame the points again.
    setMovedCamera(camera);
    setSelectedId(findTappedPointId(layers, offset));
  }

  function frameAllPoints(): void {
    setIsFramingAll(true);
    setMovedCamera(null);
  }

  const isEveryPointFramed = movedCamera === null && framedPoints.length === points.length;
  const canvasProps = {camera, size, layers, onCameraChange: setMovedCamera, onPress: selectPoint};
  return (
    <>
      {streetMap.status === 'VISIBLE' ? (
        <StreetMap {...canvasProps} onTileTimeout={streetMap.reportTileTimeout} />
      ) : (
        <GridMap {...canvasProps} />
      )}
      <ZoomButtons
        onZoomIn={() => setMovedCamera(zoomCamera(camera, ZOOM_FACTOR))}
        onZoomOut={() => setMovedCamera(zoomCamera(camera, 1 / ZOOM_FACTOR))}
        onShowAll={isEveryPointFramed ? undefined : frameAllPoints}
      />
    </>
  );
}
