import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {announce, npm, ROOT} from './commands.mjs';

const require = createRequire(import.meta.url);

/** As deep in the package as its source, so that both find `dist/web` by one relative path. */
const SERVER_BUNDLE = join(ROOT, 'dist/server/cli/main.js');

const filesIn = folder =>
  readdirSync(join(ROOT, folder), {withFileTypes: true}).flatMap(entry => {
    const path = `${folder}/${entry.name}`;
    return entry.isDirectory() ? filesIn(path) : path.includes('.test.') ? [] : [path];
  });

/** Builds unless the output was made from these very sources and settings. */
function buildIfStale({name, output, folders, files = [], settings = ''}, build) {
  const sources = [...['core/src', ...folders].flatMap(filesIn), ...files];
  const hash = createHash('sha256').update(settings);
  for (const path of [...sources, 'package-lock.json', 'scripts/lib/build.mjs']) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  const digest = hash.digest('hex');
  const stamp = join(ROOT, `dist/${name}.stamp`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  announce(`Building the ${name} bundle...`);
  rmSync(stamp, {force: true});
  build();
  writeFileSync(stamp, digest);
}

export function buildServer() {
  buildIfStale({name: 'server', output: SERVER_BUNDLE, folders: ['server/src']}, () => {
    // Renamed into place, so that a command running alongside never loads half a file.
    const outfile = `${SERVER_BUNDLE}.${process.pid}`;
    require('esbuild').buildSync({
      absWorkingDir: ROOT,
      entryPoints: ['server/src/cli/main.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      target: 'node20',
      logLevel: 'error',
      // The package's own dependencies are the native ones, which cannot be bundled.
      external: [...Object.keys(require('../../package.json').dependencies), 'pg-native'],
    });
    renameSync(outfile, SERVER_BUNDLE);
  });
}

export function buildWeb() {
  const web = {
    name: 'web',
    output: join(ROOT, 'dist/web/index.html'),
    folders: ['app/src', 'app/web', 'offline/src'],
    files: ['app/App.tsx', 'app/vite.config.mts'],
    settings: process.env.FIELD_SENTRY_DSN,
  };
  buildIfStale(web, () =>
    npm(['run', 'build:web'], {quiet: true, env: {...process.env, NODE_ENV: 'production'}}),
  );
}
