import {groupBy} from '../../../shared/utils/collections';
import type {Coordinates} from '../../records';
import {
  clampValue,
  createProjection,
  type MapCamera,
  type MapSize,
  type PixelOffset,
} from './mapCamera';

export interface MapPoint extends Coordinates {
  id: string;
  code: string;
  eggCount: number | null;
}

export interface ProjectedPoint extends PixelOffset {
  point: MapPoint;
}

/** What a map draws. The map's size, not the number of traps, bounds `halos` and `markers`. */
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
/** Traps stand about 300 m apart, so the halos of neighbours blend. */
const HALO_RADIUS_M = 250;
const MIN_HALO_RADIUS = 32;
const MAX_HALO_RADIUS = 80;
/** Halos that stand closer than this fraction of their radius would add up to a solid colour. */
const HALO_CELL_RATIO = 0.7;
const MIN_MARKER_DISTANCE = MARKER_DIAMETER + 4;
/** With less map area than this per point, markers would hide the heat overlay. */
const MIN_AREA_PER_MARKER = 2_000;
const CROWDED_MARKER_COUNT = 5;

function getDistance(from: PixelOffset, to: PixelOffset): number {
  return Math.hypot(from.x - to.x, from.y - to.y);
}

function isWithinMap({x, y}: PixelOffset, size: MapSize, margin: number): boolean {
  return Math.abs(x) <= size.width / 2 + margin && Math.abs(y) <= size.height / 2 + margin;
}

/** Keeps the median count of each grid cell. The highest would turn a zoomed-out city red. */
function selectHalos(dots: readonly ProjectedPoint[], cellLength: number): ProjectedPoint[] {
  const cells = groupBy(
    dots.filter(dot => dot.point.eggCount !== null),
    ({x, y}) => `${Math.round(x / cellLength)},${Math.round(y / cellLength)}`,
  );
  const medians = new Set([...cells.values()].map(cell => cell[Math.floor((cell.length - 1) / 2)]));
  return dots.filter(dot => medians.has(dot) && dot.point.eggCount !== 0).reverse();
}

/** Takes `candidates` in order, and skips each one that would overlap an earlier marker. */
function selectMarkers(candidates: readonly ProjectedPoint[], maxCount: number): ProjectedPoint[] {
  const markers: ProjectedPoint[] = [];
  for (const candidate of candidates) {
    if (markers.length === maxCount) {
      break;
    }
    if (markers.every(marker => getDistance(marker, candidate) >= MIN_MARKER_DISTANCE)) {
      markers.push(candidate);
    }
  }
  return markers;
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
  const isCrowded = visibleDots.length * MIN_AREA_PER_MARKER > size.width * size.height;
  const haloRadius = clampValue(
    HALO_RADIUS_M / camera.metresPerPixel,
    MIN_HALO_RADIUS,
    MAX_HALO_RADIUS,
  );
  return {
    dots,
    halos: selectHalos(dots, Math.max(MIN_HALO_RADIUS, haloRadius * HALO_CELL_RATIO)),
    haloRadius,
    markers: isCrowded
      ? selectMarkers([...selectedDots, ...visibleDots], CROWDED_MARKER_COUNT)
      : selectMarkers([...selectedDots, ...dots], Infinity),
    selectedId,
  };
}

function findNearest(
  dots: readonly ProjectedPoint[],
  tap: PixelOffset,
): ProjectedPoint | undefined {
  return [...dots].sort((left, right) => getDistance(left, tap) - getDistance(right, tap))[0];
}

/** A tap on the selected point moves on to the next one under it, so that stacked traps are reachable. */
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
