import {groupBy} from '../../../shared/utils/collections';
import type {Coordinates} from '../../records';
import {getEggBand} from '../eggBands';
import {
  clampValue,
  createProjection,
  type MapCamera,
  type MapSize,
  type PixelOffset,
} from './mapCamera';
import {createSpatialIndex, getDistance, selectSpacedPoints} from './pointSpacing';

export interface MapPoint extends Coordinates {
  id: string;
  code: string;
  eggCount: number | null;
}

export interface ProjectedPoint extends PixelOffset {
  point: MapPoint;
}

/** What a map draws. The map's size, not the number of points, bounds `halos` and `markers`. */
export interface MapLayers {
  /** Every point on or near the map. */
  dots: ProjectedPoint[];
  /** The heat overlay, in drawing order: lowest count first. */
  halos: ProjectedPoint[];
  haloRadius: number;
  /** The points that have room to show their count. */
  markers: ProjectedPoint[];
  selectedId: string | null;
}

// Lengths are in pixels unless their name gives a unit.

export const MARKER_DIAMETER = 36;
/** The layers extend this far past each edge, so that a drag does not uncover blank space at once. */
export const OVERSCAN = 96;

const TAP_RADIUS = 24;
/** Ovitraps are about 300 m apart, so adjacent halos blend. */
const HALO_RADIUS_M = 250;
const MIN_HALO_RADIUS = 32;
const MAX_HALO_RADIUS = 64;
/** The least distance between halos, as a fraction of their radius. Closer ones sum to a solid colour. */
const HALO_SPACING_RATIO = 0.75;
const MIN_MARKER_DISTANCE = MARKER_DIAMETER + 4;
/** With less map area than this per point, markers would hide the heat overlay. */
const MIN_AREA_PER_MARKER = 2_000;
const DENSE_MAP_MARKER_COUNT = 5;

export function isWithinMap({x, y}: PixelOffset, size: MapSize, margin: number): boolean {
  return Math.abs(x) <= size.width / 2 + margin && Math.abs(y) <= size.height / 2 + margin;
}

/** Omits the halo of each dot near one of a higher band, which that halo would tint too low. */
function selectHalos(dots: readonly ProjectedPoint[], minDistance: number): ProjectedPoint[] {
  const positiveDots = dots.filter(dot => (dot.point.eggCount ?? 0) > 0);
  const higherBandIndex = createSpatialIndex(minDistance);
  const halos: ProjectedPoint[] = [];
  groupBy(positiveDots, dot => getEggBand(dot.point.eggCount)).forEach(bandDots => {
    const candidates = bandDots.filter(dot => !higherBandIndex.hasPointNear(dot));
    halos.push(...selectSpacedPoints(candidates, minDistance));
    bandDots.forEach(higherBandIndex.addPoint);
  });
  return halos.reverse();
}

/** `points` is in descending order of count, which is also their priority for a marker. */
export function computeMapLayers(
  points: readonly MapPoint[],
  camera: MapCamera,
  size: MapSize,
  selectedId: string | null,
): MapLayers {
  const projectPoint = createProjection(camera);
  const dots = points
    .map(point => ({...projectPoint(point), point}))
    .filter(dot => isWithinMap(dot, size, OVERSCAN));
  const visibleDots = dots.filter(dot => isWithinMap(dot, size, 0));
  const selectedDots = dots.filter(dot => dot.point.id === selectedId);
  const isDense = visibleDots.length * MIN_AREA_PER_MARKER > size.width * size.height;
  const haloRadius = clampValue(
    Math.round(HALO_RADIUS_M / camera.metresPerPixel),
    MIN_HALO_RADIUS,
    MAX_HALO_RADIUS,
  );
  const markers = selectSpacedPoints(
    selectedDots.concat(isDense ? visibleDots : dots),
    MIN_MARKER_DISTANCE,
  );
  return {
    dots,
    halos: selectHalos(dots, haloRadius * HALO_SPACING_RATIO),
    haloRadius,
    markers: isDense ? markers.slice(0, DENSE_MAP_MARKER_COUNT) : markers,
    selectedId,
  };
}

function findNearest(
  dots: readonly ProjectedPoint[],
  tap: PixelOffset,
): ProjectedPoint | undefined {
  return [...dots].sort((left, right) => getDistance(left, tap) - getDistance(right, tap))[0];
}

/** A tap on the selected point selects the next one in range, so coincident points are reachable. */
export function findTappedPointId(layers: MapLayers, tap: PixelOffset): string | null {
  const tappedDots = layers.dots.filter(dot => getDistance(dot, tap) <= TAP_RADIUS);
  const target =
    layers.markers.find(marker => getDistance(marker, tap) <= MARKER_DIAMETER / 2) ??
    findNearest(tappedDots, tap);
  if (!target) {
    return null;
  }
  const step = target.point.id === layers.selectedId ? 1 : 0;
  return tappedDots[(tappedDots.indexOf(target) + step) % tappedDots.length].point.id;
}
