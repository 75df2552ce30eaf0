import {mkdtempSync, readdirSync, readFileSync, rmSync, cpSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {AUTH_PATHS} from '@field/core/protocol/signIn';
import {buildApp} from '@field/server/app';
import {restore} from '@field/server/backup/restore';
import {openData, openFileStore, withData} from '@field/server/cli/dataFolder';
import {connectDatabase} from '@field/server/store/database';
import {signInForm} from '@field/server/testing/signInForm';
import {createTestPostgres} from '@field/server/testing/testDatabase';
import {createTestBucket} from '@field/server/testing/testFiles';
import pg from 'pg';
import {call} from '../../server/support/calls';

export const PASSWORD = 'a test password';

/** That afternoon. Every session token has expired, and no session has. */
const OPENED_AT = Date.parse('2027-01-07T15:00+05:30');

export const fixture = (path: string) => join(__dirname, '../0.1.0', path);

export const filesIn = (folder: string) =>
  new Map(
    readdirSync(fixture(folder)).map(name => [name, readFileSync(fixture(`${folder}/${name}`))]),
  );

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Points the server's settings at empty storage: PostgreSQL and S3, if the tests have them. */
async function emptyStorage() {
  const folder = mkdtempSync(join(tmpdir(), 'field-'));
  const [postgres, bucket] = [await createTestPostgres(), await createTestBucket()];
  const settings = jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: postgres?.url,
    S3_URL: bucket?.url,
    S3_ACCESS_KEY_ID: bucket?.accessKeyId,
    S3_SECRET_ACCESS_KEY: bucket?.secretAccessKey,
  });
  afterTest(async () => {
    settings.restore();
    rmSync(folder, {recursive: true});
    await postgres?.drop();
  });
  return {folder, postgres, bucket};
}

async function serve(folder: string) {
  const now = () => OPENED_AT;
  const [database, files] = [await openData(folder), await openFileStore(folder)];
  const app = await buildApp({database, files, now});
  const url = await app.listen({host: '127.0.0.1', port: 0});
  afterTest(async () => {
    app.server.closeAllConnections();
    await app.close();
    await database.db.destroy();
  });

  /** A program that speaks the protocol as 0.1.0 documented it. */
  async function signIn(username: string) {
    const {authorization} = await signInForm(url).submit({username, password: PASSWORD});
    const {body: grant} = await call(url, undefined, 'POST', AUTH_PATHS.token, authorization);
    async function send(method: string, path: string, body?: unknown) {
      const reply = await call(url, {token: grant.sessionToken}, method, path, body);
      expect(reply).toMatchObject({status: 200});
      return reply.body;
    }
    const get = (path: string) => send('GET', path);

    /** Every record that the user is sent, by entity and id. */
    async function pull() {
      const records: Record<string, Record<string, any>> = {};
      for (let page: any = {cursor: '', more: true}; page.more;) {
        page = await get(`/sync/pull?since=${page.cursor}`);
        for (const {entity, id, version, data} of page.records) {
          (records[entity] ??= {})[id] = {id, version, ...data};
        }
      }
      return records;
    }
    const post = (path: string, body: object) => send('POST', path, body);
    return {get, post, pull, push: (request: object) => post('/sync/push', request)};
  }

  return {url, now, signIn};
}

export type Server = Awaited<ReturnType<typeof serve>>;

/** Today's server on a copy of the release's data folder, or of its PostgreSQL and bucket. */
export async function upgradedServer() {
  const {folder, postgres, bucket} = await emptyStorage();
  if (postgres) {
    const client = new pg.Client(postgres.url);
    await client.connect();
    await client.query(readFileSync(fixture('postgres.sql'), 'utf8')).finally(() => client.end());
  } else {
    const database = gunzipSync(readFileSync(fixture('data/field.sqlite.gz')));
    writeFileSync(join(folder, 'field.sqlite'), database);
  }
  if (bucket) {
    const files = await openFileStore(folder);
    for (const [key, bytes] of filesIn('data/files')) await files.put(key, bytes);
  } else {
    cpSync(fixture('data/files'), join(folder, 'files'), {recursive: true});
  }
  return serve(folder);
}

/** Today's server on the release's backup. */
export async function restoredServer() {
  const {folder} = await emptyStorage();
  const path = fixture('field.backup');
  const files = await openFileStore(folder);
  await withData(folder, database => restore({database, files}, path), connectDatabase);
  return serve(folder);
}
