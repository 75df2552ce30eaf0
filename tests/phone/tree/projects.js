const app = require('../../../app/jest.config');

/** One Jest project for each platform, which takes that platform's files as Metro does. */
module.exports = ['android', 'ios'].map(platform => ({
  ...app,
  displayName: platform,
  rootDir: __dirname,
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  setupFiles: [require.resolve('../../../app/jest.setup')],
  setupFilesAfterEnv: ['<rootDir>/nativeModules.js'],
  transform: {...app.transform, '\\.[jt]sx?$': '<rootDir>/transform.js'},
}));
