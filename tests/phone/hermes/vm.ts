import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {transformSync} from '@babel/core';
import {build, type BuildOptions, type Plugin} from 'esbuild';

const SYSTEMS: Record<string, string> = {linux: 'linux64', darwin: 'osx', win32: 'win64'};
const PACKAGE = dirname(require.resolve('hermes-engine-cli/package.json'));
const VM = join(PACKAGE, `${SYSTEMS[process.platform]}-bin/hermes`);

export const canRunHermes = () => spawnSync(VM, ['--version']).status === 0;

/** A fifth of the bundle, and never used. */
const withoutZodLocales: Plugin = {
  name: 'without-zod-locales',
  setup: ({onLoad}) => onLoad({filter: /zod.v4.locales.index/}, () => ({contents: ''})),
};

/** One script, which both Node and `runOnHermes` take. */
export async function bundle(options: BuildOptions): Promise<string> {
  const {outputFiles} = await build({
    ...options,
    bundle: true,
    write: false,
    target: 'es2020',
    plugins: [withoutZodLocales],
  });
  return outputFiles.map(({text}) => text).join('');
}

/** This VM is older than a phone's. It lacks this syntax, and the methods below. */
const LOWERED = [
  'classes',
  'block-scoping',
  'arrow-functions',
  'async-generator-functions',
  'async-to-generator',
  'unicode-property-regex',
  'named-capturing-groups-regex',
];

const MISSING_METHODS = `for (var type of [Array, String])
  Object.defineProperty(type.prototype, 'at', {
    value: function (index) { return this[index < 0 ? this.length + index : index]; },
  });
  Promise.allSettled = promises => Promise.all(promises.map(promise => promise.then(
    value => ({status: 'fulfilled', value}),
    reason => ({status: 'rejected', reason}),
  )));`;

/** Optimized as a release is. `before` and `after` are not lowered. It gives what was printed. */
export function runOnHermes(source: string, {before = '', after = ''}): string {
  const lowered = transformSync(source, {
    plugins: LOWERED.map(name => require.resolve(`@babel/plugin-transform-${name}`)),
    configFile: false,
    compact: false,
    sourceType: 'script',
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    writeFileSync(
      join(folder, 'program.js'),
      [MISSING_METHODS, before, lowered?.code, after].join('\n'),
    );
    const flags = ['-w', '-O', '-Xmicrotask-queue'];
    return execFileSync(VM, [...flags, 'program.js'], {cwd: folder, encoding: 'utf8'});
  } finally {
    rmSync(folder, {recursive: true});
  }
}
