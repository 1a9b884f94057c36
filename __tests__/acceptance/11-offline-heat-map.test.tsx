import {screen, within} from '@testing-library/react-native';
import {FakeMapView} from '../../test/FakeMapView';
import {buildCountedOvitraps, openHeatMap} from '../../test/ovitrapScenarios';
import {createTestServices} from '../../test/testServices';

it('draws the ovitrap points on a plain grid with the offline notice in airplane mode', async () => {
  const services = {...createTestServices(), MapView: FakeMapView};
  services.networkMonitor.setIsConnected(false);

  await openHeatMap(
    {...buildCountedOvitraps([0, 142]), settings: {isBaseMapEnabled: true}},
    services,
  );

  const grid = within(screen.getByLabelText('Ovitraps on a plain grid'));
  expect(grid.getByRole('button', {name: 'OV-1: 0 eggs'})).toBeOnTheScreen();
  expect(grid.getByRole('button', {name: 'OV-2: 142 eggs'})).toBeOnTheScreen();
  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.queryByTestId('fake-map-view')).toBeNull();
});
