/** The environment variables that src/device/buildSettings.ts reads when the app is bundled. */
module.exports = [
  'FIELD_SERVER_URL',
  'FIELD_MAPS_API_KEY',
  'FIELD_SENTRY_DSN',
  'FIELD_BUILD_NUMBER',
];
