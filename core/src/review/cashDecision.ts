import type {Book} from '../records/book';
import type {CollectionEntry} from '../collections/collectionEntry';
import {survivorOf} from '../clients/merge';
import type {Context} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';
import {markCashInReview} from './cashInReview';
import {owedBy} from '../lending/dues';
import {activeSavingsOf} from '../lending/savings';
import {isReversed, linesOfEntry} from '../lending/ledger';
import {cashOf, type Payer, rowsCreatedBy, rowsOfPayer, sumCash} from '../collections/rowCash';
import {
  amendmentsOf,
  amendSheet,
  cashOfLines,
  rowAmendmentId,
} from '../collections/sheetAmendments';

export const standingLinesOf = (book: Book, row: CollectionEntry) =>
  linesOfEntry(book, row.id).filter(line => !isReversed(book, line));

/** What the ledger has of a client's cash at a meeting, after any corrections. */
export const postedCashOf = (book: Book, payer: Payer) =>
  cashOfLines(rowsOfPayer(book, payer).flatMap(row => standingLinesOf(book, row)));

/** The figures by which an administrator decides a client's held cash. */
export const figuresOf = (book: Book, payer: Payer) => ({
  posted: cashOf(postedCashOf(book, payer)),
  owed: owedBy(book, survivorOf(book, payer.clientId)),
  saved: sumAmounts(
    activeSavingsOf(book, survivorOf(book, payer.clientId)).map(({balance}) => balance),
  ),
});

/** The fields in which a decision tells the server what the administrator saw. */
export function seenFieldsOf(book: Book, payer: Payer) {
  const {posted, owed, saved} = figuresOf(book, payer);
  return {seenPosted: posted, seenOwed: owed, seenSaved: saved};
}

/** Whether the ledger holds something that the first sheet's rows do not show. */
const wasAltered = (book: Book, payer: Payer) =>
  amendmentsOf(book, payer).some(({kind}) => kind === 'countedBoth') ||
  rowsOfPayer(book, payer).some(({id}) =>
    linesOfEntry(book, id).some(line => isReversed(book, line)),
  );

/** Judges a decision before it is carried out. A phone may lack the lines, so only the server can. */
export function checkCashDecision(
  item: ReviewItem,
  {book, onServer}: Context,
): Problem | undefined {
  const takesSecondSheet = item.kind === 'differingRow' && item.status === 'applied';
  if (item.countBoth && !takesSecondSheet) return {code: 'invalid', field: 'countBoth'};
  if (item.stillOwed && item.status !== 'dismissed') return {code: 'invalid', field: 'stillOwed'};
  const [payer] = rowsCreatedBy(item.work);
  if (!onServer || !payer || item.kind !== 'differingRow') return undefined;
  const now = seenFieldsOf(book, payer);
  const fields = Object.keys(now) as (keyof typeof now)[];
  if (fields.some(field => (item[field] ?? now[field]) !== now[field]))
    return {code: 'staleFigures'};
  const replacesUnseen = takesSecondSheet && !item.countBoth && item.seenPosted === undefined;
  return replacesUnseen && wasAltered(book, payer) ? {code: 'correctedSince'} : undefined;
}

/** Tells the sheet and the clients' records that an item is no longer open. */
export function noteCashDecision({kind, status, reason, work}: ReviewItem, context: Context) {
  const rows = rowsCreatedBy(work);
  const [payer] = rows;
  if (payer && kind === 'differingRow' && status === 'dismissed') {
    const before = sumCash(rowsOfPayer(context.book, payer));
    amendSheet(
      payer,
      {id: rowAmendmentId(payer.id), kind: 'kept', before, given: sumCash(rows), reason},
      context,
    );
  }
  markCashInReview(work, context);
}
