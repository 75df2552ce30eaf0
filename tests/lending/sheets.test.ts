import {centerStanding} from '@field/core/reports/portfolio';
import {dueToday} from '@field/core/lending/dues';
import {recentMeetings} from '@field/core/collections/pastMeetings';
import {cashInHand} from '@field/core/collections/sheet';
import {resumedDraft} from '@field/core/collections/sheetDraft';
import {unsubmittedSheets} from '@field/core/collections/unpostedCash';
import {addDaysTo} from '@field/core/values/dates';
import {openDraft, sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {creation, revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, saved} from './branch';

const branch = branchForEachTest();
const SHORT = {bina: {collected: '50'}, gita: {collected: '0', attended: false}};
const BORROWERS = ['asha', 'bina', 'gita'];
const sheetsOn = phone => phone.store.book.all('collectionSheet');

test('offline, 100, 50 and 0 against 100 each make 150, and next week asks 100, 150 and 200', async () => {
  const {officer, admin, passDays} = branch;
  await officer.submit(SHORT);
  const totals = {dueTotal: 300, collectedTotal: 150, rowCount: 4, presentCount: 3};
  expect(sheetsOn(officer)).toMatchObject([{...totals, status: 'submitted'}]);

  passDays(7);
  const dues = () =>
    BORROWERS.map(name => [officer.row(name).dueAmount, officer.row(name).arrearsAmount]);
  const expected = [
    [100, 0],
    [150, 50],
    [200, 100],
  ];
  expect(dues()).toEqual(expected);

  await officer.sync();
  await admin.sync();
  expect(dues()).toEqual(expected);
  expect(sheetsOn(admin)).toMatchObject([{...totals, status: 'synced'}]);
  expect(BORROWERS.map(admin.owed)).toEqual([900, 950, 1000]);
  expect(admin.store.book.all('visit')).toMatchObject([{purpose: 'collection', centerId: CENTER}]);
});

test('a client who only saves has a row, and cash in hand includes her 20', async () => {
  const {officer} = branch;
  expect(officer.row('devi')).toMatchObject({dueAmount: 0, savings: '20'});
  await officer.submit();
  expect(cashInHand(sheetsOn(officer)[0])).toBe(340);
  expect(officer.savings('devi')).toBe(20);
});

test('three quick submits and a lost reply post once', async () => {
  const {officer, admin, server} = branch;
  const draft = officer.draft();
  await officer.store.save([sheetDrafts.put(draft)]);
  const outcomes = await Promise.all([1, 2, 3].map(() => submitSheet(officer.store, draft)));
  expect(outcomes.map(({ok}) => ok)).toEqual([true, false, false]);

  const {changes} = officer.store.pendingChanges[0];
  await server.call(server.officer, 'POST', '/sync/push', {changes});
  await officer.sync();
  await admin.sync();
  expect([officer.owed('asha'), admin.owed('asha'), admin.savings('asha')]).toEqual([900, 900, 20]);
});

test('an invalid row, a future date and a clock at 1970 are refused by name', async () => {
  const {officer, today} = branch;
  await expect(officer.submit({asha: {collected: '1000.01'}})).rejects.toThrow('aboveOutstanding');
  await expect(officer.submit({}, addDaysTo(today(), 1))).rejects.toThrow('inTheFuture');
  await expect(officer.submit({}, '1970-01-07')).rejects.toThrow('clockWrong');
  expect(officer.store.pendingChanges).toEqual([]);
});

test('moving the meeting leaves past sheets alone, and asks for no installment twice', async () => {
  const {officer, admin, passDays, today} = branch;
  await officer.submit(SHORT);
  await officer.sync();
  const before = sheetsOn(officer);
  passDays(1);
  await admin.save(revision('center', CENTER, {meetingWeekday: 5}));
  await admin.sync();
  passDays(1);
  await officer.sync();

  expect(sheetsOn(officer)).toEqual(before);
  expect(BORROWERS.map(name => officer.row(name).dueAmount)).toEqual([0, 50, 100]);
  const {book} = officer.store;
  expect(recentMeetings(book, book.get('center', CENTER), today(), 5)).toHaveLength(1);
});

test("a center's figures count arrears only once a meeting has passed, held or missed", async () => {
  const {officer, passDays, today} = branch;
  const figures = () => ({
    ...centerStanding(officer.store.book, officer.store.book.get('center', CENTER), today()),
    dueToday: dueToday(officer.store.book, CENTER, today()),
  });
  expect(figures()).toMatchObject({outstanding: 3000, arrears: 0, savings: 0, dueToday: 300});
  await officer.submit(SHORT);
  expect(figures()).toMatchObject({outstanding: 2850, arrears: 150, savings: 40, dueToday: 0});

  passDays(7);
  expect(figures()).toMatchObject({arrears: 150, dueToday: 450});
  passDays(1);
  expect(figures()).toMatchObject({arrears: 450, dueToday: 0});
  const {book} = officer.store;
  const meetings = recentMeetings(book, book.get('center', CENTER), today(), 5);
  expect(meetings.map(({date, sheet}) => [date, sheet?.collectedTotal])).toEqual([
    ['2027-03-17', undefined],
    ['2027-03-10', 150],
  ]);
});

test('a sheet written late does not ask for what a later sheet took', async () => {
  const {officer, passDays, today} = branch;
  const missed = today();
  passDays(7);
  await officer.submit({gita: {collected: '0'}});
  expect(BORROWERS.map(name => officer.row(name, missed).dueAmount)).toEqual([0, 0, 100]);
});

test("last week's sheet, entered after this week's, asks for what is still owed from it", async () => {
  const {officer, passDays, today} = branch;
  const missed = today();
  passDays(7);
  await officer.submit({asha: {collected: '100'}, bina: {collected: '150'}});
  const dues = () => BORROWERS.map(name => officer.row(name, missed).dueAmount);
  expect(dues()).toEqual([100, 50, 0]);
  await officer.sync();
  expect(dues()).toEqual([100, 50, 0]);
});

test('the cash on an unsubmitted sheet is pointed to, and not asked for again', async () => {
  const {officer, admin, passDays, today, server} = branch;
  const {store} = officer;
  const forgotten = officer.draft(SHORT);
  await officer.save(sheetDrafts.put(forgotten));
  passDays(7);
  await officer.sync();
  expect(unsubmittedSheets(store.localTables.all(sheetDrafts), server.branch)).toMatchObject([
    {centerName: 'Rampur', date: forgotten.date, cash: 190},
  ]);

  const next = openDraft(store, CENTER, today());
  await officer.save(sheetDrafts.put(next));
  await saved(submitSheet(store, next));
  expect(BORROWERS.map(officer.owed)).toEqual([900, 850, 800]);
  await saved(submitSheet(store, openDraft(store, CENTER, forgotten.date)));
  await officer.sync();
  await admin.sync();
  expect([...BORROWERS.map(admin.owed), admin.savings('devi')]).toEqual([800, 800, 800, 40]);
});

test('neither a client nor her savings can be closed while she has cash on an open sheet', async () => {
  const {officer} = branch;
  const {clientId, savingsAccountId} = idsOf('devi');
  const refusals = () => [
    officer.refusal(revision('client', clientId, {status: 'closed', closeReason: 'Moved away'})),
    officer.refusal(revision('savingsAccount', savingsAccountId, {status: 'closed'})),
  ];
  await officer.save(sheetDrafts.put(officer.draft()));
  expect(refusals()).toEqual(['cashOnOpenSheet', 'cashOnOpenSheet']);
  await officer.save(sheetDrafts.put(officer.draft({devi: {savings: '0'}})));
  expect(refusals()).toEqual([undefined, undefined]);
});

test('a draft keeps what she saw, and an account opened meanwhile joins it at 0', async () => {
  const {officer} = branch;
  const draft = officer.draft(SHORT);
  const {clientId, savingsAccountId} = idsOf('bina');
  await officer.save(creation('savingsAccount', savingsAccountId, {clientId, meetingAmount: 30}));
  expect(resumedDraft(officer.store.book, draft).rows).toEqual([
    ...draft.rows,
    expect.objectContaining({savingsAccountId, loanAccountId: undefined, savings: '0'}),
  ]);
});

test('a loan closes at zero and leaves the sheet', async () => {
  const {officer, passDays} = branch;
  await officer.submit({bina: {collected: '1,000'}});
  await officer.sync();
  passDays(7);
  expect(officer.store.book.get('loanAccount', idsOf('bina').loanAccountId).status).toBe('closed');
  expect(officer.row('bina')).toBeUndefined();
});
