import {checkNotFuture, type Context, type Step} from '../records/entity';
import type {LoanAccount} from './loanAccount';
import type {LoanProduct} from './loanProduct';
import type {Problem} from '../problems/problem';
import {checkAgreedInstallment} from './broughtOver';
import {differingQuoteOf} from './quote';
import {installmentOf, isUnpaid, lastInstallmentOf, type LoanTerms} from './terms';

/** Only the ledger closes a loan. */
const NEXT_STATUSES: Partial<Record<LoanAccount['status'], unknown[]>> = {
  applied: ['approved', 'rejected'],
  approved: ['disbursed', 'rejected'],
  disbursed: ['approved'],
};

const BROUGHT_OVER_FIELDS = ['loanNumber', 'agreedInstallment', 'totalInterest'] as const;

export function checkWithinLimits(
  {principal, termCount}: Pick<LoanAccount, 'principal' | 'termCount'>,
  {minAmount, maxAmount, minTerm, maxTerm}: LoanProduct,
): Problem | undefined {
  if (principal < minAmount || principal > maxAmount) {
    return {code: 'amountOutOfRange', field: 'principal', params: {min: minAmount, max: maxAmount}};
  }
  if (termCount < minTerm || termCount > maxTerm) {
    return {code: 'termOutOfRange', field: 'termCount', params: {min: minTerm, max: maxTerm}};
  }
  return undefined;
}

export function checkRounding(terms: LoanTerms): Problem | undefined {
  if (!terms.roundingStep || lastInstallmentOf(terms) > 0) return undefined;
  return {
    code: 'noLastInstallment',
    field: 'termCount',
    params: {installment: installmentOf(terms)},
  };
}

function checkApplication(
  {change, record, sets}: Step<LoanAccount>,
  {book}: Context,
): Problem | undefined {
  if (change.payload?.status !== 'applied' || sets('disbursedOn', 'approvedTerms', 'undoReason')) {
    return {code: 'startsApplied', field: 'status'};
  }
  const field = BROUGHT_OVER_FIELDS.find(each => sets(each));
  if (field) return {code: 'forbidden', field};
  const product = book.get('loanProduct', record.productId);
  if (!product?.active) return {code: 'productInactive', field: 'productId'};
  return checkWithinLimits(record, product) ?? checkRounding(record);
}

/** A running loan was granted under the rules of its day, so it need not fit its product's limits. */
function checkBroughtOver(
  {change, record, sets}: Step<LoanAccount>,
  {actor, today}: Context,
): Problem | undefined {
  const {principal, disbursedOn, broughtOverOn = today} = record;
  if (actor.role !== 'admin') return {code: 'forbidden', field: 'broughtOverOn'};
  if (change.payload?.status !== 'disbursed' || sets('approvedTerms', 'undoReason')) {
    return {code: 'statusOrder', field: 'status'};
  }
  if (principal < 1) return {code: 'tooSmall', field: 'principal', params: {min: 1}};
  if (!disbursedOn) return {code: 'required', field: 'disbursedOn'};
  return (
    checkNotFuture(broughtOverOn, today, 'broughtOverOn') ??
    checkNotFuture(disbursedOn, broughtOverOn, 'disbursedOn') ??
    checkAgreedInstallment(record)
  );
}

function checkNewLoan(step: Step<LoanAccount>, context: Context): Problem | undefined {
  const {clientId, broughtOverOn} = step.record;
  if (context.book.get('client', clientId)?.status !== 'active') return {code: 'clientNotActive'};
  return (broughtOverOn ? checkBroughtOver : checkApplication)(step, context);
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

export function checkLoan(step: Step<LoanAccount>, context: Context): Problem | undefined {
  const {change, before, record, sets} = step;
  if (!before) return checkNewLoan(step, context);
  const status = change.payload?.status;
  const isApproval = before.status === 'applied' && status === 'approved';
  const isUndoing = before.status === 'disbursed';
  const isOutOfOrder =
    !NEXT_STATUSES[before.status]?.includes(status) ||
    (sets('approvedTerms') && !isApproval) ||
    (sets('undoReason') && !isUndoing) ||
    (sets('disbursedOn') && !isUndoing && status !== 'disbursed');
  if (isOutOfOrder) return {code: 'statusOrder'};
  if (isApproval) return checkApproval(before, step) ?? checkRounding(record);
  if (isUndoing) return checkUndoing(before, step);
  if (status !== 'disbursed') return undefined;
  if (!record.disbursedOn) return {code: 'required', field: 'disbursedOn'};
  return checkNotFuture(record.disbursedOn, context.today, 'disbursedOn');
}
