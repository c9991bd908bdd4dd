import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { DeviceOptions } from './e2e/support/device';
import { getUrl, usesDevStack } from './e2e/support/stack';

export default defineConfig<DeviceOptions>({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: './e2e/support/global-setup.ts',
  use: {
    baseURL: getUrl('app'),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: usesDevStack
    ? undefined
    : {
        command: 'npx tsx dev/stack/start-e2e.ts',
        cwd: __dirname,
        url: getUrl('app'),
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
