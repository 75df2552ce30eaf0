import type {BuildSettings} from './buildSettings.types';

export const buildSettings: BuildSettings = {
  serverUrl: window.location.origin,
  hasMapsKey: false,
  sentryDsn: import.meta.env.FIELD_SENTRY_DSN ?? '',
  buildNumber: 'web',
};
