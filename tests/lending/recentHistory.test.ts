import {receiptOf} from '@field/core/cash/receipt';
import {calendarOf} from '@field/core/centers/calendar';
import {missedMeetings, sheetOn} from '@field/core/collections/pastMeetings';
import {AGING_ENTITIES} from '@field/core/protocol/recentHistory';
import {seenFieldsOf} from '@field/core/review/cashDecision';
import {cashToday} from '@field/offline/cash/cashInHand';
import {correctLine} from '@field/offline/lending/corrections';
import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {creation, revision} from '@field/offline/store/edits';
import {openPhone} from '../sync/rig';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER, saved} from './branch';

const branch = branchForEachTest();
const {clientId} = idsOf('asha');

const held = ({store: {book}}) =>
  Object.fromEntries(
    AGING_ENTITIES.map(entity => [
      entity,
      book
        .all(entity)
        .map(({id}) => id)
        .sort(),
    ]),
  );

const counts = phone =>
  Object.fromEntries(Object.entries(held(phone)).map(([entity, ids]) => [entity, ids.length]));

async function holdMeeting(phone = branch.officer, typed = {}) {
  await phone.sync();
  await phone.submit(typed);
  await phone.sync();
  return sheetOn(phone.store.book, CENTER, branch.today());
}

async function passDays(days: number) {
  branch.passDays(days);
  await branch.officer.sync();
  await branch.admin.sync();
}

async function readOnline({api, store}, path: string) {
  const read = {records: await api.get(`/reports/${path}`)};
  await store.includeOlder(read);
  return read;
}

/** What has aged on a phone, what a relaunch finds, and what a new phone is sent must all agree. */
async function expectToHold(role: 'officer' | 'admin', expected) {
  const [phone, user] = [branch[role], branch.server[role]];
  expect(counts(phone)).toMatchObject(expected);
  expect(held(await openPhone(branch.server, user, phone.storage))).toEqual(held(phone));
  const {records} = await phone.api.get('/sync/pull', {history: 'recent'});
  // Cash entries are summed up only when their officer has news.
  const {cashEntry: _summed, ...others} = held(phone);
  for (const [entity, ids] of Object.entries(others))
    expect(records.flatMap(row => (row.entity === entity ? row.id : [])).sort()).toEqual(ids);
}

test("sheets and visits leave an officer's phone after 60 days, and her cash entries stay", async () => {
  await holdMeeting();
  await passDays(60);
  await expectToHold('officer', {collectionSheet: 1, visit: 1, collectionEntry: 4, ledgerLine: 4});
  await passDays(1);
  await expectToHold('officer', {collectionSheet: 0, visit: 0, collectionEntry: 0, cashEntry: 1});
});

test("others' collections leave an administrator's phone after 7 days, and her own stay", async () => {
  await holdMeeting();
  await passDays(7);
  await expectToHold('admin', {collectionSheet: 1, collectionEntry: 4, ledgerLine: 3 + 4});
  await holdMeeting(branch.admin, {gita: null});
  await passDays(8);
  await expectToHold('admin', {collectionSheet: 2, collectionEntry: 3, ledgerLine: 3 + 3});
});

test('a pull that does not ask for less has it all, and takes no cursor that has skipped some', async () => {
  const {server, admin} = branch;
  await holdMeeting();
  const pull = (query = '') => server.call(server.admin, 'GET', `/sync/pull${query}`);
  const entitiesIn = ({body}) => body.records.map(({entity}) => entity);
  await passDays(8);
  expect(entitiesIn(await pull())).toContain('collectionEntry');
  await passDays(60);
  const whole = await pull();
  expect(entitiesIn(whole)).toEqual(expect.arrayContaining(['collectionSheet', 'visit']));
  expect(whole.body).not.toHaveProperty('collectionsFrom');
  expect((await pull(`?since=${whole.body.cursor}&history=recent`)).body.records).toEqual([]);
  expect((await pull(`?since=${admin.store.pullState.cursor}`)).body.code).toBe('badCursor');
});

test('a meeting whose sheet has left the phone is not taken for a missed one', async () => {
  const {officer, today} = branch;
  const {meetingDate} = await holdMeeting();
  await passDays(70);
  const missed = (from?: string) =>
    missedMeetings(officer.store.book, officer.store.book.all('center'), today(), from);
  expect(missed(officer.store.pullState.historyFrom)).toHaveLength(8);
  const read = await readOnline(officer, `centers/${CENTER}/sheets`);
  expect(missed()).toHaveLength(9);
  await officer.store.excludeOlder(read);
  expect(sheetOn(officer.store.book, CENTER, meetingDate)).toBeUndefined();
});

test('a sheet on the day of a rescheduling stays for as long as its center does', async () => {
  const {admin, officer, server} = branch;
  await admin.save(revision('center', CENTER, {meetingWeekday: 5}));
  await admin.sync();
  const {meetingDate} = await holdMeeting();
  await passDays(61);
  await expectToHold('officer', {collectionSheet: 1});
  const {book} = (await branch.phoneOf(server.officer)).store;
  expect(calendarOf(book, book.get('center', CENTER)).on(meetingDate)).toBeDefined();
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await admin.sync();
  await officer.sync();
  expect(counts(officer).collectionSheet).toBe(0);
});

test("an officer's cash in hand stays right on the administrator's phone", async () => {
  const {admin, server} = branch;
  const inHand = ({store}) => cashToday(store, server.officer.id).inHand;
  for (const weeks of [1, 2, 3]) {
    await holdMeeting();
    await passDays(7);
    expect(inHand(admin)).toBe(340 * weeks);
  }
  expect(counts(admin).cashEntry).toBe(2);
  await passDays(30);
  const fresh = await branch.phoneOf(server.admin);
  expect([inHand(admin), inHand(fresh), counts(fresh).cashEntry]).toEqual([1020, 1020, 1]);
  await holdMeeting(branch.officer, {asha: null, bina: null, gita: null});
  await admin.sync();
  expect(inHand(admin)).toBe(1040);
});

describe('on an administrator’s phone, nothing counts twice', () => {
  /** The server takes the queue, but the phone hears only a proxy's refusal, and so goes on pulling. */
  async function loseReply() {
    const {store, api} = branch.admin;
    const {pendingChanges} = store;
    await api.post('/sync/push', {changes: pendingChanges.flatMap(({changes}) => changes)});
    await store.takeRefusal(pendingChanges, {status: 400, message: 'Refused'});
  }

  test.each([0, 8, 60])('when pulls follow a lost reply for %d days', async days => {
    const {admin} = branch;
    const figures = () => [
      admin.owed('asha'),
      admin.savings('asha'),
      admin.store.book.all('collectionSheet').map(sheet => sheet.collectedTotal),
    ];
    await admin.submit();
    await admin.save(branch.post('asha', {loanAmount: 30}));
    await loseReply();
    await passDays(days);
    expect([admin.store.pendingChanges.length, ...figures()]).toEqual([2, 870, 20, [300]]);
    for (const each of admin.store.pendingChanges) await admin.store.decide(each, {kind: 'retry'});
    await admin.sync();
    expect([admin.store.pendingChanges.length, ...figures()]).toEqual([0, 870, 20, [300]]);
  });

  test("when her sheet repeats an officer's, whose rows she no longer holds", async () => {
    const {admin} = branch;
    const draft = admin.draft();
    await admin.store.save([sheetDrafts.put(draft)]);
    await holdMeeting();
    await passDays(8);
    await saved(submitSheet(admin.store, draft));
    expect([admin.owed('asha'), admin.savings('asha')]).toEqual([900, 20]);
  });
});

describe('with what is read online, an administrator', () => {
  test('corrects an old collection, which counts once until it is sent', async () => {
    const {admin, server} = branch;
    await holdMeeting();
    await passDays(8);
    const read = await readOnline(admin, `clients/${clientId}/ledger`);
    const line = admin.store.book.all('ledgerLine').find(({kind}) => kind === 'collection');
    await saved(correctLine(admin, line, {loanAmount: 60, savingsAmount: 20, reason: 'Typo'}));
    await admin.store.excludeOlder(read);
    expect([admin.owed('asha'), admin.store.leftOut.size]).toEqual([940, 0]);
    await admin.sync();
    expect((await branch.phoneOf(server.officer)).owed('asha')).toBe(940);
  });

  test('decides a differing row of an old meeting by the true figures', async () => {
    const {admin, server} = branch;
    const second = await branch.phoneOf(server.officer);
    await second.submit({asha: {collected: '70'}});
    const {id: sheetId} = await holdMeeting();
    await second.sync();
    await passDays(61);
    await readOnline(admin, `sheets/${sheetId}/entries`);
    const seen = seenFieldsOf(admin.store.book, {sheetId, clientId});
    expect(seen).toEqual({seenPosted: 120, seenOwed: 900, seenSaved: 20});
    const [{id}] = admin.store.book.all('reviewItem');
    await admin.save(revision('reviewItem', id, {status: 'applied', reason: 'Checked', ...seen}));
    await admin.sync();
    expect([admin.store.pendingChanges, admin.owed('asha')]).toEqual([[], 930]);
  });

  test('is asked what the officer would be, on the sheet of a missed meeting', async () => {
    const {admin, officer} = branch;
    const missedOn = branch.today();
    await passDays(7);
    await holdMeeting(officer, {asha: {collected: '100'}});
    await passDays(8);
    await readOnline(admin, `centers/${CENTER}/meetings/${missedOn}`);
    expect(admin.row('asha', missedOn)).toEqual({...officer.row('asha', missedOn), dueAmount: 100});
  });

  test('draws an old receipt as it was given', async () => {
    const {admin, officer} = branch;
    await holdMeeting();
    const [{id}] = officer.store.book.find('collectionEntry', 'clientId', clientId);
    const given = receiptOf(officer.store.book, id);
    await passDays(7);
    await holdMeeting();
    await passDays(61);
    await readOnline(admin, `clients/${clientId}/ledger?entryId=${id}`);
    expect(receiptOf(admin.store.book, id)).toEqual({...given, stillOwed: 900});
  });
});

test('old visits are read online, by their client or center', async () => {
  const {officer, server} = branch;
  const visit = {clientId, centerId: CENTER, purpose: 'followUp', at: server.clock.now};
  await officer.save(creation('visit', 'visit-asha', visit));
  await holdMeeting();
  await passDays(61);
  const purposes = () => officer.store.book.all('visit').map(({purpose}) => purpose);
  await readOnline(officer, `clients/${clientId}/visits`);
  expect(purposes()).toEqual(['followUp']);
  await readOnline(officer, `centers/${CENTER}/visits`);
  expect(purposes()).toEqual(['followUp', 'collection']);
});

test("after a move, a client's lines go with her, and her rows stay with their sheet", async () => {
  const {admin, officer, server} = branch;
  const sheet = await holdMeeting();
  const [row] = officer.store.book.find('collectionEntry', 'clientId', clientId);
  await admin.save(revision('client', clientId, {centerId: OTHER_CENTER}));
  await admin.sync();
  for (const path of [
    `sheets/${sheet.id}/entries`,
    `centers/${CENTER}/meetings/${sheet.meetingDate}`,
  ]) {
    const {entries, lines} = await officer.api.get(`/reports/${path}`);
    expect([entries.length, lines.length]).toEqual([4, 3]);
  }
  const ledger = `/reports/clients/${clientId}/ledger?entryId=${row.id}`;
  const {body} = await server.call(server.colleague, 'GET', ledger);
  expect([body.sheets, body.entries, body.lines.length]).toEqual([[], [], 2]);
});
