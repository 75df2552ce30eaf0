import type {Book} from '../changes/book';
import type {Change} from '../changes/change';
import type {CollectionEntry} from '../entities/collectionEntry';
import type {Context} from '../entities/entity';
import {reversalKey} from '../entities/ledgerLine';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';
import {activeSavingsOf} from './dues';
import {checkBalances, linesOfEntry, postingDay, postLine, reversalOf} from './ledger';
import {countRow, postableAmounts, sharesAccount} from './sheetPosting';

/** `context.actor` is the officer who took the cash, so that it counts towards her totals. */
type Decision = {held: Change; reason?: string; newId: () => string};

const heldRow = ({recordId, payload}: Change, context: Context) =>
  ({...payload, id: recordId, version: 1, postedOn: postingDay(context)}) as CollectionEntry;

/** Held cash pays the loan as far as it is owed, and the rest goes into the client's savings. */
export function placeOfCash(book: Book, row: CollectionEntry) {
  const {loanAmount} = postableAmounts(book, row);
  const savingsAmount = sumAmounts([row.collectedAmount, -loanAmount, row.savingsAmount]);
  const accounts = activeSavingsOf(book, row.clientId);
  const savings = accounts.find(account => account.id === row.savingsAccountId) ?? accounts[0];
  const isClosed = book.get('client', row.clientId)?.status === 'closed';
  return {
    loanAmount,
    savingsAmount,
    savings,
    lacksAccount: isClosed || (savingsAmount > 0 && !savings),
  };
}

function postCash(
  row: CollectionEntry,
  lineId: string,
  reason: string | undefined,
  context: Context,
) {
  const {book} = context;
  const sheet = book.get('collectionSheet', row.sheetId);
  const client = book.get('client', row.clientId);
  if (!sheet || !client) return {code: 'notFound'} as const;
  const {loanAmount, savingsAmount, savings, lacksAccount} = placeOfCash(book, row);
  if (loanAmount === 0 && savingsAmount === 0) return undefined;
  if (lacksAccount) return {code: 'noAccountForCash'} as const;
  postLine(context, {
    id: lineId,
    kind: 'collection',
    clientId: row.clientId,
    centerId: sheet.centerId,
    date: sheet.meetingDate,
    reason,
    ...(lineId !== row.id && {heldFromId: row.id}),
    ...(loanAmount > 0 && {loanAccountId: row.loanAccountId, loanAmount}),
    ...(savingsAmount > 0 && {savingsAccountId: savings?.id, savingsAmount}),
  });
  return undefined;
}

/** Applies cash that was held because it was more than owed, or its row had gone stale. */
export function applyHeldCash(
  {held, reason, newId}: Decision,
  context: Context,
): Problem | undefined {
  const row = heldRow(held, context);
  // A differing row has since replaced this one, and brought its own cash.
  if (!context.book.get('collectionEntry', row.id)) return {code: 'rowReplaced'};
  return postCash(row, newId(), reason, context);
}

/** Puts a duplicate sheet's differing row in place of the posted one, which it reverses. */
export function applyDifferingRow(
  {held, reason, newId}: Decision,
  context: Context,
): Problem | undefined {
  const {book} = context;
  const row = heldRow(held, context);
  const replaced = book
    .find('collectionEntry', 'sheetId', row.sheetId)
    .filter(each => sharesAccount(each, row));
  const lines = replaced.flatMap(({id}) => linesOfEntry(book, id));
  for (const line of lines) {
    const stands = book.find('ledgerLine', 'uniqueKey', reversalKey(line.id)).length === 0;
    if (stands) postLine(context, reversalOf(line, {id: newId(), reason}));
  }
  for (const each of replaced) {
    countRow(book, each, -1);
    book.patch('collectionEntry', each.id, {deleted: true});
  }
  book.put('collectionEntry', row);
  countRow(book, row, 1);
  return (
    postCash(row, row.id, reason, context) ??
    lines.map(line => checkBalances(book, line)).find(Boolean)
  );
}
