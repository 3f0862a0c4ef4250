import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, APP_PORT, DATABASE_URL } from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

// Only the screenshots show the demo owner.
const SEED = process.argv.includes('--project=e2e') ? 'off' : 'on';

export default defineConfig({
  testDir: './e2e',
  // The tests share one server and its business clock.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    navigationTimeout: 240_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath ?? undefined },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.scenes.ts', use: { deviceScaleFactor: 2 } },
  ],
  // With E2E_API_PORT and E2E_APP_PORT set, the tests use servers that are already running.
  webServer: process.env.E2E_API_PORT
    ? []
    : [
        {
          command: 'npx tsx dev/drop-database.ts && npx tsx dev/main.ts',
          cwd: 'server',
          env: { PORT: String(API_PORT), PUBLIC_HOST: '127.0.0.1', DATABASE_URL, SEED },
          url: `http://127.0.0.1:${API_PORT}/health`,
          timeout: 300_000,
        },
        {
          command: `npx expo start dev --port ${APP_PORT}`,
          env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
          url: `http://localhost:${APP_PORT}/status`,
          timeout: 300_000,
        },
      ],
});
