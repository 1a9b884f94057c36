import {fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {createFakeLocationProvider} from '../../dev/fakes/fakeLocationProvider';
import {TEST_NOW} from '../../test/factories';
import {pressButton, setAppState, triggerEvent} from '../../test/interactions';
import {createTestServices} from '../../test/testServices';
import {buildNextHouseVisit, listStoredVisits} from '../../test/visitRecords';
import {renderNewVisit, renderSeededProperties} from '../../test/visitScreens';

describe('saving a new visit', () => {
  it('takes three presses from the next-property bar for a house with one deposit', async () => {
    const {database} = await renderSeededProperties({visits: [buildNextHouseVisit()]});

    await pressButton('Visit');
    await pressButton('Increase B inspected');
    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {property: {number: '152'}},
      {property: {number: '148'}, depositCounts: [{category: 'B', inspectedCount: 1}]},
    ]);
  });

  it('returns to Properties with a confirmation', async () => {
    await renderNewVisit();

    await pressButton('Save visit');

    expect(screen.getByRole('heading', {name: 'Properties'})).toBeOnTheScreen();
    expect(screen.getByRole('alert', {name: 'Visit to no. 148 saved'})).toBeOnTheScreen();
  });

  it('deletes the visit on Undo', async () => {
    const {database} = await renderNewVisit();
    await pressButton('Save visit');

    await pressButton('Undo');

    expect(await listStoredVisits(database)).toEqual([]);
  });

  it('stores one visit for three taps in one frame', async () => {
    const {database} = await renderNewVisit();
    const button = screen.getByRole('button', {name: 'Save visit'});

    await triggerEvent(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

    expect(await listStoredVisits(database)).toHaveLength(1);
  });

  it('stores one visit when the third tap lands after the save', async () => {
    const {database} = await renderNewVisit();
    // Jest unmounts the form at once, whereas on a phone its button stays during the transition.
    const {onPress} = screen.UNSAFE_getByProps({label: 'Save visit'}).props;
    await triggerEvent(() => [onPress(), onPress()]);

    await triggerEvent(onPress);

    expect(await listStoredVisits(database)).toHaveLength(1);
  });

  it('says that the disk is full', async () => {
    const {services} = await renderNewVisit();
    services.faults.add('FULL_DISK');

    await pressButton('Save visit');

    expect(screen.getByText(/^This phone is out of storage/)).toBeOnTheScreen();
  });

  it('saves the same input once the disk has space again', async () => {
    const {database, services} = await renderNewVisit();
    services.faults.add('FULL_DISK');
    await pressButton('Increase B inspected');
    await pressButton('Save visit');
    await pressButton('OK');
    services.faults.clear();

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {depositCounts: [{inspectedCount: 1}]},
    ]);
  });

  it.each([
    ['midnight passes', millisecondsInDay],
    ['the clock moves back a day', -millisecondsInDay],
    ['the clock moves ahead a year', 365 * millisecondsInDay],
  ])(
    'keeps the work day, entry time and fix when %s with the form open',
    async (_event, durationMs) => {
      const {database, services} = await renderNewVisit();
      services.clock.shiftWallClock(durationMs);
      await setAppState('active');

      await pressButton('Save visit');

      expect(await listStoredVisits(database)).toMatchObject([
        {entryTime: '09:42', gpsAccuracyM: 8},
      ]);
    },
  );

  it('names the bulletin’s date once midnight has passed', async () => {
    const {services} = await renderNewVisit();

    services.clock.shiftWallClock(millisecondsInDay);
    await setAppState('active');

    expect(screen.getByText('This visit goes on the bulletin of 09/03/2027.')).toBeOnTheScreen();
  });
});

describe('the location of a new visit', () => {
  it('is the current fix', async () => {
    const {database} = await renderNewVisit();

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {latitude: -19.91852, longitude: -43.93871, gpsAccuracyM: 8, isLowAccuracy: false},
    ]);
  });

  it('is empty when GPS times out', async () => {
    const services = createTestServices();
    services.locationProvider.setScenario('timeout');
    const {database} = await renderNewVisit({}, services);

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([{latitude: null, createdAt: TEST_NOW}]);
  });

  it('is empty when the permission is revoked with the form open', async () => {
    const {database, services} = await renderNewVisit();
    await triggerEvent(() => services.locationProvider.setScenario('denied'));

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([{latitude: null}]);
  });

  it('has low accuracy when the fix is older than the previous save', async () => {
    const services = createTestServices();
    services.locationProvider = createFakeLocationProvider(
      {...services.clock, getTimestamp: () => TEST_NOW - 20_000},
      'precise',
    );
    const visits = [buildNextHouseVisit({createdAt: TEST_NOW - 10_000})];
    const {database} = await renderNewVisit({visits}, services);

    await pressButton('Save visit');

    expect((await listStoredVisits(database))[1]).toMatchObject({
      gpsAccuracyM: 8,
      isLowAccuracy: true,
    });
  });
});
