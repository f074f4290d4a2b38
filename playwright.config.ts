import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';
import { chromiumLaunchOptions } from './scripts/chromiumLaunchOptions';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumLaunchOptions,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
    {
      command: 'npm run dev:server -- --reset',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL },
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
  ],
});
