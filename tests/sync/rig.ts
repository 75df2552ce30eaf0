import {randomBytes} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {newClient} from '@field/core/testing/newClient';
import {isStuck} from '@field/offline/store/pendingChange';
import {creation} from '@field/offline/store/edits';
import type {StoreWrite} from '@field/offline/store/store';
import {openFieldPhone} from '@field/offline/testing/fieldPhone';
import type {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {toEdit} from '@field/offline/testing/toEdit';
import {startTestServer, type TestServer, type TestUser} from '@field/server/testing/testServer';

const gzipBody = async (json: string) => ({
  body: new Uint8Array(gzipSync(json)).buffer,
  headers: {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
});

/** The real store, syncer and HTTP layer. Pass an old phone's storage to launch it again. */
export async function openPhone(server: TestServer, user: TestUser, kept?: MemoryStorage) {
  const {api, store, syncer, storage} = await openFieldPhone(server, user, kept, gzipBody);
  const requests: string[] = [];
  for (const [method, name] of [
    ['get', 'pull'],
    ['post', 'push'],
  ]) {
    const send = api[method];
    api[method] = (path: string, ...rest) => {
      if (path.startsWith('/sync/')) requests.push(name);
      return send(path, ...rest);
    };
  }

  async function save(plan: StoreWrite[] | ((newId: () => string) => StoreWrite[])) {
    const outcome = await store.save(plan);
    if (!outcome.ok) throw new Error(JSON.stringify(outcome.problems));
    return outcome.recordIds;
  }

  let serial = 0;
  /** Returns the ids of the client, her identifier and her address. */
  const onboard = (centerId: string, value = `K${randomBytes(4).readUInt32BE()}${serial++}`) =>
    save(newId => newClient([newId(), newId(), newId()], {centerId}, {value}).map(toEdit));

  const stuck = () => store.pendingChanges.filter(isStuck);
  return {user, api, storage, store, syncer, requests, save, onboard, stuck, sync: syncer.sync};
}

/** A server with one center for the officer and one for her colleague, and a synced phone each. */
export async function startBranch() {
  const server = await startTestServer();
  const admin = await openPhone(server, server.admin);
  await admin.sync();
  const [centerId, otherCenterId] = await admin.save(newId =>
    [server.officer, server.colleague].map(({id: officerId, name}) =>
      creation('center', newId(), {name, officerId, meetingWeekday: 3, meetingTime: '09:30'}),
    ),
  );
  const [phone, colleague] = [
    await openPhone(server, server.officer),
    await openPhone(server, server.colleague),
  ];
  for (const each of [admin, phone, colleague]) await each.sync();
  return {server, admin, phone, colleague, centerId, otherCenterId};
}

export type Rig = Awaited<ReturnType<typeof startBranch>>;
