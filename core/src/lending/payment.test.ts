import {overdueClients} from '../cash/overdue';
import {afterPayment, newDraft, withAmount} from '../collections/sheetDraft';
import {
  BRANCH,
  CENTER,
  create,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  TODAY,
} from '../testing/memoryBranch';
import {MemoryServer} from '../testing/memoryServer';
import {addDaysTo} from '../values/dates';

const ASHA = idsOf('asha');
const [SERVER, PHONE] = [{actor: OFFICER}, {actor: OFFICER, onServer: false}];
const payment = (fields, id = 'payment-1') => [
  create('ledgerLine', id, {...ASHA, kind: 'payment', date: TODAY, loanAmount: 40, ...fields}),
];
const mobile = (reference, id?, fields?) =>
  payment({method: 'mobileMoney', reference, ...fields}, id);
const reversal = payment({kind: 'reversal', reversesId: 'payment-1', reason: 'Slip'}, 'reversal-1');

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));
const ashasRow = (date = TODAY) =>
  newDraft(branch.book, BRANCH, CENTER, date).rows.find(row => row.clientId === ASHA.clientId);

test.each([
  [{date: LAST_WEEK}, 'notToday', 'date'],
  [{date: NEXT_WEEK}, 'notToday', 'date'],
  [{loanAmount: 0}, 'nothingToPost', 'loanAmount'],
  [{loanAccountId: undefined}, 'accountNotOpen', 'loanAccountId'],
  [{savingsAmount: 5, savingsAccountId: undefined}, 'accountNotOpen', 'savingsAccountId'],
  [{method: 'mobileMoney'}, 'required', 'reference'],
  [{method: 'mobileMoney', reference: '--'}, 'required', 'reference'],
  [{reference: 'QK7'}, 'referenceWithCash', 'reference'],
  [{kind: 'withdrawal'}, 'forbidden', 'kind'],
  [{kind: 'reversal', reversesId: 'some-line'}, 'forbidden', 'kind'],
  [{correctsId: 'some-line'}, 'forbidden', 'correctsId'],
])("an officer's payment with %j is refused as %s", (fields, code, field) => {
  for (const where of [PHONE, SERVER])
    expect(branch.attempt(payment(fields), where)).toEqual({code, field});
});

test('her phone refuses more than is owed, and the server holds the excess', () => {
  const tooMuch = payment({loanAmount: 1000.01, savingsAmount: 20});
  expect(branch.attempt(tooMuch, PHONE).code).toBe('moreThanOwed');
  branch.save(tooMuch, SERVER);
  expect(branch.book.get('ledgerLine', 'payment-1')).toMatchObject({
    loanAmount: 1000,
    savingsAmount: 20,
  });
  expect(branch.book.all('reviewItem')).toMatchObject([{kind: 'overpayment', heldAmount: 0.01}]);
});

test('a payment that arrives over a month late is held, and no sheet asks for it again', () => {
  branch.save(payment({}), {...SERVER, receivedAt: Date.parse(addDaysTo(TODAY, 31))});
  expect(branch.book.get('ledgerLine', 'payment-1')).toBeUndefined();
  expect(branch.book.all('reviewItem')).toMatchObject([{kind: 'lateCash', heldAmount: 40}]);
  expect(ashasRow().dueAmount).toBe(60);
});

test('a reference is used once, however it is typed, until its payment is reversed', () => {
  branch.save(mobile('QK7AB12'), SERVER);
  const again = mobile(' qk7-ab १२', 'payment-2');
  expect(branch.attempt(again, SERVER)).toEqual({code: 'referenceUsed', field: 'reference'});
  branch.save(reversal);
  expect(branch.attempt(again, SERVER)).toBeUndefined();
});

test('a payment in review keeps its reference', () => {
  branch.save(mobile('QK7AB12', undefined, {loanAccountId: idsOf('bina').loanAccountId}), SERVER);
  expect(branch.book.all('reviewItem')).toHaveLength(1);
  expect(branch.attempt(mobile('QK7AB12', 'payment-2'), SERVER).code).toBe('referenceUsed');
});

test("a new sheet asks for the rest, and a deposit counts only towards that day's", () => {
  branch.save(payment({savingsAmount: 5}), SERVER);
  branch.save(payment({savingsAmount: 10, loanAmount: 0}, 'payment-2'), SERVER);
  expect(ashasRow()).toMatchObject({dueAmount: 60, savingsDue: 5});
  expect(ashasRow(NEXT_WEEK)).toMatchObject({dueAmount: 160, savingsDue: 20});
  branch.save(reversal);
  expect(ashasRow()).toMatchObject({dueAmount: 100, savingsDue: 10});
});

test('an open sheet asks for the rest, and keeps what was typed or is owed from its own day', () => {
  const after = (row, date, collectedAmount) =>
    afterPayment(
      row,
      {...ASHA, date, collectedAmount, savingsAmount: 15},
      {book: branch.book, date: TODAY},
      BRANCH,
    );
  expect(after(ashasRow(), TODAY, 40)).toMatchObject({
    dueAmount: 60,
    collected: '60',
    outstanding: 960,
    savings: '5',
  });
  expect(after(ashasRow(), TODAY, 300)).toMatchObject({collected: '0', outstanding: 700});
  const typed = withAmount(ashasRow(), 'collected', '90', BRANCH);
  expect(after(typed, TODAY, 40)).toMatchObject({dueAmount: 60, collected: '90'});
  expect(after(ashasRow(), NEXT_WEEK, 100)).toMatchObject({collected: '100', savings: '20'});
  const others = newDraft(branch.book, BRANCH, CENTER, TODAY).rows.filter(
    row => row.clientId !== ASHA.clientId,
  );
  expect(others.map(row => after(row, TODAY, 40))).toEqual(others);
});

test('the overdue list adds up each client, the longest late first', () => {
  const listed = today =>
    overdueClients(branch.book, today).map(each => [
      each.client.firstName,
      each.arrears,
      each.daysLate,
    ]);
  expect(listed(TODAY)).toEqual([]);
  branch.lend(idsOf('bina').clientId, 'second-loan');
  branch.save(payment({loanAmount: 140}), SERVER);
  expect(listed(addDaysTo(NEXT_WEEK, 2))).toEqual([
    ['bina', 400, 9],
    ['asha', 60, 2],
  ]);
});

test("a payment in review does not block another's reference", () => {
  branch.save(mobile('QK7', 'payment-1', {loanAmount: 1200}), SERVER);
  expect(branch.attempt(mobile('QK8', 'payment-2'), SERVER)).toBeUndefined();
});

const NOT_HERS = {savingsAmount: 5, savingsAccountId: idsOf('devi').savingsAccountId};

test.each([
  [{}, [ASHA.loanAccountId, undefined], []],
  [{loanAmount: 0, savingsAmount: 5}, [undefined, ASHA.savingsAccountId], []],
  [NOT_HERS, [ASHA.loanAccountId, undefined], [5]],
  [{...NOT_HERS, loanAmount: 0}, undefined, [5]],
])('a payment with %j posts to %j, and holds %j', (fields, accounts, held) => {
  branch.save(payment(fields), SERVER);
  const line = branch.book.get('ledgerLine', 'payment-1');
  expect(line && [line.loanAccountId, line.savingsAccountId]).toEqual(accounts);
  expect(branch.book.all('reviewItem').map(item => item.heldAmount)).toEqual(held);
});

test.each([{date: LAST_WEEK, reason: 'Forgotten'}, {kind: 'withdrawal'}])(
  "today's deposit still counts after a line with %j",
  fields => {
    branch.save(payment({savingsAmount: 15}), SERVER);
    branch.save(payment({loanAmount: 0, savingsAmount: 3, ...fields}, 'payment-2'));
    expect(ashasRow().savingsDue).toBe(5);
  },
);

test("a held deposit is not asked for again on its day's sheet once it is applied", () => {
  const server = (branch = new MemoryServer());
  server.book.patch('loanAccount', ASHA.loanAccountId, {disbursedOn: NEXT_WEEK});
  server.take(payment({savingsAmount: 15}));
  server.book.patch('loanAccount', ASHA.loanAccountId, {disbursedOn: LAST_WEEK});
  expect(ashasRow().savingsDue).toBe(5);
  expect(server.decide('applied')).toBeUndefined();
  expect(ashasRow().savingsDue).toBe(5);
});
