import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/chromium.cjs';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only at its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Generous ceilings that only catch a hang: speed is measured in bench/.
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
