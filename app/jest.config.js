/** Packages that ship only ES modules, Flow or TypeScript. */
const UNCOMPILED = [
  '@?react-native',
  '@dr.pogodin',
  '@notifee',
  '@react-navigation',
  '@sentry',
  'standard-navigation',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',

  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: {
    // Sentry is hundreds of files, none of which needs Babel.
    '/@sentry/.*\\.js$': require.resolve('../tests/support/transform'),
    '\\.[jt]sx?$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}],
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
};
