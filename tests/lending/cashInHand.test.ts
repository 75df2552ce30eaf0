import {receiptsNumbered} from '@field/core/cash/receipt';
import {receiptNumberOf} from '@field/core/cash/receiptNumber';
import {cashToday} from '@field/offline/cash/cashInHand';
import {takePayment} from '@field/offline/cash/payments';
import {openDraft} from '@field/offline/lending/sheets';
import {creation, revision} from '@field/offline/store/edits';
import {branchForEachTest, CENTER, idsOf, OTHER_CENTER, saved} from './branch';

const branch = branchForEachTest();

const pay = ({store}, name: string, fields, id = store.newIds()()) =>
  takePayment(store, id, {...idsOf(name), ...fields});

/** Syncs, and expects the officer's phone, the administrator's and the server to agree. */
async function expectInHand(amount: number) {
  const {officer, admin, server} = branch;
  for (const phone of [admin, officer, admin]) await phone.sync();
  const {officers} = await admin.api.get('/reports/cash');
  expect([
    cashToday(officer.store).inHand,
    cashToday(admin.store, server.officer.id).inHand,
    officers.find(each => each.officerId === server.officer.id).cashInHand,
  ]).toEqual([amount, amount, amount]);
}

test('cash in hand counts unsynced work once, and outlasts its center and its postings', async () => {
  const {officer, admin, server, today} = branch;
  await officer.submit({asha: {collected: '0'}});
  await saved(pay(officer, 'asha', {loanAmount: 60.5}));
  const shown = new Set([cashToday(officer.store).inHand]);
  const stop = officer.store.subscribe(() => shown.add(cashToday(officer.store).inHand));
  await expectInHand(300.5);
  stop();
  expect([...shown]).toEqual([300.5]);

  await admin.save(
    creation('cashHandover', 'handover-1', {
      officerId: server.officer.id,
      amount: 2800,
      date: today(),
    }),
  );
  await admin.save(revision('cashHandover', 'handover-1', {amount: 280, note: 'A zero too many'}));
  await admin.save(revision('center', CENTER, {officerId: server.colleague.id}));
  await expectInHand(20.5);
  branch.passDays(70);
  const {store} = await branch.phoneOf(server.officer);
  expect(cashToday(store)).toEqual({carriedOver: 20.5, lines: [], inHand: 20.5});
});

test('too much is refused with what is owed, and three taps make one payment', async () => {
  const {officer} = branch;
  expect((await pay(officer, 'asha', {loanAmount: 1001})).problems).toEqual([
    {code: 'aboveOutstanding', field: 'loanAmount', params: {max: 1000}},
  ]);
  const taps = await Promise.all(
    [1, 2, 3].map(() => pay(officer, 'asha', {loanAmount: 50}, 'payment-1')),
  );
  expect(taps.map(tap => tap.problems?.[0].code)).toEqual([
    undefined,
    'alreadySaved',
    'alreadySaved',
  ]);
  await expectInHand(50);
});

test("another phone's reference is refused by name, and the payment waits to be corrected", async () => {
  const {officer, admin, post} = branch;
  const mobile = {loanAmount: 100, method: 'mobileMoney', reference: 'QK7AB12'};
  await admin.save(post('bina', mobile));
  await saved(pay(officer, 'asha', mobile, 'payment-1'));
  await expectInHand(0);
  const [stuck] = officer.store.pendingChanges;
  expect(stuck.results).toMatchObject([{code: 'referenceUsed', field: 'reference'}]);
  const {rows} = openDraft(officer.store, CENTER, branch.today());
  expect(rows.find(row => row.clientId === 'client-asha').dueAmount).toBe(0);
  await saved(
    officer.store.decide(stuck, {kind: 'correct', fields: {'payment-1': {reference: 'QK7AB13'}}}),
  );
  await expectInHand(0);
  expect(admin.owed('asha')).toBe(900);
});

test.each([
  [
    'moved',
    'leftBehind',
    [900, 0],
    () => revision('client', 'client-asha', {centerId: OTHER_CENTER}),
  ],
  ['paid off', 'overpayment', [0, 100], () => branch.post('asha', {loanAmount: 1000})],
])('a payment taken as the client is %s goes to review', async (_, kind, balances, meanwhile) => {
  const {officer, admin} = branch;
  await admin.save(meanwhile());
  await saved(pay(officer, 'asha', {loanAmount: 100}));
  await expectInHand(100);
  expect(officer.store.pendingChanges).toMatchObject([{state: 'review'}]);
  branch.passDays(1);
  expect(await branch.decide('applied')).toMatchObject({kind});
  await expectInHand(100);
  expect([admin.owed('asha'), admin.savings('asha')]).toEqual(balances);
  expect(admin.store.book.get('client', 'client-asha').cashInReview).toBeUndefined();
});

test('the server finds a receipt that no phone holds any longer, even of a duplicate sheet', async () => {
  const {officer, server} = branch;
  const second = await branch.phoneOf(server.officer);
  for (const phone of [officer, second]) await phone.submit();
  await saved(pay(officer, 'asha', {loanAmount: 50}, 'payment-1'));
  const rowIds = [officer, second].map(
    ({store}) => store.book.find('collectionEntry', 'clientId', 'client-asha')[0].id,
  );
  for (const phone of [officer, second]) await phone.sync();
  await expectInHand(390);
  expect(cashToday(second.store).inHand).toBe(390);

  branch.passDays(70);
  const {store, api} = await branch.phoneOf(server.admin);
  const found = [];
  for (const number of [...rowIds, 'payment-1'].map(receiptNumberOf)) {
    expect(receiptsNumbered(store.book, number)).toEqual([]);
    found.push(
      ...receiptsNumbered(store.book, number, await api.get(`/reports/receipts/${number}`)),
    );
  }
  expect(found).toMatchObject([
    {total: 120, stillOwed: 900, standing: 'posted'},
    {total: 120, standing: 'setAside'},
    {total: 50, stillOwed: 850},
  ]);
});
