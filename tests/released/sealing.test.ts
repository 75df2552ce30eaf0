import {STORE_KEY_PATHS} from '@field/core/protocol/storeKey';
import {StoreTooNew} from '@field/offline/store/format';
import {nodeCrypto} from '@field/offline/testing/memoryVault';
import {newKey} from '@field/offline/vault/cipher';
import {superviseKey} from '@field/offline/vault/keyRecovery';
import {clearSignedOutStore} from '@field/offline/vault/signedOut';
import {readWrapping} from '@field/offline/vault/storeKey';
import {discardVault, Vault} from '@field/offline/vault/vault';
import {booksOf, WITH_UNSENT_WORK} from './support/books';
import {type Device, openSession, releasedDevice, upgradedPhone} from './support/phone';
import {restoredServer, type Server, upgradedServer} from './support/server';

const NO_SERVER = {url: 'https://field.example.org'};
const OFFLINE = {unwrap: () => Promise.reject(new Error('The phone is offline.'))};
const READABLE = /"Ravi"|"Gaya"|Rampur|Devi"|माला|9876500|J4444444|center-|client-|\.jpg|ÿØÿà/;

/** The stored keys, values, file names and bytes. */
const dumpOf = ({sessionStorage, ports: {storage, cache, files}}: Device) =>
  [sessionStorage, storage, cache, files]
    .flatMap(({values}) => [...values].flat())
    .map(each => (typeof each === 'string' ? each : Buffer.from(each).toString('latin1')))
    .join('\n');

async function contentsOf({storage, files}) {
  const {format, ...values} = await storage.getMany(
    (await storage.getAllKeys()).filter(key => !key.startsWith('file:')),
  );
  for (const name of await files.list()) values[name] = [...(await files.read(name))];
  return values;
}

/** Lets so many writes through, and refuses the rest. Returns whether any was refused. */
function failAfter({ports: {storage, cache, files, keychain}}: Device, count: number) {
  for (const part of [storage, cache, files, keychain]) {
    part.beforeWrite = () => {
      if (count-- <= 0) throw new Error('Killed');
    };
  }
  return () => count < 0;
}

function loseKeychain(device: Device) {
  device.ports.keychain.values.clear();
  device.tokens = undefined;
}

async function signInAndSend(server: Server, device: Device) {
  await (await openSession(server, device)).signIn(server.url);
  await (await upgradedPhone(server, device)).sendAll();
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
}

test('a store of 0.1.0 is sealed offline, whole, after a kill at any write', async () => {
  const expected = await contentsOf(releasedDevice(NO_SERVER).ports);
  let writes = 0;
  for (let wasKilled = true; wasKilled; writes++) {
    const device = releasedDevice(NO_SERVER);
    device.sessionStorage.values.clear();
    device.ports.cache.values.set('REACT_QUERY_OFFLINE_CACHE', '{"name":"Rampur"}');
    const wasRefused = failAfter(device, writes);
    const halfSealed = await Vault.open(device.ports, OFFLINE).catch(() => undefined);
    // If it was only a full disk, the officer works on.
    if (halfSealed) expect(await contentsOf(halfSealed)).toEqual(expected);
    wasKilled = wasRefused();
    failAfter(device, Infinity);
    expect(await contentsOf(await Vault.open(device.ports, OFFLINE))).toEqual(expected);
    expect(dumpOf(device)).not.toMatch(READABLE);
    expect(Number(device.ports.storage.values.get('format'))).toBeGreaterThan(1);
  }
  expect(writes).toBeGreaterThan(20);
});

test('its first launch leaves nothing readable, the session included', async () => {
  const server = await upgradedServer();
  expect(dumpOf(releasedDevice(server))).toMatch(READABLE);
  const {device, sendAll} = await upgradedPhone(server);
  expect(dumpOf(device)).not.toMatch(READABLE);
  await sendAll();
  expect(dumpOf(device)).not.toMatch(READABLE);
});

test('a store of a later release is left alone', async () => {
  const device = releasedDevice(NO_SERVER);
  device.ports.storage.values.set('format', '99');
  failAfter(device, 0);
  await expect(Vault.open(device.ports, OFFLINE)).rejects.toBeInstanceOf(StoreTooNew);
});

test.each([
  ['lost', loseKeychain],
  ['wrong', ({ports}: Device) => ports.keychain.set('key.officer', newKey(nodeCrypto))],
  ['unreadable', ({ports}: Device) => (ports.keychain.get = () => Promise.reject(new Error()))],
])('a key made offline and %s before any contact comes back with the password', async (_, harm) => {
  const server = await upgradedServer();
  const {device} = await upgradedPhone(server);
  await harm(device);
  const before = [...device.ports.storage.values];
  await expect(upgradedPhone(server, device)).rejects.toMatchObject({reason: 'needsPassword'});
  expect([...device.ports.storage.values]).toEqual(before);
  await signInAndSend(server, device);
});

test("a lost key comes back from a backup of 0.1.0, which lacks the branch's secret", async () => {
  const {device, wrapKey} = await upgradedPhone(await upgradedServer());
  await wrapKey();
  loseKeychain(device);
  await signInAndSend(await restoredServer(), device);
});

test('a sign-out drops records, downloads and key, and keeps the work for the next sign-in', async () => {
  const server = await upgradedServer();
  const {device, session, store, vault, wrapKey} = await upgradedPhone(server);
  const work = await store.pendingAndKept();
  const files = await vault.files.list();
  await vault.files.write('download-1.jpg', Uint8Array.of(1));
  await wrapKey();
  await Promise.all([session.signOut(), store.close()]);
  await clearSignedOutStore(device.ports);
  expect([...device.ports.keychain.values]).toEqual([]);

  await session.signIn();
  const again = await upgradedPhone(server, device);
  expect(again.store.confirmedBook.all('identifier')).toEqual([]);
  expect([await again.store.pendingAndKept(), await again.vault.files.list()]).toEqual([
    work,
    files,
  ]);
  await again.sendAll();
  expect(await booksOf(server)).toEqual(WITH_UNSENT_WORK);
});

test('a sign-out keeps a key that the server has never wrapped', async () => {
  const server = await upgradedServer();
  const device = releasedDevice(server);
  await clearSignedOutStore(device.ports);
  await signInAndSend(server, device);
});

test('a phone signed out as lost has its key only until its work is handed in', async () => {
  const server = await upgradedServer();
  const phone = await upgradedPhone(server);
  const {session, syncer, device} = phone;
  const {check, stop} = superviseKey(phone.vault, phone);
  const hasKey = () => check().then(() => device.ports.keychain.values.has('key.officer'));
  await check();
  const work = await phone.store.pendingAndKept();
  await (await server.signIn('priya')).post(`/officers/${phone.store.owner.id}/sign-out`, {});
  await expect(session.api.get('/sync/pull')).rejects.toMatchObject({kind: 'revoked'});
  expect(await hasKey()).toBe(true);

  await phone.sendAll().catch(error => expect(error).toMatchObject({kind: 'revoked'}));
  expect(await hasKey()).toBe(false);
  await expect(upgradedPhone(server, device)).rejects.toMatchObject({reason: 'needsPassword'});

  await session.signIn();
  await syncer.sync();
  expect(await hasKey()).toBe(true);
  expect(await phone.store.pendingAndKept()).toContainEqual(work[0]);
  stop();
});

test('a key is given to no other officer, and to no session that has been renewed', async () => {
  const server = await upgradedServer();
  const {device, session, wrapKey} = await upgradedPhone(server);
  await wrapKey();
  const request = [STORE_KEY_PATHS.unwrap, await readWrapping(device.ports.storage)] as const;
  await expect(session.api.post(...request)).rejects.toMatchObject({code: 'needsPassword'});
  expect(await (await server.signIn('priya')).post(...request)).toEqual({});
  expect(await (await server.signIn('ravi')).post(...request)).toHaveProperty('key');
});

test('a store whose key nobody has stays until the officer gives it up', async () => {
  const server = await upgradedServer();
  const {device} = await upgradedPhone(server, {...releasedDevice(server), tokens: undefined});
  loseKeychain(device);
  await (await openSession(server, device)).signIn(server.url);
  await expect(upgradedPhone(server, device)).rejects.toMatchObject({reason: 'unrecoverable'});
  await discardVault(device.ports);
  const {store, sendAll} = await upgradedPhone(server, device);
  await sendAll();
  expect(store.book.all('client').length).toBeGreaterThan(0);
});
