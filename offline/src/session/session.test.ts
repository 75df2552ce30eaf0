import {gzipSync} from 'node:zlib';
import {DAY_MS} from '@field/core/values/dates';
import {signInForm} from '@field/server/testing/signInForm';
import {startTestServer, TEST_PASSWORD, type TestServer} from '@field/server/testing/testServer';
import {syncTransport} from '../http/syncTransport';
import {MemoryStorage} from '../testing/memoryStorage';
import type {Tokens} from './ports';
import {Session} from './session';

let server: TestServer;
let session: Session;
let log: string;
let phone: {storage: MemoryStorage; keychain?: Tokens; skew: number; username: string};

async function launch() {
  session = await Session.open({
    storage: phone.storage,
    defaultServerUrl: server.url,
    phoneTime: () => server.clock.now + phone.skew,
    tokens: {
      usesCookie: false,
      load: async () => phone.keychain,
      save: async tokens => void (phone.keychain = tokens),
      clear: async () => void (phone.keychain = undefined),
    },
    signInPage: {
      open: async url =>
        (await signInForm(url).submit({username: phone.username, password: TEST_PASSWORD}))
          .authorization,
      takeReturned: () => undefined,
    },
    gzipBody: async json => ({
      body: new Uint8Array(gzipSync(json)).buffer,
      headers: {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
    }),
  });
  await session.check();
}

beforeEach(async () => {
  log = '';
  server = await startTestServer({log: {write: line => (log += line)}});
  phone = {storage: new MemoryStorage(), skew: 0, username: 'ravi'};
  await launch();
  await session.signIn();
});
afterEach(() => server.close());

const pull = () => syncTransport(session.api).pull();
const manage = (action: string) =>
  server.call(server.admin, 'POST', `/officers/${server.officer.id}/${action}`);

async function afterDays(days: number) {
  server.clock.now += days * DAY_MS;
  await launch();
  return session.state;
}

test('she signs in, and pushes a gzipped body', async () => {
  expect(session.state).toMatchObject({status: 'active', profile: {name: 'Ravi'}});
  const {results} = await syncTransport(session.api).push({changes: Array(200).fill(null)});
  expect(results).toHaveLength(200);
  expect([...phone.storage.values].join()).not.toContain(phone.keychain!.sessionToken);
});

test('offline, it opens, warns after five days and locks after seven, until a sign-in', async () => {
  server.switches.offline = true;
  expect(await afterDays(5)).toMatchObject({status: 'active', daysLeft: undefined});
  await expect(pull()).rejects.toMatchObject({kind: 'unreachable'});
  expect(await afterDays(0.5)).toMatchObject({status: 'active', daysLeft: 2});
  expect(await afterDays(1.6)).toMatchObject({status: 'locked', profile: {name: 'Ravi'}});
  server.switches.offline = false;
  expect((await afterDays(0)).status).toBe('locked');
  await session.signIn();
  expect(session.state.status).toBe('active');
});

test('a clock that says 1970 is reported, and extends nothing', async () => {
  server.switches.offline = true;
  await afterDays(4);
  phone.skew = -server.clock.now;
  expect(await afterDays(0)).toMatchObject({status: 'active', isClockWrong: true});
  expect((await afterDays(3.1)).status).toBe('locked');
});

test('a clock wound back before each launch locks after seven repeats, until it is put right', async () => {
  server.switches.offline = true;
  const wrongTime = server.clock.now - 3 * DAY_MS;
  const statuses: string[] = [];
  for (let launches = 0; launches < 9; launches++) {
    phone.skew = wrongTime - server.clock.now;
    statuses.push((await afterDays(0)).status);
    await afterDays(0.001);
  }
  expect(statuses).toEqual([...Array(7).fill('active'), 'locked', 'locked']);
  phone.skew = 0;
  expect(await afterDays(1)).toMatchObject({status: 'active', daysLeft: undefined});
});

test.each([false, true])(
  'mending a 1970 clock offline costs nothing (synced meanwhile: %s)',
  async synced => {
    phone.skew = -server.clock.now;
    await afterDays(1);
    if (synced) await pull();
    await session.check();
    server.switches.offline = true;
    phone.skew = 0;
    expect(await afterDays(1)).toMatchObject({status: 'active', isClockWrong: false});
    expect(session.now()).toBe(server.clock.now);
  },
);

async function goOfflineWithClockOffBy(days: number) {
  phone.skew = days * DAY_MS;
  await session.signIn();
  server.switches.offline = true;
}

test('a clock that was ten days slow at sign-in is put right offline, and locks only after seven', async () => {
  await goOfflineWithClockOffBy(-10);
  phone.skew = 0;
  expect(await afterDays(0.5)).toMatchObject({status: 'active', isClockWrong: false});
  expect(session.now()).toBe(server.clock.now);
  expect((await afterDays(6.6)).status).toBe('locked');
});

test('the officer says which of two possible times is right, and gains no day by it', async () => {
  await goOfflineWithClockOffBy(-3);
  phone.skew = 0;
  expect(await afterDays(2.5)).toMatchObject({otherTimeMs: -3 * DAY_MS, daysLeft: 2});
  await session.chooseTime('other');
  expect(await afterDays(0)).toMatchObject({otherTimeMs: undefined, daysLeft: 2});
  expect(session.now()).toBe(server.clock.now);
});

test.each(['{"version":1', '{"version":1,"serverUrl":"x","signedIn":{}}', 'null'])(
  'the damaged record %s costs only a sign-in',
  async stored => {
    phone.storage.values.set('session', stored);
    await launch();
    expect(session.state.status).toBe('signedOut');
    await session.signIn();
    expect(session.state.status).toBe('active');
  },
);

test('a clock that jumped ahead is healed by the next contact', async () => {
  server.switches.offline = true;
  phone.skew = 30 * DAY_MS;
  expect((await afterDays(1)).status).toBe('locked');
  server.switches.offline = false;
  expect(await afterDays(0)).toMatchObject({status: 'active', isClockWrong: false});
  expect(session.now()).toBe(server.clock.now);
});

test('calls that meet a 401 together share one refresh', async () => {
  await server.database.db.deleteFrom('sessionToken').execute();
  await Promise.all([pull(), pull(), pull()]);
  expect(log.match(/auth\/refresh/g)).toHaveLength(1);
});

test('a lost or failed refresh does not sign her out', async () => {
  await afterDays(1);
  server.switches.repliesToLose = 1;
  await expect(pull()).rejects.toMatchObject({kind: 'unreachable'});
  server.switches.failing = true;
  await expect(pull()).rejects.toMatchObject({kind: 'busy'});
  server.switches.failing = false;
  await afterDays(1);
  expect((await pull()).more).toBe(false);
});

test.each([
  ['reset-password', 'signIn', {status: 'needsSignIn'}],
  ['deactivate', 'revoked', {status: 'revoked', revokedAs: 'deactivated'}],
  ['sign-out', 'revoked', {status: 'revoked', revokedAs: 'signedOut'}],
])('after %s a call fails as %s, and the phone remembers', async (action, kind, state) => {
  await manage(action);
  await expect(pull()).rejects.toMatchObject({kind});
  expect(await afterDays(1)).toMatchObject(state);
});

test("a deactivated officer's phone still pushes, and she cannot sign in", async () => {
  await manage('deactivate');
  await pull().catch(() => {});
  await afterDays(1);
  expect((await syncTransport(session.api).push({changes: []})).results).toEqual([]);
  await session.signIn();
  expect(session.state).toMatchObject({status: 'revoked', revokedAs: 'deactivated'});
});

test('a keychain that lost its entry asks for a sign-in, and leaves the app usable', async () => {
  phone.keychain = undefined;
  await launch();
  await expect(pull()).rejects.toMatchObject({kind: 'signIn'});
  expect(session.state.status).toBe('needsSignIn');
});

test("one officer's work never travels under the next officer's token", async () => {
  const {api, owner} = session;
  server.switches.offline = true;
  await session.signOut();
  await session.signIn();
  expect(session.state).toMatchObject({status: 'signedOut', problem: 'unreachable'});
  expect(phone.keychain).toBeUndefined();

  server.switches.offline = false;
  phone.username = 'meera';
  await session.signIn();
  expect(session.owner).not.toBe(owner);
  await expect(syncTransport(api).push({changes: []})).rejects.toMatchObject({kind: 'signIn'});

  await session.signOut();
  phone.username = 'ravi';
  await session.signIn();
  expect(session.owner).toBe(owner);
  expect((await syncTransport(api).push({changes: []})).results).toEqual([]);
});

test('a full disk fails a sign-in with its cause', async () => {
  await session.signOut();
  phone.storage.beforeWrite = () => {
    throw new Error('No space left');
  };
  await session.signIn();
  expect(session.state).toMatchObject({status: 'signedOut', problem: 'storage'});
});
