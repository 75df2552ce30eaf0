import {fileURLToPath} from 'node:url';

// Paths are from the repository's root, where `npm run test:mutation` starts Stryker.
export default {
  mutate: [
    'core/src/{cash,lending,collections,review}/*.ts',
    'core/src/clients/{client,identifier,address,familyMember,document}.ts',
    'core/src/{centers/center,centers/group,paths/visit}.ts',
    '!**/*.test.ts',
  ],
  ignorePatterns: ['/**', '!/core/src/**', '!/tests/mutation/*.mjs'],
  // Jest loads every module anew for each mutant. Mocha keeps one bundle of the same tests loaded.
  buildCommand: 'node tests/mutation/bundle.mjs',
  testRunner: 'mocha',
  mochaOptions: {
    spec: ['core-tests.cjs'],
    require: [fileURLToPath(new URL('jestGlobals.cjs', import.meta.url))],
  },
  coverageAnalysis: 'perTest',
  concurrency: 2,
  thresholds: {high: 95, low: 90, break: 90},
  reporters: ['clear-text', 'html'],
  clearTextReporter: {logTests: false, reportTests: false},
  htmlReporter: {fileName: '.cache/mutation.html'},
  tempDirName: '.cache/stryker',
};
