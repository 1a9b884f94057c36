import {
  createProjection,
  excludeOutliers,
  fitCamera,
  getScaleDistance,
  moveCamera,
  zoomCamera,
} from '../../src/domain/ovitraps/map/mapCamera';
import {computeMapLayers, findTappedPointId} from '../../src/domain/ovitraps/map/mapLayers';

const SIZE = {width: 360, height: 400};
const CENTER = {x: 0, y: 0};
const CAMERA = {latitude: 0, longitude: 0, metresPerPixel: 2};

function buildPoint(id, eggCount, latitude = 0, longitude = 0) {
  return {id, code: id, eggCount, latitude, longitude};
}

/** 3,000 points in a 60 × 50 lattice, about 330 m apart. */
function buildCityPoints() {
  return Array.from({length: 3_000}, (_item, index) =>
    buildPoint(`OV-${index}`, 3_000 - index, (index % 60) * 0.003, Math.floor(index / 60) * 0.003),
  );
}

function listIds(projectedPoints) {
  return projectedPoints.map(({point}) => point.id);
}

describe('the map camera', () => {
  it('draws a degree of longitude half as long as a degree of latitude at 60°', () => {
    const projectPoint = createProjection({latitude: -60, longitude: -43, metresPerPixel: 1_000});

    expect(projectPoint({latitude: -59, longitude: -42})).toEqual({
      x: expect.closeTo(55.66),
      y: expect.closeTo(-111.32),
    });
  });

  it('centres a single point at street scale', () => {
    expect(fitCamera([buildPoint('A', 1, -8, -34)], SIZE)).toEqual({
      latitude: expect.closeTo(-8, 3),
      longitude: -34,
      metresPerPixel: 1.5,
    });
  });

  it('frames the points between the notice and the scale bar', () => {
    const points = [buildPoint('north', 1, 0.1), buildPoint('south', 1, -0.1)];

    const projectPoint = createProjection(fitCamera(points, SIZE, 50));

    expect(points.map(point => Math.round(projectPoint(point).y))).toEqual([-124, 134]);
  });

  it('frames the points to the left of the zoom buttons', () => {
    const points = [buildPoint('west', 1, 0, -0.1), buildPoint('east', 1, 0, 0.1)];

    const projectPoint = createProjection(fitCamera(points, SIZE));

    expect(points.map(point => Math.round(projectPoint(point).x))).toEqual([-154, 92]);
  });

  it('excludes one mistyped coordinate among 3,000 points as an outlier', () => {
    const points = buildCityPoints();

    expect(excludeOutliers([...points, buildPoint('mistyped', 1, 0.1, 0.9)])).toEqual(points);
  });

  it('excludes no outlier among three distant points', () => {
    const points = [buildPoint('A', 1), buildPoint('B', 1, 0.001), buildPoint('C', 1, 0.9)];

    expect(excludeOutliers(points)).toEqual(points);
  });

  it('keeps the focus of a zoom at the same pixel offset', () => {
    const focus = {x: 100, y: -40};

    const projectPoint = createProjection(zoomCamera(CAMERA, 2, focus));

    expect(projectPoint(moveCamera(CAMERA, focus))).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(-40),
    });
  });

  it('stops zooming in at 0.1 m per pixel', () => {
    expect(zoomCamera(CAMERA, 1_000).metresPerPixel).toBe(0.1);
  });

  it.each([
    [0.1, 10],
    [1.5, 200],
    [4, 500],
    [10, 1_000],
  ])('at %p m per pixel, has a scale bar of %p m', (metresPerPixel, expectedMetres) => {
    expect(getScaleDistance(metresPerPixel)).toBe(expectedMetres);
  });
});

describe('the map layers', () => {
  it('draws a halo only around points with eggs, the highest count last', () => {
    const points = [
      buildPoint('high', 90, 0.003),
      buildPoint('low', 5, 0.001),
      buildPoint('zero', 0, -0.001),
      buildPoint('lost', null, -0.003),
    ];

    expect(listIds(computeMapLayers(points, CAMERA, SIZE, null).halos)).toEqual(['low', 'high']);
  });

  it('tints points that coincide by the highest count', () => {
    const points = [buildPoint('A', 300), buildPoint('B', 12), buildPoint('C', 3)];

    expect(listIds(computeMapLayers(points, CAMERA, SIZE, null).halos)).toEqual(['A']);
  });

  it('draws no halo of a lower band over a high count that has no halo of its own', () => {
    const points = [
      buildPoint('highest', 300),
      buildPoint('high', 200, 0.0008),
      buildPoint('low', 3, 0.0009),
    ];

    expect(listIds(computeMapLayers(points, CAMERA, SIZE, null).halos)).toEqual(['highest']);
  });

  it('labels the highest count of points that coincide', () => {
    const points = [buildPoint('A', 300), buildPoint('B', 12)];

    expect(listIds(computeMapLayers(points, CAMERA, SIZE, null).markers)).toEqual(['A']);
  });

  it.each([1, 2, 4, 6, 8, 16])(
    'draws under 450 halos and markers for 3,000 points at %p× zoom',
    factor => {
      const points = buildCityPoints();

      const {halos, markers} = computeMapLayers(
        points,
        zoomCamera(fitCamera(points, SIZE), factor),
        SIZE,
        null,
      );

      expect(halos.length + markers.length).toBeLessThan(450);
    },
  );

  it('labels every point in view once the zoom allows', () => {
    const points = buildCityPoints();

    const {dots, markers} = computeMapLayers(
      points,
      zoomCamera(fitCamera(points, SIZE), 16),
      SIZE,
      null,
    );

    expect(markers).toEqual(dots);
  });
});

describe('a tap on the map', () => {
  it('selects nothing far from every point', () => {
    const layers = computeMapLayers([buildPoint('A', 1)], CAMERA, SIZE, 'A');

    expect(findTappedPointId(layers, {x: 60, y: 0})).toBeNull();
  });

  it.each([
    [null, 'A'],
    ['A', 'B'],
    ['B', 'C'],
    ['C', 'A'],
  ])('moves the selection from %p to %p among points that coincide', (selectedId, expectedId) => {
    const points = [buildPoint('A', 30), buildPoint('B', 20), buildPoint('C', 10)];

    expect(findTappedPointId(computeMapLayers(points, CAMERA, SIZE, selectedId), CENTER)).toBe(
      expectedId,
    );
  });
});
