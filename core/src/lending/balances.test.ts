import fc from 'fast-check';
import {anyLoanTerms} from '../testing/anyLoanTerms';
import {
  ADMIN,
  create,
  FIELDS,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  OFFICER,
  PRODUCT,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {fromCents, sumAmounts, toCents} from '../values/money';
import {
  countedKindOf,
  interestOutstanding,
  payableOn,
  principalOutstanding,
  repaidOn,
} from './balances';
import {splitsOf} from './split';
import {paymentsOf, statementOf} from './statement';
import {interestOf, MAX_TERM, totalRepayable} from './terms';

const {clientId, loanAccountId} = idsOf('devi');

let branch: MemoryBranch;
let count: number;

/** Unless told otherwise, 1,000 with 100 of interest. */
function lend({principal = 1000, termCount = 10, ...pricing} = {}) {
  [branch, count] = [new MemoryBranch(), 0];
  const limits = {minAmount: 1, maxAmount: 1e7, minTerm: 1, maxTerm: MAX_TERM};
  [
    update('loanProduct', PRODUCT, {annualRatePct: 52, ...limits, ...pricing}),
    create('loanAccount', loanAccountId, {...FIELDS.loanAccount, clientId, principal, termCount}),
    update('loanAccount', loanAccountId, {status: 'approved'}),
    update('loanAccount', loanAccountId, {status: 'disbursed', disbursedOn: LAST_WEEK}),
  ].forEach(edit => branch.save([edit]));
}
beforeEach(() => lend());

const loan = () => branch.book.get('loanAccount', loanAccountId);
const lines = () => branch.book.find('ledgerLine', 'loanAccountId', loanAccountId);
const post = (kind, loanAmount?, fields?, setting?) =>
  branch.attempt(
    [
      create('ledgerLine', `line-no-${++count}`, {
        clientId,
        loanAccountId,
        kind,
        loanAmount,
        date: TODAY,
        reason: 'Agreed',
        ...fields,
      }),
    ],
    setting,
  );
const reverse = number => post('reversal', undefined, {reversesId: `line-no-${number}`});
/** Principal, interest and recovery of each line after the disbursement, oldest first. */
const splits = () => [...splitsOf(loan(), lines().slice(1)).values()].reverse().map(Object.values);

test('a loan names who approved it and who disbursed it', () => {
  expect(loan()).toMatchObject({approvedBy: ADMIN.id, disbursedBy: ADMIN.id});
  const actor = {id: 'admin-uma', role: 'admin'} as const;
  branch.save([update('loanAccount', loanAccountId, {status: 'approved', undoReason: 'Early'})], {
    actor,
  });
  expect([loan().approvedBy, loan().disbursedBy]).toEqual([ADMIN.id, undefined]);
});

test("repayments are split in the loan's proportion, rounded on the running total", () => {
  for (const amount of [5, 5, 5]) post('payment', amount);
  expect(splits()).toEqual([
    [4.55, 0.45, 0],
    [4.54, 0.46, 0],
    [4.55, 0.45, 0],
  ]);
  expect(principalOutstanding(loan())).toBe(986.36);
});

describe('a waiver', () => {
  test('comes off interest first', () => {
    post('payment', 550);
    post('waiver', 30);
    post('waiver', 30);
    post('payment', 490);
    expect(splits()).toEqual([
      [500, 50, 0],
      [0, 30, 0],
      [10, 20, 0],
      [490, 0, 0],
    ]);
    expect([loan().status, loan().waived, repaidOn(loan())]).toEqual(['closed', 60, 1040]);
  });

  test('is at most what is owed', () => {
    expect(post('waiver', 1100.01)).toEqual({
      code: 'waiverAboveOwed',
      field: 'loanAmount',
      params: {max: 1100},
    });
    expect(post('waiver', 1100)).toBeUndefined();
  });

  test('cannot take the place of cash in a correction', () => {
    post('payment', 100);
    reverse(1);
    expect(post('waiver', 100, {correctsId: 'line-no-1'})).toEqual({
      code: 'invalid',
      field: 'kind',
    });
  });
});

test.each(['waiver', 'writeOff'])(
  "a %s is the administrator's, needs a reason and leaves savings alone",
  kind => {
    expect(post(kind, 1100, {}, {actor: OFFICER}).code).toBe('forbidden');
    expect(post(kind, 1100, {reason: undefined})).toEqual({code: 'required', field: 'reason'});
    expect(post(kind, 1100, {...idsOf('devi'), savingsAmount: 5})).toEqual({
      code: 'invalid',
      field: 'savingsAmount',
    });
  },
);

test.each([1099.99, 1100.01])('a write-off of %d is not all that is owed', amount => {
  expect(post('writeOff', amount)).toMatchObject({code: 'writeOffNotWhole', params: {max: 1100}});
});

describe('a written-off loan', () => {
  beforeEach(() => {
    post('payment', 110);
    post('writeOff');
  });

  test('is closed, and owes nothing more to write off or waive', () => {
    expect(loan()).toMatchObject({status: 'closed', outstanding: 0, writtenOff: 990});
    expect(splits().at(-1)).toEqual([900, 90, 0]);
    expect([post('writeOff').code, post('waiver', 1).code, post('opening', 1).code]).toEqual([
      'nothingToPost',
      'waiverAboveOwed',
      'moreThanOwed',
    ]);
  });

  test('takes cash as a recovery, up to what was written off, and stays closed', () => {
    post('payment', 900);
    branch.save(sheetOf(TODAY, {clientId, loanAccountId, collectedAmount: 80}));
    expect([post('payment', 10.01).code, post('payment', 10)]).toEqual(['moreThanOwed', undefined]);
    expect(loan()).toMatchObject({status: 'closed', outstanding: 0, recovered: 990});
    expect(splits().slice(2)).toEqual([
      [0, 0, 900],
      [0, 0, 80],
      [0, 0, 10],
    ]);
    const statement = statementOf(lines(), {side: 'loan', account: loan()});
    expect(statement.map(({balance}) => balance)).toEqual([0, 0, 0, 0, 990, 1100]);
  });

  test('stays closed when a recovery is reversed, and keeps its earlier payments', () => {
    post('payment', 50);
    expect([reverse(3), reverse(1).code]).toEqual([undefined, 'loanWrittenOff']);
    expect([loan().status, loan().recovered]).toEqual(['closed', undefined]);
  });

  test('lists the payments that stand, and sums those whose lines are not at hand', () => {
    post('payment', 50);
    post('payment', 60);
    post('payment', 70, {date: LAST_WEEK});
    reverse(3);
    const {payments, earlier} = paymentsOf(loan(), lines().slice(2));
    expect([earlier, ...payments.map(line => line.loanAmount)]).toEqual([110, 70, 60]);
  });

  test('runs again once the write-off is reversed, with its recoveries as repayments', () => {
    post('payment', 220);
    reverse(2);
    expect([loan().status, loan().outstanding, loan().writtenOff, loan().recovered]).toEqual([
      'disbursed',
      770,
      undefined,
      undefined,
    ]);
    expect(splits().at(-1)).toEqual([-700, -70, -220]);
  });
});

test("property: principal, interest, waivers and write-offs add up to each loan's total", () => {
  const kinds = fc.constantFrom('payment', 'payment', 'opening', 'waiver', 'writeOff', 'reversal');
  const steps = fc.array(fc.tuple(kinds, fc.integer({min: 1, max: 105})), {
    maxLength: 14,
    size: 'max',
  });
  const property = fc.property(anyLoanTerms, steps, (terms, work) => {
    lend(terms);
    for (const [kind, percent] of work) {
      const amount = fromCents(Math.ceil((toCents(payableOn(loan())) * percent) / 100));
      if (kind === 'reversal') reverse(percent % (count + 1));
      else post(kind, kind === 'writeOff' ? undefined : amount);
    }
    const byId = splitsOf(loan(), lines());
    const [disbursement, ...later] = lines().map(line => ({...line, ...byId.get(line.id)}));
    const sum = (part, ...only) =>
      sumAmounts(
        later
          .filter(line => only.length === 0 || only.includes(countedKindOf(line)))
          .map(line => line[part]),
      );
    const {outstanding, waived = 0, writtenOff = 0, recovered = 0} = loan();
    const repaid = ['principal', 'interest'].map(part => sum(part, 'payment', 'opening'));

    expect(sumAmounts([disbursement.principal, terms.principal])).toBe(0);
    expect(sumAmounts([sum('principal'), principalOutstanding(loan())])).toBe(terms.principal);
    expect(sumAmounts([sum('interest'), interestOutstanding(loan())])).toBe(interestOf(terms));
    expect([sum('loanAmount', 'waiver'), sum('loanAmount', 'writeOff'), sum('recovery')]).toEqual([
      waived,
      writtenOff,
      recovered,
    ]);
    expect(
      sumAmounts([...repaid, -sum('recovery', 'writeOff'), waived, writtenOff, outstanding]),
    ).toBe(totalRepayable(terms));
    for (const {kind, principal, interest, recovery, loanAmount} of later) {
      expect(sumAmounts([principal, interest, recovery])).toBe(loanAmount);
      if (kind !== 'reversal')
        expect(Math.min(principal, interest, recovery)).toBeGreaterThanOrEqual(0);
    }
  });
  fc.assert(property, {seed: 22, numRuns: 150});
});
