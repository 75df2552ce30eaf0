import fc from 'fast-check';
import {anyLoanTerms} from '../testing/anyLoanTerms';
import {addDaysTo} from '../values/dates';
import {fromCents, sumAmounts, toCents} from '../values/money';
import {scheduleOf, unpaidBy} from './schedule';
import {feeOf, installmentOf, interestOf, totalRepayable} from './terms';

const running = (terms, disbursedOn = '2027-01-06', paid = 0) => ({
  ...terms,
  disbursedOn,
  outstanding: sumAmounts([totalRepayable(terms), -paid]),
});

const MONTHLY = {principal: 1200, termCount: 12, annualRatePct: 24, frequency: 'monthly'} as const;

test('1,200 at 24% over 12 months is 124.00 a month', () => {
  expect(installmentOf(MONTHLY)).toBe(124);
  expect(totalRepayable(MONTHLY)).toBe(1488);
  expect(interestOf(MONTHLY)).toBe(288);
  expect(installmentOf({...MONTHLY, roundingStep: 4})).toBe(124);
});

test('half a cent rounds up, also where a float would round it down', () => {
  expect(installmentOf({...MONTHLY, principal: 2.01, termCount: 2, annualRatePct: 0})).toBe(1.01);
  expect(feeOf({principal: 100.5, feePct: 1})).toBe(1.01);
});

test('the last installment absorbs the rounding', () => {
  const loan = running({...MONTHLY, principal: 1000, termCount: 3, annualRatePct: 0});
  expect(scheduleOf(loan).map(each => each.amount)).toEqual([333.33, 333.33, 333.34]);
});

test('a loan disbursed on the 31st falls due on the last day of a shorter month', () => {
  const loan = running({...MONTHLY, termCount: 3}, '2027-01-31');
  expect(scheduleOf(loan).map(each => each.dueOn)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('payments settle the oldest installment first', () => {
  const loan = running(MONTHLY, '2027-01-06', 150);
  expect(
    scheduleOf(loan)
      .slice(0, 3)
      .map(each => each.unpaid),
  ).toEqual([0, 98, 124]);
  expect(unpaidBy(loan, '2027-03-05')).toBe(0);
  expect(unpaidBy(loan, '2027-03-06')).toBe(98);
  expect(unpaidBy(loan, '2028-01-05')).toBe(1214);
  expect(unpaidBy(running({...MONTHLY, annualRatePct: 0, frequency: 'weekly'}), '2027-01-26')).toBe(
    200,
  );
});

test('property: every schedule sums to its total, has no negative part, and agrees with the dues', () => {
  const property = fc.property(
    anyLoanTerms,
    fc.nat(1500),
    fc.nat(100),
    fc.nat(4000),
    (each, start, paidPct, day) => {
      const paid = fromCents(Math.floor((toCents(totalRepayable(each)) * paidPct) / 100));
      const loan = running(each, addDaysTo('2027-01-01', start), paid);
      const schedule = scheduleOf(loan);
      const date = addDaysTo('2027-01-01', day);
      const fallenDue = schedule.filter(({dueOn}) => dueOn <= date);

      expect(sumAmounts(schedule.map(({amount}) => amount))).toBe(totalRepayable(each));
      expect(sumAmounts(schedule.map(({unpaid}) => unpaid))).toBe(loan.outstanding);
      expect(schedule.every(({amount, unpaid}) => unpaid >= 0 && unpaid <= amount)).toBe(true);
      expect(unpaidBy(loan, date)).toBe(sumAmounts(fallenDue.map(({unpaid}) => unpaid)));
    },
  );
  fc.assert(property, {seed: 7, numRuns: 400});
});

test.each([
  ['weekly', 105.54],
  ['biweekly', 111.08],
] as const)('1,200 at 24%% over 12 %s installments is %d each', (frequency, installment) => {
  expect(installmentOf({principal: 1200, annualRatePct: 24, termCount: 12, frequency})).toBe(
    installment,
  );
});
