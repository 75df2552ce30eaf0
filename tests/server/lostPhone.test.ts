import {DAY_MS} from '@field/core/values/dates';
import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {revision} from '@field/offline/store/edits';
import {queueUpload, uploadTable} from '@field/offline/uploads/uploads';
import {HAND_IN_MS, startSession} from '@field/server/auth/sessions';
import {takeBackup} from '@field/server/testing/restorable';
import {branchForEachTest, CENTER, idsOf, saved} from '../lending/branch';
import {signedInPhone} from './support/phone';

const branch = branchForEachTest();

const SHEET_CASH = 340;
const ASHA = idsOf('asha').clientId;

async function manage(action: string) {
  const {call, admin, officer} = branch.server;
  expect((await call(admin, 'POST', `/officers/${officer.id}/${action}`)).status).toBe(200);
}

async function phoneWithCash({isSubmitted = true, typed = {}} = {}) {
  const {url, clock} = branch.server;
  const phone = await signedInPhone(url, 'ravi', () => clock.now);
  await phone.syncer.sync();
  const draft = branch.officer.draft(typed);
  await saved(phone.store.save([sheetDrafts.put(draft)]));
  if (isSubmitted) await saved(submitSheet(phone.store, draft));
  return phone;
}

async function reviewList() {
  await branch.admin.sync();
  return branch.admin.store.book.find('reviewItem', 'status', 'open');
}

const ordersOf = (actions: string[]): string[][] =>
  actions.flatMap(first =>
    [[], ...ordersOf(actions.filter(other => other !== first))].map(rest => [first, ...rest]),
  );

/** What a phone learns from a contact after these actions. */
function statusAfter(actions: string[]) {
  const isInactive = actions.indexOf('deactivate') > actions.indexOf('reactivate');
  if (isInactive || actions.includes('sign-out')) return 'revoked';
  return actions.includes('reset-password') ? 'needsSignIn' : 'active';
}

const ORDERS = ordersOf(['reset-password', 'sign-out', 'deactivate', 'reactivate']);

test('in every order of actions, online or off, a phone is told and its cash counts once', async () => {
  const {server, admin} = branch;
  const {clientId, savingsAccountId} = idsOf('asha');
  for (const [index, order] of ORDERS.entries()) {
    server.officer = await server.addUser(`Officer${index}`, 'officer');
    await admin.sync();
    await admin.save(revision('center', CENTER, {officerId: server.officer.id}));
    await admin.sync();

    async function phoneHolding(savings: number) {
      branch.passDays(1);
      const phone = await signedInPhone(
        server.url,
        server.officer.username,
        () => server.clock.now,
      );
      await phone.syncer.sync();
      const fresh = admin.draft({asha: {collected: '0', savings: String(savings)}});
      const draft = {...fresh, rows: fresh.rows.filter(row => row.clientId === clientId)};
      await saved(phone.store.save([sheetDrafts.put(draft)]));
      await saved(submitSheet(phone.store, draft));
      return {...phone, cash: savings, learned: [] as string[]};
    }
    const [online, off] = [await phoneHolding(1), await phoneHolding(10)];
    let balance = admin.store.book.get('savingsAccount', savingsAccountId).balance;

    for (const [step, action] of order.entries()) {
      await manage(action);
      for (const phone of step === order.length - 1 ? [online, off] : [online]) {
        await phone.syncer.sync();
        phone.learned.push(statusAfter(order.slice(0, step + 1)));
      }
    }

    const held = (await reviewList()).filter(item => item.officerId === server.officer.id);
    for (const {learned, cash, session, store} of [online, off]) {
      const status = learned.includes('revoked') ? 'revoked' : learned.at(-1);
      const sentWhen = learned.find(each => each !== 'needsSignIn');
      if (sentWhen === 'active') balance += cash;
      expect({
        case: [order, cash],
        status: session.state.status,
        hasRecords: store.confirmedBook.all('client').length > 0,
        inReview: held.filter(item => item.outline.cash === cash).length,
        isUnsent: store.pendingChanges.some(({state}) => state === 'queued'),
      }).toEqual({
        case: [order, cash],
        status,
        hasRecords: status !== 'revoked',
        inReview: sentWhen === 'revoked' ? 1 : 0,
        isUnsent: !sentWhen,
      });
    }
    expect([order, admin.savings('asha')]).toEqual([order, balance]);
  }
  expect(ORDERS).toHaveLength(64);
});

test.each([
  ['deactivate', 'deactivated'],
  ['sign-out', 'lostPhone'],
])('after %s, an open sheet reaches review once, marked as not submitted', async (action, kind) => {
  const {syncer} = await phoneWithCash({isSubmitted: false, typed: {bina: {collected: '1100'}}});
  await manage(action);
  await syncer.sync();
  await syncer.sync();
  const outline = {cash: SHEET_CASH + 1000, payload: {status: 'open'}};
  expect(await reviewList()).toMatchObject([{kind, outline}]);
  expect(branch.admin.owed('asha')).toBe(1000);
  await branch.decide('applied');
  expect(branch.admin.owed('asha')).toBe(900);
});

test('an open sheet is held even if its officer is back before it has been sent', async () => {
  const {syncer, session, store} = await phoneWithCash({isSubmitted: false});
  await manage('sign-out');
  await session.api.get('/sync/pull').catch(() => {});
  branch.server.switches.offline = true;
  await syncer.sync();
  expect(store.book.all('client')).toEqual([]);
  branch.server.switches.offline = false;
  await session.signIn();
  await syncer.sync();
  expect(await reviewList()).toMatchObject([{kind: 'notSubmitted'}]);
});

test('a change that was in conflict is handed in too', async () => {
  const {syncer, store} = await phoneWithCash();
  await saved(store.save([revision('client', ASHA, {phone: '9000000001'})]));
  await branch.admin.save(revision('client', ASHA, {phone: '9000000002'}));
  await branch.admin.sync();
  await syncer.sync();
  await manage('deactivate');
  await syncer.sync();
  expect(await reviewList()).toMatchObject([{outline: {entity: 'client', op: 'update'}}]);
});

test('a lost phone hands in a file whose upload had failed', async () => {
  const {syncer, store, uploader} = await phoneWithCash();
  await syncer.sync();
  const file = {name: 'card.jpg', mime: 'image/jpeg', sizeBytes: 14};
  await store.save([queueUpload(file, {id: 'scan-of-asha', clientId: ASHA, kind: 'other'})]);
  const upload = store.localTables.get(uploadTable, 'scan-of-asha');
  await store.save([uploadTable.put({...upload, state: 'failed', epoch: store.pullState.epoch})]);
  await manage('sign-out');
  await syncer.sync();
  const stop = uploader.start();
  await uploader.wake().finally(stop);
  await syncer.sync();
  expect(await reviewList()).toMatchObject([{kind: 'lostPhone', outline: {documentId: upload.id}}]);
});

test('a phone that was off for longer than its session still hands in its cash', async () => {
  const {syncer, session} = await phoneWithCash();
  await manage('deactivate');
  branch.passDays(20);
  await syncer.sync();
  expect(session.state.revokedAs).toBe('deactivated');
  expect(await reviewList()).toMatchObject([{outline: {cash: SHEET_CASH}}]);
});

test('after her own sign-out, a deactivated officer hands in her cash by trying to sign in', async () => {
  const {syncer, session} = await phoneWithCash();
  await session.signOut();
  await manage('deactivate');
  await session.signIn();
  await syncer.sync();
  expect(session.state).toMatchObject({status: 'revoked', revokedAs: 'deactivated'});
  expect(await reviewList()).toMatchObject([{kind: 'deactivated', outline: {cash: SHEET_CASH}}]);
});

test('a phone that a restored server never saw is still locked, and hands in its cash', async () => {
  const {server} = branch;
  const restoreBackup = await takeBackup(server, {now: () => server.clock.now});
  const {syncer, session} = await phoneWithCash();
  await restoreBackup();
  const {db} = server.database;
  server.admin.token = (await startSession(db, server.admin.id, server.clock.now)).sessionToken;
  await manage('sign-out');
  await syncer.sync();
  expect(session.state.revokedAs).toBe('signedOut');
  expect(await reviewList()).toMatchObject([{kind: 'lostPhone', outline: {cash: SHEET_CASH}}]);
});

test("whoever holds an administrator's lost phone can neither read, post nor decide", async () => {
  const {server} = branch;
  const {call, admin, clock} = server;
  await call(admin, 'POST', `/officers/${server.officer.id}`, {role: 'admin'});
  const {keychain, syncer} = await phoneWithCash();
  await manage('sign-out');
  await syncer.sync();
  const request = {refreshToken: keychain.tokens.refreshToken, officerId: server.officer.id};
  const handIn = () => call(undefined, 'POST', '/auth/hand-in', request);
  const holder = {token: (await handIn()).body.sessionToken};

  const {paths} = (await call(undefined, 'GET', '/openapi.json')).body;
  const open = [];
  for (const [path, methods] of Object.entries<object>(paths)) {
    for (const [method, {security}] of Object.entries(methods)) {
      if (security) continue;
      const {status} = await call(holder, method.toUpperCase(), path.replace(/[{}]/g, ''));
      if (status !== 401) open.push(`${method} ${path}`);
    }
  }
  expect(open.sort()).toEqual(['post /documents', 'post /sync/push']);

  const [{id: recordId}] = await reviewList();
  const payload = {status: 'applied', reason: 'Mine'};
  const decision = {id: 'decision', entity: 'reviewItem', op: 'update', recordId, baseVersion: 1};
  const {body} = await call(holder, 'POST', '/sync/push', {changes: [{...decision, payload}]});
  expect(body.results).toMatchObject([{status: 'rejected', code: 'forbidden'}]);
  expect((await call(undefined, 'POST', '/auth/refresh', request)).body.code).toBe('signedOut');
  clock.now += HAND_IN_MS + DAY_MS;
  expect((await handIn()).status).toBe(401);
});
