import {act, fireEvent, render, screen} from '@testing-library/react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {computeMapLayers} from '../../src/domain/ovitraps/map/mapLayers';
import {NativeMapView} from '../../src/services/map/NativeMapView';

// Only the native module is replaced, so the library's own components run.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const SIZE = {width: 360, height: 400};
/** Google's zoom level 15 at the equator. */
const CAMERA = {latitude: 0, longitude: -50, metresPerPixel: 4.7773};
const POINTS = [
  {id: 'counted', code: 'OV-1', latitude: 0, longitude: -50, eggCount: 142},
  {id: 'unlabelled', code: 'OV-3', latitude: 0.001, longitude: -50, eggCount: 5},
  {id: 'lost', code: 'OV-2', latitude: 0.004, longitude: -50, eggCount: null},
];

function emitMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.root, eventName, ...eventArguments);
}

function renderMap() {
  const props = {
    camera: CAMERA,
    size: SIZE,
    layers: computeMapLayers(POINTS, CAMERA, SIZE, null),
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onTilesLoaded: jest.fn(),
  };
  render(<NativeMapView {...props} />);
  emitMapEvent('mapReady');
  const animateCamera = jest
    .spyOn(screen.UNSAFE_getByType(MapView).instance, 'animateCamera')
    .mockImplementation();
  return {props, animateCamera};
}

function getCircle(fillColor) {
  return screen.UNSAFE_getAllByType(Circle).find(circle => circle.props.fillColor === fillColor);
}

function emitRegion(longitudeDelta) {
  const region = {latitude: 0, longitude: -49, latitudeDelta: longitudeDelta, longitudeDelta};
  emitMapEvent('regionChangeComplete', {nativeEvent: {region}});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('NativeMapView', () => {
  it('opens the Google map at the zoom level of the camera', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      initialCamera: {
        center: {latitude: 0, longitude: -50},
        zoom: expect.closeTo(15),
        heading: 0,
        pitch: 0,
      },
    });
  });

  it('draws a translucent halo, and a dot for each ovitrap with or without a label', () => {
    renderMap();

    expect(screen.UNSAFE_getAllByType(Circle).map(circle => circle.props.fillColor)).toEqual([
      '#b91c1c40',
      '#b91c1c',
      '#059669',
      '#6b7280',
    ]);
  });

  it('draws the dot of a low count above the halo of a high one', () => {
    renderMap();

    expect(getCircle('#059669').props.zIndex).toBeGreaterThan(getCircle('#b91c1c40').props.zIndex);
  });

  it.each([
    ['replaces a circle after a zoom', 2.3887, false],
    ['keeps a circle after a drag', 4.7774, true],
  ])('%s', (_title, metresPerPixel, isKept) => {
    const {props} = renderMap();
    const {instance} = getCircle('#b91c1c');

    screen.rerender(<NativeMapView {...props} camera={{...CAMERA, metresPerPixel}} />);

    expect(getCircle('#b91c1c').instance === instance).toBe(isKept);
  });

  it('prints the count on the marker', () => {
    renderMap();

    expect(screen.getByText('142')).toBeOnTheScreen();
  });

  it('stops retaking the snapshot of a marker after a second', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(1_000));

    expect(
      screen.UNSAFE_getAllByType(Marker).map(marker => marker.props.tracksViewChanges),
    ).toEqual([false, false]);
  });

  it('does not report loaded tiles on the mapReady event', () => {
    const {props} = renderMap();

    expect(props.onTilesLoaded).not.toHaveBeenCalled();
  });

  it('reports loaded tiles', () => {
    const {props} = renderMap();

    emitMapEvent('mapLoaded');

    expect(props.onTilesLoaded).toHaveBeenCalledTimes(1);
  });

  it('reports a marker press at the marker, and stops its propagation', () => {
    const {props} = renderMap();
    const stopPropagation = jest.fn();

    fireEvent.press(screen.getByText('142'), {stopPropagation});

    expect(props.onPress).toHaveBeenCalledWith({x: 0, y: 0});
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('reports a map press as pixels from the centre', () => {
    const {props} = renderMap();

    emitMapEvent('press', {nativeEvent: {coordinate: {latitude: 0.001, longitude: -50}}});

    expect(props.onPress).toHaveBeenCalledWith({x: 0, y: expect.closeTo(-23.3)});
  });

  it('reports the camera when a movement ends', () => {
    const {props} = renderMap();

    emitRegion(0.036);

    expect(props.onCameraChange).toHaveBeenCalledWith({
      latitude: 0,
      longitude: -49,
      metresPerPixel: expect.closeTo(11.132),
    });
  });

  it('ignores the empty region of a map that has no size yet', () => {
    const {props} = renderMap();

    emitRegion(0);

    expect(props.onCameraChange).not.toHaveBeenCalled();
  });

  it('does not animate to a camera that it reported itself', () => {
    const {props, animateCamera} = renderMap();
    emitRegion(0.036);

    screen.rerender(<NativeMapView {...props} camera={props.onCameraChange.mock.calls[0][0]} />);

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('animates to a camera that the zoom buttons set', () => {
    const {props, animateCamera} = renderMap();

    screen.rerender(<NativeMapView {...props} camera={{...CAMERA, metresPerPixel: 2.3887}} />);

    expect(animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({zoom: expect.closeTo(16)}),
      {duration: 200},
    );
  });
});
