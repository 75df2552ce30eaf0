import {addDaysTo, DAY_MS} from '@field/core/values/dates';
import {correctLine} from '@field/offline/lending/corrections';
import {creation, revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, PRODUCT, saved} from './branch';
import {pushEdits} from './pushEdits';

const branch = branchForEachTest();
const {clientId} = idsOf('asha');

const lineOf = (kind: string) =>
  branch.admin.store.book.find('ledgerLine', 'clientId', clientId).find(line => line.kind === kind);

const correct = (kind: string, loanAmount: number, savingsAmount: number) =>
  correctLine(branch.admin, lineOf(kind), {loanAmount, savingsAmount, reason: 'Miscounted'});

async function holdMeeting() {
  await branch.officer.submit();
  await branch.officer.sync();
  await branch.admin.sync();
}

async function report(user = branch.server.admin, from = '2027-03-01', to = '2027-03-31') {
  await branch.admin.sync();
  return branch.server.call(user, 'GET', `/reports/collections?from=${from}&to=${to}`);
}

test("a correction erases nothing, and counts towards the officer's day", async () => {
  const {admin, officer, server, today, passDays} = branch;
  const date = today();
  await holdMeeting();
  passDays(2);
  await saved(correct('collection', 10, 20));

  expect((await report()).body.totals).toEqual([
    {date, officerId: server.officer.id, centerId: CENTER, collectedTotal: 210, savingsTotal: 40},
  ]);
  await officer.sync();
  expect([officer.owed('asha'), officer.savings('asha')]).toEqual([990, 20]);
  expect(admin.store.book.find('ledgerLine', 'clientId', clientId)).toHaveLength(4);
  expect((await correct('collection', 0, 0)).problems).toMatchObject([{code: 'alreadyReversed'}]);
});

test('a withdrawal is limited to the balance, and neither it nor its reversal is a collection', async () => {
  const {admin, post} = branch;
  await holdMeeting();
  expect(admin.refusal(post('asha', {kind: 'withdrawal', savingsAmount: 20.01}))).toBe(
    'moreThanSaved',
  );
  await admin.save(post('asha', {kind: 'withdrawal', savingsAmount: 15}));
  expect((await correct('collection', 0, 0)).problems).toMatchObject([{code: 'moreThanSaved'}]);
  await saved(correct('withdrawal', 0, 5));

  expect((await report()).body.totals).toMatchObject([{collectedTotal: 300, savingsTotal: 40}]);
  expect(admin.savings('asha')).toBe(15);
});

test("an administrator's payment needs a reason, a debt and a possible date", () => {
  const {admin, post, today} = branch;
  const payment = fields => post('asha', {loanAmount: 100, ...fields});
  expect(admin.refusal(payment({}))).toBeUndefined();
  expect(admin.refusal(payment({reason: undefined}))).toBe('required');
  expect(admin.refusal(payment({loanAmount: 1000.01}))).toBe('moreThanOwed');
  expect(admin.refusal(payment({date: addDaysTo(today(), 1)}))).toBe('inTheFuture');
  expect(admin.refusal(payment({date: addDaysTo(today(), -365)}))).toBe('beforeDisbursement');
});

test('a client who owes or holds money cannot be closed, nor a closed one be made to owe', async () => {
  const {admin, post} = branch;
  const closing = revision('client', clientId, {status: 'closed', closeReason: 'Moved away'});
  await holdMeeting();
  expect(admin.refusal(closing)).toBe('loanOpen');
  await admin.save(post('asha', {loanAmount: 900}));
  expect(admin.refusal(closing)).toBe('savingsRemain');
  await admin.save(post('asha', {kind: 'withdrawal', savingsAmount: 20}));
  await admin.save(closing);
  expect((await correct('payment', 0, 0)).problems).toMatchObject([{code: 'clientNotActive'}]);
});

test.each([
  [{principal: 6000}, 'amountOutOfRange'],
  [{principal: -1}, 'negativeAmount'],
  [{principal: 1000.125}, 'tooManyDecimals'],
  [{termCount: 21}, 'termOutOfRange'],
  [{status: 'disbursed'}, 'startsApplied'],
])('phone and server both refuse an application with %j', async (fields, code) => {
  const {officer, server} = branch;
  const payload = {clientId, productId: PRODUCT, principal: 1000, termCount: 10, ...fields};
  expect(officer.refusal(creation('loanAccount', 'loan-0002', payload))).toBe(code);
  const change = {id: 'change-01', entity: 'loanAccount', recordId: 'loan-0002', op: 'create'};
  const changes = [{...change, payload, baseVersion: 0}];
  const {body} = await server.call(server.officer, 'POST', '/sync/push', {changes});
  expect(body.results).toMatchObject([{status: 'rejected', code}]);
});

test('a loan keeps its terms when its product changes, and an inactive product takes no more', async () => {
  const {admin} = branch;
  await admin.save(revision('loanProduct', PRODUCT, {annualRatePct: 30, active: false}));
  await admin.sync();
  expect(admin.row('asha')).toMatchObject({dueAmount: 100, outstanding: 1000});
  const application = {clientId, productId: PRODUCT, principal: 1000, termCount: 10};
  expect(admin.refusal(creation('loanAccount', 'loan-0002', application))).toBe('productInactive');
});

test('history that has left the phone is read online, by those who have the center', async () => {
  const {server, passDays, phoneOf} = branch;
  await holdMeeting();
  const [sheet] = branch.officer.store.book.all('collectionSheet');
  passDays(61);
  const {book} = (await phoneOf(server.officer)).store;
  expect([...book.all('ledgerLine'), ...book.all('collectionEntry')]).toEqual([]);

  const ledger = `/reports/clients/${clientId}/ledger`;
  const rows = `/reports/sheets/${sheet.id}/entries`;
  expect((await server.call(server.officer, 'GET', ledger)).body.lines).toContainEqual(
    expect.objectContaining({kind: 'collection', loanAmount: 100, savingsAmount: 20}),
  );
  expect((await server.call(server.officer, 'GET', rows)).body.entries).toHaveLength(4);
  for (const stranger of [server.colleague, await server.addOtherBranch()]) {
    for (const path of [ledger, rows])
      expect((await server.call(stranger, 'GET', path)).status).toBe(404);
  }
});

test("totals are for the branch's administrator, and for at most a year", async () => {
  const {server} = branch;
  await holdMeeting();
  expect((await report(server.officer)).status).toBe(403);
  expect((await report(await server.addOtherBranch())).body.totals).toEqual([]);
  expect((await report(server.admin, '2025-01-01')).status).toBe(400);
  expect((await report(server.admin, '2027-02-30')).status).toBe(400);
});

test('a correction moves cash between a loan and savings, and changes no total of cash', async () => {
  const {admin, officer} = branch;
  await officer.submit({asha: {savings: '0'}});
  await officer.sync();
  await admin.sync();
  await saved(correct('collection', 80, 20));
  expect((await report()).body.totals).toMatchObject([{collectedTotal: 280, savingsTotal: 40}]);
  expect([admin.owed('asha'), admin.savings('asha')]).toEqual([920, 20]);
  await saved(correct('payment', 100, 0));
  await admin.sync();
  expect([admin.store.pendingChanges, admin.owed('asha'), admin.savings('asha')]).toEqual([
    [],
    900,
    0,
  ]);
});

test("a correction moves cash to the client's other loan, as far as that was owed on the day", async () => {
  const {admin, today, passDays, post} = branch;
  async function lend(id: string) {
    await admin.save(
      creation('loanAccount', id, {clientId, productId: PRODUCT, principal: 500, termCount: 5}),
    );
    await admin.save(revision('loanAccount', id, {status: 'approved'}));
    await admin.save(revision('loanAccount', id, {status: 'disbursed', disbursedOn: today()}));
  }
  const move = otherLoans =>
    correctLine(admin, lineOf('payment'), {
      loanAmount: 80,
      savingsAmount: 0,
      otherLoans,
      reason: 'Wrong loan',
    });
  await lend('loan-0002');
  await admin.save(post('asha', {loanAmount: 100, savingsAmount: 5}));
  passDays(1);
  await admin.sync();
  await lend('loan-0003');

  expect((await move({'loan-0003': 25})).problems).toMatchObject([{code: 'beforeDisbursement'}]);
  expect((await move({'loan-of-bina': 25})).problems).toMatchObject([{code: 'accountNotOpen'}]);
  expect((await move({'loan-0002': 501})).problems).toMatchObject([
    {code: 'moreThanOwed', field: 'otherLoans.loan-0002'},
  ]);
  await saved(move({'loan-0002': 25}));
  await admin.sync();
  const {outstanding} = admin.store.confirmedBook.get('loanAccount', 'loan-0002');
  expect([admin.owed('asha'), admin.savings('asha'), outstanding]).toEqual([920, 0, 475]);
});

test('cash reaches the pull by its arrival, and the totals show that it came late', async () => {
  const {admin, server, post, today} = branch;
  const date = addDaysTo(today(), -85);
  await pushEdits(server, server.admin, [post('asha', {savingsAmount: 30, date})], {
    at: server.clock.now - 85 * DAY_MS,
  });
  const late = [{date, postedOn: today(), savingsTotal: 30}];
  await admin.save(post('asha', {loanAmount: 100}));

  expect((await report(server.admin, today(), today())).body).toMatchObject({
    totals: [{collectedTotal: 100, savingsTotal: 0}],
    late,
  });
  expect((await report(server.admin, date, date)).body).toMatchObject({
    totals: [{savingsTotal: 30}],
    late,
  });
  expect(admin.store.confirmedBook.find('ledgerLine', 'date', date)).toHaveLength(1);
});

test('a sheet that is released from review after 70 days reaches the pull', async () => {
  const {admin, officer, server, passDays, decide, today} = branch;
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await admin.sync();
  await officer.submit();
  await officer.sync();
  passDays(70);
  await decide('applied');
  expect(lineOf('collection')).toMatchObject({loanAmount: 100, postedOn: today()});
  expect(admin.store.book.find('collectionEntry', 'postedOn', today())).toHaveLength(4);
});
