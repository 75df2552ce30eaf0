import {
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  PRODUCT,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {principalOutstanding} from './balances';
import {bringOverLoan, bringOverSavings} from './broughtOver';
import {generateRows} from '../collections/sheet';
import {lastInstallmentOf, withInterest} from './terms';

const {clientId} = idsOf('gita');
const [ACCOUNT, OPENING] = ['brought-1', 'brought-2'];
/** Five installments have fallen due, the fifth today. */
const RUNNING = {
  clientId,
  asOf: '2027-03-09',
  disbursedOn: '2027-02-03',
  principal: 9000,
  termCount: 30,
  outstanding: 8100,
};

let branch: MemoryBranch;
let count: number;
beforeEach(() => void ([branch, count] = [new MemoryBranch(), 0]));

const newId = () => `brought-${++count}`;
const changesFor = (fields?) =>
  bringOverLoan({...RUNNING, ...fields}, branch.book.get('loanProduct', PRODUCT), newId);
const bring = (fields?, setting?) => branch.attempt(changesFor(fields), setting);
const loan = () => branch.book.get('loanAccount', ACCOUNT);
const lines = () => branch.book.find('ledgerLine', 'clientId', clientId);
const line = fields =>
  create('ledgerLine', newId(), {clientId, date: RUNNING.asOf, reason: 'Misread', ...fields});
const reversal = () => line({kind: 'reversal', reversesId: OPENING});

test('a running loan need not fit its product, is never paid out, and has the right dues at once', () => {
  branch.save([update('loanProduct', PRODUCT, {active: false})]);
  expect(bring({loanNumber: 'L-7'})).toBeUndefined();
  expect(loan()).toMatchObject({
    status: 'disbursed',
    outstanding: 8100,
    installment: 300,
    loanNumber: 'L-7',
    appliedOn: RUNNING.disbursedOn,
  });
  expect(lines()).toMatchObject([{kind: 'opening', loanAmount: 900, date: RUNNING.asOf}]);
  expect(
    generateRows(branch.book, CENTER, TODAY).find(row => row.clientId === clientId).dueAmount,
  ).toBe(600);
});

test('it keeps its own interest and installment', () => {
  bring({totalInterest: 1000, agreedInstallment: 340, outstanding: 5000});
  expect([loan().installment, lastInstallmentOf(loan()), loan().outstanding]).toEqual([
    340, 140, 5000,
  ]);
  expect([principalOutstanding(loan()), withInterest(4500, loan())]).toEqual([4500, 5000]);
});

test.each([
  [7, 301],
  [200, 300],
])(
  "its product's rounding to %d gives %d, so that a last installment remains",
  (roundingStep, installment) => {
    branch.save([update('loanProduct', PRODUCT, {roundingStep})]);
    bring();
    expect(loan().installment).toBe(installment);
  },
);

test.each([
  [9000, 'disbursed', 0],
  [0, 'closed', 1],
])('with %d outstanding it is %s', (outstanding, status, lineCount) => {
  bring({outstanding});
  expect([loan().status, lines().length]).toEqual([status, lineCount]);
});

const MISFIT = {
  code: 'installmentMisfit',
  field: 'agreedInstallment',
  params: {total: 9000, term: 4},
};

test.each([
  [{termCount: 4, agreedInstallment: 3000}, MISFIT],
  [{termCount: 4, agreedInstallment: 2999.99}, undefined],
  [{termCount: 4, agreedInstallment: 1800}, MISFIT],
  [{termCount: 4, agreedInstallment: 1800.01}, undefined],
  [
    {principal: 0, outstanding: 0},
    {code: 'tooSmall', field: 'principal', params: {min: 1}},
  ],
  [{principal: 1, outstanding: 1}, undefined],
  [{disbursedOn: undefined}, {code: 'required', field: 'disbursedOn'}],
  [{disbursedOn: TODAY}, {code: 'inTheFuture', field: 'disbursedOn'}],
  [
    {asOf: NEXT_WEEK, outstanding: 9000},
    {code: 'inTheFuture', field: 'broughtOverOn'},
  ],
  [{approvedTerms: 'quoted'}, {code: 'statusOrder', field: 'status'}],
  [{undoReason: 'Wrong day'}, {code: 'statusOrder', field: 'status'}],
])('%j is answered %j', (fields, refusal) => {
  expect(bring(fields)).toEqual(refusal);
});

test('only an administrator brings a loan over, and only as disbursed', () => {
  const [account] = changesFor();
  expect(branch.attempt([account], {actor: OFFICER})).toEqual({
    code: 'forbidden',
    field: 'broughtOverOn',
  });
  expect(
    branch.attempt([{...account, payload: {...account.payload, status: 'applied'}}]).code,
  ).toBe('statusOrder');
});

test.each([{totalInterest: 0}, {agreedInstallment: 100}, {loanNumber: 'L-7'}])(
  'an application cannot carry %j',
  fields => {
    const application = create('loanAccount', ACCOUNT, {
      ...FIELDS.loanAccount,
      clientId,
      ...fields,
    });
    expect(branch.attempt([application])).toEqual({
      code: 'forbidden',
      field: Object.keys(fields)[0],
    });
  },
);

test('a corrected opening line stays one, even if it is sent as a payment', () => {
  bring();
  branch.save([
    reversal(),
    line({kind: 'payment', correctsId: OPENING, loanAccountId: ACCOUNT, loanAmount: 1200}),
  ]);
  expect([loan().outstanding, lines().at(-1).kind]).toEqual([7800, 'opening']);
});

test('its disbursement is undone and made again with no line', () => {
  bring({outstanding: 9000});
  branch.save([update('loanAccount', ACCOUNT, {status: 'approved', undoReason: 'Wrong day'})]);
  expect(loan()).toMatchObject({status: 'approved', outstanding: 0});
  branch.save([update('loanAccount', ACCOUNT, {status: 'disbursed', disbursedOn: '2027-02-10'})]);
  expect([loan().outstanding, loan().undoReason, lines()]).toEqual([9000, undefined, []]);
});

test.each([
  [450, 1],
  [0, 0],
])('savings of %d are brought over', (balance, lineCount) => {
  branch.save(bringOverSavings({clientId, asOf: RUNNING.asOf, balance, meetingAmount: 20}, newId));
  expect(branch.book.get('savingsAccount', ACCOUNT)).toMatchObject({balance, meetingAmount: 20});
  expect(lines().filter(({kind}) => kind === 'opening')).toHaveLength(lineCount);
});
