import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';

const port = Number(process.env.PORT ?? 8082);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: 'npm run preview:serve', cwd: __dirname, port },
});
