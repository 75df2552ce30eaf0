// The commands that must work on a fresh clone. Each installs and builds only what is missing.
import {join} from 'node:path';
import {buildServer, buildWeb} from './lib/build.mjs';
import {main, npm, ROOT} from './lib/commands.mjs';
import {installBrowser, installPackages, installSqlite} from './lib/install.mjs';
import {runSideBySide} from './lib/sideBySide.mjs';

const script = (name, args = []) => npm(['run', name, '--', ...args]);

function build() {
  buildServer();
  buildWeb();
}

function prepareBrowserTests() {
  installSqlite();
  installBrowser();
  build();
}

/** npm passes a signal only to its shell, which would die and leave the server holding its port. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

const TASKS = {
  build,
  sqlite: installSqlite,
  chromium: installBrowser,

  /** Runs in this process, so that signals and standard input reach the server. */
  async cli(args) {
    stopWithParent();
    installSqlite();
    buildServer();
    if (['demo', 'serve'].includes(args[0])) buildWeb();
    process.argv.splice(2, 1);
    await import('../bin/loan-officer-field.js');
  },

  /** The checks need nothing built, so they use the cores that are idle while SQLite compiles. */
  async test() {
    const checks = runSideBySide('npm run -s', ['lint', 'typecheck', 'check:phone']);
    const failed = await runSideBySide('node scripts/run.mjs', ['sqlite', 'chromium', 'build']);
    if (failed.length === 0)
      failed.push(...(await runSideBySide('npm run -s', ['test:unit', 'test:browser'])));
    failed.push(...(await checks));
    if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}.`);
    console.log('Every check passed.');
  },

  acceptance(args) {
    prepareBrowserTests();
    script('test:browser', ['tests/browser/acceptance', ...args]);
  },

  screenshots(args) {
    prepareBrowserTests();
    const pictures = args.includes('--all') ? 'everyView' : 'guides';
    script('test:browser', ['--config', 'tests/screenshots', pictures]);
  },

  mutation(args) {
    installPackages(join(ROOT, 'tests/mutation'));
    npm([
      '--prefix',
      'tests/mutation',
      'exec',
      '--no',
      '--',
      'stryker',
      'run',
      'tests/mutation/stryker.config.mjs',
      ...args,
    ]);
  },

  bench(args) {
    prepareBrowserTests();
    installPackages(join(ROOT, 'bench'));
    npm(['--silent', '--prefix', 'bench', 'start', '--', ...args]);
  },
};

const [task, ...args] = process.argv.slice(2);
await main(() => {
  installPackages();
  return TASKS[task](args);
});
