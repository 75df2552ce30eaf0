import type {LoanAccount} from './loanAccount';
import type {LoanProduct} from './loanProduct';
import {isUnpaid, type Pricing, PRICING_FIELDS} from './terms';

/** What an application carries, so that the server learns what the officer's phone showed. */
export const quoteOf = ({annualRatePct, frequency, feePct, roundingStep = 0}: Pricing) => ({
  quotedRatePct: annualRatePct,
  quotedFrequency: frequency,
  quotedFeePct: feePct,
  quotedRoundingStep: roundingStep,
});

/** Stands in for the quote of an application that carries none. */
export const quoteAt = (product: LoanProduct, at: number) =>
  quoteOf(product.formerPricings?.find(({until}) => at < until) ?? product);

/** The pricing that the client was quoted, if the loan's is another. */
export function differingQuoteOf(loan: LoanAccount): Pricing | undefined {
  const {
    quotedRatePct: annualRatePct = loan.annualRatePct,
    quotedFrequency: frequency = loan.frequency,
    quotedFeePct: feePct = loan.feePct,
    quotedRoundingStep: step = loan.roundingStep,
  } = loan;
  const quote = {annualRatePct, frequency, feePct, roundingStep: step || undefined};
  return PRICING_FIELDS.every(field => quote[field] === loan[field]) ? undefined : quote;
}

/** Until the first repayment, the client may still be counting on the quote. */
export const mustTellClient = (loan: LoanAccount): boolean =>
  differingQuoteOf(loan) !== undefined &&
  loan.status !== 'rejected' &&
  (!loan.disbursedOn || isUnpaid(loan));
