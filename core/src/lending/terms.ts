import {fromCents, toCents} from '../values/money';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MAX_TERM = 520;

const PERIODS_PER_YEAR = {weekly: 52n, biweekly: 26n, monthly: 12n};
/** A percentage with two decimals, as a whole number, over this is a plain fraction. */
const WHOLE = 10_000n;

export type LoanTerms = {
  principal: number;
  termCount: number;
  annualRatePct: number;
  frequency: Frequency;
};

/** The terms that a loan takes from its product. */
export type Pricing = {annualRatePct: number; frequency: Frequency; feePct: number};

const exact = (amount: number) => BigInt(toCents(amount));

/** Whole-number division, half up, so that no float decides a cent. */
const roundedAmount = (cents: bigint, divisor: bigint) =>
  fromCents(Number((2n * cents + divisor) / (2n * divisor)));

function shareOfTotal({principal, termCount, annualRatePct, frequency}: LoanTerms, parts: number) {
  const year = WHOLE * PERIODS_PER_YEAR[frequency];
  const growth = year + exact(annualRatePct) * BigInt(termCount);
  return roundedAmount(exact(principal) * growth, year * BigInt(parts));
}

/** Principal plus flat interest. */
export const totalRepayable = (terms: LoanTerms) => shareOfTotal(terms, 1);

/** Whether a disbursed loan still owes all that it began with. */
export const isUnpaid = (loan: LoanTerms & {outstanding: number}) =>
  loan.outstanding === totalRepayable(loan);

export const installmentOf = (terms: LoanTerms) => shareOfTotal(terms, terms.termCount);

export const feeOf = ({principal, feePct}: {principal: number; feePct: number}) =>
  roundedAmount(exact(principal) * exact(feePct), WHOLE);
