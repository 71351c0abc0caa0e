import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression`,
    url: PREVIEW_URL,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
