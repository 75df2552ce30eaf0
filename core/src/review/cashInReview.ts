import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {CollectionEntry} from '../collections/collectionEntry';
import {type CollectionSheet, sheetKey} from '../collections/collectionSheet';
import type {Context} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import {holdsUnit} from './heldChanges';
import {sumAmounts} from '../values/money';
import {sheetOn} from '../collections/pastMeetings';
import {
  type Cash,
  cashOf,
  rowsCreatedBy,
  rowsOfPayer,
  sumCash,
  totalCashOf,
} from '../collections/rowCash';
import {asRow, paymentsCreatedBy} from '../lending/payment';
import {openSavingsOf, savingsAccountFor} from '../lending/savings';
import type {UnpostedCash} from '../collections/sheetDues';

/** The rows' cash beyond what the meeting's sheet has: repayments offset repayments first. */
function beyond(rows: CollectionEntry[], counted: Cash): CollectionEntry[] {
  const held = sumCash(rows);
  const excess = Math.max(0, sumAmounts([totalCashOf(rows), -cashOf(counted)]));
  const repaid = Math.min(
    excess,
    Math.max(0, sumAmounts([held.collectedAmount, -counted.collectedAmount])),
  );
  const left: Cash = {collectedAmount: repaid, savingsAmount: sumAmounts([excess, -repaid])};
  function take(row: Cash, field: keyof Cash) {
    const amount = Math.min(row[field], left[field]);
    left[field] = sumAmounts([left[field], -amount]);
    return amount;
  }
  return rows.map(row => ({
    ...row,
    collectedAmount: take(row, 'collectedAmount'),
    savingsAmount: take(row, 'savingsAmount'),
  }));
}

export const mayRepeatSheet = (item: ReviewItem) => holdsUnit(item) || item.kind === 'differingRow';

/** The rows in some work, and its payments in the same shape. */
export const cashRowsIn = (work?: readonly Change[]) => [
  ...rowsCreatedBy(work),
  ...paymentsCreatedBy(work).map(asRow),
];

const unposted = (row: CollectionEntry, date: string, book: Book): UnpostedCash => ({
  date,
  loanAccountId: row.loanAccountId,
  savingsAccountId: savingsAccountFor(book, row.savingsAccountId)?.id,
  collectedAmount: row.collectedAmount,
  savingsAmount: row.savingsAmount,
});

export function sheetOfHeld({work}: ReviewItem, sheetId: string, book: Book) {
  const held = work?.find(each => each.entity === 'collectionSheet' && each.recordId === sheetId);
  return (held?.payload as CollectionSheet | undefined) ?? book.get('collectionSheet', sheetId);
}

function heldFor(clientId: string, items: ReviewItem[], book: Book): UnpostedCash[] {
  // Sheets of one meeting tell of the same cash, so only the one with the most counts.
  const claims = new Map<string, UnpostedCash[]>();
  for (const item of items) {
    const work = item.work?.filter(({payload}) => payload?.clientId === clientId);
    const payments = paymentsCreatedBy(work).map(each => unposted(asRow(each), each.date, book));
    claims.set(`payments:${item.id}`, payments);
    const rows = rowsCreatedBy(work);
    for (const sheetId of new Set(rows.map(row => row.sheetId))) {
      const sheet = sheetOfHeld(item, sheetId, book);
      if (!sheet) continue;
      const {centerId, meetingDate: date} = sheet;
      const mayRepeat = mayRepeatSheet(item);
      const first = mayRepeat && sheetOn(book, centerId, date);
      const counted = sumCash(first ? rowsOfPayer(book, {sheetId: first.id, clientId}) : []);
      const claim = beyond(
        rows.filter(row => row.sheetId === sheetId),
        counted,
      )
        .filter(row => cashOf(row) > 0)
        .map(row => unposted(row, date, book));
      const key = mayRepeat ? sheetKey(centerId, date) : item.id;
      if (totalCashOf(claim) > totalCashOf(claims.get(key) ?? [])) claims.set(key, claim);
    }
  }
  return [...claims.values()].flat();
}

/**
 * Keeps the cash in review on the record of each client in `work`, where whoever serves the client
 * next finds it. Only the server has every review item.
 */
export function markCashInReview(work: readonly Change[] | undefined, {book, onServer}: Context) {
  const clientIds = new Set(cashRowsIn(work).map(row => row.clientId));
  if (!onServer || clientIds.size === 0) return;
  const open = book.find('reviewItem', 'status', 'open').sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const clientId of clientIds) {
    const held = heldFor(clientId, open, book);
    if (held.length === 0 && !book.get('client', clientId)?.cashInReview) continue;
    book.patch('client', clientId, {cashInReview: held.length > 0 ? held : undefined});
  }
}

/** What a client has handed over that waits for an administrator. A sheet must not ask for it. */
export const cashInReviewOf = (book: Book, clientId: string): UnpostedCash[] =>
  (book.get('client', clientId)?.cashInReview ?? []).map(cash => ({
    ...cash,
    // A deposit names no account while the opening of its account is in review too.
    savingsAccountId: cash.savingsAccountId ?? openSavingsOf(book, clientId)?.id,
  }));
