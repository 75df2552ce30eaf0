import {z} from 'zod';
import {FREQUENCIES, MAX_TERM, type Pricing, PRICING_FIELDS, pricingOf} from './terms';
import {hasWholeCents} from '../values/money';
import {type Entity, fieldsExcept, ofBranch} from '../records/entity';
import {amountField, fieldKinds, labelField, type Stored} from '../records/fields';

const percentField = (max: number) =>
  z.number().min(0).max(max).refine(hasWholeCents, 'tooManyDecimals');
export const rateField = percentField(500);
export const feeField = percentField(100);
const termField = z.int().min(1).max(MAX_TERM);

export const loanProductSchema = z.object({
  name: labelField,
  annualRatePct: rateField,
  minAmount: amountField,
  maxAmount: amountField,
  minTerm: termField,
  maxTerm: termField,
  frequency: z.enum(FREQUENCIES),
  feePct: feeField.default(0),
  /** Installments are rounded up to a multiple of it, so that they can be paid in cash. */
  roundingStep: amountField.optional(),
  active: z.boolean().default(true),
});

const KEPT_PRICINGS = 20;

const derived = z.object({
  /** Oldest first, each with the time at which the server replaced it. */
  formerPricings: z
    .custom<(Pricing & {until: number})[]>()
    .register(fieldKinds, {kind: 'json'})
    .optional(),
});

export type LoanProduct = Stored<typeof loanProductSchema, typeof derived>;

export const loanProduct: Entity<LoanProduct> = {
  schema: loanProductSchema,
  derived,
  parent: ofBranch,
  rights: {admin: {create: true, update: fieldsExcept(loanProductSchema)}},
  check({record}) {
    if (record.minAmount < 1) return {code: 'tooSmall', field: 'minAmount', params: {min: 1}};
    if (record.roundingStep === 0)
      return {code: 'tooSmall', field: 'roundingStep', params: {min: 0.01}};
    if (record.maxAmount < record.minAmount) return {code: 'maxBelowMin', field: 'maxAmount'};
    return record.maxTerm < record.minTerm ? {code: 'maxBelowMin', field: 'maxTerm'} : undefined;
  },
  effects({before, sets}, {book, receivedAt: until}) {
    if (!before || !sets(...PRICING_FIELDS)) return;
    const {id, formerPricings = []} = before;
    const all = [...formerPricings, {...pricingOf(before), until}];
    book.patch('loanProduct', id, {formerPricings: all.slice(-KEPT_PRICINGS)});
  },
};
