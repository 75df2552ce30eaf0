import {defineConfig} from '@playwright/test';
import {findLightestChromium} from './scripts/chromium.cjs';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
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
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
