// Installs the package outside the checkout, from its tarball and from a git URL, and runs `demo`
// and `serve` from each. The git URL gives the last commit, without uncommitted changes.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {main, npm, ROOT, run} from './lib/commands.mjs';

const SQLITE_LIBRARY = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
const PHONE_TOOLCHAIN = /react|metro|hermes|babel|vite|typescript/;

const scratch = mkdtempSync(join(tmpdir(), 'package-'));
const env = {...process.env, DATABASE_URL: '', S3_URL: '', FIELD_WEB_ROOT: undefined};

async function checkServes(command, cwd, name) {
  const args = [name, '--data', name, '--port', '0'];
  const child = spawn(command, args, {cwd, env, stdio: ['ignore', 'pipe', 'ignore']});
  const ended = once(child, 'exit');
  try {
    const [output] = await Promise.race([once(child.stdout, 'data'), ended]);
    const url = /http:\S+/.exec(output)?.[0];
    assert(url, `${name} did not start.`);
    const script = /src="(\/assets\/[^"]+)"/.exec(await (await fetch(url)).text())?.[1];
    assert(script && (await fetch(url + script)).ok, `${name} serves no browser build.`);
    assert.equal((await fetch(`${url}/health`)).status, 204);
  } finally {
    child.kill();
    await ended;
  }
}

async function checkInstall(name, source) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  // Compiling SQLite again would take minutes. npm runs a git package's `prepare` regardless.
  npm(['install', '--ignore-scripts', '--prefer-offline', source], {cwd, quiet: true});
  cpSync(join(ROOT, SQLITE_LIBRARY), join(cwd, SQLITE_LIBRARY));

  const packages = readdirSync(join(cwd, 'node_modules'));
  assert.deepEqual(
    packages.filter(each => PHONE_TOOLCHAIN.test(each)),
    [],
  );
  const command = join(cwd, 'node_modules/.bin/loan-officer-field');
  const branch = '--name Gaya --country IN --currency INR --time-zone Asia/Kolkata'.split(' ');
  run(command, ['branch', 'add', '--data', 'serve', ...branch], {cwd, env, quiet: true});
  for (const each of ['demo', 'serve']) await checkServes(command, cwd, each);
  console.log(`The install from the ${name} runs demo and serve.`);
}

await main(async () => {
  const packed = npm(['pack', '--silent', '--pack-destination', scratch], {quiet: true});
  await checkInstall('tarball', join(scratch, packed.trim().split('\n').at(-1)));
  const commit = run('git', ['rev-parse', 'HEAD'], {quiet: true}).trim();
  await checkInstall('repository', `git+${pathToFileURL(join(ROOT, '.git'))}#${commit}`);
});
rmSync(scratch, {recursive: true});
