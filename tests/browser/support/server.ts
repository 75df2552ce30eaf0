import {randomBytes} from 'node:crypto';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {resolve} from 'node:path';
import {emptyBook} from '@field/core/entities';
import {fromRow} from '@field/core/protocol/sync';
import {idSeries} from '@field/core/records/ids';
import {DAY_MS} from '@field/core/values/dates';
import {addAccount} from '@field/server/auth/accounts';
import {hashPassword} from '@field/server/auth/passwords';
import {startSession} from '@field/server/auth/sessions';
import {addDemoBranch} from '@field/server/sample/demoBranch';
import {addSampleBranch} from '@field/server/sample/sampleBranch';
import {startFakeServer} from '@field/server/testing/fakeServer';
import {takeBackup} from '@field/server/testing/restorable';
import {restartClock} from './clock';

export const PASSWORD = 'a test password';

const WEB_ROOT = resolve(__dirname, '../../../dist/web');

/** Else the whole app is gzipped for each new phone, and compiled ahead by its service worker. */
function sendAssetsCheaply({url, headers}: IncomingMessage, response: ServerResponse) {
  if (!url.startsWith('/assets/')) return;
  delete headers['accept-encoding'];
  response.setHeader('x-CacheStorageCodeCacheHint', 'none');
}

/** `demo` is the branch that the command of that name serves. */
export type Sample = {clients: number; weeks: number} | 'demo';

export type SampleServer = Awaited<ReturnType<typeof startSampleServer>>;

/**
 * The real server with the browser build and a sample branch. Ravi has "Rampur East", which meets
 * today; Meera has another center; Priya is the administrator.
 */
export async function startSampleServer(sample: Sample) {
  restartClock();
  const clock = {aheadMs: 0};
  const now = () => Date.now() + clock.aheadMs;
  const fake = await startFakeServer({webRoot: WEB_ROOT, now});
  fake.app.server.prependListener('request', sendAssetsCheaply);
  const {db} = fake.database;
  const {branch, officers} = await (sample === 'demo'
    ? addDemoBranch(fake.database, {clients: 120, now: now()})
    : addSampleBranch(fake.database, {...sample, seed: 1, now: now()}));
  const passwordHash = await hashPassword(PASSWORD);
  const users: Record<string, {id: string; token: string}> = {};
  for (const {id, username} of officers) {
    await addAccount(db, {id, branchId: branch.id}, {username, passwordHash});
    users[username] = {id, token: (await startSession(db, id, now(), 365 * DAY_MS)).sessionToken};
  }

  async function call(username: string, path: string, body?: unknown) {
    const reply = await fetch(fake.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${users[username].token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
    return reply.json();
  }

  /** All that the server gives this person. */
  async function book(username = 'priya') {
    const records = emptyBook();
    for (let page: any = {more: true}; page.more;) {
      page = await call(username, `/sync/pull${page.cursor ? `?since=${page.cursor}` : ''}`);
      for (const row of page.records) records.put(row.entity, fromRow(row));
    }
    return records;
  }

  /** Pushes one unit, which must be accepted. A change with no `op` is a create. */
  async function push(username: string, ...changes: any[]) {
    const newId = idSeries(randomBytes);
    const defaults = {op: 'create', baseVersion: 0, unit: newId()};
    const sent = changes.map(change => ({...defaults, id: newId(), recordId: newId(), ...change}));
    const {results} = await call(username, '/sync/push', {changes: sent});
    if (results.some((result: any) => result.status !== 'ok'))
      throw new Error(JSON.stringify(results));
    return sent.map(change => change.recordId as string);
  }

  const backUp = () => takeBackup(server, {webRoot: WEB_ROOT, now});
  const server = {...fake, clock, branch, users, call, book, push, backUp};
  return server;
}
