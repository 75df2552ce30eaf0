import {
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  NEXT_WEEK,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {groupArrearsOf, monthlyBurdenOf, otherLoansOf, punctualityOf} from './appraisal';

const [ASHA, BINA, GITA] = ['asha', 'bina', 'gita'].map(idsOf);
/** Three installments have been collected. */
const LATER = '2027-03-26';

let branch: MemoryBranch;
let count: number;
beforeEach(() => void ([branch, count] = [new MemoryBranch(), 0]));

const post = (fields, {clientId, loanAccountId} = ASHA) =>
  branch.save(
    [
      create('ledgerLine', `line-no-${++count}`, {
        clientId,
        loanAccountId,
        kind: 'payment',
        date: LATER,
        reason: 'Agreed',
        ...fields,
      }),
    ],
    {today: LATER},
  );

test("a month's repayments are this loan's, her other open ones' and those to other lenders", () => {
  const {clientId} = ASHA;
  const told = {principal: 3000, householdIncome: 9000, otherRepayments: 500};
  branch.save([create('loanAccount', 'loan-refused', {...FIELDS.loanAccount, clientId})]);
  branch.save([update('loanAccount', 'loan-refused', {status: 'rejected'})]);
  branch.save([create('loanAccount', 'loan-new', {...FIELDS.loanAccount, clientId, ...told})]);
  const loan = branch.book.get('loanAccount', 'loan-new');
  expect(otherLoansOf(branch.book, loan).map(({id}) => id)).toEqual([
    'loan-refused',
    ASHA.loanAccountId,
  ]);
  expect(monthlyBurdenOf(branch.book, loan)).toEqual({
    thisLoan: 1300,
    otherLoans: 433.33,
    elsewhere: 500,
    total: 2233.33,
    incomePct: 24.8,
  });
  expect(monthlyBurdenOf(branch.book, {...loan, householdIncome: 0}).incomePct).toBeUndefined();
});

test("a group's arrears are its other members', the longest late first", () => {
  const arrearsBeside = ({clientId}) =>
    groupArrearsOf(branch.book, branch.book.get('client', clientId), LATER).map(
      ({client, arrears, daysLate}) => [client.firstName, arrears, daysLate],
    );
  expect(arrearsBeside(GITA)).toEqual([]);
  branch.save([
    create('group', 'group-lotus', {centerId: CENTER, name: 'Lotus'}),
    ...[ASHA, BINA, GITA].map(({clientId}) => update('client', clientId, {groupId: 'group-lotus'})),
  ]);
  post({loanAmount: 150});
  expect(arrearsBeside(GITA)).toEqual([
    ['bina', 300, 16],
    ['asha', 150, 9],
  ]);
  expect(arrearsBeside(BINA)).toEqual([['asha', 150, 9]]);
});

test.each([
  ['nothing', [], 3, 16],
  [
    'each on its day or before',
    [
      {loanAmount: 200, date: NEXT_WEEK},
      {loanAmount: 100, date: TODAY},
    ],
    0,
    0,
  ],
  [
    'the first short until a week later',
    [
      {loanAmount: 99, date: TODAY},
      {loanAmount: 201, date: NEXT_WEEK},
    ],
    1,
    7,
  ],
  [
    'a payment that was reversed',
    [
      {loanAmount: 300, date: TODAY},
      {kind: 'reversal', reversesId: 'line-no-1'},
    ],
    3,
    16,
  ],
  ['two before it was brought over', [{kind: 'opening', loanAmount: 200}], 1, 2],
  ['nothing before its write-off', [{kind: 'writeOff', date: TODAY}], 3, 16],
])('a loan that was paid %s', (_, lines, lateCount, mostDaysLate) => {
  for (const line of lines) post(line);
  post({loanAmount: 1000, date: TODAY}, BINA);
  const loan = branch.book.get('loanAccount', ASHA.loanAccountId);
  expect(punctualityOf(branch.book, loan, branch.book.all('ledgerLine'), LATER)).toEqual({
    lateCount,
    mostDaysLate,
  });
});
