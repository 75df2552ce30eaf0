import type {Book} from '../records/book';
import {freeId} from '../records/freeId';
import type {Context} from '../records/entity';
import type {LedgerLine} from './ledgerLine';
import type {SavingsAccount} from './savingsAccount';
import type {Problem} from '../problems/problem';
import {dayOf, type IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {compareText} from '../values/order';
import {balancesAfter, payableOn, recoveryIn} from './balances';
import {referenceKeyOf} from './payment';
import {savingsAccountFor} from './savings';

export type NewLine = Omit<LedgerLine, 'version' | 'postedOn' | 'officerId'> & {officerId?: string};

/** The day on which a line or a sheet's row reached the books, whatever day it is dated. */
export const postingDay = ({receivedAt, branch}: Context): IsoDate =>
  dayOf(receivedAt, branch.timeZone);

/** What has been deposited outside a meeting on the latest such day, once this line counts. */
function lastDepositAfter({lastDeposit: last}: SavingsAccount, line: NewLine, book: Book) {
  const {date, savingsAmount = 0, reversesId} = line;
  const {kind, heldFromId} = book.get('ledgerLine', reversesId) ?? line;
  if (kind !== 'payment' || heldFromId || (last && last.date > date)) return last;
  const earlier = last?.date === date ? last.amount : 0;
  return {date, amount: Math.max(0, sumAmounts([earlier, savingsAmount]))};
}

/**
 * The only way in which money moves: a line is written, and its balances follow. The id must be the
 * line's own, as that of a change's new record is. Any other line goes through `postLine`.
 */
export function writeLine(context: Context, line: NewLine): void {
  const {book, actor} = context;
  const loan = book.get('loanAccount', line.loanAccountId);
  const savings = savingsAccountFor(book, line.savingsAccountId);
  const sequence = Math.max(loan?.lastSequence ?? 0, savings?.lastSequence ?? 0) + 1;
  const recoveredAmount = loan && recoveryIn(line, loan);
  const place = {centerId: book.get('client', line.clientId)?.centerId, officerId: actor.id};
  const stamp = {version: 1, postedOn: postingDay(context), sequence};
  const posted: LedgerLine = Object.assign(place, line, stamp);
  if (savings) posted.savingsAccountId = savings.id;
  if (recoveredAmount) posted.recoveredAmount = recoveredAmount;
  if (line.reference) posted.referenceKey = referenceKeyOf(line.reference);
  book.put('ledgerLine', posted);
  if (loan && line.loanAmount) {
    const balances = balancesAfter(loan, {...line, recoveredAmount});
    const status = balances.outstanding > 0 ? 'disbursed' : 'closed';
    book.patch('loanAccount', loan.id, {...balances, status, lastSequence: sequence});
  }
  if (savings && line.savingsAmount) {
    const balance = sumAmounts([savings.balance, line.savingsAmount]);
    // A correction must not leave money in a closed account.
    const status = balance > 0 && (line.reversesId ?? line.correctsId) ? 'active' : savings.status;
    const lastDeposit = lastDepositAfter(savings, line, book);
    book.patch('savingsAccount', savings.id, {
      balance,
      status,
      lastDeposit,
      lastSequence: sequence,
    });
  }
}

/** Appends a line, and returns its id: the given one, or a free one if another line has that. */
export function postLine(context: Context, line: NewLine): string {
  const id = freeId(context.book, 'ledgerLine', line.id);
  const heldFromId = id === line.id ? undefined : entryIdOf(line);
  writeLine(context, {...line, id, ...(heldFromId && {heldFromId})});
  return id;
}

/** The sheet row whose cash a line posts. */
export const entryIdOf = ({id, kind, heldFromId}: NewLine) =>
  heldFromId ?? (kind === 'collection' ? id : undefined);

/** Every line that posted some of a row's cash. One that merely has the row's id is left out. */
export function linesOfEntry(book: Book, entryId: string): LedgerLine[] {
  const own = book.get('ledgerLine', entryId);
  const others = book.find('ledgerLine', 'heldFromId', entryId);
  return own?.kind === 'collection' && !own.heldFromId ? [own, ...others] : others;
}

/** Asks by id first, which a phone can answer without reading its history. */
export const isRowPosted = (book: Book, entryId: string): boolean =>
  book.get('ledgerLine', entryId) !== undefined && linesOfEntry(book, entryId).length > 0;

export const reversalKey = (lineId: string) => `reverses:${lineId}`;

export const isReversed = (book: Book, {id}: Pick<LedgerLine, 'id'>) =>
  book.find('ledgerLine', 'uniqueKey', reversalKey(id)).length > 0;

/** It keeps the original's date, center and officer, so that the day's totals come out right. */
export const reversalOf = (
  original: NewLine,
  {id, reason}: Pick<LedgerLine, 'id' | 'reason'>,
): NewLine => ({
  ...original,
  id,
  reason,
  kind: 'reversal',
  reversesId: original.id,
  reversesKind: original.kind,
  heldFromId: undefined,
  correctsId: undefined,
  recoveredAmount: undefined,
  loanAmount: original.loanAmount && -original.loanAmount,
  savingsAmount: original.savingsAmount && -original.savingsAmount,
  feeAmount: original.feeAmount && -original.feeAmount,
});

/** Works back from the present balance, so it needs only the lines dated after `from`. */
function wasOverdrawn(book: Book, account: SavingsAccount, from: IsoDate): boolean {
  const later = book
    .find('ledgerLine', 'clientId', account.clientId)
    .filter(line => line.savingsAccountId === account.id && line.date > from)
    .sort((a, b) => compareText(b.date, a.date));
  let {balance} = account;
  return later.some(({date, savingsAmount = 0}, index) => {
    balance = sumAmounts([balance, -savingsAmount]);
    return balance < 0 && later[index + 1]?.date !== date;
  });
}

/** Neither account may be negative now, nor the savings at the end of any day from `date` on. */
export function checkBalances(
  book: Book,
  {loanAccountId, savingsAccountId, date}: Partial<LedgerLine>,
): Problem | undefined {
  const loan = book.get('loanAccount', loanAccountId);
  if (loan && (loan.outstanding < 0 || payableOn(loan) < 0)) {
    return {code: 'moreThanOwed', field: 'loanAmount'};
  }
  if (loan?.writtenOff && (loan.outstanding > 0 || (loan.recovered ?? 0) < 0)) {
    return {code: 'loanWrittenOff'};
  }
  const savings = book.get('savingsAccount', savingsAccountId);
  if (!savings) return undefined;
  if (savings.balance < 0) return {code: 'moreThanSaved', field: 'savingsAmount'};
  const isOverdrawn = date && wasOverdrawn(book, savings, date);
  return isOverdrawn ? {code: 'overdrawnOnDay', field: 'date'} : undefined;
}
