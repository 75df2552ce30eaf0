import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {transformSync} from '@babel/core';
import {build, type Plugin} from 'esbuild';
import {DAY_MS} from '@field/core/values/dates';
import {syncTransport} from '@field/offline/http/syncTransport';
import {openFieldPhone} from '@field/offline/testing/fieldPhone';
import {addAccount} from '@field/server/auth/accounts';
import {startSession} from '@field/server/auth/sessions';
import {addSampleBranch} from '@field/server/sample/sampleBranch';
import {startFakeServer} from '@field/server/testing/fakeServer';
import {type Answers, intlThrough, recordingInto, transportThrough} from './recording';

const NOW = Date.UTC(2027, 0, 6, 5);
const SYSTEM = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
const VM = join(dirname(require.resolve('hermes-engine-cli/package.json')), `${SYSTEM}-bin/hermes`);
const canRun = spawnSync(VM, ['--version']).status === 0;

/** A fifth of the bundle, and never used. */
const withoutZodLocales: Plugin = {
  name: 'without-zod-locales',
  setup: ({onLoad}) => onLoad({filter: /zod.v4.locales.index/}, () => ({contents: ''})),
};

async function bundle() {
  const {outputFiles} = await build({
    stdin: {
      contents: "export * from './fieldDay'; export * from './recording';",
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    globalName: 'program',
    target: 'es2020',
    plugins: [withoutZodLocales],
  });
  return outputFiles[0].text;
}

/** This VM is older than a phone's. It lacks this syntax, and the method `at`. */
const LOWERED = [
  ...[
    'classes',
    'block-scoping',
    'arrow-functions',
    'async-generator-functions',
    'async-to-generator',
  ],
  ...['unicode-property-regex', 'named-capturing-groups-regex'],
];

const AT = `for (var type of [Array, String])
  Object.defineProperty(type.prototype, 'at', {
    value: function (index) { return this[index < 0 ? this.length + index : index]; },
  });`;

function runOnHermes(source: string, script: string) {
  const plugins = LOWERED.map(name => `@babel/plugin-transform-${name}`);
  const {code} = transformSync(source, {
    plugins,
    configFile: false,
    compact: false,
    sourceType: 'script',
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    writeFileSync(join(folder, 'day.js'), [AT, code, script].join('\n'));
    return execFileSync(VM, ['-w', 'day.js'], {cwd: folder, encoding: 'utf8'});
  } finally {
    rmSync(folder, {recursive: true});
  }
}

async function runOnNode(source: string) {
  const server = await startFakeServer({now: () => NOW});
  try {
    const {db} = server.database;
    const sample = {clients: 12, weeks: 3, seed: 1, now: NOW};
    const {branch, officers} = await addSampleBranch(server.database, sample);
    const officer = officers.find(({username}) => username === 'ravi');
    await addAccount(
      db,
      {id: officer.id, branchId: branch.id},
      {username: 'ravi', passwordHash: '-'},
    );
    const {sessionToken: token} = await startSession(db, officer.id, NOW, DAY_MS);
    const {api, store} = await openFieldPhone(
      {...server, branch, clock: {now: NOW}},
      {...officer, token},
    );
    const answers: Answers = {};
    const ask = recordingInto(answers);
    const program = new Function('Intl', `${source}; return program`)(intlThrough(ask, Intl));
    const result = await program.fieldDay(
      transportThrough(ask, syncTransport(api)),
      store.owner,
      NOW,
    );
    return {answers, owner: store.owner, result: JSON.parse(JSON.stringify(result))};
  } finally {
    await server.close();
  }
}

if (!canRun) console.warn(`Skipped: Hermes does not run on ${process.platform} ${process.arch}.`);

(canRun ? test : test.skip)(
  'a sync, a sheet and the parsers give on Hermes what they give on Node',
  async () => {
    const source = await bundle();
    const {answers, owner, result} = await runOnNode(source);
    expect(result).toMatchObject({
      onboarded: {ok: true},
      submitted: {ok: true},
      sheet: {status: 'synced'},
      pendingChanges: [],
    });
    expect(result.sheet.collectedTotal).toBeGreaterThan(0);
    // A phone's Intl ignores this option.
    expect(Object.keys(answers).join()).not.toContain('narrowSymbol');
    expect(result.values.money.slice(0, 2)).toEqual(['₹1,20,000.50', '৳1,20,000.50']);

    const printed = runOnHermes(
      source,
      `var ask = program.replaying(${JSON.stringify(answers)});
    globalThis.Intl = program.intlThrough(ask);
    program
      .fieldDay(program.transportThrough(ask), ${JSON.stringify(owner)}, ${NOW})
      .catch(error => ({error: error.stack}))
      .then(result => print(encodeURIComponent(JSON.stringify(result))));`,
    );
    const onHermes = JSON.parse(decodeURIComponent(printed));
    expect(onHermes.error).toBeUndefined();
    expect(onHermes).toEqual(result);
  },
);
