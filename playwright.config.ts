import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findLightestChromium} from './scripts/chromium.cjs';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 8),
  reporter: 'list',
  // Generous ceilings that only catch a hang: speed is measured in bench/.
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findLightestChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        // The test server sends this hint.
        '--enable-blink-features=CacheStorageCodeCacheHint',
        // Starts no spare process for each phone.
        '--renderer-process-limit=1',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
