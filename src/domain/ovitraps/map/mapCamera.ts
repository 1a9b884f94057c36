import type {Coordinates} from '../../records';

/** The coordinates at the centre of the map, and its scale. A pixel is a density-independent one. */
export interface MapCamera extends Coordinates {
  metresPerPixel: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Pixels from the centre of the map: `x` grows eastwards and `y` southwards. */
export interface PixelOffset {
  x: number;
  y: number;
}

export const METRES_PER_LATITUDE_DEGREE = 111_320;

const MIN_METRES_PER_PIXEL = 0.1;
const MAX_METRES_PER_PIXEL = 100_000;
/** Shows a few blocks around a lone point, whose bounds have no extent. */
const MIN_FITTED_METRES_PER_PIXEL = 1.5;
/** A degree of longitude has no length at the poles. */
const MAX_LATITUDE = 85;
/** Exceeds the radius of a selected marker. */
const FIT_MARGIN = 26;
/** The pixels that the scale bar covers. */
const BOTTOM_INSET = 40;
/** The pixels that the zoom buttons cover. */
const RIGHT_INSET = 62;
/** The share of points at each end of an axis that can be outliers. Under 50 points, that is none. */
const OUTLIER_FRACTION = 0.02;
const MAX_SCALE_BAR_LENGTH = 140;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getMetresPerLongitudeDegree(latitude: number): number {
  const radians = (clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return METRES_PER_LATITUDE_DEGREE * Math.cos(radians);
}

/** An equirectangular projection about the camera, which is true to scale across a municipality. */
export function createProjection(camera: MapCamera): (point: Coordinates) => PixelOffset {
  const xScale = getMetresPerLongitudeDegree(camera.latitude) / camera.metresPerPixel;
  const yScale = METRES_PER_LATITUDE_DEGREE / camera.metresPerPixel;
  return point => ({
    x: (point.longitude - camera.longitude) * xScale,
    y: (camera.latitude - point.latitude) * yScale,
  });
}

/** Centres the camera on what is now drawn at `offset`. */
export function moveCamera(camera: MapCamera, offset: PixelOffset): MapCamera {
  const {latitude, longitude, metresPerPixel} = camera;
  return {
    latitude: latitude - (offset.y * metresPerPixel) / METRES_PER_LATITUDE_DEGREE,
    longitude: longitude + (offset.x * metresPerPixel) / getMetresPerLongitudeDegree(latitude),
    metresPerPixel,
  };
}

/** Magnifies by `factor`, and keeps what is drawn at `focus` under it. */
export function zoomCamera(
  camera: MapCamera,
  factor: number,
  focus: PixelOffset = {x: 0, y: 0},
): MapCamera {
  const metresPerPixel = clampValue(
    camera.metresPerPixel / factor,
    MIN_METRES_PER_PIXEL,
    MAX_METRES_PER_PIXEL,
  );
  return moveCamera({...moveCamera(camera, focus), metresPerPixel}, {x: -focus.x, y: -focus.y});
}

function getExtent(values: readonly number[]): {center: number; span: number} {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return {center: (min + max) / 2, span: max - min};
}

function createInlierPredicate(values: readonly number[]): (value: number) => boolean {
  const sortedValues = Float64Array.from(values).sort();
  const trimmedCount = Math.floor(values.length * OUTLIER_FRACTION);
  const min = sortedValues[trimmedCount];
  const max = sortedValues[values.length - 1 - trimmedCount];
  const margin = (max - min) / 2;
  return value => value >= min - margin && value <= max + margin;
}

/** Omits the few points that lie far from the rest, as one with a mistyped coordinate does. */
export function excludeOutliers(points: readonly Coordinates[]): Coordinates[] {
  const isLatitudeInlier = createInlierPredicate(points.map(point => point.latitude));
  const isLongitudeInlier = createInlierPredicate(points.map(point => point.longitude));
  return points.filter(
    point => isLatitudeInlier(point.latitude) && isLongitudeInlier(point.longitude),
  );
}

/** Frames `points`, which must not be empty, clear of the controls and of a notice of `topInset` pixels. */
export function fitCamera(points: readonly Coordinates[], size: MapSize, topInset = 0): MapCamera {
  const latitudes = getExtent(points.map(point => point.latitude));
  const longitudes = getExtent(points.map(point => point.longitude));
  const widthM = longitudes.span * getMetresPerLongitudeDegree(latitudes.center);
  const heightM = latitudes.span * METRES_PER_LATITUDE_DEGREE;
  const width = Math.max(FIT_MARGIN, size.width - 2 * FIT_MARGIN - RIGHT_INSET);
  const height = Math.max(FIT_MARGIN, size.height - 2 * FIT_MARGIN - topInset - BOTTOM_INSET);
  const metresPerPixel = Math.max(MIN_FITTED_METRES_PER_PIXEL, widthM / width, heightM / height);
  // The points move left of the centre only as far as the zoom buttons require.
  const unusedWidth = width - widthM / metresPerPixel;
  return moveCamera(
    {latitude: latitudes.center, longitude: longitudes.center, metresPerPixel},
    {x: Math.max(0, RIGHT_INSET - unusedWidth) / 2, y: (BOTTOM_INSET - topInset) / 2},
  );
}

/** Returns the longest 1, 2 or 5 × 10ⁿ metres that fits the scale bar. */
export function getScaleDistance(metresPerPixel: number): number {
  const maxMetres = metresPerPixel * MAX_SCALE_BAR_LENGTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  return magnitude * ([5, 2].find(step => step * magnitude <= maxMetres) ?? 1);
}
