import {defineConfig} from '@playwright/test';
import {findChromiumPath} from '../dev/chromium';

const PORT = process.env.PORT ?? '8181';
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: '../build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  fullyParallel: true,
  projects: [
    {name: 'journeys', testDir: 'journeys'},
    {name: 'screenshots', testDir: 'screenshots', use: {deviceScaleFactor: 2}},
  ],
  use: {
    baseURL: BASE_URL,
    actionTimeout: 30_000,
    viewport: {width: 360, height: 740},
    timezoneId: 'America/Sao_Paulo',
    launchOptions: {executablePath: findChromiumPath()},
  },
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    env: {PORT},
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
