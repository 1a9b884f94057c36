import {screen} from '@testing-library/react-native';
import {enterText, openHomeLink, pressButton} from '../../test/interactions';
import {launchApp} from '../../test/renderApp';
import {createTestServices} from '../../test/testServices';

async function completeFirstRun() {
  await launchApp(createTestServices());
  await enterText('Municipality', 'Vila Serena');
  await enterText('Agent name', 'Elza Rocha');
  await pressButton('Get started');
}

describe('first run', () => {
  it('leads to an empty Home', async () => {
    await completeFirstRun();

    expect(await screen.findByText('No visits yet today.')).toBeOnTheScreen();
  });

  it('shows both names in Settings', async () => {
    await completeFirstRun();

    await openHomeLink('Settings');

    expect(screen.getByText('Vila Serena')).toBeOnTheScreen();
    expect(screen.getByText('Elza Rocha')).toBeOnTheScreen();
  });
});
