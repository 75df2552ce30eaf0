module.exports = {
  // A generous ceiling that only catches a hang: speed is measured in bench/.
  testTimeout: 180_000,
  // A worker keeps something of each file that it has run, and slows as its heap grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'offline', 'server', 'tests'].map(folder => `<rootDir>/${folder}`),
      testMatch: ['**/*.test.ts'],
      transform: {'\\.ts$': '<rootDir>/tests/support/transform.js'},
      // In Jest's sandbox each use of a global is a slow call into Node.
      sandboxInjectedGlobals: [
        'Array',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Set',
        'String',
        'Symbol',
      ],
    },
    '<rootDir>/app',
    ...require('./tests/phone/tree/projects'),
  ],
};
