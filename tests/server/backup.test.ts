import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {existsSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {gunzipSync, gzipSync} from 'node:zlib';
import {toEdit} from '@field/offline/testing/toEdit';
import {queueUpload} from '@field/offline/uploads/uploads';
import {backUp} from '@field/server/backup/backUp';
import {readBackupFile, readHeader, writeBackupFile} from '@field/server/backup/backupFile';
import {restore} from '@field/server/backup/restore';
import {addSampleBranch} from '@field/server/sample/sampleBranch';
import {connectDatabase} from '@field/server/store/database';
import {JPEG_BYTES, onboardingOf} from '@field/server/testing/oneClient';
import {startFakeServer} from '@field/server/testing/fakeServer';
import {openTestFiles} from '@field/server/testing/testFiles';
import {sql} from 'kysely';
import {call, documentForm, expectOk, onboarding, push} from './support/calls';
import {
  ADD_BRANCH,
  COMMAND,
  failure,
  newDeployment,
  RELEASED_BACKUP,
  scratchFolder,
  servingBranch,
} from './support/deployment';
import {everyRow} from './support/everyRow';
import {signedInPhone} from './support/phone';

test("after last night's backup is restored, a phone brings back today's work", async () => {
  const live = await servingBranch({embedded: true});
  const {url} = live.server;
  const [phone, stolen] = [await signedInPhone(url, 'ravi'), await signedInPhone(url, 'priya')];
  const {store, syncer, session, uploader} = phone;
  const stopUploads = uploader.start();
  async function onboard(clientId: string, passport: string) {
    const edits = onboardingOf(clientId, 'center-1', passport).map(toEdit);
    const file = {name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: JPEG_BYTES.length};
    const photo = queueUpload(file, {id: `${clientId}-photo`, clientId, kind: 'photo'} as any);
    expect(await store.save([...edits, photo])).toMatchObject({ok: true});
  }
  async function syncUntilItHas(deployment: Pick<typeof live, 'rows'>, documents: number) {
    for (let tries = 0; tries < 100; tries++, await sleep(100)) {
      await syncer.syncNow();
      if ((await deployment.rows('document')).length === documents) return syncer.syncNow();
    }
    throw new Error(`The server never had ${documents} documents.`);
  }

  await syncer.syncNow();
  await onboard('client-yesterday', 'K1234567');
  await syncUntilItHas(live, 1);
  const backups = scratchFolder();
  await live.printed(`backup ${backups}`);

  const lastNight = phone.keychain.tokens!.refreshToken;
  phone.ageSession();
  await onboard('client-today', 'K7654321');
  await syncUntilItHas(live, 2);
  expect(phone.keychain.tokens!.refreshToken).not.toBe(lastNight);
  await call(url, live.admin, 'POST', `/officers/${live.admin.id}/sign-out`);
  await live.server.stop('SIGKILL');

  const restored = await newDeployment();
  await restored.printed(`restore ${backups}`);
  await restored.start(`serve --port ${new URL(url).port}`);
  await onboard('client-unsent', 'K2468013');
  await syncer.syncNow();
  expect(syncer.status.trouble).toBe('signIn');
  await expect(stolen.session.api.get('/officers')).rejects.toMatchObject({kind: 'signIn'});
  // Without a session, a phone hands in only what the server had taken before.
  expect((await restored.rows('client')).map(row => row.id).sort()).toEqual([
    'client-today',
    'client-yesterday',
  ]);

  await session.signIn();
  await syncUntilItHas(restored, 3);
  stopUploads();
  const clients = (await restored.rows('client')).map(row => row.id).sort();
  expect(clients).toEqual(['client-today', 'client-unsent', 'client-yesterday']);
  for (const id of clients) expect(store.confirmedBook.get('client', id)).toBeDefined();
  const token = await restored.printed('token ravi');
  for (const {fileKey} of await restored.rows('document')) {
    expect((await call(url, {token}, 'GET', `/documents/${fileKey}`)).body).toEqual(JPEG_BYTES);
  }
});

test('every row comes back as it was, those of a table added later too', async () => {
  const [from, to] = [await startFakeServer(), await startFakeServer()];
  await addSampleBranch(from.database, {clients: 40, seed: 1, now: Date.now()});
  for (const {database} of [from, to]) {
    await sql`create table later (note text, share double precision)`.execute(database.db);
  }
  await sql`insert into later values (${'एक\n"two"\u2028🙂'}, ${0.1 + 0.2})`.execute(
    from.database.db,
  );
  const path = join(scratchFolder(), 'all.backup');
  await backUp({...from, now: Date.now}, path);
  await restore(to, path);

  const [before, after] = [await everyRow(from.database), await everyRow(to.database)];
  await Promise.all([from.close(), to.close()]);
  expect(after.branch).toEqual([{...before.branch[0], epoch: expect.any(String)}]);
  expect(after.branch[0].epoch).not.toBe(before.branch[0].epoch);
  expect({...after, branch: []}).toEqual({...before, branch: []});
  expect(after.later).toHaveLength(1);
  expect(statSync(path).mode & 0o077).toBe(0);
});

test('a backup of an earlier release is restored, and then migrated', async () => {
  const [copy, current] = [await newDeployment(), await newDeployment()];
  expect(await copy.printed(`restore ${RELEASED_BACKUP}`)).toMatch(/606 rows and 1 files/);
  await current.printed(ADD_BRANCH);
  const migrationsOf = async ({rows}) =>
    (await rows('kysely_migration')).map(row => row.name).sort();
  expect(await migrationsOf(copy)).toEqual(await migrationsOf(current));
  expect(await copy.rows('client')).toHaveLength(14);
});

test.each([
  ['the storage under test', {embedded: false}],
  ['a data folder', {embedded: true}],
])('every file comes back byte for byte into %s', async (_name, storage) => {
  const live = await servingBranch();
  expectOk(await push(live.server.url, live.officer, onboarding(1)));
  const stored = new Map<string, Buffer>();
  for (const size of [0, 70_000, 1_000_000]) {
    const bytes = Buffer.concat([JPEG_BYTES, randomBytes(size)]);
    const form = documentForm({clientId: 'client-1'}, bytes);
    const {body} = await call(live.server.url, live.officer, 'POST', '/documents', form);
    stored.set(body.fileKey, bytes);
  }
  const backups = scratchFolder();
  await live.printed(`backup ${backups}`);

  const copy = await newDeployment(storage);
  expect(await copy.printed(`restore ${backups}`)).toMatch(/and 3 files/);
  const [{url}, token] = [await copy.start(), await copy.printed('token ravi')];
  for (const [fileKey, bytes] of stored) {
    const {body} = await call(url, {token}, 'GET', `/documents/${fileKey}`);
    expect(bytes.equals(body)).toBe(true);
  }
  expect(existsSync(join(copy.data, 'files'))).toBe(!copy.bucket);
});

test('references are checked by a restore, and are still checked after it', async () => {
  const path = join(scratchFolder(), 'no-loans.backup');
  async function* withoutLoans() {
    for await (const entry of readBackupFile(RELEASED_BACKUP)) {
      if ('table' in entry && entry.table !== 'loanAccount') yield entry;
    }
  }
  await writeBackupFile(path, await readHeader(RELEASED_BACKUP), withoutLoans());
  const {postgres} = await newDeployment();
  const database = await connectDatabase(postgres ?? {file: ':memory:'});
  const target = {database, files: await openTestFiles()};
  const brokenReference = {message: expect.stringMatching(/foreign key/i)};
  try {
    await expect(restore(target, path)).rejects.toMatchObject(brokenReference);
    await restore(target, RELEASED_BACKUP);
    await expect(database.db.deleteFrom('loanAccount').execute()).rejects.toMatchObject(
      brokenReference,
    );
  } finally {
    await database.db.destroy();
  }
});

(process.platform === 'linux' ? test : test.skip)('progress shows only on a terminal', async () => {
  const {data, run} = await newDeployment({embedded: true});
  const onTerminal = (args: string) =>
    execFileSync(
      'script',
      ['-qec', `"${process.execPath}" "${COMMAND}" ${args} --data ${data} >/dev/null`, '/dev/null'],
      {env: {PATH: process.env.PATH}, encoding: 'utf8'},
    );
  expect(onTerminal(`restore "${RELEASED_BACKUP}"`)).toMatch(
    /% Checking the backup.*% Restoring.* 100% /s,
  );
  expect(onTerminal(`backup ${scratchFolder()}`)).toMatch(/% Copying rows.* 100% Copying files/s);
  expect(await run(`backup ${scratchFolder()}`)).toMatchObject({code: 0, err: ''});
});

test('a backup taken under pushes holds whole units only, and restores to SQLite', async () => {
  const {server, officer, printed} = await servingBranch();
  const path = join(scratchFolder(), 'busy.backup');
  let [count, isDone] = [0, false];
  const pushOne = async () => expectOk(await push(server.url, officer, onboarding(count++)));
  await pushOne();
  const backedUp = printed(`backup ${path}`).finally(() => (isDone = true));
  while (!isDone) await pushOne();
  await backedUp;

  const copy = await newDeployment({embedded: true});
  await copy.printed(`restore ${path}`);
  const {length} = await copy.rows('client');
  expect(length).toBeGreaterThan(0);
  for (const table of ['address', 'identifier'])
    expect(await copy.rows(table)).toHaveLength(length);
});

test('nothing is overwritten, a damaged backup is refused, and missing files are told', async () => {
  const {server, officer, data, run, printed, rows} = await servingBranch({embedded: true});
  expectOk(await push(server.url, officer, onboarding(1)));
  await call(server.url, officer, 'POST', '/documents', documentForm({clientId: 'client-1'}));
  const path = join(scratchFolder(), 'sound.backup');
  await printed(`backup ${path}`);
  expectOk(await push(server.url, officer, onboarding(2)));
  expect(await run(`backup ${path}`)).toEqual(failure(/exists already/));
  expect(await run(`restore ${path}`)).toEqual(failure(/never overwrites/));
  expect(await rows('client')).toHaveLength(2);

  const sound = readFileSync(path);
  const edited = (from: string | RegExp, to: string) =>
    gzipSync(String(gunzipSync(sound)).replace(from, to));
  const empty = await newDeployment();
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /damaged/],
    [Buffer.from('some other file'), /not a backup/],
    [sound.subarray(0, -4), /damaged/],
    [sound.map((byte, index) => (index === 500 ? byte ^ 1 : byte)), /damaged/],
    [edited('Asha', 'Usha'), /damaged/],
    [edited(/.*\n$/, ''), /damaged/],
    [edited('"version":1', '"version":2'), /newer format/],
  ] as const) {
    writeFileSync(path, bytes);
    expect(await empty.run(`restore ${path}`)).toEqual(failure(cause));
  }
  expect(existsSync(empty.data)).toBe(false);

  rmSync(join(data, 'files'), {recursive: true});
  expect(await run(`backup ${path}.2`)).toMatchObject({
    code: 1,
    err: expect.stringMatching(/lacks/),
  });
});

test("a demo's passwords do not go live through a backup", async () => {
  const [demo, target] = [await newDeployment(), await newDeployment()];
  await demo.start('demo --clients 3');
  const path = join(scratchFolder(), 'demo.backup');
  await demo.printed(`backup ${path}`);
  await target.printed(`restore ${path}`);
  expect(await target.run('serve --port 0')).toEqual(failure(/demo's folder/));
  expect((await target.start('demo')).output.out).toContain('ravi');
});
