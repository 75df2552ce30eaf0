import {z} from 'zod';
import {postLine} from '../lending/ledger';
import {feeOf, FREQUENCIES, installmentOf, MAX_TERM, totalRepayable} from '../lending/terms';
import type {Problem} from '../problems/problem';
import {checkNotFuture, type Context, type Entity, ofClient, type Step} from './entity';
import {amountField, dateField, idField, lineField, type Stored} from './fields';
import type {LoanProduct} from './loanProduct';

const LOAN_STATUSES = ['applied', 'approved', 'disbursed', 'closed', 'rejected'] as const;

export const loanAccountSchema = z.object({
  clientId: idField,
  productId: idField,
  principal: amountField,
  termCount: z.int().min(1).max(MAX_TERM),
  purpose: lineField.optional(),
  status: z.enum(LOAN_STATUSES).default('applied'),
  disbursedOn: dateField.optional(),
  rejectReason: lineField.optional(),
});

/** A loan keeps its product's terms as they were at application. */
const derived = z.object({
  annualRatePct: z.number(),
  frequency: z.enum(FREQUENCIES),
  feePct: z.number(),
  appliedOn: dateField,
  installment: amountField,
  outstanding: amountField,
});

export type LoanAccount = Stored<typeof loanAccountSchema, typeof derived>;

/** Only the ledger closes a loan. */
const NEXT_STATUSES: Partial<Record<LoanAccount['status'], unknown[]>> = {
  applied: ['approved', 'rejected'],
  approved: ['disbursed', 'rejected'],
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

function checkApplication({change, record}: Step<LoanAccount>, {book}: Context) {
  if (change.payload?.status !== 'applied' || change.payload.disbursedOn) {
    return {code: 'startsApplied', field: 'status'} as const;
  }
  if (book.get('client', record.clientId)?.status !== 'active') {
    return {code: 'clientNotActive'} as const;
  }
  const product = book.get('loanProduct', record.productId);
  return product && checkWithinProduct(record, product);
}

function check(step: Step<LoanAccount>, context: Context): Problem | undefined {
  const {change, before, record, sets} = step;
  if (!before) return checkApplication(step, context);
  const status = change.payload?.status;
  if (!NEXT_STATUSES[before.status]?.includes(status)) return {code: 'statusOrder'};
  if (status !== 'disbursed') return sets('disbursedOn') ? {code: 'statusOrder'} : undefined;
  if (!record.disbursedOn) return {code: 'required', field: 'disbursedOn'};
  return checkNotFuture(record.disbursedOn, context.today, 'disbursedOn');
}

function effects({before, record, sets}: Step<LoanAccount>, context: Context) {
  const {book, today} = context;
  const product = before ? undefined : book.get('loanProduct', record.productId);
  if (product) {
    const {annualRatePct, frequency, feePct} = product;
    const terms = {...record, annualRatePct, frequency, feePct};
    const installment = installmentOf(terms);
    book.put('loanAccount', {...terms, installment, appliedOn: today, outstanding: 0});
  }
  const isPaidOut = before?.frequency && sets('status') && record.status === 'disbursed';
  // A phone may replay this over records that already hold it.
  if (isPaidOut && !book.get('ledgerLine', record.id)) {
    postLine(context, {
      id: record.id,
      kind: 'disbursement',
      clientId: record.clientId,
      date: record.disbursedOn ?? today,
      loanAccountId: record.id,
      loanAmount: -totalRepayable(record),
      feeAmount: feeOf(record),
    });
  }
}

export const loanAccount: Entity<LoanAccount> = {
  schema: loanAccountSchema,
  derived,
  parent: ofClient,
  rights: {
    officer: {create: true},
    admin: {create: true, update: ['status', 'disbursedOn', 'rejectReason']},
  },
  references: {clientId: 'client', productId: 'loanProduct'},
  check,
  effects,
};
