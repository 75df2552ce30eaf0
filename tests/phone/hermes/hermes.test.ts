import {DAY_MS} from '@field/core/values/dates';
import {syncTransport} from '@field/offline/http/syncTransport';
import {openFieldPhone} from '@field/offline/testing/fieldPhone';
import {addAccount} from '@field/server/auth/accounts';
import {startSession} from '@field/server/auth/sessions';
import {addSampleBranch} from '@field/server/sample/sampleBranch';
import {startFakeServer} from '@field/server/testing/fakeServer';
import {type Answers, intlThrough, recordingInto, transportThrough} from './recording';
import {bundle, canRunHermes, runOnHermes} from './vm';

const NOW = Date.UTC(2027, 0, 6, 5);
const ENTRY = "export * from './fieldDay'; export * from './recording';";
const canRun = canRunHermes();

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
    const source = await bundle({
      stdin: {contents: ENTRY, resolveDir: __dirname},
      globalName: 'program',
    });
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

    const printed = runOnHermes(source, {
      after: `var ask = program.replaying(${JSON.stringify(answers)});
    globalThis.Intl = program.intlThrough(ask);
    program
      .fieldDay(program.transportThrough(ask), ${JSON.stringify(owner)}, ${NOW})
      .catch(error => ({error: error.stack}))
      .then(result => print(encodeURIComponent(JSON.stringify(result))));`,
    });
    const onHermes = JSON.parse(decodeURIComponent(printed));
    expect(onHermes.error).toBeUndefined();
    expect(onHermes).toEqual(result);
  },
);
