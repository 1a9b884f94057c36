import {screen} from '@testing-library/react-native';
import {buildProperty, buildWorkDay} from '../../test/factories';
import {enterText, pressButton, selectOption} from '../../test/interactions';
import {buildHouses, buildVisits} from '../../test/propertyFixtures';
import {renderProperties} from '../../test/renderProperties';

const SEARCH_LABEL = 'Address, block or neighbourhood';

const workDay = buildWorkDay();
const properties = buildHouses(['10', '12', '14']);

it('shows the progress of a block on its header', async () => {
  await renderProperties({
    properties,
    workDays: [workDay],
    visits: buildVisits(workDay, [properties[0]]),
  });

  expect(await screen.findByLabelText('Block 12: 1 of 3 visited')).toBeOnTheScreen();
});

it('lists the day and time of each attempt under To recover', async () => {
  const yesterday = buildWorkDay({date: '2027-03-08'});
  const visits = [
    ...buildVisits(yesterday, [properties[0]], {pendingStatus: 'CLOSED', entryTime: '15:10'}),
    ...buildVisits(workDay, [properties[0]], {pendingStatus: 'REFUSED'}),
  ];
  await renderProperties({properties, workDays: [workDay, yesterday], visits});

  await selectOption('To recover · 1');

  expect(await screen.findByText('Mon, 8 Mar · 15:10 · Closed')).toBeOnTheScreen();
  expect(screen.getByText('Tue, 9 Mar · 08:00 · Refused')).toBeOnTheScreen();
});

it('marks a strategic point that was never visited as due', async () => {
  await renderProperties({properties: [buildProperty({type: 'PE'})]});

  expect(await screen.findByText('Visit due')).toBeOnTheScreen();
});

it('offers to register an address that the search does not find', async () => {
  await renderProperties({properties});
  await enterText(SEARCH_LABEL, 'Rua Nova, 7');

  await pressButton('Register this address');

  expect(await screen.findByLabelText('Street')).toHaveDisplayValue('Rua Nova');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('7');
});

it('hides the bar during a search', async () => {
  await renderProperties({properties, workDays: [workDay]});

  await enterText(SEARCH_LABEL, '14');

  expect(screen.queryByRole('button', {name: 'No deposits'})).toBeNull();
});

it('returns to the next suggestion after visiting a property found by search', async () => {
  await renderProperties({properties, workDays: [workDay]});
  await enterText(SEARCH_LABEL, 'acacias 12');

  await pressButton(/^Rua das Acácias, 12/);
  await pressButton('New visit');
  await pressButton('Save visit');

  expect(await screen.findByLabelText('Next property: Rua das Acácias, 14')).toBeOnTheScreen();
});

it('recovers from a failed read through Try again', async () => {
  const {services} = await renderProperties({properties});
  services.faults.add('READ_FAILURE');
  await enterText(SEARCH_LABEL, '14');
  services.faults.clear();

  await pressButton('Try again');

  expect(await screen.findByText('Rua das Acácias, 14')).toBeOnTheScreen();
});
