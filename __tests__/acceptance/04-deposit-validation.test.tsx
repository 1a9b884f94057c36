import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../test/interactions';
import {listStoredVisits} from '../../test/visitRecords';
import {renderNewVisit} from '../../test/visitScreens';

it('blocks a save with an error on A2 when 2 are inspected and 3 eliminated', async () => {
  const {database} = await renderNewVisit();
  await enterText('A2 inspected', '2');
  await enterText('A2 eliminated', '3');

  await pressButton('Save visit');

  expect(
    screen.getByRole('alert', {name: 'A2: more eliminated than inspected.'}),
  ).toBeOnTheScreen();
  expect(await listStoredVisits(database)).toEqual([]);
});
