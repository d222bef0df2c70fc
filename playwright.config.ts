import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { getUrl } from './dev/runner/stack';
import { stack, USES_DEV_STACK } from './e2e/support/stack';

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: getUrl(stack, 'preview'),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Bucharest',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  webServer: USES_DEV_STACK
    ? undefined
    : {
        command: 'tsx e2e/support/startStack.ts',
        url: `${getUrl(stack, 'api')}/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
});
