const presets = [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'];

module.exports = {
  // A generous ceiling that only catches a hang: speed is measured in bench/.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'offline', 'server', 'tests'].map(folder => `<rootDir>/${folder}`),
      testMatch: ['**/*.test.ts'],
      transform: {'\\.ts$': ['babel-jest', {presets, babelrc: false, configFile: false}]},
    },
    '<rootDir>/app',
    ...require('./tests/phone/tree/projects'),
  ],
};
