import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  getChromiumPath,
  getDatabaseUrl,
  SMTP_PORT,
  TIME_ZONE,
} from './e2e/support/environment';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  outputDir: `test-results/${process.pid}`,
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'npm --prefix server run dev',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        TZ: TIME_ZONE,
        DATABASE_URL: getDatabaseUrl(),
        SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
      },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      url: `http://localhost:${APP_PORT}/status`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
});
