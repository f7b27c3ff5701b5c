import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/scripts/chromium';
import { API_PORT, API_URL, DEMO_PORT, getDatabaseUrl, PREVIEW_PORT } from './support/environment';

const STARTUP_TIMEOUT_MS = 10 * 60_000;
// This also loads .env, which can set CHROMIUM_PATH.
const databaseUrl = getDatabaseUrl();

export default defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    // The preview's location stand-in reads the region of the locale.
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: [
    {
      command: 'tsx dev/scripts/serveBackend.ts',
      cwd: '..',
      env: {
        DATABASE_URL: databaseUrl,
        API_PORT: String(API_PORT),
        DEMO_PORT: String(DEMO_PORT),
        RATE_LIMIT_PER_SECOND: '0',
        LOG_LEVEL: 'warn',
      },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
      cwd: '../dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: String(API_PORT) },
      port: PREVIEW_PORT,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
