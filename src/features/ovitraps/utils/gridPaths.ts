import {getEggBand, type EggBand} from '../../../domain/ovitraps/eggBands';
import {
  getMetresPerLongitudeDegree,
  getScaleDistance,
  METRES_PER_LATITUDE_DEGREE,
  type MapCamera,
  type MapSize,
} from '../../../domain/ovitraps/map/mapCamera';
import type {ProjectedPoint} from '../../../domain/ovitraps/map/mapLayers';
import {groupBy} from '../../../shared/utils/collections';

// The origin of each SVG path is the centre of the map.

/** Lists the multiples of `spacing` from `origin` that lie within `length` around the centre. */
function listLineOffsets(origin: number, spacing: number, length: number): number[] {
  const offsets: number[] = [];
  const firstIndex = Math.ceil((-length / 2 - origin) / spacing);
  for (let offset = origin + firstIndex * spacing; offset <= length / 2; offset += spacing) {
    offsets.push(offset);
  }
  return offsets;
}

/** The lines have fixed coordinates, and two cells are as wide as the scale bar. */
export function buildGridPath(camera: MapCamera, {width, height}: MapSize): string {
  const {latitude, longitude, metresPerPixel} = camera;
  const spacing = getScaleDistance(metresPerPixel) / metresPerPixel / 2;
  // With the exact latitude, a drag to the north would also shift the lines sideways.
  const originX = (-longitude * getMetresPerLongitudeDegree(Math.round(latitude))) / metresPerPixel;
  const originY = (latitude * METRES_PER_LATITUDE_DEGREE) / metresPerPixel;
  return [
    ...listLineOffsets(originX, spacing, width).map(
      x => `M${x.toFixed(1)} ${-height / 2}v${height}`,
    ),
    ...listLineOffsets(originY, spacing, height).map(
      y => `M${-width / 2} ${y.toFixed(1)}h${width}`,
    ),
  ].join('');
}

/** Builds one path per band, lowest first. A round line cap turns each short segment into a dot. */
export function buildDotPaths(
  dots: readonly ProjectedPoint[],
): Array<{band: EggBand; path: string}> {
  const dotsByBand = groupBy(dots, dot => getEggBand(dot.point.eggCount));
  return [...dotsByBand].reverse().map(([band, bandDots]) => ({
    band,
    path: bandDots.map(({x, y}) => `M${Math.round(x)} ${Math.round(y)}h0.1`).join(''),
  }));
}
