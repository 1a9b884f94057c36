import {screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {registerCleanup} from '../../test/cleanup';
import {buildOvitrapReading} from '../../test/factories';
import {FakeMapView} from '../../test/FakeMapView';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  triggerEvent,
} from '../../test/interactions';
import {
  activateMarker,
  buildCountedOvitraps,
  openHeatMap,
  openOvitraps,
} from '../../test/ovitrapScenarios';
import {createTestServices} from '../../test/testServices';

const OFFLINE_NOTICE = 'Map unavailable offline';

/** No layout event fires in a test, so the map keeps its estimated size of 750 × 667. */
const MAP_CENTER = {x: 375, y: 333.5};

function performGesture(testId, events) {
  return triggerEvent(() => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('the grid', () => {
  it('says that there is nothing to map when there is no ovitrap', async () => {
    await openHeatMap({});

    expect(screen.getByText('Nothing to map yet')).toBeOnTheScreen();
  });

  it('shows IPO and IDO of the latest counts', async () => {
    await openHeatMap(buildCountedOvitraps([0, 10, 25]));

    expect(screen.getByText('IPO 66.7% · IDO 17.5')).toBeOnTheScreen();
  });

  it('shows the counts of the chosen week', async () => {
    const {ovitraps, ovitrapReadings} = buildCountedOvitraps([10]);
    const earlierReading = buildOvitrapReading({
      ovitrapId: ovitraps[0].id,
      collectedOn: '2027-03-02',
      eggCount: 77,
    });
    await openHeatMap({ovitraps, ovitrapReadings: [...ovitrapReadings, earlierReading]});
    await pressButton('Period: Latest counts');

    await selectOption('Week 9 of 2027');

    expect(screen.getByRole('button', {name: 'OV-1: 77 eggs'})).toBeOnTheScreen();
  });

  it('opens the card of an ovitrap that is tapped where a drag has moved it', async () => {
    await openHeatMap(buildCountedOvitraps([10]));
    await performGesture('grid-pan', [{translationX: 0}, {translationX: 0}, {translationX: 100}]);

    await performGesture('grid-tap', [
      {state: State.ACTIVE, x: MAP_CENTER.x + 100, y: MAP_CENTER.y},
    ]);

    expect(screen.getByRole('button', {name: 'Open OV-1'})).toBeOnTheScreen();
  });

  it('changes its scale with a pinch', async () => {
    await openHeatMap(buildCountedOvitraps([10]));

    await performGesture('grid-pinch', [{scale: 1}, {scale: 1}, {scale: 4}]);

    expect(screen.getByLabelText('Scale: 50 m')).toBeOnTheScreen();
  });

  it('changes its scale with the zoom button', async () => {
    await openHeatMap(buildCountedOvitraps([10]));

    await pressButton('Zoom in');

    expect(screen.getByLabelText('Scale: 100 m')).toBeOnTheScreen();
  });

  it('shows a reading that is recorded from the card', async () => {
    await openHeatMap(buildCountedOvitraps([10], '2027-03-02'));
    await activateMarker('OV-1: 10 eggs');
    await pressButton('Record reading');
    await enterText('Egg count', '142');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'OV-1: 142 eggs'})).toBeOnTheScreen();
  });
});

describe('the street map', () => {
  const consentedSeedData = {...buildCountedOvitraps([10]), settings: {isBaseMapEnabled: true}};

  function createServices(MapView) {
    return {...createTestServices(), MapView};
  }

  async function openHeatMapFor(durationMs, MapView) {
    await openOvitraps(consentedSeedData, createServices(MapView));
    jest.useFakeTimers({
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'setInterval', 'clearInterval'],
    });
    registerCleanup(jest.useRealTimers);
    await selectOption('Heat map');
    await triggerEvent(() => jest.advanceTimersByTime(durationMs));
  }

  it('is replaced by the grid and the notice in a build with no Maps key', async () => {
    await openHeatMap(consentedSeedData, createServices(null));

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'OV-1: 10 eggs'})).toBeOnTheScreen();
  });

  it('is never mounted before the user consents', async () => {
    const MapView = jest.fn(() => null);

    await openHeatMap(buildCountedOvitraps([10]), createServices(MapView));

    expect(screen.getByText(/Google receives/)).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });

  it('shows after the consent, which is kept in the settings', async () => {
    const {database} = await openHeatMap(buildCountedOvitraps([10]), createServices(FakeMapView));

    await pressButton('Show street map');

    expect(screen.getByTestId('fake-map-view')).toBeOnTheScreen();
    expect(await findSettings(database)).toMatchObject({isBaseMapEnabled: true});
  });

  it('is replaced by the grid when its tiles do not load in 10 seconds', async () => {
    await openHeatMapFor(10_000, () => null);

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'OV-1: 10 eggs'})).toBeOnTheScreen();
  });

  it('stays past the timeout once its tiles have loaded', async () => {
    await openHeatMapFor(10_000, FakeMapView);

    expect(screen.getByTestId('fake-map-view')).toBeOnTheScreen();
  });

  it('is removed when the connection drops', async () => {
    const {services} = await openHeatMap(consentedSeedData, createServices(FakeMapView));

    await triggerEvent(() => services.networkMonitor.setIsConnected(false));

    expect(screen.queryByTestId('fake-map-view')).toBeNull();
  });

  it('is removed when the user switches it off', async () => {
    await openHeatMap(consentedSeedData, createServices(FakeMapView));

    await pressControl('checkbox', 'Street map');

    expect(screen.queryByTestId('fake-map-view')).toBeNull();
  });
});
