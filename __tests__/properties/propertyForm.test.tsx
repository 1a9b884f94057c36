import {fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {buildProperty, buildWorkDay, TEST_NOW} from '../../test/factories';
import {enterText, openHomeLink, pressButton, triggerEvent} from '../../test/interactions';
import {listStoredProperties, listVisitsWithHouseNumbers} from '../../test/propertyFixtures';
import {restartApp} from '../../test/renderApp';
import {renderProperties} from '../../test/renderProperties';
import type {SeedData} from '../../test/testDatabase';

const property = buildProperty({
  latitude: -20,
  longitude: -44,
  gpsAccuracyM: 12,
  updatedAt: TEST_NOW,
});

async function renderNewForm(seedData: SeedData = {}) {
  const app = await renderProperties({properties: [property], ...seedData});
  await pressButton('New property');
  return app;
}

async function renderEditForm() {
  const app = await renderProperties({properties: [property]});
  await pressButton(/^Rua das Acácias, 148/);
  await pressButton('Edit property');
  return app;
}

describe('a new property', () => {
  it('keeps the street, neighbourhood and block of the last one saved', async () => {
    await renderNewForm();

    expect(await screen.findByLabelText('Street')).toHaveDisplayValue('Rua das Acácias');
    expect(screen.getByLabelText('Neighbourhood')).toHaveDisplayValue('Jardim Aurora');
    expect(screen.getByLabelText('Block')).toHaveDisplayValue('12');
  });

  it('takes the neighbourhood of the work day when it is the first', async () => {
    await renderNewForm({properties: [], workDays: [buildWorkDay({neighbourhood: 'Centro'})]});

    expect(await screen.findByLabelText('Neighbourhood')).toHaveDisplayValue('Centro');
  });

  it('suggests an earlier street', async () => {
    await renderNewForm();
    await enterText('Street', 'acac');

    await pressButton('Rua das Acácias');

    expect(screen.getByLabelText('Street')).toHaveDisplayValue('Rua das Acácias');
  });

  it('needs a number', async () => {
    await renderNewForm();

    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('continues to its visit through Save and visit', async () => {
    const {database} = await renderNewForm({workDays: [buildWorkDay()]});
    await enterText('Number', '150');

    await pressButton('Save and visit');
    await pressButton('Save visit');

    expect(await listVisitsWithHouseNumbers(database)).toMatchObject([{number: '150'}]);
  });

  it('is stored once after a double tap', async () => {
    const {database} = await renderNewForm();
    await enterText('Number', 's/n');
    const button = screen.getByRole('button', {name: 'Save'});

    await triggerEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await listStoredProperties(database)).toHaveLength(2);
  });
});

describe('a duplicate address', () => {
  it('offers to open the existing property', async () => {
    await renderNewForm();
    await enterText('Street', 'rua das  ACACIAS');
    await enterText('Number', '148');

    await pressButton('This address is already registered. Open it');

    expect(await screen.findByRole('heading', {name: 'Rua das Acácias, 148'})).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Save anyway', 2],
  ])('answered with %s leaves %i stored', async (answer, expectedCount) => {
    const {database} = await renderNewForm();
    await enterText('Number', '148');

    await pressButton('Save');
    await pressButton(answer);

    expect(await listStoredProperties(database)).toHaveLength(expectedCount);
  });

  it('does not apply to s/n', async () => {
    const {database} = await renderNewForm({properties: [buildProperty({number: 's/n'})]});
    await enterText('Number', 'S/N');

    await pressButton('Save');

    expect(await listStoredProperties(database)).toHaveLength(2);
  });
});

describe('location', () => {
  it('is kept by an edit', async () => {
    const {database} = await renderEditForm();

    await enterText('Number', '150');
    await pressButton('Save');

    expect(await listStoredProperties(database)).toMatchObject([{number: '150', latitude: -20}]);
  });

  it.each([
    ['Capture location', -19.91852],
    ['Remove location', null],
  ])('after %s has latitude %s', async (buttonName, latitude) => {
    const {database} = await renderEditForm();

    await pressButton(buttonName);
    await pressButton('Save');

    expect(await listStoredProperties(database)).toMatchObject([{latitude}]);
  });

  it('is kept when a capture gets no fix', async () => {
    const {database, services} = await renderEditForm();
    services.locationProvider.setScenario('timeout');

    await pressButton('Capture location');
    await pressButton('Save');

    expect(await listStoredProperties(database)).toMatchObject([{latitude: -20}]);
  });

  it('is left out, with the notice, when the permission is revoked during the form', async () => {
    const {services} = await renderNewForm();
    await enterText('Number', '150');

    await triggerEvent(() => services.locationProvider.setScenario('denied'));
    await pressButton('Save');

    expect(
      await screen.findByText('Location off – record saved without coordinates.'),
    ).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('restores the input after the process is killed', async () => {
    const {services} = await renderNewForm();
    await enterText('Number', '150');

    await restartApp(services);
    await openHomeLink('Properties');
    await pressButton('New property');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('150');
  });

  it('does not open on another property', async () => {
    const {services} = await renderEditForm();
    await enterText('Number', '150');

    await restartApp(services);
    await openHomeLink('Properties');
    await pressButton('New property');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('');
  });
});

describe('faults', () => {
  it('keeps the input and says why when the disk is full', async () => {
    const {services} = await renderNewForm();
    await enterText('Number', '150');
    services.faults.add('FULL_DISK');

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('150');
  });

  it('asks for a new work day when midnight passes with the form open', async () => {
    const {services} = await renderNewForm({workDays: [buildWorkDay()]});
    await enterText('Number', '150');

    services.clock.shiftWallClock(millisecondsInDay);
    await pressButton('Save and visit');

    expect(await screen.findByRole('button', {name: 'Open work day'})).toBeOnTheScreen();
  });

  it('dates an edit after the previous one when the clock moves back', async () => {
    const {database, services} = await renderEditForm();
    await enterText('Number', '150');

    services.clock.shiftWallClock(-millisecondsInDay);
    await pressButton('Save');

    expect(await listStoredProperties(database)).toMatchObject([{updatedAt: TEST_NOW + 1}]);
  });

  it('lists hostile text as it was typed', async () => {
    await renderNewForm();
    await enterText('Street', `<script>'; DROP TABLE {{x}} =1+1 ../ "🦟"`);
    await enterText('Number', '1');

    await pressButton('Save');

    expect(
      await screen.findByText(`<script>'; DROP TABLE {{x}} =1+1 ../ "🦟", 1`),
    ).toBeOnTheScreen();
  });
});
