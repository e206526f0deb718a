import { defineConfig } from '@playwright/test';
import { setEmulatorEnvironment } from './dev/backend/environment';
import { findChromium } from './dev/backend/prerequisites';
import { backendAddress } from './test/support/backendAddress';

setEmulatorEnvironment(backendAddress);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.tmp/playwright',
  reporter: 'list',
  workers: 2,
  // See test/support/jest/retryEmulatorTests.ts.
  retries: 1,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: `http://${backendAddress.host}:${backendAddress.basePort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SAVE_SCREENSHOTS ? 2 : 1,
    colorScheme: 'dark',
    // `checkScreen` requires it, and Reanimated reads it once at launch. journey.spec.ts runs with animations.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
