import fc from 'fast-check';
import {FREQUENCIES, MAX_TERM} from '../lending/terms';
import {fromCents} from '../values/money';

/** For property tests. Tiny principals are common, since rounding matters most there. */
export const anyLoanTerms = fc.record({
  principal: fc
    .oneof(fc.integer({min: 100, max: 900}), fc.integer({min: 100, max: 1e9}))
    .map(fromCents),
  termCount: fc.integer({min: 1, max: MAX_TERM}),
  annualRatePct: fc.integer({min: 0, max: 50_000}).map(fromCents),
  frequency: fc.constantFrom(...FREQUENCIES),
});
