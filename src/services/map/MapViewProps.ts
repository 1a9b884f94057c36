import type {MapCamera, MapSize, PixelOffset} from '../../domain/ovitraps/map/mapCamera';
import type {MapLayers} from '../../domain/ovitraps/map/mapLayers';

/** The props that the street map and the plain grid share. */
export interface MapCanvasProps {
  camera: MapCamera;
  size: MapSize;
  /** Computed for `camera` and `size`. */
  layers: MapLayers;
  /** Called when a movement ends, not on each frame. */
  onCameraChange(camera: MapCamera): void;
  onPress(offset: PixelOffset): void;
}

export interface MapViewProps extends MapCanvasProps {
  onTilesLoaded(): void;
}
