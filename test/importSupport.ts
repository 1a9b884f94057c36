import type {SeedData} from './testDatabase';
import {openHomeLink, pressButton} from './interactions';
import {renderApp} from './renderApp';

/** Opens the Import screen from Settings and picks `contentsByName` in one go. */
export async function renderImportPreview(
  contentsByName: Record<string, string | Uint8Array>,
  seedData: SeedData = {},
) {
  const app = await renderApp(seedData);
  await openHomeLink('Settings');
  await pressButton(/^Import files/);
  for (const [name, content] of Object.entries(contentsByName)) {
    app.services.filePicker.queueFile(name, content);
  }
  await pressButton('Choose files');
  return app;
}
