import fc from 'fast-check';
import {anyLoanTerms} from '../testing/anyLoanTerms';
import {
  create,
  FIELDS,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  PRODUCT,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {sumAmounts, toCents} from '../values/money';
import {checkRounding} from './loanChecks';
import {scheduleOf} from './schedule';
import {installmentOf, lastInstallmentOf, totalRepayable} from './terms';

const amountsOf = terms =>
  scheduleOf({...terms, disbursedOn: TODAY, outstanding: 0}).map(({amount}) => amount);

test('property: every rounded schedule sums to its total, and is refused only if its last installment is nothing', () => {
  const steps = fc.constantFrom(0.05, 1, 10, 50, 500);
  const property = fc.property(anyLoanTerms, steps, (plain, roundingStep) => {
    const terms = {...plain, roundingStep};
    const amounts = amountsOf(terms);
    const last = amounts.pop();
    const total = totalRepayable(plain);
    expect(sumAmounts([...amounts, last])).toBe(total);
    expect(checkRounding(terms)?.code).toBe(last > 0 ? undefined : 'noLastInstallment');
    if (last === 0) return;
    expect(lastInstallmentOf(terms)).toBe(last);
    for (const amount of new Set(amounts)) {
      expect(toCents(amount) % toCents(roundingStep)).toBe(0);
      expect(amount).toBeGreaterThanOrEqual(last);
      expect(toCents(amount - roundingStep) * terms.termCount).toBeLessThan(toCents(total));
    }
  });
  fc.assert(property, {seed: 21, numRuns: 400});
});

test('a last installment of exactly nothing is refused, and only where rounding made it so', () => {
  const terms = {principal: 1000, termCount: 6, annualRatePct: 0, frequency: 'weekly'} as const;
  expect(checkRounding({...terms, roundingStep: 100})).toEqual({
    code: 'noLastInstallment',
    field: 'termCount',
    params: {installment: 200},
  });
  expect(checkRounding({...terms, principal: 1, termCount: 150})).toBeUndefined();
  expect(installmentOf({...terms, termCount: 1, roundingStep: 300})).toBe(1000);
});

describe('a product that starts to round', () => {
  const LOAN = 'loan-new';
  let branch: MemoryBranch;
  beforeEach(() => {
    branch = new MemoryBranch();
    branch.save([update('loanProduct', PRODUCT, {roundingStep: 15})]);
  });
  const apply = (today = TODAY) =>
    branch.save([create('loanAccount', LOAN, {...FIELDS.loanAccount, ...idsOf('gita')})], {today});
  const loan = (id = LOAN) => branch.book.get('loanAccount', id);

  test('rounds new loans, and leaves running ones alone', () => {
    apply();
    expect(amountsOf(loan()).slice(-2)).toEqual([105, 55]);
    expect(amountsOf(loan(idsOf('asha').loanAccountId)).slice(-2)).toEqual([100, 100]);
  });

  test.each([
    ['quoted', 100],
    ['changed', 105],
  ])('an earlier quote approved as %s is %d a week', (approvedTerms, installment) => {
    apply(LAST_WEEK);
    const approve = fields =>
      branch.attempt([update('loanAccount', LOAN, {status: 'approved', ...fields})]);
    expect(approve({}).code).toBe('quoteDiffers');
    approve({approvedTerms});
    expect([loan().installment, amountsOf(loan())[0]]).toEqual([installment, installment]);
  });

  test('cannot round to 0', () => {
    expect(branch.attempt([update('loanProduct', PRODUCT, {roundingStep: 0})])).toMatchObject({
      code: 'tooSmall',
      field: 'roundingStep',
    });
  });
});
