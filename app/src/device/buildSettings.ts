import type {BuildSettings} from './buildSettings.types';

// Babel writes these values into the bundle: see babel.config.js.
declare const process: {env: Record<string, string | undefined>};

export const buildSettings: BuildSettings = {
  serverUrl: process.env.FIELD_SERVER_URL ?? '',
  hasMapsKey: Boolean(process.env.FIELD_MAPS_API_KEY),
  sentryDsn: process.env.FIELD_SENTRY_DSN ?? '',
  buildNumber: process.env.FIELD_BUILD_NUMBER || '1',
};
