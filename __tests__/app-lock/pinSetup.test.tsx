import {screen} from '@testing-library/react-native';
import {getSettings} from '../../src/database/repositories/settingsRepository';
import {openHomeLink, pressButton} from '../../test/interactions';
import {enterPin, renderLockedApp, TEST_PIN} from '../../test/pinInteractions';
import {renderApp, restartApp} from '../../test/renderApp';

async function openPinWarning() {
  const app = await renderApp();
  await openHomeLink('Settings');
  await pressButton(/^Set a PIN/);
  return app;
}

async function openPinAction(name: RegExp) {
  const app = await renderLockedApp();
  await enterPin(TEST_PIN);
  await openHomeLink('Settings');
  await pressButton(name);
  return app;
}

describe('setting a PIN', () => {
  it('first says that a forgotten PIN means deleting all data', async () => {
    await openPinWarning();

    expect(screen.getByText(/delete all data and restore a backup/)).toBeOnTheScreen();
  });

  it('offers a backup', async () => {
    const {services} = await openPinWarning();

    await pressButton('Back up first');

    await screen.findByText('Last backup: 09/03/2027 09:42');
    expect(services.shareSheet.sharedFiles).toMatchObject([{mimeType: 'application/json'}]);
  });

  it('locks the next launch', async () => {
    const {services} = await openPinWarning();
    await pressButton('Continue');
    await enterPin('135790');
    await enterPin('135790');

    await restartApp(services);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('starts again when the confirmation differs', async () => {
    const {database} = await openPinWarning();
    await pressButton('Continue');
    await enterPin('1357');

    await enterPin('1358');

    expect(screen.getByRole('alert', {name: 'The PINs differ. Start again.'})).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({pinHash: null});
  });
});

describe('an existing PIN', () => {
  it.each([/^Change PIN/, /^Remove PIN/])('is required for %s', async actionName => {
    await openPinAction(actionName);

    await enterPin('0000');

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  it('can be changed', async () => {
    const {services} = await openPinAction(/^Change PIN/);
    await enterPin(TEST_PIN);
    await enterPin('1111');
    await enterPin('1111');
    await restartApp(services);

    await enterPin('1111');

    expect(screen.getByRole('button', {name: 'New visit'})).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const {database} = await openPinAction(/^Remove PIN/);

    await enterPin(TEST_PIN);

    expect(await getSettings(database)).toMatchObject({pinHash: null});
  });
});
