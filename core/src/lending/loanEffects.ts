import type {Context, Step} from '../records/entity';
import type {LoanAccount} from './loanAccount';
import type {LoanProduct} from './loanProduct';
import type {IsoDate} from '../values/dates';
import {type NewLine, postLine, reversalOf} from './ledger';
import {differingQuoteOf, quoteAt} from './quote';
import {
  feeOf,
  installmentOf,
  lastInstallmentOf,
  type Pricing,
  pricingOf,
  totalRepayable,
} from './terms';

function priced(loan: LoanAccount, pricing: Pricing): LoanAccount {
  const terms = Object.assign({}, loan, pricingOf(pricing));
  return Object.assign(terms, {installment: installmentOf(terms)});
}

function asApplication(
  record: LoanAccount,
  product: LoanProduct,
  {at, today}: Context,
): LoanAccount {
  const loan = priced(
    {...quoteAt(product, at), ...record, appliedOn: today, outstanding: 0},
    product,
  );
  const {quotedRatePct, quotedFrequency, quotedFeePct, quotedRoundingStep, ...withoutQuote} = loan;
  return differingQuoteOf(loan) ? loan : withoutQuote;
}

/** It owes its total from the start, with no line, since these books never paid it out. */
function asBroughtOver(record: LoanAccount, product: LoanProduct, {today}: Context): LoanAccount {
  const rounded = priced(record, product);
  const loan =
    lastInstallmentOf(rounded) > 0
      ? rounded
      : priced(record, {...product, roundingStep: undefined});
  const appliedOn = record.disbursedOn ?? today;
  return Object.assign(loan, {appliedOn, outstanding: totalRepayable(loan)});
}

function takeIn(record: LoanAccount, context: Context) {
  const product = context.book.get('loanProduct', record.productId);
  const complete = record.broughtOverOn ? asBroughtOver : asApplication;
  if (product) context.book.put('loanAccount', complete(record, product, context));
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
  if (record.broughtOverOn) {
    return context.book.patch('loanAccount', id, {
      outstanding: totalRepayable(record),
      undoReason: undefined,
    });
  }
  const line = disbursementOf(record, undoReason ? change.id : id, disbursedOn);
  const lineId = postLine(context, line);
  const disbursementId = lineId === id ? undefined : lineId;
  context.book.patch('loanAccount', id, {
    disbursementId,
    disbursedBy: context.actor.id,
    undoReason: undefined,
  });
}

/** The reversal follows from the loan, since the disbursement's line may have left the phone. */
function undoDisbursement({change, record}: Step<LoanAccount>, date: IsoDate, context: Context) {
  const {id, status, undoReason: reason, disbursementId = id, outstanding} = record;
  const disbursement = {...disbursementOf(record, disbursementId, date), loanAmount: -outstanding};
  if (!record.broughtOverOn) postLine(context, reversalOf(disbursement, {id: change.id, reason}));
  context.book.patch('loanAccount', id, {
    status,
    outstanding: 0,
    disbursedOn: undefined,
    disbursedBy: undefined,
    disbursementId: undefined,
  });
}

export function loanEffects(step: Step<LoanAccount>, context: Context) {
  const {before, record} = step;
  if (!before) return takeIn(record, context);
  if (!before.frequency) return;
  // A phone may replay a change over records that already hold it, so the loan's state decides.
  if (before.disbursedOn) {
    if (record.undoReason) undoDisbursement(step, before.disbursedOn, context);
    return;
  }
  const quote = record.approvedTerms === 'quoted' && differingQuoteOf(record);
  const loan = quote ? priced(record, quote) : record;
  context.book.put('loanAccount', loan);
  if (before.status === 'applied' && loan.status === 'approved') {
    context.book.patch('loanAccount', loan.id, {approvedBy: context.actor.id});
  }
  if (loan.status === 'disbursed') disburse({...step, record: loan}, context);
}
