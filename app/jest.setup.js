/* global jest */
// Stand-ins for the phone's hardware: each library's own, where it ships one.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
// Node has its own crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));

// The app chooses its language as it starts, and most tests do not start it.
require('@field/core/locales/translator').i18n.changeLanguage('en');
