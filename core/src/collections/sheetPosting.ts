import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {CollectionEntry} from './collectionEntry';
import type {Context} from '../records/entity';
import {holdForReview, type ReviewItem} from '../review/reviewItem';
import {daysBetween, type IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {markCashInReview} from '../review/cashInReview';
import {compareWithFirstSheet} from './duplicateRows';
import {payableOn} from '../lending/balances';
import {isRowPosted, postingDay, postLine} from '../lending/ledger';
import {cashOf, type Payer, rowsOfPayer} from './rowCash';
import {savingsAccountFor} from '../lending/savings';
import {totalsOf} from './sheet';

/** An officer's cash that first arrives more days than this after its meeting goes to review. */
export const LATE_CASH_DAYS = 30;

type Accounts = {clientId?: unknown; loanAccountId?: unknown; savingsAccountId?: unknown};

const hasAccount = (row: Accounts) => Boolean(row.loanAccountId ?? row.savingsAccountId);

/** Whether two rows stand for the same account or, where neither has one, the same client. */
export const sharesAccount = (a: Accounts, b: Accounts) =>
  hasAccount(a) || hasAccount(b)
    ? (a.loanAccountId !== undefined && a.loanAccountId === b.loanAccountId) ||
      (a.savingsAccountId !== undefined && a.savingsAccountId === b.savingsAccountId)
    : a.clientId === b.clientId;

/** Puts `rows` on the sheet in place of the client's `counted` ones, and mends its totals. */
export function setRowsOfPayer(
  book: Book,
  {sheetId}: Payer,
  counted: CollectionEntry[],
  rows: CollectionEntry[],
) {
  for (const row of counted)
    if (!rows.includes(row)) book.put('collectionEntry', {...row, deleted: true});
  for (const row of rows) if (!counted.includes(row)) book.put('collectionEntry', row);
  const sheet = book.get('collectionSheet', sheetId);
  if (!sheet) return;
  const [before, after] = [totalsOf(counted), totalsOf(rows)];
  const totals = [
    'dueTotal',
    'collectedTotal',
    'savingsTotal',
    'rowCount',
    'presentCount',
  ] as const;
  const mended = totals.map(name => [name, sumAmounts([sheet[name], after[name], -before[name]])]);
  book.patch('collectionSheet', sheetId, Object.fromEntries(mended));
}

/** How much of a row's cash its accounts can take now. */
export function postableAmounts(book: Book, row: CollectionEntry) {
  const loan = book.get('loanAccount', row.loanAccountId);
  const savings = savingsAccountFor(book, row.savingsAccountId);
  const owed = loan?.clientId === row.clientId ? payableOn(loan) : 0;
  const canSave = savings?.clientId === row.clientId && savings.status === 'active';
  return {
    loanAmount: Math.min(row.collectedAmount, owed),
    savingsAmount: canSave ? row.savingsAmount : 0,
    savingsAccountId: canSave ? savings.id : undefined,
  };
}

/** What is left of a row once those amounts are posted, and why it goes to review. */
export function remainderOfRow(
  row: CollectionEntry,
  posted: ReturnType<typeof postableAmounts>,
  book: Book,
) {
  const rest = {
    collectedAmount: sumAmounts([row.collectedAmount, -posted.loanAmount]),
    savingsAmount: sumAmounts([row.savingsAmount, -posted.savingsAmount]),
  };
  if (cashOf(rest) === 0) return undefined;
  const loan = book.get('loanAccount', row.loanAccountId);
  const isOverpaid =
    rest.savingsAmount === 0 && loan?.clientId === row.clientId && loan.disbursedOn;
  return {kind: isOverpaid ? 'overpayment' : 'staleRow', row: {...row, ...rest}} as const;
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

/** Why none of a row's cash may be posted unseen, if so. */
export function doubtAbout(row: CollectionEntry, date: IsoDate, context: Context) {
  const {book, actor, onServer} = context;
  if (!servesClient(context, row.clientId)) return 'staleRow';
  // Until the server has held it, the phone counts the cash, so that it is not asked for again.
  if (actor.role === 'admin' || !onServer) return undefined;
  const {disbursedOn = date} = book.get('loanAccount', row.loanAccountId) ?? {};
  if (row.collectedAmount > 0 && date < disbursedOn) return 'beforeLoan';
  return daysBetween(date, postingDay(context)) > LATE_CASH_DAYS ? 'lateCash' : undefined;
}

/** Posts what the row's accounts can take, and holds the rest for review. A phone may repeat it. */
export function postEntry(row: CollectionEntry, change: Change, context: Context) {
  const {book, onServer} = context;
  const sheet = book.get('collectionSheet', row.sheetId);
  const isPulled = !onServer && (isRowPosted(book, row.id) || book.get('reviewItem', change.id));
  if (!sheet || isPulled || cashOf(row) === 0) return;
  const doubt = doubtAbout(row, sheet.meetingDate, context);
  if (doubt) return holdRow(doubt, change, row, context);

  const postable = postableAmounts(book, row);
  const {loanAmount, savingsAmount, savingsAccountId} = postable;
  if (loanAmount > 0 || savingsAmount > 0) {
    postLine(context, {
      id: row.id,
      kind: 'collection',
      clientId: row.clientId,
      centerId: sheet.centerId,
      date: sheet.meetingDate,
      ...(loanAmount > 0 && {loanAccountId: row.loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId, savingsAmount}),
    });
  }
  const rest = remainderOfRow(row, postable, book);
  if (rest) holdRow(rest.kind, change, rest.row, context);
}

/** Takes in a submitted row. That of a duplicate sheet is posted only if the first lacks its client. */
export function receiveEntry(submitted: CollectionEntry, change: Change, context: Context) {
  const {book} = context;
  const sheet = book.peek('collectionSheet', submitted.sheetId);
  const sheetId = sheet?.mergedInto ?? submitted.sheetId;
  const row = {...submitted, sheetId, postedOn: postingDay(context)};
  if (sheet?.mergedInto && compareWithFirstSheet(row, change, sheet, context)) return;
  const counted = rowsOfPayer(book, row).filter(({id}) => id !== row.id);
  setRowsOfPayer(book, row, counted, [...counted, row]);
  postEntry(row, change, context);
  // This may be the very cash that a held sheet of the same meeting tells of.
  if (book.get('client', row.clientId)?.cashInReview) markCashInReview([change], context);
}
