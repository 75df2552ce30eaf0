import {type ChildProcess, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {databaseFileOf} from '@field/server/cli/dataFolder';
import {addBranch} from '@field/server/store/branches';
import {openDatabase} from '@field/server/store/database';
import type {Db} from '@field/server/store/tables';
import {centerOf} from '@field/server/testing/oneClient';
import {createTestPostgres} from '@field/server/testing/testDatabase';
import {createTestBucket} from '@field/server/testing/testFiles';
import {addTestUser, TEST_BRANCH} from '@field/server/testing/testServer';
import {call, expectOk, push, unitOf} from './calls';

const ROOT = join(__dirname, '../../..');

export const COMMAND = join(ROOT, 'bin/loan-officer-field.js');

/** What `npm start` and `npm run cli` run. */
export const NPM_COMMAND = [join(ROOT, 'scripts/run.mjs'), 'cli'];

/** A small branch with 14 clients and one file. */
export const RELEASED_BACKUP = join(ROOT, 'tests/released/0.1.0/field.backup');

export const ADD_BRANCH =
  'branch add --name Gaya --country in --currency inr --time-zone Asia/Kolkata';

export const failure = (cause: RegExp) => ({code: 1, out: '', err: expect.stringMatching(cause)});

const cleanUps: (() => unknown)[] = [];

beforeAll(() => {
  // Brings the server's bundle up to date.
  execFileSync(process.execPath, [...NPM_COMMAND, '--help']);
});
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'field-'));
  cleanUps.push(() => rmSync(folder, {recursive: true}));
  return folder;
}

type Launch = {input?: string; env?: Record<string, string>; stderr?: number; command?: string[]};

/**
 * Empty storage, and the real command on it. It is on PostgreSQL and S3 when the test settings
 * name them, unless it is `embedded`.
 */
export async function newDeployment({embedded = false} = {}) {
  const data = join(scratchFolder(), 'data');
  const postgres = embedded ? undefined : await createTestPostgres();
  const bucket = embedded ? undefined : await createTestBucket();
  cleanUps.push(() => postgres?.drop());
  const settings = {
    DATABASE_URL: postgres?.url ?? '',
    S3_URL: bucket?.url ?? '',
    S3_ACCESS_KEY_ID: bucket?.accessKeyId,
    S3_SECRET_ACCESS_KEY: bucket?.secretAccessKey,
  };

  function launch(args: string, {input = '', env, stderr, command = [COMMAND]}: Launch = {}) {
    const argv = [...command, ...args.split(' '), '--data', data];
    const child: ChildProcess = spawn(process.execPath, argv, {
      env: {...process.env, ...settings, ...env},
      stdio: ['pipe', 'pipe', stderr ?? 'pipe'],
    });
    child.stdin!.end(input);
    const output = {out: '', err: ''};
    child.stdout!.on('data', chunk => (output.out += chunk));
    child.stderr?.on('data', chunk => (output.err += chunk));
    const ended = once(child, 'close').then(([code]) => ({code, ...output}));
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    cleanUps.push(() => stop('SIGKILL'));
    return {child, output, ended, stop};
  }

  const run = (args: string, options?: Launch) => launch(args, options).ended;

  async function printed(args: string, options?: Launch) {
    const {code, out, err} = await run(args, options);
    if (code !== 0) throw new Error(err);
    return out.trim();
  }

  async function start(args = 'serve', options?: Launch) {
    const server = launch(args.includes('--port') ? args : `${args} --port 0`, options);
    await Promise.race([once(server.child.stdout!, 'data'), server.ended]);
    const url = /https?:\S+/.exec(server.output.out)?.[0];
    if (!url) throw new Error(server.output.err);
    return {...server, url};
  }

  async function withDb<T>(use: (db: Db) => Promise<T>) {
    const {db} = await openDatabase(postgres ?? {file: databaseFileOf(data)});
    return use(db).finally(() => db.destroy());
  }

  /** Every row of a table, read past the server. */
  const rows = (table: string): Promise<any[]> =>
    withDb(db =>
      db
        .selectFrom(table as any)
        .selectAll()
        .execute(),
    );

  return {data, postgres, bucket, launch, run, printed, start, withDb, rows};
}

/** A serving branch. Ravi has `center-1`, and Priya is the administrator. */
export async function servingBranch(options?: {embedded: boolean}) {
  const deployment = await newDeployment(options);
  mkdirSync(deployment.data);
  const [admin, officer] = await deployment.withDb(async db => {
    const {id: branchId} = await addBranch(db, TEST_BRANCH);
    return [
      await addTestUser(db, {branchId, name: 'Priya', role: 'admin'}, Date.now()),
      await addTestUser(db, {branchId, name: 'Ravi', role: 'officer'}, Date.now()),
    ];
  });
  const server = await deployment.start();
  expectOk(await push(server.url, admin, unitOf('center', centerOf('center-1', officer as any))));
  expect((await call(server.url, officer, 'GET', '/sync/pull')).status).toBe(200);
  return {...deployment, admin, officer, server};
}
