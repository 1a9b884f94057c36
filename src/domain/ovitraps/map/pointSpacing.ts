import type {PixelOffset} from './mapCamera';

/** Exceeds the row count of any map, so that each cell has its own key. */
const COLUMN_STRIDE = 10_000;
const ADJACENT_KEY_OFFSETS = [0, -1, 1].flatMap(column =>
  [0, -1, 1].map(row => column * COLUMN_STRIDE + row),
);

interface SpatialIndex {
  addPoint(point: PixelOffset): void;
  hasPointNear(point: PixelOffset): boolean;
}

export function getDistance(from: PixelOffset, to: PixelOffset): number {
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** A grid of cells, in which a search for points closer than `radius` reads nine cells at most. */
export function createSpatialIndex(radius: number): SpatialIndex {
  const cells = new Map<number, PixelOffset[]>();

  function getCellKey({x, y}: PixelOffset): number {
    return Math.floor(x / radius) * COLUMN_STRIDE + Math.floor(y / radius);
  }

  return {
    addPoint(point) {
      const key = getCellKey(point);
      const cell = cells.get(key) ?? [];
      cell.push(point);
      cells.set(key, cell);
    },
    hasPointNear(point) {
      const key = getCellKey(point);
      return ADJACENT_KEY_OFFSETS.some(offset =>
        cells.get(key + offset)?.some(other => getDistance(other, point) < radius),
      );
    },
  };
}

/** Takes `points` in order, and skips each one that is closer than `minDistance` to one taken. */
export function selectSpacedPoints<Point extends PixelOffset>(
  points: readonly Point[],
  minDistance: number,
): Point[] {
  const index = createSpatialIndex(minDistance);
  const spacedPoints: Point[] = [];
  points.forEach(point => {
    if (!index.hasPointNear(point)) {
      index.addPoint(point);
      spacedPoints.push(point);
    }
  });
  return spacedPoints;
}
