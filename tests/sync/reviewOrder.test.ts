import {decidedTogether, reviewGroups, unappliedCreatorsOf} from '@field/core/review/groups';
import {previewApplying} from '@field/offline/review/preview';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {outcomesOf, push, unitOf} from '../server/support/calls';
import {type Rig, startBranch} from './rig';

let rig: Rig;
let clientId: string;
let homeId: string;

beforeEach(async () => {
  rig = await startBranch();
  [clientId, , homeId] = await rig.phone.onboard(rig.centerId);
});
afterEach(() => rig.server.close());

/** Takes the officer's center away, syncs her changes into review, and gives its items in the order of saving. */
async function leaveBehind() {
  const {admin, phone, server, centerId} = rig;
  const ids = phone.store.pendingChanges.map(({changes}) => changes[0].id);
  await admin.save([revision('center', centerId, {officerId: server.colleague.id})]);
  for (const each of [admin, phone, admin]) await each.sync();
  return ids;
}

async function decide(id: string, status: 'applied' | 'dismissed' = 'applied') {
  const {store, sync} = rig.admin;
  const outcome = await store.save([revision('reviewItem', id, {status, reason: 'Checked'})]);
  await sync();
  return outcome.ok ? 'ok' : outcome.problems[0].code;
}

const onServer = (entity, id: string) => rig.admin.store.confirmedBook.get(entity, id);
const groupIds = () => reviewGroups(rig.admin.store.book).map(group => group.map(({id}) => id));

async function saveInTurn(...edits) {
  for (const edit of edits) {
    rig.server.clock.now += 1000;
    await rig.phone.save([edit]);
  }
}

const son = () => ({clientId, name: 'Mohan', relation: 'child', isDependent: true}) as const;

test("an officer's held edits are applied only in her order, so her last one stands", async () => {
  const {phone, server} = rig;
  await phone.save([revision('client', clientId, {phone: '9000000001'})]);
  await phone.save([revision('client', clientId, {phone: '9000000002'})]);
  const [onboarding, first, second] = await leaveBehind();
  expect([await decide(second), await decide(first)]).toEqual(Array(2).fill('earlierReviewOpen'));
  const payload = {status: 'applied', reason: 'Checked'};
  const early = {entity: 'reviewItem', recordId: second, op: 'update', baseVersion: 1, payload};
  const reply = await push(server.url, server.admin, unitOf('early', early));
  expect(outcomesOf(reply)).toEqual(['earlierReviewOpen']);

  for (const id of [onboarding, first, second]) expect(await decide(id)).toBe('ok');
  expect(onServer('client', clientId).phone).toBe('+919000000002');
});

test("the order spans one client's records, and binds no other client or dismissal", async () => {
  const {phone, server, centerId} = rig;
  const shop = {clientId, type: 'business', village: 'Tekari', district: 'Gaya'} as const;
  await phone.save([creation('address', 'the-shop', shop)]);
  await phone.sync();
  for (const id of ['the-shop', homeId]) {
    server.clock.now += 1000;
    await phone.save([revision('address', id, {isPrimary: true})]);
  }
  server.clock.now += 1000;
  await phone.onboard(centerId);
  const [toShop, toHome, otherClient] = await leaveBehind();
  expect([await decide(otherClient), await decide(toHome)]).toEqual(['ok', 'earlierReviewOpen']);
  expect([await decide(toShop, 'dismissed'), await decide(toHome)]).toEqual(['ok', 'ok']);
  expect(onServer('address', homeId).isPrimary).toBe(true);
});

test('edits of different facts are decided in any order, and all of them stand', async () => {
  await rig.phone.sync();
  await saveInTurn(
    revision('client', clientId, {phone: '9000000001'}),
    revision('client', clientId, {lastName: 'Kumari'}),
    creation('familyMember', 'the-son-1', son()),
  );
  const ids = await leaveBehind();
  expect(groupIds()).toEqual(ids.map(id => [id]));
  for (const id of ids.reverse()) expect(await decide(id)).toBe('ok');
  expect(onServer('client', clientId)).toMatchObject({phone: '+919000000001', lastName: 'Kumari'});
});

test('an account follows the activation, and a deleted identifier its successor', async () => {
  await rig.phone.sync();
  const [card] = rig.phone.store.book.all('identifier');
  await saveInTurn(
    revision('client', clientId, {status: 'active'}),
    creation('identifier', 'the-card', {clientId, type: 'voterId', value: 'ABC4821937'}),
    creation('savingsAccount', 'the-savings', {clientId}),
    deletion('identifier', card.id),
  );
  const [activation, newCard, account, oldCard] = await leaveBehind();
  expect(groupIds()).toEqual([
    [activation, account],
    [newCard, oldCard],
  ]);
});

describe('a held new client', () => {
  let ids: string[];
  beforeEach(async () => {
    await saveInTurn(
      revision('client', clientId, {status: 'active'}),
      creation('familyMember', 'the-son-1', son()),
      revision('familyMember', 'the-son-1', {name: 'Sohan'}),
    );
    ids = await leaveBehind();
  });

  test('is one group with what builds on it, and one unit applies it in the right order', async () => {
    expect(groupIds()).toEqual([ids]);
    const decision = {status: 'applied', reason: 'Checked'} as const;
    await rig.admin.save(ids.reverse().map(id => revision('reviewItem', id, decision)));
    await rig.admin.sync();
    expect(onServer('familyMember', 'the-son-1').name).toBe('Sohan');
  });

  test('takes what builds on it along when dismissed', async () => {
    expect(await decide(ids[0], 'dismissed')).toBe('ok');
    const {admin, clock} = rig.server;
    const dismissal = {status: 'dismissed', reason: 'Checked', decidedBy: admin.id};
    for (const id of ids) {
      expect(onServer('reviewItem', id)).toMatchObject({...dismissal, decidedAt: clock.now});
    }
    expect(await decide(ids[1])).toBe('alreadyDecided');
  });

  test('lets a part be decided with only what that part needs', () => {
    const {book} = rig.admin.store;
    const withSon = verdict =>
      decidedTogether([book.get('reviewItem', ids[2])], verdict, book).map(({id}) => id);
    expect(withSon('applied')).toEqual([ids[0], ids[2]]);
    expect(withSon('dismissed')).toEqual([ids[2], ids[3]]);
  });

  test('counts in a preview once applied, even before that decision is sent', async () => {
    const {store, save} = rig.admin;
    const refusal = () => previewApplying([store.book.get('reviewItem', ids[1])], store).refused;
    expect(refusal().problem.code).toBe('notFound');
    await save([revision('reviewItem', ids[0], {status: 'applied', reason: 'Checked'})]);
    expect(refusal()).toBeUndefined();
  });

  test('is named by work that arrives after its dismissal', async () => {
    const {server, admin} = rig;
    await decide(ids[0], 'dismissed');
    const late = {entity: 'familyMember', recordId: 'the-son-2', payload: son(), after: [ids[0]]};
    await push(server.url, server.officer, unitOf('late-son', late));
    await admin.sync();
    const [group] = reviewGroups(admin.store.book);
    expect(unappliedCreatorsOf(group, admin.store.book)).toMatchObject([{id: ids[0]}]);
  });
});

test('work saved while the clock went back can still be applied', async () => {
  rig.server.clock.now -= 60_000;
  await rig.phone.save([revision('client', clientId, {status: 'active'})]);
  for (const id of await leaveBehind()) expect(await decide(id)).toBe('ok');
  expect(onServer('client', clientId).status).toBe('active');
});

test("work is refused, not dropped, when another officer's held change has its id", async () => {
  const {server} = rig;
  const visit = {purpose: 'followUp', at: server.clock.now};
  const outcomes: string[] = [];
  for (const user of [server.officer, server.colleague]) {
    await server.call(server.admin, 'POST', `/officers/${user.id}/deactivate`);
    const work = unitOf('same', {entity: 'visit', recordId: `visit-${user.name}`, payload: visit});
    outcomes.push(...outcomesOf(await push(server.url, user, work)));
  }
  expect(outcomes).toEqual(['ok', 'idTaken']);
});
