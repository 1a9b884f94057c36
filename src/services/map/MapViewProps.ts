import type {Coordinates} from '../../domain/records';

export interface MapPoint extends Coordinates {
  id: string;
  label: string;
  color: string;
}

export interface MapViewProps {
  points: readonly MapPoint[];
  onPointPress(pointId: string): void;
  onTilesLoaded(): void;
}
