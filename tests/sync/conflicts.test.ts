import {failureOf} from '@field/offline/store/pendingChange';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {syncStatesOf} from '@field/offline/store/syncStates';
import {reviewItemsOf} from '@field/offline/store/results';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
let clientId: string;

beforeEach(async () => {
  rig = await startBranch();
  [clientId] = await rig.phone.onboard(rig.centerId);
  await syncAll();
});
afterEach(() => rig.server.close());

async function syncAll() {
  for (const each of [rig.admin, rig.phone, rig.admin, rig.colleague]) await each.sync();
}

const onServer = () => rig.admin.store.book.get('client', clientId);

describe('two edits of one record', () => {
  beforeEach(async () => {
    await rig.admin.save([revision('client', clientId, {lastName: 'Theirs', phone: '8123450003'})]);
    await rig.phone.save([revision('client', clientId, {lastName: 'Mine'})]);
    await rig.phone.save([revision('client', clientId, {firstName: 'Second'})]);
    await rig.phone.onboard(rig.centerId);
    await syncAll();
  });

  test('hold up only the later edit of that record, and say who changed it', () => {
    expect(rig.phone.store.pendingChanges.map(({state}) => state)).toEqual(['conflict', 'queued']);
    expect(failureOf(rig.phone.stuck()[0])!.result).toMatchObject({
      code: 'version',
      by: rig.server.admin.id,
    });
    expect(syncStatesOf(rig.phone.store.pendingChanges).get(clientId)).toBe('conflict');
    expect(onServer()).toMatchObject({firstName: 'Asha', lastName: 'Theirs'});
    expect(rig.admin.store.book.all('client')).toHaveLength(2);
  });

  test('Keep mine resends only my fields', async () => {
    await rig.phone.store.decide(rig.phone.stuck()[0], {kind: 'keepMine'});
    await syncAll();
    expect(onServer()).toMatchObject({
      displayName: 'Second Mine',
      phone: '+918123450003',
      version: 4,
    });
  });

  test('Keep server drops the field in dispute, and keeps the later edit', async () => {
    await rig.phone.store.decide(rig.phone.stuck()[0], {kind: 'keepServer'});
    expect(rig.phone.store.book.get('client', clientId)!.displayName).toBe('Second Theirs');
    await syncAll();
    expect(onServer()).toMatchObject({displayName: 'Second Theirs', version: 3});
  });
});

test("after Keep mine the server's other fields show at once, before any pull", async () => {
  const {server, phone, admin} = rig;
  await admin.save([revision('client', clientId, {lastName: 'Theirs'})]);
  await admin.sync();
  await phone.save([revision('client', clientId, {firstName: 'Mine'})]);
  const stop = phone.store.subscribe(() => (server.switches.offline = true));
  await phone.sync();
  stop();
  await phone.store.decide(phone.stuck()[0], {kind: 'keepMine'});
  expect(phone.store.confirmedBook.get('client', clientId)!.lastName).toBe('Devi');
  expect(phone.store.book.get('client', clientId)!.displayName).toBe('Mine Theirs');
});

test('a delete does not conflict with a delete, and Keep mine restores a deleted record', async () => {
  const {phone, admin} = rig;
  const [twice, edited] = await phone.save(newId =>
    ['Mohan', 'Ravi'].map(name =>
      creation('familyMember', newId(), {clientId, name, relation: 'child'}),
    ),
  );
  await syncAll();
  await admin.save([deletion('familyMember', twice), deletion('familyMember', edited)]);
  await phone.save([deletion('familyMember', twice)]);
  await phone.save([revision('familyMember', edited, {occupation: 'Tailor'})]);
  await syncAll();
  expect(phone.stuck().map(pending => failureOf(pending)!.result.code)).toEqual(['deleted']);

  await phone.store.decide(phone.stuck()[0], {kind: 'keepMine'});
  await syncAll();
  expect(admin.store.book.all('familyMember')).toMatchObject([
    {name: 'Ravi', occupation: 'Tailor'},
  ]);
});

test("a number taken in a colleague's center shows nothing of its holder, and can be corrected", async () => {
  const {phone, colleague, admin} = rig;
  await colleague.onboard(rig.otherCenterId, 'K1234567');
  await colleague.sync();
  const [newClientId, identifierId] = await phone.onboard(rig.centerId, 'k 123-4567');
  await syncAll();
  const [pending] = phone.stuck();
  expect(failureOf(pending)!.result).toEqual({
    id: pending.changes[1].id,
    status: 'conflict',
    code: 'duplicateIdentifier',
  });
  expect(admin.store.book.get('client', newClientId)).toBeUndefined();

  await phone.store.decide(pending, {
    kind: 'correct',
    fields: {[identifierId]: {value: 'K7654321'}},
  });
  await syncAll();
  expect(admin.store.book.find('identifier', 'clientId', newClientId)).toMatchObject([
    {value: 'K7654321'},
  ]);
});

test('a correction outlasts an edit of that field which waits behind it', async () => {
  const {phone, colleague, admin} = rig;
  await colleague.onboard(rig.otherCenterId, 'K1234567');
  await colleague.sync();
  const [, identifierId] = await phone.onboard(rig.centerId, 'K1234567');
  await phone.save([
    revision('identifier', identifierId, {value: 'K7654322', expiry: '2031-05-01'}),
  ]);
  await syncAll();

  await phone.store.decide(phone.stuck()[0], {
    kind: 'correct',
    fields: {[identifierId]: {value: 'K7654333'}},
  });
  await syncAll();
  for (const {store} of [phone, admin]) {
    expect(store.book.get('identifier', identifierId)).toMatchObject({
      value: 'K7654333',
      expiry: '2031-05-01',
    });
  }
});

describe('a client moved to a colleague while her officer is offline', () => {
  beforeEach(async () => {
    await rig.phone.save([revision('client', clientId, {lastName: 'Kumari'})]);
    await rig.admin.save([revision('client', clientId, {centerId: rig.otherCenterId})]);
    await syncAll();
  });

  const decide = async (status: 'applied' | 'dismissed') => {
    const [{id}] = rig.admin.store.book.all('reviewItem');
    await rig.admin.save([revision('reviewItem', id, {status, reason: 'Checked with her'})]);
    await syncAll();
  };

  test('arrives whole, leaves the first phone, and the edit is in review', () => {
    const counts = ({store}: Rig['phone']) =>
      (['client', 'identifier', 'address'] as const).map(entity => store.book.all(entity).length);
    expect([counts(rig.colleague), counts(rig.phone)]).toEqual([
      [1, 1, 1],
      [0, 0, 0],
    ]);
    expect(rig.phone.store.pendingChanges).toMatchObject([
      {state: 'review', subject: {name: 'Asha Kumari'}},
    ]);
    expect(onServer()!.lastName).toBe('Devi');
  });

  test('applying it reaches the colleague, and clears the first phone', async () => {
    await decide('applied');
    expect(rig.colleague.store.book.get('client', clientId)!.lastName).toBe('Kumari');
    expect(rig.phone.store.pendingChanges).toEqual([]);
  });

  test("a deactivated administrator's decision is refused, and the item stays open", async () => {
    const {server, admin} = rig;
    const [{id}] = admin.store.book.all('reviewItem');
    await admin.save([revision('reviewItem', id, {status: 'applied', reason: 'Checked with her'})]);
    const successor = await openPhone(server, await server.addUser('Zara', 'admin'));
    await server.call(successor.user, 'POST', `/officers/${server.admin.id}/deactivate`);
    await admin.sync();
    await successor.sync();
    expect(failureOf(admin.stuck()[0])!.result.code).toBe('forbidden');
    expect(successor.store.book.all('reviewItem')).toMatchObject([{id, status: 'open'}]);
  });

  test('a dismissal stays on her phone, with its reason, until she has seen it', async () => {
    await decide('dismissed');
    const {store} = rig.phone;
    expect(reviewItemsOf(store.pendingChanges[0], store.book)).toMatchObject([
      {reason: 'Checked with her'},
    ]);
    await store.acknowledge(store.pendingChanges[0]);
    expect(store.pendingChanges).toEqual([]);
  });
});

test('saving a form whose record has changed shows the difference first, and keeps both edits', async () => {
  const {phone, admin} = rig;
  const opened = phone.store.book.get('client', clientId)!;
  await admin.save([revision('client', clientId, {lastName: 'Theirs'})]);
  await syncAll();
  const fields = {firstName: 'Mine', lastName: opened.lastName};
  const outcome: any = await phone.store.save([revision('client', clientId, fields, {opened})]);
  expect(outcome.problems).toMatchObject([
    {code: 'changedMeanwhile', current: {lastName: 'Theirs'}},
  ]);

  await phone.save([
    revision('client', clientId, fields, {opened, reviewed: outcome.problems[0].current}),
  ]);
  expect(phone.store.pendingChanges[0].changes[0].payload).toEqual({firstName: 'Mine'});
});
