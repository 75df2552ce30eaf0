import {newClient} from '@field/core/testing/newClient';
import {syncTransport} from '@field/offline/http/syncTransport';
import {openDraft} from '@field/offline/lending/sheets';
import {isStuck} from '@field/offline/store/pendingChange';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {concerns, changesLeftOut} from '@field/offline/store/leftOut';
import {syncStatesOf} from '@field/offline/store/syncStates';
import {toEdit} from '@field/offline/testing/toEdit';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER} from '../lending/branch';
import {openPhone} from './rig';

const branch = branchForEachTest();
const {clientId, loanAccountId} = idsOf('asha');
const [HOME, STALL, CARD, PASSPORT] = ['home-of-asha', 'stall-01', 'card-of-asha', 'passport-01'];

const newAddress = (id: string, owner = clientId) =>
  creation('address', id, {clientId: owner, type: 'business', village: 'Bela', district: 'Gaya'});

const newZoya = (id: string, centerId: string, value = 'Z7654321') =>
  newClient(
    [id, `${id}-card`, `${id}-home`],
    {firstName: 'Zoya', lastName: 'Rao', centerId},
    {value},
    {type: 'business', village: 'Bela'},
  ).map(toEdit);

async function syncAll() {
  for (const phone of [branch.admin, branch.officer, branch.admin]) await phone.sync();
}

const primariesOn = ({store}) =>
  store.book
    .find('address', 'clientId', clientId)
    .flatMap(({id, isPrimary}) => (isPrimary ? id : []));

const shownBeside = ({store}, id: string) =>
  changesLeftOut(store).filter(({pending}) => concerns(pending, id));

/** A pull that ends just after a save, before that is pushed. */
async function pullOnly({store, api}) {
  await store.takePage(await syncTransport(api).pull(store.pullState.cursor));
}

describe('crossed changes to a client with two addresses and two identifiers', () => {
  beforeEach(async () => {
    const passport = creation('identifier', PASSPORT, {
      clientId,
      type: 'passport',
      value: 'K12345',
    });
    await branch.admin.save(newAddress(STALL), passport);
    await syncAll();
  });

  test('leave one primary address, after a restart too', async () => {
    const {admin, officer, server} = branch;
    await admin.save(deletion('address', STALL));
    await officer.save(deletion('address', HOME), revision('address', STALL, {isPrimary: true}));
    await syncAll();
    for (const phone of [officer, await openPhone(server, server.officer, officer.storage)]) {
      expect(primariesOn(phone)).toEqual([HOME]);
      expect(shownBeside(phone, HOME)).toMatchObject([{blocker: {state: 'conflict'}}]);
    }
  });

  test('leave an identifier, even before the server has refused', async () => {
    const {admin, officer} = branch;
    const cards = () => officer.store.book.find('identifier', 'clientId', clientId);
    await admin.save(deletion('identifier', CARD));
    await admin.sync();
    await officer.save(deletion('identifier', PASSPORT));
    await pullOnly(officer);
    expect(cards()).toMatchObject([{id: PASSPORT}]);
    expect(shownBeside(officer, clientId)).toMatchObject([{blocker: undefined}]);

    await officer.sync();
    expect(cards()).toMatchObject([{id: PASSPORT}]);
    expect(syncStatesOf(officer.store.pendingChanges).get(PASSPORT)).toBe('failed');
  });

  test('can be retried once a later save has made room', async () => {
    const {admin, officer} = branch;
    await admin.save(deletion('identifier', CARD));
    await officer.save(deletion('identifier', PASSPORT));
    await syncAll();
    await officer.save(
      creation('identifier', 'voter-01', {clientId, type: 'voterId', value: 'V123'}),
    );
    await officer.store.decide(officer.store.pendingChanges[0], {kind: 'retry'});
    await syncAll();
    expect(admin.store.book.find('identifier', 'clientId', clientId)).toMatchObject([
      {id: 'voter-01'},
    ]);
  });
});

test('a refused closing leaves the client on the sheet, without what waits behind it', async () => {
  const {admin, officer, post} = branch;
  const devi = idsOf('devi').clientId;
  await admin.save(post('devi', {savingsAmount: 50}));
  await officer.save(revision('client', devi, {status: 'closed', closeReason: 'Left'}));
  await officer.save(revision('client', devi, {lastName: 'Later'}));
  expect(officer.row('devi')).toBeUndefined();
  await syncAll();
  expect(officer.row('devi')).toMatchObject({clientName: 'devi Rao'});
  const [closing] = officer.store.pendingChanges;
  expect(shownBeside(officer, devi).map(({blocker}) => blocker)).toEqual([closing, closing]);

  await officer.store.decide(closing, {kind: 'keepServer'});
  await syncAll();
  expect(admin.store.book.get('client', devi)).toMatchObject({status: 'active', lastName: 'Later'});
});

test('a refused payment leaves the loan as the server has it, from the answer on', async () => {
  const {admin, officer, post, server} = branch;
  await admin.save(post('asha', {loanAmount: 1000}));
  await officer.submit();
  await officer.sync();
  const stop = admin.store.subscribe(() => (server.switches.offline = true));
  await admin.sync();
  stop();
  expect(admin.owed('asha')).toBe(1000);

  server.switches.offline = false;
  await admin.sync();
  const loan = admin.store.book.get('loanAccount', loanAccountId);
  expect(loan).toMatchObject({status: 'disbursed', outstanding: 900});
  expect(shownBeside(admin, loanAccountId)).toHaveLength(1);
});

test('a refused closing leaves the center open', async () => {
  const {admin, server, phoneOf} = branch;
  const colleague = await phoneOf(server.colleague);
  await colleague.save(...newZoya('client-zoya', OTHER_CENTER));
  await colleague.sync();
  await admin.save(revision('center', OTHER_CENTER, {closed: true}));
  await admin.sync();
  expect(admin.store.book.get('center', OTHER_CENTER).closed).toBeUndefined();
  expect(shownBeside(admin, OTHER_CENTER)).toHaveLength(1);
});

test('a refused handover leaves the centers where they were, marked on both officers', async () => {
  const {admin, server} = branch;
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await server.call(server.admin, 'POST', `/officers/${server.colleague.id}/deactivate`);
  await admin.sync();
  expect(admin.store.book.get('center', CENTER).officerId).toBe(server.officer.id);
  for (const {id} of [server.officer, server.colleague]) {
    expect(shownBeside(admin, id)).toHaveLength(1);
  }
});

test('a client with a taken number is listed as left out, and is back once corrected', async () => {
  const {admin, officer} = branch;
  const {store} = officer;
  await admin.save(...newZoya('client-first', CENTER));
  await officer.save(...newZoya('client-second', CENTER));
  await officer.save(revision('client', 'client-second', {status: 'active'}));
  await syncAll();
  expect(store.book.get('client', 'client-second')).toBeUndefined();
  expect(shownBeside(officer, 'client-second')).toHaveLength(2);

  const fields = {'client-second-card': {value: 'Z1111112'}};
  await store.decide(store.pendingChanges[0], {kind: 'correct', fields});
  expect(store.book.get('client', 'client-second')).toMatchObject({status: 'active'});
  expect(changesLeftOut(store)).toEqual([]);
});

test('cash on a refused sheet is in no balance, and the next sheet does not ask for it', async () => {
  const {officer, passDays} = branch;
  await officer.submit();
  passDays(-1);
  await officer.sync();
  passDays(8);
  expect(shownBeside(officer, loanAccountId)).toMatchObject([{blocker: {state: 'failed'}}]);
  const {rows} = openDraft(officer.store, CENTER, branch.today());
  expect([officer.owed('asha'), rows.find(row => row.clientId === clientId).dueAmount]).toEqual([
    1000, 100,
  ]);
});

test('a save whose whole request was refused has not been judged, and still counts', async () => {
  const {officer, server} = branch;
  await officer.submit();
  await officer.store.takeRefusal(officer.store.pendingChanges, {
    status: 400,
    message: 'Bad request',
  });
  const {store} = await openPhone(server, server.officer, officer.storage);
  expect(store.pendingChanges.map(isStuck)).toEqual([true]);
  expect(store.book.get('loanAccount', loanAccountId).outstanding).toBe(900);
  expect(changesLeftOut(store)).toEqual([]);
});

test('a launch judges the queue without reading the history', async () => {
  const {admin, post, server} = branch;
  await admin.submit();
  await admin.save(...newZoya('client-zoya', CENTER));
  await admin.save(post('asha', {loanAmount: 50}));
  await admin.save(post('asha', {kind: 'withdrawal', savingsAmount: 10}));
  const {store} = await openPhone(server, server.admin, admin.storage);
  expect(store.book.get('loanAccount', loanAccountId).outstanding).toBe(850);
  expect([store.leftOut.size, store.confirmedBook.runDeferredLoad()]).toEqual([0, true]);
});
