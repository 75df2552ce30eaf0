import {LAST_WEEK, MemoryBranch, sheetOf, update} from '../testing/memoryBranch';
import {ASHA, cash, DEVI, payment, reversal} from '../testing/memoryServer';
import {paymentsOf} from './statement';

const byHand = (fields, id?) => payment({reason: 'At the branch', ...fields}, id);
const EARLY = {code: 'beforeDisbursement', field: 'date'};

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

test.each([
  [{loanAmount: 1001}, {code: 'moreThanOwed', field: 'loanAmount'}],
  [
    {kind: 'withdrawal', savingsAmount: 1},
    {code: 'moreThanSaved', field: 'savingsAmount'},
  ],
  [{loanAmount: 1, date: '2027-03-02'}, EARLY],
  [
    {kind: 'waiver', loanAmount: 1, method: 'mobileMoney'},
    {code: 'invalid', field: 'method'},
  ],
  [{...DEVI, savingsAmount: 1}, {code: 'clientNotActive'}],
])('a line with %j is refused', (fields, refusal) => {
  branch.save([update('client', DEVI.clientId, {status: 'closed', closeReason: 'Left'})]);
  expect(branch.attempt([byHand(fields)])).toEqual(refusal);
});

test.each([
  [{}, undefined],
  [{date: '2027-02-25'}, EARLY],
  [{loanAccountId: 'loan-second'}, EARLY],
])('cash from before its loan, corrected with %j, is answered %j', (fields, refusal) => {
  const [date, correctsId] = ['2027-02-24', 'row-2027-02-24-0'];
  branch.lend(ASHA.clientId, 'loan-second');
  branch.save(sheetOf(date, {...ASHA, ...cash(100)}));
  const right = byHand({correctsId, date, loanAmount: 80, ...fields});
  expect(branch.attempt([reversal(correctsId), right])).toEqual(refusal);
});

test.each([
  ['2027-03-05', undefined, undefined],
  ['2027-03-05', '2027-03-08', undefined],
  ['2027-03-05', '2027-03-07', 'overdrawnOnDay'],
  ['2027-03-08', '2027-03-07', undefined],
])(
  'on a phone, a withdrawal of %s with history from %s is answered %s',
  (date, historyFrom, code) => {
    branch.save([byHand({date: '2027-03-08', savingsAmount: 50})]);
    const withdrawal = payment({kind: 'withdrawal', date, savingsAmount: 40}, 'withdrawal');
    expect(branch.attempt([withdrawal], {onServer: false, historyFrom})?.code).toBe(code);
  },
);

test("a phone that has all of an account's lines judges any day", () => {
  branch.save([byHand({date: LAST_WEEK, savingsAmount: 50})]);
  const fields = {
    kind: 'withdrawal',
    date: '2026-01-01',
    loanAccountId: undefined,
    savingsAmount: 40,
  };
  const refusal = branch.attempt([payment(fields, 'withdrawal')], {
    onServer: false,
    historyFrom: LAST_WEEK,
  });
  expect(refusal.code).toBe('overdrawnOnDay');
});

test.each([
  [false, undefined, 1000],
  [true, 'notFound', 900],
])(
  'only a phone reverses a line by its description (on the server: %s)',
  (onServer, code, owed) => {
    branch.save([byHand({loanAmount: 100})]);
    branch.book.forget('ledgerLine', 'payment-1');
    const described = {
      kind: 'reversal',
      reversesId: 'payment-1',
      reversesKind: 'payment',
      loanAmount: 100,
    };
    expect(branch.attempt([byHand(described, 'reversal-1')], {onServer})?.code).toBe(code);
    expect(branch.book.get('loanAccount', ASHA.loanAccountId).outstanding).toBe(owed);
  },
);

test("a loan's payments are its opening line and its collections too, by date", () => {
  branch.save(sheetOf('2027-03-08', {...ASHA, ...cash(100)}));
  branch.save([byHand({kind: 'opening', date: LAST_WEEK, loanAmount: 30})]);
  const loan = branch.book.get('loanAccount', ASHA.loanAccountId);
  expect(paymentsOf(loan, branch.book.all('ledgerLine'))).toMatchObject({
    payments: [{loanAmount: 30}, {loanAmount: 100}],
    earlier: 0,
  });
});
