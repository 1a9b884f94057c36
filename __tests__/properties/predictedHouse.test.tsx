import {screen} from '@testing-library/react-native';
import {getWorkDay} from '../../src/database/repositories/workDayRepository';
import {buildProperty, buildWorkDay} from '../../test/factories';
import {enterText, pressButton, selectOption} from '../../test/interactions';
import {
  buildHouses,
  buildVisits,
  listStoredProperties,
  listVisitsWithHouseNumbers,
} from '../../test/propertyFixtures';
import {renderProperties} from '../../test/renderProperties';

const NUMBER_LABEL = 'Number of the new property';

const workDay = buildWorkDay();
const houses = buildHouses(['10', '12']);
const unvisitedBlock = {properties: houses, workDays: [workDay]};
const visitedBlock = {...unvisitedBlock, visits: buildVisits(workDay, houses)};

describe('a predicted house', () => {
  it('is registered with the edited number and type', async () => {
    const {database} = await renderProperties(visitedBlock);

    await enterText(NUMBER_LABEL, '20');
    await pressButton('Property type: Residence');
    await selectOption('Business');
    await pressButton('Closed');

    expect((await listStoredProperties(database))[2]).toMatchObject({
      street: 'Rua das Acácias',
      number: '20',
      block: '12',
      side: '1',
      type: 'C',
      gpsAccuracyM: 8,
    });
  });

  it('cannot be saved without a number', async () => {
    await renderProperties(visitedBlock);
    await screen.findByRole('button', {name: 'Closed', disabled: false});

    await enterText(NUMBER_LABEL, ' ');

    expect(screen.getByRole('button', {name: 'Closed'})).toBeDisabled();
  });

  it('reuses the property of an address that exists', async () => {
    const {database} = await renderProperties(visitedBlock);

    await enterText(NUMBER_LABEL, '10');
    await pressButton('No deposits');

    expect((await listVisitsWithHouseNumbers(database))[2].propertyId).toBe(houses[0].id);
  });

  it('reactivates a deactivated property at that address', async () => {
    const properties = [...houses, buildProperty({number: '30', isActive: false})];
    const {database} = await renderProperties({...visitedBlock, properties});

    await enterText(NUMBER_LABEL, '30');
    await pressButton('No deposits');

    expect((await listStoredProperties(database)).slice(2)).toMatchObject([
      {number: '30', isActive: 1},
    ]);
  });

  it('is deactivated again by Undo after a reactivation', async () => {
    const properties = [...houses, buildProperty({number: '30', isActive: false})];
    const {database} = await renderProperties({...visitedBlock, properties});
    await enterText(NUMBER_LABEL, '30');
    await pressButton('No deposits');

    await pressButton('Undo');

    expect((await listStoredProperties(database)).slice(2)).toMatchObject([
      {number: '30', isActive: 0},
    ]);
  });

  it('is removed with its visit by Undo', async () => {
    const {database} = await renderProperties(visitedBlock);
    await pressButton('No deposits');

    await pressButton('Undo');

    expect(await listStoredProperties(database)).toHaveLength(2);
    expect(await listVisitsWithHouseNumbers(database)).toHaveLength(2);
  });

  it('is removed by Undo after the visit form too', async () => {
    const {database} = await renderProperties(visitedBlock);
    await pressButton('Visit');
    await pressButton('Save visit');

    await pressButton('Undo');

    expect(await listStoredProperties(database)).toHaveLength(2);
  });

  it('opens in the property form through Edit address', async () => {
    await renderProperties(visitedBlock);

    await pressButton('Edit address');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('14');
  });
});

describe('Complete block', () => {
  it('records the block on the work day', async () => {
    const {database} = await renderProperties(visitedBlock);

    await pressButton('Complete block');

    expect(await getWorkDay(database, workDay.id)).toMatchObject({completedBlocks: ['12']});
  });

  it('can be undone', async () => {
    const {database} = await renderProperties(visitedBlock);
    await pressButton('Complete block');

    await pressButton('Undo');

    expect(await getWorkDay(database, workDay.id)).toMatchObject({completedBlocks: []});
  });

  it('leads to a form for the next block of the neighbourhood', async () => {
    await renderProperties(visitedBlock);
    await pressButton('Complete block');

    await pressButton('Start the next block');

    expect(await screen.findByLabelText('Neighbourhood')).toHaveDisplayValue('Jardim Aurora');
    expect(screen.getByLabelText('Block')).toHaveDisplayValue('');
  });
});
