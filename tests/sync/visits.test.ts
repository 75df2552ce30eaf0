import {DAY_MS} from '@field/core/values/dates';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {awaitingPin} from '@field/offline/tracking/latePin';
import {type Rig, startBranch} from './rig';

const PIN = {lat: 24.8, lng: 85, accuracyM: 9};
const VISIT = 'visit-one';

let rig: Rig;
let addressId: string;
beforeEach(async () => {
  rig = await startBranch();
  const ids = await rig.phone.onboard(rig.centerId);
  addressId = ids[2];
  await rig.phone.save([
    creation('visit', VISIT, {clientId: ids[0], purpose: 'followUp', at: rig.server.clock.now}),
  ]);
  await rig.phone.sync();
});
afterEach(() => rig.server.close());

async function onServer() {
  await rig.phone.sync();
  await rig.admin.sync();
  const {book} = rig.admin.store;
  return [book.get('address', addressId), book.get('visit', VISIT)];
}

test('a late position joins the address and the visit, which may have synced by then', async () => {
  await awaitingPin(rig.phone.store, [addressId, VISIT])(PIN);
  expect(await onServer()).toMatchObject([PIN, {...PIN, officerId: rig.server.officer.id}]);
});

test('a late position neither replaces a newer pin nor brings back a deleted visit', async () => {
  const addPin = awaitingPin(rig.phone.store, [addressId, VISIT]);
  await rig.phone.save([
    revision('address', addressId, {lat: 25, lng: 84}),
    deletion('visit', VISIT),
  ]);
  await addPin(PIN);
  expect(await onServer()).toMatchObject([{lat: 25, lng: 84}, undefined]);
});

test('a late position leaves a visit that was saved with one', async () => {
  await rig.phone.save([revision('visit', VISIT, {lat: 25, lng: 84})]);
  await awaitingPin(rig.phone.store, [addressId, VISIT])(PIN);
  expect(await onServer()).toMatchObject([PIN, {lat: 25, lng: 84}]);
});

test('a visit deleted on its day goes, although the phone syncs only the next', async () => {
  await rig.phone.save([deletion('visit', VISIT)]);
  rig.server.clock.now += DAY_MS;
  expect((await onServer())[1]).toBeUndefined();
});
