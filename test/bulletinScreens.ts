import {waitFor} from '@testing-library/react-native';
import type {BulletinContent} from '../src/domain/bulletins/bulletinContent';
import {buildBulletinContent, toSeedData} from './bulletinFixtures';
import {enterText, openHomeLink, pressButton} from './interactions';
import {renderApp} from './renderApp';
import type {TestServices} from './testServices';

export async function renderBulletins(contents: BulletinContent[] = [buildBulletinContent()]) {
  const app = await renderApp(toSeedData(...contents));
  await openHomeLink('Bulletins');
  return app;
}

/** Starts and ends on Bulletins, and saves the Jardim Aurora day's first visit with `count`. */
export async function editFirstVisit(count = '3') {
  await pressButton(/Jardim Aurora/);
  await pressButton(/^Rua das Acácias, 1\b/);
  await enterText('B inspected', count);
  await pressButton('Save visit');
  await pressButton('Back');
}

export async function waitForSharedFile({shareSheet}: TestServices) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.sharedFiles[0];
}
