import {addDaysTo, addMonthsTo, daysBetween, type IsoDate, partsOf} from '../values/dates';
import {memoizeByObject} from '../values/memoize';
import {fromCents, toCents} from '../values/money';
import {type Frequency, installmentOf, type LoanTerms, totalRepayable} from './terms';

export type RunningLoan = LoanTerms & {disbursedOn: IsoDate; outstanding: number};

export type Installment = {number: number; dueOn: IsoDate; amount: number; unpaid: number};

const PERIOD_DAYS = {weekly: 7, biweekly: 14};

export const dueDateOf = ({disbursedOn, frequency}: RunningLoan, number: number) =>
  frequency === 'monthly'
    ? addMonthsTo(disbursedOn, number)
    : addDaysTo(disbursedOn, number * PERIOD_DAYS[frequency]);

function periodsBetween(start: IsoDate, frequency: Frequency, date: IsoDate): number {
  if (frequency !== 'monthly') return Math.floor(daysBetween(start, date) / PERIOD_DAYS[frequency]);
  const [from, to] = [partsOf(start), partsOf(date)];
  const months = (to.year - from.year) * 12 + to.month - from.month;
  return addMonthsTo(start, months) > date ? months - 1 : months;
}

/** How many installments have fallen due by this day. */
export const countDueBy = ({disbursedOn, frequency, termCount}: RunningLoan, date: IsoDate) =>
  Math.max(0, Math.min(termCount, periodsBetween(disbursedOn, frequency, date)));

// Records are immutable, and the exact arithmetic is too slow to repeat for a branch's loans.
const centsOf = memoizeByObject((loan: LoanTerms) => ({
  total: toCents(totalRepayable(loan)),
  installment: toCents(installmentOf(loan)),
}));

/** The sum of the first installments. The last absorbs the rounding, and none passes the total. */
function centsThrough(loan: LoanTerms, count: number): number {
  const {total, installment} = centsOf(loan);
  return count >= loan.termCount ? total : Math.min(total, installment * count);
}

/** Payments settle the oldest installment first, so the outstanding amount says which are paid. */
const unpaidCentsThrough = (loan: RunningLoan, count: number, outstanding = loan.outstanding) =>
  Math.max(0, centsThrough(loan, count) - centsOf(loan).total + toCents(outstanding));

/** How many installments are paid in full. */
export function countPaid(loan: RunningLoan): number {
  const {total, installment} = centsOf(loan);
  const paid = total - toCents(loan.outstanding);
  if (paid >= total) return loan.termCount;
  if (paid >= installment * (loan.termCount - 1)) return loan.termCount - 1;
  return Math.max(0, Math.floor(paid / installment));
}

/** What is unpaid of the first installments: now, or when the loan owed `outstanding`. */
export const unpaidThrough = (loan: RunningLoan, count: number, outstanding?: number): number =>
  fromCents(unpaidCentsThrough(loan, count, outstanding));

/** The same, of the installments that have fallen due by this day. */
export const unpaidBy = (loan: RunningLoan, date: IsoDate, outstanding?: number): number =>
  unpaidThrough(loan, countDueBy(loan, date), outstanding);

export const scheduleOf = (loan: RunningLoan): Installment[] =>
  installmentsOf(loan).map((amount, index) => ({
    number: index + 1,
    dueOn: dueDateOf(loan, index + 1),
    amount,
    unpaid: fromCents(unpaidCentsThrough(loan, index + 1) - unpaidCentsThrough(loan, index)),
  }));

/** The amounts alone, which a loan has before it is disbursed. */
export const installmentsOf = (terms: LoanTerms): number[] =>
  Array.from({length: terms.termCount}, (_, index) =>
    fromCents(centsThrough(terms, index + 1) - centsThrough(terms, index)),
  );
