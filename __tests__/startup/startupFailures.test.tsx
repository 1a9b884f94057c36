import {screen} from '@testing-library/react-native';
import {flushUpdates, pressButton} from '../../test/interactions';
import {launchApp, renderApp} from '../../test/renderApp';
import {openTestDatabase} from '../../test/testDatabase';
import {createTestServices} from '../../test/testServices';

const SEED_DATA = {settings: {agentName: 'Ana Souza'}};
const KEYSTORE_ERROR = new Error('Could not initialize SharedPreferences');

describe('a render error', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(flushUpdates);
  afterEach(() => consoleError.mockRestore());

  async function openFailingPicker() {
    const services = createTestServices();
    services.DateTimePicker = () => {
      throw new Error('DateTimePicker failed to render');
    };
    await renderApp(SEED_DATA, services);
    await pressButton('New visit');
    await pressButton(/^Date:/);
  }

  it('shows the crash screen', async () => {
    await openFailingPicker();

    expect(screen.getByRole('heading', {name: 'Something went wrong'})).toBeOnTheScreen();
  });

  it('returns to Home with the stored data on a retry', async () => {
    await openFailingPicker();

    await pressButton('Try again');

    expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
  });
});

describe('a secure store that rejects', () => {
  afterEach(flushUpdates);

  async function launchWithRejectedRead() {
    const services = createTestServices();
    await openTestDatabase(SEED_DATA, services);
    jest.spyOn(services.secureStore, 'readSecret').mockRejectedValueOnce(KEYSTORE_ERROR);
    await launchApp(services);
  }

  it('says that nothing was deleted', async () => {
    await launchWithRejectedRead();

    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  });

  it('opens the stored data on a retry', async () => {
    await launchWithRejectedRead();

    await pressButton('Try again');

    expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
  });

  it('reaches first-run setup on a retry when the first key was not stored', async () => {
    const services = createTestServices();
    jest.spyOn(services.secureStore, 'writeSecret').mockRejectedValueOnce(KEYSTORE_ERROR);
    await launchApp(services);

    await pressButton('Try again');

    expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  });
});
