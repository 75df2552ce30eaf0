import {failureOf} from '@field/offline/store/pendingChange';
import {lossOf} from '@field/offline/store/decisions';
import {disputeOf} from '@field/offline/store/dispute';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {type Rig, startBranch} from './rig';

const [MINE, THEIRS, LATEST] = ['+918123400001', '+918123400002', '+918123400003'];

let rig: Rig;
let clientId: string;

beforeEach(async () => {
  rig = await startBranch();
  [clientId] = await rig.phone.onboard(rig.centerId);
  await syncAll();
});
afterEach(() => rig.server.close());

async function syncAll() {
  for (const each of [rig.admin, rig.phone, rig.admin]) await each.sync();
}

const officerSets = fields => rig.phone.save([revision('client', clientId, fields)]);
const adminSets = fields => rig.admin.save([revision('client', clientId, fields)]);
const onServer = () => rig.admin.store.confirmedBook.get('client', clientId);
const dispute = () => disputeOf(rig.phone.stuck()[0], rig.phone.store)!;

async function settle(decision) {
  expect(await rig.phone.store.decide(rig.phone.stuck()[0], decision)).toMatchObject({ok: true});
  await syncAll();
  expect(rig.phone.store.pendingChanges).toEqual([]);
}

describe('a new phone and name, then an activation, against another phone', () => {
  beforeEach(async () => {
    await officerSets({phone: MINE, lastName: 'Kumari'});
    await officerSets({status: 'active'});
    await adminSets({phone: THEIRS});
    await syncAll();
  });

  test('clash only in the phone', () => {
    expect(dispute()).toMatchObject({
      differing: ['lastName', 'phone', 'status'],
      clashing: ['phone'],
    });
  });

  test.each([
    [{kind: 'keepServer'}, THEIRS, 'Kumari'],
    [{kind: 'keepMine'}, MINE, 'Kumari'],
    [{kind: 'choose', fromServer: ['lastName']}, MINE, 'Devi'],
    [{kind: 'choose', fromServer: ['lastName', 'phone']}, THEIRS, 'Devi'],
  ])('keep the activation under %j', async (decision, phone, lastName) => {
    await settle(decision);
    expect(onServer()).toMatchObject({phone, lastName, status: 'active'});
  });

  test("are compared with the server's present value, and settled at one go", async () => {
    const shownVersion = dispute().theirs.version;
    await adminSets({phone: LATEST, lastName: 'Bai'});
    await syncAll();
    expect(dispute()).toMatchObject({theirs: {phone: LATEST}, clashing: ['lastName', 'phone']});
    const late = await rig.phone.store.decide(rig.phone.stuck()[0], {
      kind: 'keepMine',
      shownVersion,
    });
    expect(late).toMatchObject({problems: [{code: 'changedMeanwhile'}]});
    await settle({kind: 'keepMine'});
    expect(onServer()).toMatchObject({phone: MINE, lastName: 'Kumari'});
  });

  test('neither hold up a newer edit, nor conflict with it', async () => {
    await officerSets({firstName: 'Usha'});
    await syncAll();
    expect(onServer()).toMatchObject({firstName: 'Usha', phone: THEIRS});
    await officerSets({gender: 'other'});
    await settle({kind: 'keepMine'});
    expect(onServer()).toMatchObject({displayName: 'Usha Kumari', gender: 'other', phone: MINE});
  });
});

describe('edits of different fields', () => {
  beforeEach(async () => {
    await officerSets({phone: MINE});
    await officerSets({status: 'active'});
    await adminSets({lastName: 'Bai'});
    await syncAll();
  });

  test('are a conflict with no clash, and Keep mine keeps both', async () => {
    expect(dispute().clashing).toEqual([]);
    await settle({kind: 'keepMine'});
    expect(onServer()).toMatchObject({phone: MINE, lastName: 'Bai', status: 'active'});
  });

  test('Keep server discards that edit alone', async () => {
    await settle({kind: 'keepServer'});
    expect([onServer()!.phone, onServer()!.status]).toEqual([undefined, 'active']);
  });
});

describe('the same change on both sides', () => {
  test('asks nothing, and later edits go on', async () => {
    await officerSets({status: 'active'});
    await officerSets({phone: MINE});
    await adminSets({status: 'active'});
    await syncAll();
    expect(rig.phone.store.pendingChanges).toEqual([]);
    expect(onServer()).toMatchObject({status: 'active', phone: MINE, version: 3});
  });

  test('lets no later edit overwrite the other side unseen', async () => {
    await officerSets({status: 'active'});
    await officerSets({phone: MINE});
    await adminSets({status: 'active', phone: THEIRS});
    await syncAll();
    expect([onServer()!.phone, dispute().clashing]).toEqual([THEIRS, ['phone']]);
  });
});

test('an account waits for the activation that a conflict holds up, and is not refused', async () => {
  await officerSets({phone: MINE});
  await officerSets({status: 'active'});
  await rig.phone.save([creation('savingsAccount', 'savings-01', {clientId})]);
  await adminSets({phone: THEIRS});
  await syncAll();
  await settle({kind: 'keepServer'});
  expect(rig.admin.store.book.all('savingsAccount')).toHaveLength(1);
});

test('before any pull, a newer edit of the same field is not replaced unseen', async () => {
  await adminSets({lastName: 'Bai'});
  await rig.admin.sync();
  await officerSets({phone: MINE});
  const stop = rig.phone.store.subscribe(() => (rig.server.switches.offline = true));
  await rig.phone.sync();
  stop();
  await officerSets({phone: LATEST});
  expect(dispute()).toMatchObject({theirs: {lastName: 'Bai', phone: LATEST}, clashing: ['phone']});
});

test('fields that make one fact are chosen together', async () => {
  await officerSets({status: 'closed', closeReason: 'Left', phone: MINE});
  await adminSets({status: 'active'});
  await syncAll();
  await settle({kind: 'keepServer'});
  expect(onServer()).toMatchObject({status: 'active', phone: MINE});
});

test('a record that is deleted after the conflict shows as deleted, and can be brought back', async () => {
  const {phone, admin} = rig;
  const [id] = await phone.save(newId => [
    creation('familyMember', newId(), {clientId, name: 'Mohan', relation: 'child'}),
  ]);
  await syncAll();
  await admin.save([revision('familyMember', id, {occupation: 'Farmer'})]);
  await phone.save([revision('familyMember', id, {occupation: 'Tailor'})]);
  await phone.save([revision('familyMember', id, {isDependent: true})]);
  await syncAll();
  await admin.save([deletion('familyMember', id)]);
  await syncAll();
  expect(failureOf(phone.stuck()[0])!.result.code).toBe('version');
  expect(dispute().theirs).toMatchObject({name: 'Mohan', deleted: true});
  expect(lossOf(phone.stuck()[0], phone.store).discarded).toHaveLength(2);

  await phone.store.decide(phone.stuck()[0], {kind: 'keepMine'});
  const restored = {occupation: 'Tailor', isDependent: true};
  expect(phone.store.book.get('familyMember', id)).toMatchObject(restored);
  await syncAll();
  expect(admin.store.book.get('familyMember', id)).toMatchObject(restored);
});

test('discarding a new client takes along only what needs that client', async () => {
  const {phone, admin, centerId} = rig;
  await admin.onboard(centerId, 'K1234567');
  const [second] = await phone.onboard(centerId, 'K1234567');
  await phone.save([revision('client', second, {status: 'active'})]);
  await officerSets({phone: MINE});
  await syncAll();
  expect(lossOf(phone.stuck()[0], phone.store).discarded).toHaveLength(2);
  await settle({kind: 'keepServer'});
  expect(onServer()!.phone).toBe(MINE);
});
