import {z} from 'zod';
import {type NewLine, postLine, reversalOf} from './ledger';
import {differingQuoteOf, quoteAt} from './quote';
import {
  feeOf,
  FREQUENCIES,
  installmentOf,
  isUnpaid,
  MAX_TERM,
  type Pricing,
  totalRepayable,
} from './terms';
import type {Problem} from '../problems/problem';
import type {IsoDate} from '../values/dates';
import {ofClient} from '../ownership';
import {checkNotFuture, type Context, type Entity, type Step} from '../records/entity';
import {amountField, dateField, idField, lineField, type Stored} from '../records/fields';
import {feeField, type LoanProduct, rateField} from './loanProduct';

const LOAN_STATUSES = ['applied', 'approved', 'disbursed', 'closed', 'rejected'] as const;
export const APPROVED_TERMS = ['quoted', 'changed'] as const;

export const loanAccountSchema = z.object({
  clientId: idField,
  productId: idField,
  principal: amountField,
  termCount: z.int().min(1).max(MAX_TERM),
  purpose: lineField.optional(),
  status: z.enum(LOAN_STATUSES).default('applied'),
  disbursedOn: dateField.optional(),
  rejectReason: lineField.optional(),
  /** The product's terms as the officer's phone had them. They are kept only if they differ. */
  quotedRatePct: rateField.optional(),
  quotedFrequency: z.enum(FREQUENCIES).optional(),
  quotedFeePct: feeField.optional(),
  /** Where the quote differs, an approval must say which terms hold. */
  approvedTerms: z.enum(APPROVED_TERMS).optional(),
  /** Why the disbursement was undone. The next disbursement clears it. */
  undoReason: lineField.optional(),
});

/** A loan keeps its product's terms as they were when its application arrived. */
const derived = z.object({
  annualRatePct: z.number(),
  frequency: z.enum(FREQUENCIES),
  feePct: z.number(),
  appliedOn: dateField,
  installment: amountField,
  outstanding: amountField,
  /** The line that paid the loan out, where that does not have the loan's id. */
  disbursementId: idField.optional(),
  lastSequence: z.int().optional(),
});

export type LoanAccount = Stored<typeof loanAccountSchema, typeof derived>;

/** Only the ledger closes a loan. */
const NEXT_STATUSES: Partial<Record<LoanAccount['status'], unknown[]>> = {
  applied: ['approved', 'rejected'],
  approved: ['disbursed', 'rejected'],
  disbursed: ['approved'],
};

export const isLoanOpen = ({status}: LoanAccount) => status !== 'closed' && status !== 'rejected';

export function checkWithinProduct(
  {principal, termCount}: Pick<LoanAccount, 'principal' | 'termCount'>,
  {active, minAmount, maxAmount, minTerm, maxTerm}: LoanProduct,
): Problem | undefined {
  if (!active) return {code: 'productInactive', field: 'productId'};
  if (principal < minAmount || principal > maxAmount) {
    return {code: 'amountOutOfRange', field: 'principal', params: {min: minAmount, max: maxAmount}};
  }
  if (termCount < minTerm || termCount > maxTerm) {
    return {code: 'termOutOfRange', field: 'termCount', params: {min: minTerm, max: maxTerm}};
  }
  return undefined;
}

function checkApplication({change, record, sets}: Step<LoanAccount>, {book}: Context) {
  if (change.payload?.status !== 'applied' || sets('disbursedOn', 'approvedTerms', 'undoReason')) {
    return {code: 'startsApplied', field: 'status'} as const;
  }
  if (book.get('client', record.clientId)?.status !== 'active') {
    return {code: 'clientNotActive'} as const;
  }
  const product = book.get('loanProduct', record.productId);
  return product && checkWithinProduct(record, product);
}

function checkApproval(loan: LoanAccount, {change}: Step<LoanAccount>): Problem | undefined {
  const quote = differingQuoteOf(loan);
  if (!quote || change.payload?.approvedTerms) return undefined;
  return {code: 'quoteDiffers', params: {quoted: installmentOf({...loan, ...quote})}};
}

function checkUndoing(loan: LoanAccount, {change}: Step<LoanAccount>): Problem | undefined {
  if (!change.payload?.undoReason) return {code: 'required', field: 'undoReason'};
  return isUnpaid(loan) ? undefined : {code: 'alreadyRepaid'};
}

function check(step: Step<LoanAccount>, context: Context): Problem | undefined {
  const {change, before, record, sets} = step;
  if (!before) return checkApplication(step, context);
  const status = change.payload?.status;
  const isApproval = before.status === 'applied' && status === 'approved';
  const isUndoing = before.status === 'disbursed';
  const isOutOfOrder =
    !NEXT_STATUSES[before.status]?.includes(status) ||
    (sets('approvedTerms') && !isApproval) ||
    (sets('undoReason') && !isUndoing) ||
    (sets('disbursedOn') && !isUndoing && status !== 'disbursed');
  if (isOutOfOrder) return {code: 'statusOrder'};
  if (isApproval) return checkApproval(before, step);
  if (isUndoing) return checkUndoing(before, step);
  if (status !== 'disbursed') return undefined;
  if (!record.disbursedOn) return {code: 'required', field: 'disbursedOn'};
  return checkNotFuture(record.disbursedOn, context.today, 'disbursedOn');
}

function priced(loan: LoanAccount, {annualRatePct, frequency, feePct}: Pricing): LoanAccount {
  const terms = {...loan, annualRatePct, frequency, feePct};
  return {...terms, installment: installmentOf(terms)};
}

function takeApplication(record: LoanAccount, {book, at, today}: Context) {
  const product = book.get('loanProduct', record.productId);
  if (!product) return;
  const loan = priced(
    {...quoteAt(product, at), ...record, appliedOn: today, outstanding: 0},
    product,
  );
  const {quotedRatePct, quotedFrequency, quotedFeePct, ...withoutQuote} = loan;
  book.put('loanAccount', differingQuoteOf(loan) ? loan : withoutQuote);
}

const disbursementOf = (loan: LoanAccount, id: string, date: IsoDate): NewLine => ({
  id,
  kind: 'disbursement',
  clientId: loan.clientId,
  date,
  loanAccountId: loan.id,
  loanAmount: -totalRepayable(loan),
  feeAmount: feeOf(loan),
});

function disburse({change, record}: Step<LoanAccount>, context: Context) {
  const {id, undoReason, disbursedOn = context.today} = record;
  const line = disbursementOf(record, undoReason ? change.id : id, disbursedOn);
  const lineId = postLine(context, line);
  const disbursementId = lineId === id ? undefined : lineId;
  context.book.patch('loanAccount', id, {disbursementId, undoReason: undefined});
}

/** The reversal follows from the loan, since the disbursement's line may have left the phone. */
function undoDisbursement({change, record}: Step<LoanAccount>, date: IsoDate, context: Context) {
  const {id, status, undoReason: reason, disbursementId = id, outstanding} = record;
  const disbursement = {...disbursementOf(record, disbursementId, date), loanAmount: -outstanding};
  postLine(context, reversalOf(disbursement, {id: change.id, reason}));
  context.book.patch('loanAccount', id, {
    status,
    disbursedOn: undefined,
    disbursementId: undefined,
  });
}

function effects(step: Step<LoanAccount>, context: Context) {
  const {before, record} = step;
  if (!before) return takeApplication(record, context);
  if (!before.frequency) return;
  // A phone may replay a change over records that already hold it, so the loan's state decides.
  if (before.disbursedOn) {
    if (record.undoReason) undoDisbursement(step, before.disbursedOn, context);
    return;
  }
  const quote = record.approvedTerms === 'quoted' && differingQuoteOf(record);
  const loan = quote ? priced(record, quote) : record;
  context.book.put('loanAccount', loan);
  if (loan.status === 'disbursed') disburse({...step, record: loan}, context);
}

export const loanAccount: Entity<LoanAccount> = {
  schema: loanAccountSchema,
  derived,
  parent: ofClient,
  rights: {
    officer: {create: true},
    admin: {
      create: true,
      update: ['status', 'disbursedOn', 'rejectReason', 'approvedTerms', 'undoReason'],
    },
  },
  references: {clientId: 'client', productId: 'loanProduct'},
  check,
  effects,
};
