import {screen} from '@testing-library/react-native';
import type {LocationScenario} from '../../dev/fakes/fakeLocationProvider';
import {openHomeLink, pressButton} from '../../test/interactions';
import {restartApp} from '../../test/renderApp';
import {createTestServices} from '../../test/testServices';
import {renderSeededProperties} from '../../test/visitScreens';

const REASON_TITLE = 'Record where you are';

async function openPropertiesWithLocation(scenario: LocationScenario) {
  const services = createTestServices();
  services.locationProvider.setScenario(scenario);
  jest.spyOn(services.locationProvider, 'requestPermission');
  jest.spyOn(services.locationProvider, 'openSystemSettings');
  await renderSeededProperties({}, services);
  return services;
}

describe('the reason for the location permission', () => {
  it('appears before the system prompt', async () => {
    const {locationProvider} = await openPropertiesWithLocation('not-asked');

    expect(await screen.findByText(REASON_TITLE)).toBeOnTheScreen();
    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  });

  it('leads to the system prompt', async () => {
    const {locationProvider} = await openPropertiesWithLocation('not-asked');

    await pressButton('Continue');

    expect(locationProvider.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not appear again after a restart', async () => {
    const services = await openPropertiesWithLocation('not-asked');
    await pressButton('Continue');
    await restartApp(services);
    services.locationProvider.setScenario('not-asked');

    await openHomeLink('Properties');

    expect(await screen.findByRole('button', {name: 'Accuracy 8 m'})).toBeOnTheScreen();
    expect(screen.queryByText(REASON_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the offer of the system settings', () => {
  it.each([
    ['denied', 'Location access is off', 'PERMISSION_DENIED'],
    ['disabled', 'The phone’s location is off', 'UNAVAILABLE'],
  ] as const)('opens them when location is %s', async (scenario, statusLabel, failure) => {
    const {locationProvider} = await openPropertiesWithLocation(scenario);
    await pressButton(statusLabel);

    await pressButton('Open settings');

    expect(locationProvider.openSystemSettings).toHaveBeenCalledWith(failure);
  });

  it('can be declined', async () => {
    const {locationProvider} = await openPropertiesWithLocation('denied');
    await pressButton('Location access is off');

    await pressButton('Not now');

    expect(locationProvider.openSystemSettings).not.toHaveBeenCalled();
  });
});
