import {fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {buildWorkDay} from '../../test/factories';
import {
  enterText,
  pressButton,
  selectOption,
  setAppState,
  triggerEvent,
} from '../../test/interactions';
import {buildHouses, buildVisits, listVisitsWithHouseNumbers} from '../../test/propertyFixtures';
import {renderProperties} from '../../test/renderProperties';
import {createTestServices} from '../../test/testServices';

const NUMBER_LABEL = 'Number of the new property';

const workDay = buildWorkDay();
const houses = buildHouses(['10', '12']);
const unvisitedBlock = {properties: houses, workDays: [workDay]};
const visitedBlock = {...unvisitedBlock, visits: buildVisits(workDay, houses)};
const closedBlock = {
  ...unvisitedBlock,
  visits: buildVisits(workDay, houses, {pendingStatus: 'CLOSED'}),
};

describe('presses to a stored visit', () => {
  it('takes one for a known house with no deposits', async () => {
    const {database} = await renderProperties(unvisitedBlock);

    await pressButton('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([
      {number: '10', pendingStatus: 'NONE', entryTime: '09:42', latitude: -19.91852},
    ]);
  });

  it('takes one for a closed house', async () => {
    const {database} = await renderProperties(unvisitedBlock);

    await pressButton('Closed');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([
      {number: '10', pendingStatus: 'CLOSED'},
    ]);
  });

  it('takes one for a new house next door', async () => {
    const {database} = await renderProperties(visitedBlock);

    await pressButton('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([
      {number: '10'},
      {number: '12'},
      {number: '14'},
    ]);
  });

  it('takes three for a house with one deposit inspected', async () => {
    const {database} = await renderProperties(unvisitedBlock);

    await pressButton('Visit');
    await pressButton('Increase B inspected');
    await pressButton('Save visit');

    expect(await database.selectFrom('depositCounts').selectAll().execute()).toMatchObject([
      {category: 'B', inspectedCount: 1},
    ]);
  });
});

describe('a second tap', () => {
  /** Stops the timers before the press, so that no time passes however slow the machine is. */
  async function pressAndStopTimers(name: string) {
    const button = await screen.findByRole('button', {name, disabled: false});
    jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date']});
    await triggerEvent(() => fireEvent.press(button));
  }

  function pressImmediately(name: string) {
    return triggerEvent(() => fireEvent.press(screen.getByRole('button', {name})));
  }

  afterEach(() => jest.useRealTimers());

  it('records nothing in the same frame', async () => {
    const {database} = await renderProperties(visitedBlock);
    const button = await screen.findByRole('button', {name: 'No deposits', disabled: false});

    await triggerEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await listVisitsWithHouseNumbers(database)).toHaveLength(3);
  });

  it('records nothing when the first save has already finished', async () => {
    const {database} = await renderProperties(unvisitedBlock);

    await pressAndStopTimers('No deposits');
    expect(screen.getByLabelText('Next property: Rua das Acácias, 12')).toBeOnTheScreen();
    await pressImmediately('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([{number: '10'}]);
  });

  it('records nothing when it lands on the bar as the visit form closes', async () => {
    const {database} = await renderProperties(unvisitedBlock);
    await pressButton('Visit');

    await pressAndStopTimers('Save visit');
    await pressImmediately('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([{number: '10'}]);
  });
});

describe('recovery', () => {
  it('records a recovery visit in one press under To recover', async () => {
    const {database} = await renderProperties(closedBlock);
    await selectOption('To recover · 2');

    await pressButton('No deposits');

    expect((await listVisitsWithHouseNumbers(database))[2]).toMatchObject({
      number: '10',
      visitType: 'RECOVERY',
    });
  });

  it('can be left for the block in progress', async () => {
    const recoveries = buildVisits(workDay, [houses[0]], {visitType: 'RECOVERY'});
    await renderProperties({...closedBlock, visits: [...closedBlock.visits, ...recoveries]});

    await pressButton('Back to the block');

    expect(await screen.findByLabelText(NUMBER_LABEL)).toHaveDisplayValue('14');
  });
});

describe('location', () => {
  it('gives two houses saved 40 seconds apart their own fixes', async () => {
    const {database, services} = await renderProperties(unvisitedBlock);
    await pressButton('No deposits');

    services.clock.shiftWallClock(40_000);
    await triggerEvent(() =>
      services.locationProvider.emitPosition({latitude: -19.9187, longitude: -43.9388}),
    );
    await pressButton('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([
      {latitude: -19.91852, isLowAccuracy: 0},
      {latitude: -19.9187, isLowAccuracy: 0},
    ]);
  });

  it('saves without waiting for a GPS fix', async () => {
    const services = createTestServices();
    services.locationProvider.setScenario('timeout');
    const {database} = await renderProperties(unvisitedBlock, services);

    await pressButton('No deposits');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([{latitude: null}]);
    expect(screen.getByText('Location off – record saved without coordinates.')).toBeOnTheScreen();
  });
});

describe('faults', () => {
  it('keeps the typed number and says why when the disk is full', async () => {
    const {services} = await renderProperties(visitedBlock);
    await enterText(NUMBER_LABEL, '20');
    services.faults.add('FULL_DISK');

    await pressButton('No deposits');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByLabelText(NUMBER_LABEL)).toHaveDisplayValue('20');
  });

  it.each([
    ['midnight passes', millisecondsInDay],
    ['the clock moves back a day', -millisecondsInDay],
    ['the clock moves ahead a year', 365 * millisecondsInDay],
  ])('asks for a work day when %s', async (_title, durationMs) => {
    const {services} = await renderProperties(unvisitedBlock);

    services.clock.shiftWallClock(durationMs);
    await setAppState('active');

    expect(await screen.findByRole('button', {name: 'Open today’s work day'})).toBeOnTheScreen();
  });
});
