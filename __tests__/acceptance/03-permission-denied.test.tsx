import {screen} from '@testing-library/react-native';
import {pressButton} from '../../test/interactions';
import {createTestServices} from '../../test/testServices';
import {listStoredVisits} from '../../test/visitRecords';
import {renderNewVisit} from '../../test/visitScreens';

it('saves a visit without coordinates, and says so, when location permission is denied', async () => {
  const services = createTestServices();
  services.locationProvider.setScenario('denied');
  const {database} = await renderNewVisit({}, services);

  await pressButton('Save visit');

  expect(screen.getByText('Location off – record saved without coordinates.')).toBeOnTheScreen();
  expect(await listStoredVisits(database)).toMatchObject([{latitude: null, longitude: null}]);
});
