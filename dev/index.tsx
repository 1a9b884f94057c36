import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {openDatabase} from '../src/database/openDatabase';
import {findSettings, updateSettings} from '../src/database/repositories/settingsRepository';
import type {Language} from '../src/domain/codes';
import {resolveLanguage} from '../src/i18n/translation';
import type {Services} from '../src/services/Services';
import {deleteBrowserDatabase} from './browser/browserDatabaseDriver';
import {createBrowserServices} from './browser/createBrowserServices';
import {DevPanel} from './browser/DevPanel';
import {readPreviewOptions, removeQueryParameter} from './browser/previewOptions';
import {storeDataset, type DatasetName} from './datasets/storeDataset';

const root = createRoot(document.getElementById('root')!);

async function loadIconFont(): Promise<void> {
  const fontUrl: string = require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  document.fonts.add(await new FontFace('Ionicons', `url(${fontUrl})`).load());
}

async function replaceDatabase(services: Services, name: DatasetName): Promise<void> {
  root.render(<p>Loading the {name} dataset…</p>);
  await deleteBrowserDatabase();
  const database = await openDatabase(services);
  const language = resolveLanguage(services.deviceLocale);
  await storeDataset(database, {name, language, seed: 1, now: services.clock.getTimestamp()});
  await database.destroy();
}

async function replaceStoredLanguage(services: Services, language: Language): Promise<void> {
  const database = await openDatabase(services);
  if (await findSettings(database)) {
    await updateSettings(database, {language});
  }
  await database.destroy();
}

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const services = createBrowserServices(options);
  await loadIconFont();
  if (options.dataset) {
    await replaceDatabase(services, options.dataset);
    removeQueryParameter('dataset');
  } else if (options.language && options.language !== localStorage.getItem('language')) {
    await replaceStoredLanguage(services, options.language);
  }
  // A reload with the same parameter keeps the language that was then chosen in Settings.
  localStorage.setItem('language', options.language ?? '');
  options.faults.forEach(fault => services.faults.add(fault));
  removeQueryParameter('fault');
  // Lets the Playwright tests switch faults while the app runs.
  Object.assign(window, {previewFaults: services.faults});

  root.render(
    <>
      <main className="phone">
        <App services={services} />
      </main>
      <DevPanel services={services} options={options} />
    </>,
  );
}

// Only one tab can open the database file, so each tab holds this lock until it closes.
const lockNoticeTimer = setTimeout(
  () => root.render(<p>Close the preview's other tab to continue here.</p>),
  1000,
);
navigator.locks.request('tubito-database', async () => {
  clearTimeout(lockNoticeTimer);
  await startPreview();
  await new Promise(() => undefined);
});
