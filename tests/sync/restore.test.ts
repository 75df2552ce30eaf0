import {ENTITY_NAMES} from '@field/core/entities';
import {isUnaccepted} from '@field/offline/store/pendingChange';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {overviewOf} from '@field/offline/sync/overview';
import {toEdit} from '@field/offline/testing/toEdit';
import {queueUpload} from '@field/offline/uploads/uploads';
import {startSession} from '@field/server/auth/sessions';
import {JPEG_BYTES, onboardingOf} from '@field/server/testing/oneClient';
import {takeBackup} from '@field/server/testing/restorable';
import {branchForEachTest, CENTER, idsOf, PRODUCT} from '../lending/branch';
import {everyRow} from '../server/support/everyRow';
import {signedInPhone} from '../server/support/phone';

const branch = branchForEachTest();
const ASHA = idsOf('asha').clientId;
let serveBackup: () => Promise<void>;

beforeEach(async () => {
  const {server, officer} = branch;
  await officer.sync();
  serveBackup = await takeBackup(server, {now: () => server.clock.now});
  server.clock.now += 60_000;
});

/** A day later. Those who can sign in again do. */
async function restoreBackup() {
  const {server} = branch;
  branch.passDays(1);
  await serveBackup();
  for (const user of [server.admin, server.officer, server.colleague]) {
    user.token = (await startSession(server.database.db, user.id, server.clock.now)).sessionToken;
  }
}

async function books() {
  const tables = await everyRow(branch.server.database);
  return ENTITY_NAMES.map(entity => tables[entity].sort((a, b) => (a.id < b.id ? -1 : 1)));
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

const standing = async () =>
  (await branch.server.call(branch.server.admin, 'GET', '/recovery')).body;

const onboarding = () => onboardingOf('client-new', CENTER, 'K1234567').map(toEdit);

async function disburseAndCollect() {
  const {admin, officer, today} = branch;
  const {clientId, loanAccountId: id} = idsOf('devi');
  const terms = {clientId, productId: PRODUCT, principal: 1000, termCount: 10};
  await officer.save(creation('loanAccount', id, terms));
  await syncInTurn(officer, admin);
  await admin.save(revision('loanAccount', id, {status: 'approved'}));
  await admin.save(revision('loanAccount', id, {status: 'disbursed', disbursedOn: today()}));
  await syncInTurn(admin, officer);
  await officer.submit({devi: {collected: '700'}});
  await officer.sync();
  expect(officer.owed('devi')).toBe(300);
}

const STORIES = {
  'a loan is disbursed, and 700 is collected on it': disburseAndCollect,

  async 'a sheet and a new client for a reassigned center are dismissed'() {
    const {admin, officer, server} = branch;
    await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
    await officer.submit();
    await officer.save(...onboarding());
    await syncInTurn(admin, officer, admin);
    const open = admin.store.book.find('reviewItem', 'status', 'open');
    expect(open).toHaveLength(2);
    for (const {id} of open) {
      await admin.save(revision('reviewItem', id, {status: 'dismissed', reason: 'Not hers'}));
    }
    await syncInTurn(admin, officer);
  },

  async 'a duplicate is merged, and a late edit of her address is applied'() {
    const {admin, officer} = branch;
    await officer.save(...onboarding());
    await syncInTurn(officer, admin);
    await officer.save(revision('address', 'client-new-home', {landmark: 'Well'}));
    await admin.save(revision('client', 'client-new', {mergedIntoId: ASHA}));
    await syncInTurn(admin, officer, admin);
    const [{id}] = admin.store.book.find('reviewItem', 'status', 'open');
    await admin.save(revision('reviewItem', id, {status: 'applied', reason: 'Hers'}));
    await syncInTurn(admin, officer);
  },

  async "the administrator corrects the officer's phone number"() {
    const {admin, officer} = branch;
    await officer.save(revision('client', ASHA, {phone: '9876543210'}));
    await syncInTurn(officer, admin);
    await admin.save(revision('client', ASHA, {phone: '9876543211'}));
    await admin.sync();
  },

  async 'one onboards a client, the other activates her, and the first edits her'() {
    const {admin, officer} = branch;
    await officer.save(...onboarding());
    await syncInTurn(officer, admin);
    await admin.save(revision('client', 'client-new', {status: 'active'}));
    await syncInTurn(admin, officer);
    await officer.save(revision('client', 'client-new', {lastName: 'Kumari'}));
    await officer.sync();
  },
};

describe.each([
  ['officer', 'admin'],
  ['admin', 'officer'],
])('when the %s returns before the %s, the books are the same after', (first, second) => {
  test.each(Object.entries(STORIES))('%s', async (_name, story) => {
    await story();
    const before = await books();
    await restoreBackup();
    await syncInTurn(branch[first], branch[second], branch[first]);
    expect(await books()).toEqual(before);
    for (const {store} of [branch.admin, branch.officer]) {
      expect(store.pendingChanges.filter(isUnaccepted)).toEqual([]);
    }
  });
});

test('while a phone is awaited, the others keep their figures and their new work', async () => {
  const {admin, officer, server, today} = branch;
  await disburseAndCollect();
  await restoreBackup();
  await officer.save(revision('client', ASHA, {lastName: 'Kumari'}));
  await officer.sync();
  const idle = {phase: 'idle', sending: new Set<number>(), sent: 0} as const;
  expect(overviewOf(officer.store, idle, today()).verdict).toBe('behind');
  expect(officer.owed('devi')).toBe(300);
  expect(await standing()).toEqual({
    awaitedOfficerIds: [server.admin.id],
    waiting: [{officerId: server.officer.id, saves: 1, cash: 1040}],
  });

  await syncInTurn(admin, officer, admin);
  expect(admin.store.book.get('client', ASHA)?.lastName).toBe('Kumari');
  expect(await standing()).toEqual({awaitedOfficerIds: [], waiting: []});
});

test('the administrator goes on without a phone, and no cash is lost', async () => {
  const {officer, server, phoneOf} = branch;
  await disburseAndCollect();
  await restoreBackup();
  await officer.sync();
  await server.call(server.admin, 'POST', '/recovery/proceed');
  await officer.sync();
  expect(officer.store.recovery.isRecovering).toBeUndefined();
  const desk = await phoneOf(server.admin);
  expect(desk.owed('asha')).toBe(900);
  expect(desk.store.book.find('reviewItem', 'status', 'open')).toMatchObject([{heldAmount: 700}]);
});

test('a push whose reply was lost keeps its place in the order', async () => {
  const {admin, officer, server} = branch;
  await officer.save(revision('client', ASHA, {lastName: 'Kumari'}));
  await officer.sync();
  await officer.submit();
  server.switches.repliesToLose = 1;
  await officer.sync();
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await admin.sync();
  expect([officer.store.pendingChanges[0].state, admin.owed('asha')]).toEqual(['queued', 900]);
  const before = await books();
  await restoreBackup();
  await syncInTurn(admin, officer, admin);
  expect(await books()).toEqual(before);
});

test('a returning edit never replaces one that was made first on the restored server', async () => {
  const {admin, officer} = branch;
  await officer.save(revision('client', ASHA, {lastName: 'Kumari'}));
  await officer.sync();
  await restoreBackup();
  await admin.save(revision('client', ASHA, {lastName: 'Bai'}));
  await syncInTurn(admin, officer, admin);
  expect(admin.store.book.get('client', ASHA)?.lastName).toBe('Bai');
  expect(officer.store.pendingChanges).toMatchObject([{state: 'conflict'}]);
});

test('a deactivation comes back, and so does the work of the phone that can no longer sign in', async () => {
  const {admin, server} = branch;
  const {store, syncer} = await signedInPhone(server.url, 'ravi');
  await syncer.sync();
  await store.save(onboarding());
  await syncer.sync();
  const meeting = {meetingWeekday: 1, meetingTime: '09:00'};
  await admin.save(
    creation('center', 'center-new', {name: 'New', officerId: server.officer.id, ...meeting}),
  );
  await admin.sync();
  await admin.api.post(`/officers/${server.officer.id}/deactivate`);
  await store.save([revision('client', ASHA, {lastName: 'Kumari'})]);
  await syncInTurn(syncer, admin);
  const before = await books();

  await restoreBackup();
  await admin.sync();
  expect((await server.call(server.officer, 'GET', '/sync/pull')).body.code).toBe('deactivated');
  await syncInTurn(syncer, admin);
  expect(await books()).toEqual(before);
});

test('a file comes back with its record, and a deleted one stays deleted', async () => {
  const {admin, server} = branch;
  const {store, syncer, session, uploader} = await signedInPhone(server.url, 'ravi');
  const stop = uploader.start();
  async function syncWithFiles() {
    for (const step of [syncer.sync, uploader.wake, syncer.sync, uploader.wake]) await step();
  }
  const file = {name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: JPEG_BYTES.length};
  await store.save(
    ['photo-kept', 'photo-gone'].map(id => queueUpload(file, {id, clientId: ASHA, kind: 'other'})),
  );
  await syncWithFiles();
  await admin.sync();
  await admin.save(deletion('document', 'photo-gone'));
  await admin.sync();
  const before = [await books(), await server.files.list()];
  expect(before[1]).toHaveLength(1);

  await restoreBackup();
  await admin.sync();
  await session.signIn();
  await syncWithFiles();
  stop();
  expect([await books(), await server.files.list()]).toEqual(before);
});

test('only what the server vouched for is taken, and only from the holder of a checkpoint', async () => {
  const {officer, server} = branch;
  await officer.submit();
  const [{changes}] = officer.store.pendingChanges;
  await officer.sync();
  await restoreBackup();
  const restored = await books();
  const handIn = (token, body) => server.call({token}, 'POST', '/sync/recovery', body);
  const {checkpoint} = officer.store.recovery;
  for (const token of [server.officer.token, `A${checkpoint}`, '']) {
    expect((await handIn(token, {})).status).toBe(401);
  }

  const altered = changes.map(change =>
    change.payload.collectedAmount
      ? {...change, payload: {...change.payload, collectedAmount: 1}}
      : change,
  );
  const proofs = ['made-up', ...(await officer.store.allProofs())];
  expect((await handIn(checkpoint, {proofs, changes: altered})).body.isRecovering).toBe(true);
  expect(await books()).toEqual(restored);
  expect((await handIn(checkpoint, {changes})).body.isRecovering).toBe(false);
});

test('a decision does not return onto cash that is now held for another reason', async () => {
  const {admin, officer, server, phoneOf, post} = branch;
  const desk = await phoneOf(server.admin);
  await admin.save(post('bina', {loanAmount: 950}));
  await officer.submit();
  await syncInTurn(admin, officer, admin);
  const [{id, kind: seenKind}] = admin.store.book.find('reviewItem', 'status', 'open');
  await admin.save(revision('reviewItem', id, {status: 'dismissed', reason: 'Returned', seenKind}));
  await admin.sync();

  await desk.submit({bina: {collected: '30'}});
  await restoreBackup();
  await syncInTurn(desk, admin, officer, admin, desk);
  expect(desk.store.book.get('reviewItem', id)).toMatchObject({
    kind: 'differingRow',
    status: 'open',
  });
  expect(admin.store.pendingChanges).toMatchObject([{results: [{code: 'staleFigures'}]}]);
});

test('work that was refused after one restore is saved again by a later backup that holds it', async () => {
  const {admin, officer, server} = branch;
  const {clientId, loanAccountId: id} = idsOf('devi');
  const terms = {clientId, productId: PRODUCT, principal: 1000, termCount: 10};
  await officer.save(creation('loanAccount', id, terms));
  await officer.sync();
  const serveLaterBackup = await takeBackup(server, {now: () => server.clock.now});

  await restoreBackup();
  await admin.save(revision('loanProduct', PRODUCT, {active: false}));
  await syncInTurn(admin, officer);
  expect(officer.store.pendingChanges).toMatchObject([{state: 'failed'}]);

  serveBackup = serveLaterBackup;
  await restoreBackup();
  await syncInTurn(admin, officer);
  expect(officer.store.pendingChanges).toEqual([]);
  expect(officer.store.book.get('loanAccount', id)).toMatchObject({...terms, version: 1});
});
