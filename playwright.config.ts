import { defineConfig } from '@playwright/test';

import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_OPTIONS,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/preview';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'timings', testMatch: 'timings.ts', timeout: 900_000 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    reuseExistingServer: process.env.PREVIEW_URL !== undefined,
  },
});
