import {render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {flushUpdates} from './interactions';
import {openTestDatabase, type SeedData} from './testDatabase';
import {createTestServices, type TestServices} from './testServices';

/** Mounts the app on whatever `services` already store, and waits for its first screen. */
export async function launchApp(services: TestServices) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await flushUpdates();
}

/** Unmounts the app with no lifecycle event, as a killed process would, and starts it again. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await launchApp(services);
}

/**
 * Starts the whole app on a real encrypted database that holds `seedData`.
 * The returned `database` is a second connection, for assertions on what was stored.
 */
export async function renderApp(seedData: SeedData = {}, services = createTestServices()) {
  const database = await openTestDatabase(seedData, services);
  await launchApp(services);
  return {database, services};
}
