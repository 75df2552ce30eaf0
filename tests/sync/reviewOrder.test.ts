import {creation, revision} from '@field/offline/store/edits';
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

/** Takes her center away, syncs her work into review, and gives its items in the order of saving. */
async function leaveBehind() {
  const {admin, phone, server, centerId} = rig;
  const ids = phone.store.actions.map(({changes}) => changes[0].id);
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
