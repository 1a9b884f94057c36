import {openHomeLink} from './interactions';
import {renderApp} from './renderApp';

/** Starts the app as renderApp does, and opens Properties. */
export async function renderProperties(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await openHomeLink('Properties');
  return app;
}
