// A Stryker test runner for the bundle of core's tests. Stryker's own runners load every library
// anew for each mutant (Jest) or for each one in a schema or constant (Mocha), which is too slow.
import {declareFactoryPlugin, PluginKind} from '@stryker-mutator/api/plugin';
import {TestStatus} from '@stryker-mutator/api/test-runner';
import {loadTests} from './loadTests.mjs';

const instrumenter = (globalThis.__stryker__ ??= {});
// No stack is reported, and `expect` captures one for every assertion.
Error.stackTraceLimit = 0;

function failureOf(test) {
  try {
    test.run();
  } catch (error) {
    return String(error);
  }
}

function createRunner() {
  let tests;
  /** Neighbouring mutants mostly die by the same test, so the latest killers go first. */
  let killers = [];
  let nrOfTests;

  function findKiller({activeMutant, mutantActivation, testFilter, hitLimit}) {
    Object.assign(instrumenter, {hitLimit, hitCount: hitLimit && 0});
    try {
      if (mutantActivation === 'static') instrumenter.activeMutant = activeMutant.id;
      tests ??= loadTests();
      instrumenter.activeMutant = activeMutant.id;
      const ids = new Set(testFilter ?? Object.keys(tests));
      const ordered = [...new Set([...killers.filter(id => ids.has(id)), ...ids])];
      const index = ordered.findIndex(id => failureOf(tests[id]));
      nrOfTests = index + 1 || ordered.length;
      return ordered[index];
    } finally {
      instrumenter.activeMutant = undefined;
    }
  }

  return {
    capabilities: () => ({reloadEnvironment: true}),

    async dryRun() {
      tests = loadTests();
      const results = Object.entries(tests).map(([id, test]) => {
        instrumenter.currentTestId = id;
        const [start, failureMessage] = [performance.now(), failureOf(test)];
        const status = failureMessage ? TestStatus.Failed : TestStatus.Success;
        return {
          id,
          name: test.name,
          status,
          failureMessage,
          timeSpentMs: performance.now() - start,
        };
      });
      instrumenter.currentTestId = undefined;
      return {status: 'complete', tests: results, mutantCoverage: instrumenter.mutantCoverage};
    },

    async mutantRun(options) {
      if (options.reloadEnvironment) tests = undefined;
      try {
        let killer = findKiller(options);
        // A test that now fails with no mutant has met a memoized result, perhaps of an earlier one.
        if (killer && options.mutantActivation === 'runtime' && failureOf(tests[killer])) {
          tests = undefined;
          killer = findKiller(options);
          tests = undefined;
        }
        if (!killer) return {status: 'survived', nrOfTests};
        killers = [killer, ...killers.filter(id => id !== killer)];
        return {status: 'killed', killedBy: [killer], nrOfTests};
      } catch (error) {
        return {status: 'error', errorMessage: String(error)};
      }
    },
  };
}

export const strykerPlugins = [declareFactoryPlugin(PluginKind.TestRunner, 'bundle', createRunner)];
