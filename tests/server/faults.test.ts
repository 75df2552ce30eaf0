import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readdirSync} from 'node:fs';
import {request} from 'node:http';
import {connect, createServer, type Socket} from 'node:net';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {createRandom} from '@field/core/testing/random';
import {call, documentForm, expectOk, onboarding, push} from './support/calls';
import {scratchFolder, servingBranch} from './support/deployment';

const testIf = (condition: unknown) => (condition ? test : test.skip);

test('50 kills during pushes lose nothing acknowledged, and leave nothing half done', async () => {
  const {start, rows, officer, server: first} = await servingBranch();
  await first.stop();
  const random = createRandom(9);
  const acknowledged: number[] = [];
  const unanswered: number[] = [];
  let count = 0;

  for (let kill = 0; kill < 50; kill++) {
    const server = await start();
    let killing: Promise<unknown> | undefined;
    async function pushUntilKilled() {
      for (;;) {
        const name = count++;
        const reply = await push(server.url, officer, onboarding(name)).catch(() => undefined);
        if (!reply) return unanswered.push(name);
        expectOk(reply);
        acknowledged.push(name);
        killing ??= sleep(random.int(0, 40)).then(() => server.stop('SIGKILL'));
      }
    }
    await Promise.all([pushUntilKilled(), pushUntilKilled(), pushUntilKilled()]);
    await killing;
  }

  const clients = (await rows('client')).map(row => row.id).sort();
  expect(clients).toEqual(expect.arrayContaining(acknowledged.map(name => `client-${name}`)));
  for (const table of ['identifier', 'address']) {
    expect((await rows(table)).map(row => row.clientId).sort()).toEqual(clients);
  }
  const resent = unanswered.flatMap(name => onboarding(name));
  expectOk(await push((await start()).url, officer, resent));
  expect(await rows('client')).toHaveLength(count);
}, 600_000);

// A limit on file size fails writes as a full disk does, and needs no mount.
testIf(process.platform === 'linux')('a full disk is a 5xx until there is room again', async () => {
  const {start, rows, data, officer, server: first} = await servingBranch({embedded: true});
  await first.stop();
  const stderr = openSync(join(scratchFolder(), 'log'), 'a');
  const {url, child} = await start('serve', {stderr});
  closeSync(stderr);
  const limitFiles = (size: string) =>
    execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${size}:`]);
  const upload = () =>
    call(url, officer, 'POST', '/documents', documentForm({id: 'photo-01', clientId: 'client-1'}));
  expectOk(await push(url, officer, onboarding(1)));

  limitFiles('1');
  expect((await push(url, officer, onboarding(2))).status).toBe(500);
  expect((await upload()).status).toBe(500);
  expect(readdirSync(join(data, 'files'))).toEqual([]);
  expect((await call(url, officer, 'GET', '/history/client/client-1')).status).toBe(200);

  limitFiles('unlimited');
  expectOk(await push(url, officer, onboarding(2)));
  expect((await upload()).status).toBe(200);
  expect(await rows('client')).toHaveLength(2);
});

/** Passes connections on to the test's own PostgreSQL, until it sees `cutAt` in one. */
async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const state = {isDown: false, cutAt: ''};
  const relay = createServer(near => {
    if (state.isDown) return void near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}).unref());
    near.pipe(far).pipe(near);
    near.on('data', chunk => {
      if (!state.cutAt || !chunk.includes(state.cutAt)) return;
      Object.assign(state, {isDown: true, cutAt: ''});
      sockets.forEach(socket => socket.destroy());
    });
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${(relay.address() as any).port}`;
  return {state, url: Object.assign(new URL(databaseUrl), {host}).href};
}

testIf(process.env.TEST_DATABASE_URL)('a lost database is a 5xx until it is back', async () => {
  const {start, rows, postgres, officer} = await servingBranch();
  const relay = await relayTo(postgres!.url);
  const {url} = await start('serve', {env: {DATABASE_URL: relay.url}});
  // More losses than the pool has connections, so that a leaked one would show.
  const moments = Array(4).fill(['begin', 'insert into "address"', 'commit']).flat();
  for (const [name, moment] of moments.entries()) {
    relay.state.cutAt = moment;
    expect((await push(url, officer, onboarding(name))).status).toBe(500);
    expect((await call(url, officer, 'GET', '/sync/pull')).status).toBe(500);
    relay.state.isDown = false;
    expectOk(await push(url, officer, onboarding(name)));
  }
  expect(await rows('client')).toHaveLength(moments.length);
});

test('SIGTERM takes no new request, and lets a running push finish', async () => {
  const {server, rows, officer} = await servingBranch();
  const slow = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${officer.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const stopped = server.stop('SIGTERM');
  while ((await fetch(`${server.url}/health`).catch(() => undefined))?.ok) await sleep(10);

  const [reply] = await once(slow.end(JSON.stringify({changes: onboarding(1)})), 'response');
  expectOk({body: await json(reply)});
  expect((await stopped).code).toBe(0);
  expect(await rows('client')).toHaveLength(1);
});
