import {fromCents, sumAmounts, toCents} from '../values/money';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MAX_TERM = 520;

export const PERIODS_PER_YEAR = {weekly: 52, biweekly: 26, monthly: 12};
/** A percentage with two decimals, as a whole number, over this is a plain fraction. */
const WHOLE = 10_000n;

export type LoanTerms = {
  principal: number;
  termCount: number;
  annualRatePct: number;
  frequency: Frequency;
  /** Installments are rounded up to a multiple of it. */
  roundingStep?: number;
  /** A loan that is brought over may keep these two as its own books had them. */
  totalInterest?: number;
  agreedInstallment?: number;
};

/** The terms that a loan takes from its product. */
export type Pricing = Pick<LoanTerms, 'annualRatePct' | 'frequency' | 'roundingStep'> & {
  feePct: number;
};

export const PRICING_FIELDS = ['annualRatePct', 'frequency', 'feePct', 'roundingStep'] as const;

export const pricingOf = ({annualRatePct, frequency, feePct, roundingStep}: Pricing): Pricing => ({
  annualRatePct,
  frequency,
  feePct,
  roundingStep,
});

const exact = (amount: number) => BigInt(toCents(amount));

/** Whole-number division, half up, so that no float decides a cent. */
const roundedAmount = (cents: bigint, divisor: bigint) =>
  fromCents(Number((2n * cents + divisor) / (2n * divisor)));

function shareOfTotal(terms: LoanTerms, parts: number) {
  const {principal, termCount, annualRatePct, frequency, totalInterest} = terms;
  if (totalInterest !== undefined) {
    return roundedAmount(exact(principal) + exact(totalInterest), BigInt(parts));
  }
  const year = WHOLE * BigInt(PERIODS_PER_YEAR[frequency]);
  const growth = year + exact(annualRatePct) * BigInt(termCount);
  return roundedAmount(exact(principal) * growth, year * BigInt(parts));
}

/** Principal plus flat interest. */
export const totalRepayable = (terms: LoanTerms) => shareOfTotal(terms, 1);

export const interestOf = (terms: LoanTerms) =>
  sumAmounts([totalRepayable(terms), -terms.principal]);

/** The part of an amount that is principal, in the loan's own proportion. */
export const principalShareOf = (amount: number, terms: LoanTerms) =>
  roundedAmount(exact(amount) * exact(terms.principal), exact(totalRepayable(terms)));

/** Some of the principal, together with the interest that goes with it. */
export const withInterest = (principal: number, terms: LoanTerms) =>
  roundedAmount(exact(principal) * exact(totalRepayable(terms)), exact(terms.principal));

/** Whether a disbursed loan still owes all that it began with. */
export const isUnpaid = (loan: LoanTerms & {outstanding: number}) =>
  loan.outstanding === totalRepayable(loan);

/** Every installment but the last. */
export function installmentOf(terms: LoanTerms): number {
  const {termCount, roundingStep, agreedInstallment} = terms;
  if (termCount === 1) return totalRepayable(terms);
  if (agreedInstallment !== undefined) return agreedInstallment;
  if (!roundingStep) return shareOfTotal(terms, termCount);
  const step = exact(roundingStep);
  const stepOfAll = step * BigInt(termCount);
  const steps = (exact(totalRepayable(terms)) + stepOfAll - 1n) / stepOfAll;
  return fromCents(Number(steps * step));
}

/** What the others leave of the total. It is 0 or less where they repay the loan by themselves. */
export const lastInstallmentOf = (terms: LoanTerms) =>
  fromCents(toCents(totalRepayable(terms)) - toCents(installmentOf(terms)) * (terms.termCount - 1));

export const feeOf = ({principal, feePct}: {principal: number; feePct: number}) =>
  roundedAmount(exact(principal) * exact(feePct), WHOLE);
