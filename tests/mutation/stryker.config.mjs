import {fileURLToPath} from 'node:url';

// Paths are from the repository's root, where `npm run test:mutation` starts Stryker.
export default {
  mutate: [
    'core/src/{cash,lending,collections,review}/*.ts',
    'core/src/clients/{client,identifier,address,familyMember,document,merge,transferRequest}.ts',
    'core/src/centers/{center,group,holiday,meetingChange}.ts',
    'core/src/{branch/branchSettings,branch/officer,paths/visit}.ts',
    '!**/*.test.ts',
  ],
  ignorePatterns: ['/**', '!/core/src/**', '!/tests/mutation/*.mjs'],
  buildCommand: 'node tests/mutation/bundle.mjs',
  plugins: [fileURLToPath(new URL('runner.mjs', import.meta.url))],
  testRunner: 'bundle',
  coverageAnalysis: 'perTest',
  disableTypeChecks: false,
  symlinkNodeModules: false,
  concurrency: 3,
  // A mutant that times out counts as killed, so a busy machine must not cause that.
  timeoutMS: 60_000,
  thresholds: {high: 95, low: 90, break: 90},
  reporters: ['clear-text', 'html'],
  clearTextReporter: {logTests: false, reportTests: false},
  htmlReporter: {fileName: '.cache/mutation.html'},
  tempDirName: '.cache/stryker',
};
