import type {Book} from '../changes/book';
import type {Change} from '../changes/change';
import type {CollectionEntry} from '../entities/collectionEntry';
import type {Context} from '../entities/entity';
import {holdForReview, type ReviewItem} from '../entities/reviewItem';
import {sumAmounts} from '../values/money';
import {isRowPosted, postingDay, postLine} from './ledger';

type Accounts = {clientId?: unknown; loanAccountId?: unknown; savingsAccountId?: unknown};

const hasAccount = (row: Accounts) => Boolean(row.loanAccountId ?? row.savingsAccountId);

/** Whether two rows stand for the same account or, where neither has one, the same client. */
export const sharesAccount = (a: Accounts, b: Accounts) =>
  hasAccount(a) || hasAccount(b)
    ? (a.loanAccountId !== undefined && a.loanAccountId === b.loanAccountId) ||
      (a.savingsAccountId !== undefined && a.savingsAccountId === b.savingsAccountId)
    : a.clientId === b.clientId;

const COMPARED_FIELDS = [
  'loanAccountId',
  'savingsAccountId',
  'collectedAmount',
  'savingsAmount',
  'attended',
] as const;

export const rowsAgree = (a: Partial<CollectionEntry>, b: Partial<CollectionEntry>) =>
  COMPARED_FIELDS.every(field => a[field] === b[field]);

export const cashOf = (row: CollectionEntry) =>
  sumAmounts([row.collectedAmount, row.savingsAmount]);

/** Counts a row into its sheet's totals, or with `sign` -1 out of them. */
export function countRow(book: Book, row: CollectionEntry, sign: 1 | -1) {
  const sheet = book.get('collectionSheet', row.sheetId);
  if (!sheet) return;
  book.patch('collectionSheet', sheet.id, {
    dueTotal: sumAmounts([sheet.dueTotal, sign * row.dueAmount]),
    collectedTotal: sumAmounts([sheet.collectedTotal, sign * row.collectedAmount]),
    savingsTotal: sumAmounts([sheet.savingsTotal, sign * row.savingsAmount]),
    rowCount: sheet.rowCount + sign,
    presentCount: sheet.presentCount + (row.attended ? sign : 0),
  });
}

/** How much of a row's cash its accounts can take now. */
export function postableAmounts(book: Book, row: CollectionEntry) {
  const loan = book.get('loanAccount', row.loanAccountId);
  const savings = book.get('savingsAccount', row.savingsAccountId);
  const owed = loan?.clientId === row.clientId ? loan.outstanding : 0;
  const canSave = savings?.clientId === row.clientId && savings.status === 'active';
  return {
    loanAmount: Math.min(row.collectedAmount, owed),
    savingsAmount: canSave ? row.savingsAmount : 0,
  };
}

function servesClient({book, actor}: Context, clientId: string) {
  const client = book.get('client', clientId);
  if (!client || client.status === 'closed') return false;
  return actor.role === 'admin' || book.get('center', client.centerId)?.officerId === actor.id;
}

function holdRow(kind: ReviewItem['kind'], change: Change, row: CollectionEntry, context: Context) {
  const {id, version, deleted, postedOn, ...payload} = row;
  holdForReview(kind, [{...change, payload}], context, {entryId: id, heldAmount: cashOf(row)});
}

/** Posts what the row's accounts can take and holds the rest for review. A phone may repeat it. */
export function postEntry(row: CollectionEntry, change: Change, context: Context) {
  const {book, onServer} = context;
  const sheet = book.get('collectionSheet', row.sheetId);
  const isPulled = !onServer && (isRowPosted(book, row.id) || book.get('reviewItem', change.id));
  if (!sheet || isPulled) return;
  const isServed = servesClient(context, row.clientId);
  const {loanAmount, savingsAmount} = isServed
    ? postableAmounts(book, row)
    : {loanAmount: 0, savingsAmount: 0};
  if (loanAmount > 0 || savingsAmount > 0) {
    postLine(context, {
      id: row.id,
      kind: 'collection',
      clientId: row.clientId,
      centerId: sheet.centerId,
      date: sheet.meetingDate,
      ...(loanAmount > 0 && {loanAccountId: row.loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId: row.savingsAccountId, savingsAmount}),
    });
  }
  const rest = {
    collectedAmount: sumAmounts([row.collectedAmount, -loanAmount]),
    savingsAmount: sumAmounts([row.savingsAmount, -savingsAmount]),
  };
  if (rest.collectedAmount === 0 && rest.savingsAmount === 0) return;
  const isOverpaid =
    isServed && rest.savingsAmount === 0 && book.get('loanAccount', row.loanAccountId)?.disbursedOn;
  holdRow(isOverpaid ? 'overpayment' : 'staleRow', change, {...row, ...rest}, context);
}

/**
 * Takes in a submitted row. On a duplicate sheet, a row that the first sheet lacks joins it, an
 * equal row is dropped, and a differing one is held for review.
 */
export function receiveEntry(submitted: CollectionEntry, change: Change, context: Context) {
  const {book} = context;
  const firstSheetId = book.peek('collectionSheet', submitted.sheetId)?.mergedInto;
  const postedOn = postingDay(context);
  const row = {...submitted, sheetId: firstSheetId ?? submitted.sheetId, postedOn};
  const posted =
    firstSheetId &&
    book.find('collectionEntry', 'sheetId', firstSheetId).find(each => sharesAccount(each, row));
  if (posted) {
    book.put('collectionEntry', {...row, deleted: true});
    if (!rowsAgree(posted, row)) holdRow('differingRow', change, row, context);
    return;
  }
  book.put('collectionEntry', row);
  countRow(book, row, 1);
  postEntry(row, change, context);
}
