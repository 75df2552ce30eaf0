import {DAY_MS} from '@field/core/values/dates';
import {revision} from '@field/offline/store/edits';
import {STORE_FORMAT, StoreTooNew} from '@field/offline/store/format';
import {defineLocalTable} from '@field/offline/store/localTables';
import {z} from 'zod';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
let clientId: string;

beforeEach(async () => {
  rig = await startBranch();
  [clientId] = await rig.phone.onboard(rig.centerId);
  await rig.phone.sync();
});
afterEach(() => rig.server.close());

const relaunch = () => openPhone(rig.server, rig.server.officer, rig.phone.storage);
const keysWith = (prefix: string) =>
  [...rig.phone.storage.values.keys()].filter(key => key.startsWith(prefix));

test('a failed write is reported, and changes nothing', async () => {
  const {store, storage} = rig.phone;
  const drafts = defineLocalTable('draft', z.object({id: z.string()}));
  await rig.phone.save([drafts.put({id: 'first'})]);
  storage.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  const outcome = await store.save([
    revision('client', clientId, {lastName: 'Rao'}),
    drafts.consume('first'),
  ]);
  expect(outcome).toEqual({ok: false, problems: [{code: 'saveFailed'}]});
  expect(store.book.get('client', clientId)!.lastName).toBe('Devi');
  expect([store.pendingChanges, store.localTables.all(drafts)]).toEqual([[], [{id: 'first'}]]);
});

test('damaged records are set aside and downloaded again', async () => {
  const key = keysWith('records:').at(-1)!;
  rig.phone.storage.values.set(key, '[["client",[{"id"');
  const phone = await relaunch();
  expect([...phone.store.unreadable]).toEqual([key]);
  await phone.sync();
  expect(phone.store.book.get('client', clientId)).toBeDefined();
  expect(keysWith('unreadable:')).toEqual([`unreadable:${key}`]);
});

test('a damaged action is set aside, and what built on it asks for a decision', async () => {
  await rig.phone.save([revision('client', clientId, {lastName: 'Rao'})]);
  await rig.phone.save([revision('client', clientId, {firstName: 'Gita'})]);
  await rig.phone.onboard(rig.centerId);
  rig.phone.storage.values.set(keysWith('action:')[0], '{"seq":1}');
  const phone = await relaunch();
  await phone.sync();
  expect(phone.store.unreadable.size).toBe(1);
  expect(phone.store.confirmedBook.all('client')).toHaveLength(2);
  expect(phone.store.pendingChanges).toMatchObject([{state: 'failed'}]);
});

test('a damaged cursor costs one download and no work', async () => {
  await rig.phone.onboard(rig.centerId);
  rig.phone.storage.values.set('pull', 'null');
  const phone = await relaunch();
  await phone.sync();
  expect([phone.store.pendingChanges, phone.store.book.all('client').length]).toEqual([[], 2]);
});

test('a store from a newer app is left alone', async () => {
  rig.phone.storage.values.set('format', String(STORE_FORMAT + 1));
  await expect(relaunch()).rejects.toThrow(StoreTooNew);
});

test('accepted work is kept for 30 days', async () => {
  rig.server.clock.now += 29 * DAY_MS;
  await rig.phone.sync();
  expect(keysWith('kept:')).toHaveLength(1);
  rig.server.clock.now += 2 * DAY_MS;
  await rig.phone.sync();
  expect(keysWith('kept:')).toEqual([]);
});

test('many small pulls are compacted, and open as the same records', async () => {
  for (let count = 0; count < 160; count++) {
    await rig.phone.save([revision('client', clientId, {lastName: `Devi ${count}`})]);
    await rig.phone.sync();
  }
  expect(keysWith('records:').length).toBeLessThan(30);
  const {book} = (await relaunch()).store;
  expect(book.get('client', clientId)).toMatchObject({lastName: 'Devi 159', version: 161});
  expect(book.all('address')).toHaveLength(1);
});
