import {screen} from '@testing-library/react-native';
import {buildOvitrap, buildProperty, buildWorkDay} from '../../test/factories';
import {pressButton, selectOption} from '../../test/interactions';
import {
  buildVisits,
  listStoredProperties,
  listVisitsWithHouseNumbers,
} from '../../test/propertyFixtures';
import {renderProperties} from '../../test/renderProperties';
import type {SeedData} from '../../test/testDatabase';

const property = buildProperty();
const workDay = buildWorkDay({date: '2027-01-12', cycle: 1});
const history = {workDays: [workDay], visits: buildVisits(workDay, [property])};

async function renderDetail(seedData: SeedData = {}) {
  const app = await renderProperties({properties: [property], ...seedData});
  await pressButton(/^Rua das Acácias, 148/);
  return app;
}

it('lists the visits of the property', async () => {
  await renderDetail(history);

  expect(await screen.findByRole('button', {name: /^12 Jan 2027 · 08:00/})).toHaveTextContent(
    /LI\+T · Cycle 1 · No deposits/,
  );
});

it('asks for a work day before the first visit of the day', async () => {
  const {database} = await renderDetail();

  await pressButton('New visit');
  await pressButton('Open work day');
  await pressButton('Save visit');

  expect(await listVisitsWithHouseNumbers(database)).toMatchObject([{number: '148'}]);
});

it('deletes a property that has no visits', async () => {
  await renderDetail();

  await pressButton('Delete property');
  await pressButton('Delete');

  expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
});

it('keeps the property when the deletion is cancelled', async () => {
  const {database} = await renderDetail();

  await pressButton('Delete property');
  await pressButton('Cancel');

  expect(await listStoredProperties(database)).toHaveLength(1);
});

it.each([
  ['a visit', history],
  ['an ovitrap', {ovitraps: [buildOvitrap({propertyId: property.id})]}],
])('offers to deactivate a property that has %s', async (_title, seedData) => {
  const {database} = await renderDetail(seedData);

  await pressButton('Delete property');
  await pressButton('Deactivate');

  expect(await listStoredProperties(database)).toMatchObject([{isActive: 0}]);
});

it('reactivates a property', async () => {
  const {database} = await renderProperties({properties: [{...property, isActive: false}]});
  await selectOption('Deactivated');
  await pressButton(/^Rua das Acácias, 148/);

  await pressButton('Reactivate property');

  expect(await listStoredProperties(database)).toMatchObject([{isActive: 1}]);
});
