// Installs the package outside the checkout, from its tarball and from a git URL, and runs `demo`
// and `serve` from each. The git URL gives the last commit, without uncommitted changes.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {main, npm, ROOT, run} from './lib/commands.mjs';

const SQLITE = join(ROOT, 'node_modules/better-sqlite3');
const PHONE_TOOLCHAIN = /react|metro|hermes|babel|vite|typescript/;

const scratch = mkdtempSync(join(tmpdir(), 'package-'));
const env = {...process.env, DATABASE_URL: '', S3_URL: '', FIELD_WEB_ROOT: undefined};

/** Offers the checkout's SQLite library as the prebuilt one, since compiling it takes minutes. */
function lendSqlite() {
  const {version} = JSON.parse(readFileSync(join(SQLITE, 'package.json'), 'utf8'));
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const archive = join(scratch, `better-sqlite3-v${version}-${target}.tar.gz`);
  run('tar', ['-czf', archive, '-C', SQLITE, 'build/Release/better_sqlite3.node']);
  env.npm_config_better_sqlite3_local_prebuilds = scratch;
}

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
  npm(['install', '--prefer-offline', source], {cwd, env, quiet: true});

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
  lendSqlite();
  const packed = npm(['pack', '--silent', '--pack-destination', scratch], {quiet: true});
  await checkInstall('tarball', join(scratch, packed.trim().split('\n').at(-1)));
  const commit = run('git', ['rev-parse', 'HEAD'], {quiet: true}).trim();
  await checkInstall('repository', `git+${pathToFileURL(join(ROOT, '.git'))}#${commit}`);
});
rmSync(scratch, {recursive: true});
