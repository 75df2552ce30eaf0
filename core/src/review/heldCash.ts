import {Book} from '../records/book';
import type {NewId} from '../records/ids';
import type {CollectionEntry} from '../collections/collectionEntry';
import {survivorOf} from '../clients/merge';
import type {Context} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';
import {figuresOf, postedCashOf, standingLinesOf} from './cashDecision';
import {markCashInReview} from './cashInReview';
import {checkBalances, type NewLine, postingDay, postLine, reversalOf} from '../lending/ledger';
import type {LedgerLine} from '../lending/ledgerLine';
import {asRow, paymentsCreatedBy} from '../lending/payment';
import {cashOf, type Payer, rowsCreatedBy, rowsOfPayer, sumCash} from '../collections/rowCash';
import {openSavingsOf} from '../lending/savings';
import {
  amendmentsOf,
  amendSheet,
  cashOfLines,
  rowAmendmentId,
} from '../collections/sheetAmendments';
import {postableAmounts, setRowsOfPayer, sharesAccount} from '../collections/sheetPosting';

/** `rows` are those that the item holds, all of one payer. */
type Decision = {item: ReviewItem; payer: Payer; rows: CollectionEntry[]; newId: NewId};

type Origin = Pick<
  NewLine,
  'id' | 'kind' | 'date' | 'centerId' | 'heldFromId' | 'method' | 'reference'
>;

/** Held cash pays the loan as far as it is owed, and the rest goes into the client's savings. */
function postHeld(
  row: CollectionEntry,
  origin: Origin,
  {officerId, reason}: ReviewItem,
  context: Context,
): Problem | undefined {
  const {book} = context;
  const client = book.get('client', survivorOf(book, row.clientId));
  if (!client) return {code: 'notFound'};
  if (cashOf(row) === 0) return undefined;
  const {loanAmount, savingsAccountId = openSavingsOf(book, client.id)?.id} = postableAmounts(
    book,
    {...row, clientId: client.id},
  );
  const savingsAmount = sumAmounts([cashOf(row), -loanAmount]);
  if (client.status === 'closed' || (savingsAmount > 0 && !savingsAccountId)) {
    return {code: 'noAccountForCash'};
  }
  const {date} = origin;
  const {disbursedOn = date} = book.get('loanAccount', row.loanAccountId) ?? {};
  postLine(context, {
    ...origin,
    clientId: client.id,
    officerId,
    date: loanAmount > 0 && date < disbursedOn ? disbursedOn : date,
    reason,
    ...(loanAmount > 0 && {loanAccountId: row.loanAccountId, loanAmount}),
    ...(savingsAmount > 0 && {savingsAccountId, savingsAmount}),
  });
  return undefined;
}

function postCash(
  row: CollectionEntry,
  id: string,
  item: ReviewItem,
  context: Context,
): Problem | undefined {
  const sheet = context.book.get('collectionSheet', row.sheetId);
  if (!sheet) return {code: 'notFound'};
  const {centerId, meetingDate: date} = sheet;
  const origin = {id, centerId, date, ...(id !== row.id && {heldFromId: row.id})};
  return postHeld(row, {...origin, kind: 'collection'}, item, context);
}

function postPayment(payment: LedgerLine, item: ReviewItem, context: Context) {
  const {id, kind, date, method, reference} = payment;
  const origin = {id, kind, date, ...(reference && {method, reference})};
  return postHeld(asRow(payment), origin, item, context);
}

const postRows = (rows: CollectionEntry[], item: ReviewItem, context: Context) =>
  rows.map(row => postCash(row, row.id, item, context)).find(Boolean);

/** The second sheet's rows join the first's. What was due is counted once. */
function countBoth({item, payer, rows}: Decision, context: Context) {
  const counted = rowsOfPayer(context.book, payer);
  const added = rows
    .filter(row => cashOf(row) > 0)
    .map(row =>
      counted.some(each => each.loanAccountId === row.loanAccountId)
        ? {...row, dueAmount: 0, arrearsAmount: undefined}
        : row,
    );
  setRowsOfPayer(context.book, payer, counted, [...counted, ...added]);
  return postRows(added, item, context);
}

/** What is posted to the account of a row that `held` does not name, as a row of its own. */
function remainderOf(
  row: CollectionEntry,
  held: CollectionEntry,
  newId: NewId,
  book: Book,
): CollectionEntry[] {
  const kept = {...row, ...cashOfLines(standingLinesOf(book, row)), postedOn: held.postedOn};
  if (row.loanAccountId && row.loanAccountId !== held.loanAccountId) {
    return [{...kept, id: newId(), savingsAccountId: undefined, savingsAmount: 0}];
  }
  if (row.savingsAccountId && !held.savingsAccountId) {
    const noLoan = {loanAccountId: undefined, dueAmount: 0, arrearsAmount: undefined};
    return [{...kept, ...noLoan, id: newId(), collectedAmount: 0}];
  }
  return [];
}

/** The second sheet's rows take the place of the first's, whose lines are reversed. */
function replace({item, payer, rows, newId}: Decision, context: Context) {
  const {book} = context;
  const counted = rowsOfPayer(book, payer);
  // An item stored by 0.1.0 has no amendment, and holds just one of the client's rows.
  const holdsAll = amendmentsOf(book, payer).some(
    ({id}) => id === rowAmendmentId(item.entryId ?? ''),
  );
  const [only] = holdsAll ? [] : rows;
  const replaced = counted.filter(row => !only || sharesAccount(row, only));
  const added = [
    ...rows,
    ...replaced.flatMap(row => (only ? remainderOf(row, only, newId, book) : [])),
  ];
  const lines = replaced
    .flatMap(row => standingLinesOf(book, row))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  // As posted, since a closed savings account's reversal comes out of the account that followed it.
  const reversals = lines
    .map(line => postLine(context, reversalOf(line, {id: newId(), reason: item.reason})))
    .flatMap(id => book.get('ledgerLine', id) ?? []);
  setRowsOfPayer(book, payer, counted, [
    ...counted.filter(row => !replaced.includes(row)),
    ...added,
  ]);
  return (
    postRows(added, item, context) ?? reversals.map(line => checkBalances(book, line)).find(Boolean)
  );
}

/** Posts the rows that an item holds, as the cash of the officer who took it. */
export function applyHeldCash(
  item: ReviewItem,
  newId: NewId,
  context: Context,
): Problem | undefined {
  const {book} = context;
  const {kind, reason, work} = item;
  const [payment] = paymentsCreatedBy(work);
  if (payment) return postPayment(payment, item, context);
  const rows = rowsCreatedBy(work).map(row => ({...row, postedOn: postingDay(context)}));
  const [payer] = rows;
  if (!payer) return undefined;
  if (kind !== 'differingRow') {
    // A second sheet's row has since replaced this one, and brought its own cash.
    if (!book.get('collectionEntry', payer.id)) return {code: 'rowReplaced'};
    return postCash(payer, newId(), item, context);
  }
  const before = postedCashOf(book, payer);
  const problem = (item.countBoth ? countBoth : replace)({item, payer, rows, newId}, context);
  const outcome = item.countBoth ? 'countedBoth' : 'replaced';
  amendSheet(
    payer,
    {id: rowAmendmentId(payer.id), kind: outcome, before, given: sumCash(rows), reason},
    context,
  );
  markCashInReview(work, context);
  return problem;
}

/** The figures that applying an item would leave, and why it would be refused. It writes nothing. */
export function tryHeldCash(item: ReviewItem, payer: Payer, context: Context) {
  const book = new Book(context.book);
  let count = 0;
  const problem = applyHeldCash(item, () => `trial:${count++}`, {...context, book});
  return {...figuresOf(book, payer), problem};
}
