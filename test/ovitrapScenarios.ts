import {fireEvent, screen} from '@testing-library/react-native';
import {buildOvitrap, buildOvitrapReading, TEST_TODAY} from './factories';
import {openHomeLink, selectOption, triggerEvent} from './interactions';
import {renderApp} from './renderApp';
import type {SeedData} from './testDatabase';
import type {TestServices} from './testServices';

/** Builds OV-1, OV-2, … about 330 m apart, each with one reading of its count in `eggCounts`. */
export function buildCountedOvitraps(eggCounts: readonly number[], collectedOn = TEST_TODAY) {
  const ovitraps = eggCounts.map((_eggCount, index) =>
    buildOvitrap({code: `OV-${index + 1}`, latitude: -19.9 - index * 0.003}),
  );
  const ovitrapReadings = eggCounts.map((eggCount, index) =>
    buildOvitrapReading({ovitrapId: ovitraps[index].id, eggCount, collectedOn}),
  );
  return {ovitraps, ovitrapReadings};
}

export async function openOvitraps(seedData: SeedData = {}, services?: TestServices) {
  const app = await renderApp(seedData, services);
  await openHomeLink('Ovitraps');
  return app;
}

export async function openHeatMap(seedData: SeedData, services?: TestServices) {
  const app = await openOvitraps(seedData, services);
  await selectOption('Heat map');
  return app;
}

/** Activates a marker of the grid as a screen reader does. */
export async function activateMarker(name: string) {
  const marker = await screen.findByRole('button', {name});
  await triggerEvent(() =>
    fireEvent(marker, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}}),
  );
}
