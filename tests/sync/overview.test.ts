import {sheetDrafts} from '@field/offline/lending/sheets';
import {creation} from '@field/offline/store/edits';
import {overviewOf} from '@field/offline/sync/overview';
import {chunkTable, sendPoints, withPoint} from '@field/offline/tracking/points';
import {uploadTable} from '@field/offline/uploads/uploads';
import {openPhone, type Rig, startBranch} from './rig';

const [TODAY, TOMORROW] = ['2027-03-10', '2027-03-11'];

let rig: Rig;
beforeEach(async () => (rig = await startBranch()));
afterEach(() => rig.server.close());

const overview = ({store, syncer} = rig.phone, today = TODAY) =>
  overviewOf(store, syncer.status, today);

/** Takes the server's first page as if 16 more centers were to follow. */
async function takeFirstOfManyPages({api, store}: Rig['phone']) {
  const progress = {done: 4, total: 20, todayReady: true};
  await store.takePage({...(await api.get<any>('/sync/pull')), more: true, progress});
}

test('an empty queue is synced only while syncs get through', async () => {
  expect(overview()).toMatchObject({verdict: 'synced', readyCenters: 'all'});
  rig.server.switches.failing = true;
  const syncing = rig.phone.sync();
  expect(overview().verdict).toBe('checking');
  await syncing;
  expect(overview().verdict).toBe('unconfirmed');
});

test('unsent path points are not synced, and count again after a restore', async () => {
  const {store, api, save} = rig.phone;
  const point = {id: 'point-001', dayDate: TODAY, lat: 24, lng: 85, accuracyM: 5, at: store.now()};
  await save([chunkTable.put(withPoint(undefined, point))]);
  expect(overview()).toMatchObject({verdict: 'behind', trackPoints: 1, pendingChanges: 0});
  await sendPoints(store, api);
  expect(overview().verdict).toBe('synced');
  await store.endRecovery([], {epoch: 'restored', lackingIds: new Set()});
  expect(overview().trackPoints).toBe(1);
});

test('a failed photo and an unsubmitted sheet are not synced', async () => {
  await rig.phone.save([uploadTable.put({id: 'photo-001', state: 'failed'} as any)]);
  expect(overview()).toMatchObject({verdict: 'behind', failedFiles: 1, pendingChanges: 1});
  const draft = {id: 'sheet', centerId: rig.centerId, centerName: 'Ravi', date: TODAY, rows: []};
  await rig.phone.save([uploadTable.remove('photo-001'), sheetDrafts.put(draft)]);
  expect(overview()).toMatchObject({verdict: 'behind', unsubmittedSheets: 1});
});

test('a fresh download is not synced until its last page, across a launch too', async () => {
  await rig.phone.store.startAfresh();
  expect(overview()).toMatchObject({verdict: 'behind', download: 'afresh', centersDone: 0});
  await takeFirstOfManyPages(rig.phone);
  const phone = await openPhone(rig.server, rig.server.officer, rig.phone.storage);
  expect(overview(phone)).toMatchObject({verdict: 'behind', centersDone: 4, centersTotal: 20});
  await phone.sync();
  expect(overview(phone).verdict).toBe('synced');
});

test("today's centers are ready only on the day that they came for", async () => {
  const meeting = {officerId: rig.server.officer.id, meetingWeekday: 4, meetingTime: '09:30'};
  await rig.admin.save([creation('center', 'thursdays', {name: 'Thursdays', ...meeting})]);
  await rig.admin.sync();
  const phone = await openPhone(rig.server, rig.server.officer);
  await takeFirstOfManyPages(phone);
  expect(overview(phone)).toMatchObject({download: 'centers', readyCenters: 'today'});
  expect(overview(phone, TOMORROW).readyCenters).toBe('none');
});

test('an officer with no centers is synced, but not ready for offline work', async () => {
  const phone = await openPhone(rig.server, await rig.server.addUser('Anil', 'officer'));
  await phone.sync();
  expect(overview(phone)).toMatchObject({verdict: 'synced', readyCenters: 'none'});
});
