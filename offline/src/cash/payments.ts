import {afterPayment} from '@field/core/collections/sheetDraft';
import {loanDueAt, type UnpostedCash} from '@field/core/collections/sheetDues';
import {payableOn} from '@field/core/lending/balances';
import {wasDisbursed} from '@field/core/lending/dues';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {openSavingsOf} from '@field/core/lending/savings';
import type {Book} from '@field/core/records/book';
import {dayOf, type IsoDate} from '@field/core/values/dates';
import {compareText} from '@field/core/values/order';
import {factsFor, sheetDrafts} from '../lending/sheets';
import {creation} from '../store/edits';
import type {Outcome, Store} from '../store/store';

export type NewPayment = Pick<
  LedgerLine,
  | 'clientId'
  | 'loanAccountId'
  | 'loanAmount'
  | 'savingsAccountId'
  | 'savingsAmount'
  | 'method'
  | 'reference'
  | 'reason'
>;

/** The accounts that can take a client's money today. The loan with the most due comes first. */
export function payableAccountsOf(
  book: Book,
  clientId: string,
  today: IsoDate,
  unsubmitted?: readonly UnpostedCash[],
) {
  const loans = book
    .find('loanAccount', 'clientId', clientId)
    .filter(wasDisbursed)
    .filter(loan => payableOn(loan) > 0)
    .map(loan => ({
      loan,
      owed: payableOn(loan),
      due: loanDueAt(loan, {book, date: today, today, unsubmitted}).dueAmount,
    }))
    .sort((a, b) => b.due - a.due || compareText(a.loan.id, b.loan.id));
  return {loans, savings: openSavingsOf(book, clientId)};
}

/**
 * Queues a payment made outside a meeting, and takes it off the open sheets that ask for it. The
 * form chooses `id` once, so that a repeated tap is refused as `alreadySaved`.
 */
export async function takePayment(store: Store, id: string, payment: NewPayment): Promise<Outcome> {
  const {loanAccountId, loanAmount = 0, savingsAccountId, savingsAmount = 0, ...rest} = payment;
  const outcome = await store.save(() => {
    const {book, localTables, owner} = store;
    const date = dayOf(store.now(), owner.branch.timeZone);
    const cash = {
      date,
      loanAccountId,
      savingsAccountId,
      collectedAmount: loanAmount,
      savingsAmount,
    };
    const drafts = localTables
      .all(sheetDrafts)
      .filter(({rows}) => rows.some(row => row.clientId === payment.clientId))
      .map(draft => {
        const setting = {...factsFor(store, draft.centerId, draft.date), book, date: draft.date};
        const rows = draft.rows.map(row => afterPayment(row, cash, setting, owner.branch));
        return sheetDrafts.put({...draft, rows});
      });
    const line = creation('ledgerLine', id, {
      ...rest,
      kind: 'payment',
      date,
      ...((loanAmount > 0 || savingsAmount === 0) && {loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId, savingsAmount}),
    });
    return [line, ...drafts];
  });
  const loan = store.book.get('loanAccount', loanAccountId);
  if (outcome.ok || !loan || outcome.problems[0]?.code !== 'moreThanOwed') return outcome;
  const params = {max: payableOn(loan)};
  return {ok: false, problems: [{code: 'aboveOutstanding', field: 'loanAmount', params}]};
}
