import {pressButton} from './interactions';
import {renderProperties} from './renderProperties';
import type {SeedData} from './testDatabase';
import type {TestServices} from './testServices';
import {buildVisitSeed} from './visitRecords';

/** Starts on Properties. */
export function openProperty(number = '148') {
  return pressButton(new RegExp(`^Rua das Acácias, ${number}`));
}

/** Opens Properties on the records of buildVisitSeed. */
export function renderSeededProperties(seedData?: SeedData, services?: TestServices) {
  return renderProperties(buildVisitSeed(seedData), services);
}

/** Starts on Properties. */
export async function startVisit(number?: string) {
  await openProperty(number);
  await pressButton('New visit');
}

/** Opens the form of a new visit to HOUSE. */
export async function renderNewVisit(seedData?: SeedData, services?: TestServices) {
  const app = await renderSeededProperties(seedData, services);
  await startVisit();
  return app;
}

/** Opens the form of yesterday's visit to HOUSE, which `seedData` must hold. */
export async function renderPastVisit(seedData: SeedData) {
  const app = await renderSeededProperties(seedData);
  await openProperty();
  await pressButton(/8 Mar/);
  return app;
}
