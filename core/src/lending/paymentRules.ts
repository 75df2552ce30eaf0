import {doubtAbout, postableAmounts, remainderOfRow} from '../collections/sheetPosting';
import type {Problem} from '../problems/problem';
import type {Book} from '../records/book';
import type {Change} from '../records/change';
import {checkNotFuture, type Context, type Step} from '../records/entity';
import {holdForReview, type ReviewItem} from '../review/reviewItem';
import {isReversed, writeLine} from './ledger';
import type {LedgerLine} from './ledgerLine';
import {asRow, isNewPayment, paymentsCreatedBy, referenceKeyOf, totalOf} from './payment';

declare module '../records/entity' {
  interface Context {
    /** The change was held for review, and is now applied with an administrator's reach. */
    isReleased?: boolean;
  }
}

export const isOfficersPayment = (change: Change, {actor, isReleased = false}: Context) =>
  isNewPayment(change) && (actor.role === 'officer' || isReleased);

/**
 * The officer's phone refuses what the accounts cannot take, while the client is still there. By the
 * time that the server has the payment the money has changed hands, so that part is held for review.
 */
export const holdsExcess = (change: Change, context: Context) =>
  isOfficersPayment(change, context) && (context.onServer || Boolean(context.isReleased));

export const checkPaymentDate = ({date}: LedgerLine, context: Context): Problem | undefined =>
  context.isReleased || date === context.today
    ? checkNotFuture(date, context.today, 'date')
    : {code: 'notToday', field: 'date'};

/** All that can be wrong with the amounts of a payment whose excess is held. */
export function checkNamesAccounts(payment: Partial<LedgerLine>): Problem | undefined {
  if (totalOf(payment) === 0) return {code: 'nothingToPost', field: 'loanAmount'};
  const side = (['loan', 'savings'] as const).find(
    each => payment[`${each}Amount`] && !payment[`${each}AccountId`],
  );
  return side && {code: 'accountNotOpen', field: `${side}AccountId`};
}

/** A reversed payment frees its reference, so that it can be entered for the right client. */
function isReferenceUsed(key: string, paymentId: string, book: Book) {
  const posted = book
    .find('ledgerLine', 'referenceKey', key)
    .filter(line => line.id !== paymentId && line.kind === 'payment' && !isReversed(book, line));
  const held = book
    .find('reviewItem', 'status', 'open')
    .flatMap(item => paymentsCreatedBy(item.work))
    .filter(({id, reference}) => id !== paymentId && referenceKeyOf(reference) === key);
  return posted.length + held.length > 0;
}

export function checkMethod(change: Change, book: Book): Problem | undefined {
  const {method, reference} = change.payload as Partial<LedgerLine>;
  if (method !== 'mobileMoney') {
    return reference ? {code: 'referenceWithCash', field: 'reference'} : undefined;
  }
  if (!isNewPayment(change)) return {code: 'invalid', field: 'method'};
  const key = referenceKeyOf(reference);
  if (!key) return {code: 'required', field: 'reference'};
  return isReferenceUsed(key, change.recordId, book)
    ? {code: 'referenceUsed', field: 'reference'}
    : undefined;
}

/** Posts what a payment's accounts can take, and holds the rest for review. */
export function postOrHoldPayment({change, record}: Step<LedgerLine>, context: Context) {
  const {book} = context;
  const row = asRow(record);
  function hold(kind: ReviewItem['kind'], {collectedAmount, savingsAmount} = row) {
    const amounts = {
      loanAmount: collectedAmount || undefined,
      savingsAmount: savingsAmount || undefined,
    };
    const held = {...change, payload: {...change.payload, ...amounts}};
    holdForReview(kind, [held], context, {entryId: record.id, heldAmount: totalOf(amounts)});
  }

  book.forget('ledgerLine', record.id);
  const doubt = doubtAbout(row, record.date, context);
  if (doubt) return hold(doubt);
  const postable = postableAmounts(book, row);
  const {loanAmount, savingsAmount, savingsAccountId} = postable;
  if (totalOf(postable) > 0) {
    writeLine(context, {
      ...record,
      loanAccountId: loanAmount > 0 ? record.loanAccountId : undefined,
      loanAmount: loanAmount || undefined,
      savingsAccountId: savingsAmount > 0 ? savingsAccountId : undefined,
      savingsAmount: savingsAmount || undefined,
    });
  }
  const rest = remainderOfRow(row, postable, book);
  if (rest) hold(rest.kind, rest.row);
}
