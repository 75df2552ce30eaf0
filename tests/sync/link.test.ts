import {revision} from '@field/offline/store/edits';
import {retryDelay} from '@field/offline/sync/schedule';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
beforeEach(async () => (rig = await startBranch()));
afterEach(() => rig.server.close());

test.each(['offline', 'failing'] as const)(
  'work stays queued while the server is %s',
  async fault => {
    const {server, phone, admin, centerId} = rig;
    const [clientId] = await phone.onboard(centerId);
    server.switches[fault] = true;
    await phone.sync();
    expect(phone.syncer.status.trouble).toBe(fault === 'offline' ? 'unreachable' : 'busy');
    expect(phone.store.pendingChanges.map(({state}) => state)).toEqual(['queued']);

    server.switches[fault] = false;
    const relaunched = await openPhone(server, server.officer, phone.storage);
    await relaunched.sync();
    await admin.sync();
    expect(relaunched.store.pendingChanges).toEqual([]);
    expect(admin.store.book.get('client', clientId)).toMatchObject({status: 'pending', version: 1});
  },
);

test('a request refused with a 4xx fails its saves, and Sync now sends them again', async () => {
  const {phone, centerId} = rig;
  const [clientId] = await phone.onboard(centerId);
  const {post} = phone.api;
  phone.api.post = path => post(path, {changes: 'garbled'});
  await phone.sync();
  expect(phone.store.pendingChanges).toMatchObject([{state: 'failed', refusal: {status: 400}}]);
  phone.api.post = post;
  await phone.syncer.syncNow();
  expect(phone.store.pendingChanges).toEqual([]);
  expect(phone.store.confirmedBook.get('client', clientId)).toMatchObject({version: 1});
});

test('a lost reply neither doubles a record nor makes the phone conflict with itself', async () => {
  const {server, phone, centerId} = rig;
  const [clientId] = await phone.onboard(centerId);
  await phone.save([revision('client', clientId, {lastName: 'Kumari'})]);
  server.switches.repliesToLose = 1;
  await phone.sync();
  await phone.save([revision('client', clientId, {lastName: 'Rao'})]);
  await phone.sync();
  expect(phone.store.pendingChanges).toEqual([]);
  expect(phone.store.book.all('client')).toMatchObject([{lastName: 'Rao', version: 3}]);
});

test('an idle sync is one request', async () => {
  rig.phone.requests.length = 0;
  await rig.phone.sync();
  expect(rig.phone.requests).toEqual(['pull']);
});

test('a long queue goes up in batches, and a large center comes down in pages of whole clients', async () => {
  const {server, phone, centerId} = rig;
  for (let count = 0; count < 1400; count++) await phone.onboard(centerId);
  await phone.sync();
  expect(phone.requests.filter(request => request === 'push')).toHaveLength(9);

  const fresh = await openPhone(server, server.officer);
  const stop = fresh.store.subscribe(() => (server.switches.offline = true));
  await fresh.sync();
  stop();
  const {book, pullState} = fresh.store;
  const arrived = book.all('client').length;
  expect(arrived).toBeGreaterThan(0);
  expect(arrived).toBeLessThan(1400);
  expect([book.all('identifier').length, book.all('address').length]).toEqual([arrived, arrived]);
  expect(pullState.progress).toEqual({done: 0, total: 1, todayReady: false});

  server.switches.offline = false;
  const resumed = await openPhone(server, server.officer, fresh.storage);
  await resumed.sync();
  expect(resumed.requests).toEqual(['pull']);
  expect(resumed.store.book.all('client')).toHaveLength(1400);
});

test('retries back off, and never wait longer than half a minute', () => {
  const delays = [1, 2, 3, 4, 5, 50].map(failures => retryDelay(failures, 1));
  expect(delays).toEqual([2000, 4000, 8000, 16_000, 25_000, 25_000]);
});
