import {installmentsOf} from './schedule';
import {feeOf, type LoanTerms, PERIODS_PER_YEAR, type Pricing} from './terms';

const HALVINGS = 60;

/**
 * The annual percentage rate, to one decimal: the rate for each period at which the installments
 * are worth the principal less the fee, times the periods in a year. A loan that pays out nothing
 * has none.
 */
export function aprOf(terms: LoanTerms & Pricing): number | undefined {
  const received = terms.principal - feeOf(terms);
  if (received <= 0) return undefined;
  const installments = installmentsOf(terms);
  const presentValue = (rate: number) =>
    installments.reduceRight((later, amount) => (later + amount) / (1 + rate), 0);
  let low = 0;
  let high = presentValue(0) / received;
  for (let count = 0; count < HALVINGS; count++) {
    const middle = (low + high) / 2;
    if (presentValue(middle) > received) low = middle;
    else high = middle;
  }
  return Math.round(high * PERIODS_PER_YEAR[terms.frequency] * 1000) / 10;
}
