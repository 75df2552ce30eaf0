import {askedOn} from '../lending/lateness';
import type {Book} from '../records/book';
import type {CollectionEntry} from './collectionEntry';
import type {SavingsAccount} from '../lending/savingsAccount';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {cashInReviewOf} from '../review/cashInReview';
import type {DisbursedLoan} from '../lending/dues';

/** Cash that a client has handed over, and that the ledger does not have yet. */
export type UnpostedCash = Pick<
  CollectionEntry,
  'loanAccountId' | 'savingsAccountId' | 'collectedAmount' | 'savingsAmount'
> & {date: IsoDate};

/** What a phone knows beside its records. */
export type PhoneFacts = {
  /** Spares today's sheet from reading the ledger, since nothing is dated later. */
  today?: IsoDate;
  /** The cash on its other open sheets. */
  unsubmitted?: readonly UnpostedCash[];
};

export type SheetSetting = PhoneFacts & {book: Book; date: IsoDate};

const unpostedCashOf = (clientId: string, {book, unsubmitted = []}: SheetSetting) => [
  ...unsubmitted,
  ...cashInReviewOf(book, clientId),
];

/**
 * What a loan asks at a meeting: all that was unpaid on that day, but no more than has stayed unpaid
 * ever since. Unposted cash counts as paid, so that nobody is asked for it twice.
 */
export function loanDueAt(loan: DisbursedLoan, setting: SheetSetting) {
  const {book, date, today} = setting;
  const unposted = unpostedCashOf(loan.clientId, setting)
    .filter(cash => cash.loanAccountId === loan.id)
    .map(cash => ({date: cash.date, loanAmount: cash.collectedAmount}));
  const lines = date === today ? [] : book.find('ledgerLine', 'loanAccountId', loan.id);
  const later = [...lines, ...unposted].filter(payment => payment.date > date);
  const sumOf = (payments: typeof later) => sumAmounts(payments.map(each => each.loanAmount ?? 0));
  const outstandingOn = (day: IsoDate) =>
    sumAmounts([loan.outstanding, -sumOf(unposted), sumOf(later.filter(each => each.date > day))]);

  const askedAt = (day: IsoDate) => askedOn(book, loan, day, outstandingOn(day));
  const {due, arrears} = askedAt(date);
  const dueAmount = Math.min(due, ...later.map(payment => askedAt(payment.date).due));
  return {dueAmount, arrearsAmount: Math.min(arrears, dueAmount)};
}

type Accounts = Pick<UnpostedCash, 'loanAccountId' | 'savingsAccountId'>;

/**
 * The part of this cash that a sheet's row does not ask for again. A deposit is never owed from
 * another meeting, so only this meeting's counts.
 */
export const cashCountedBy = (row: Accounts, date: IsoDate, unposted: readonly UnpostedCash[]) =>
  sumAmounts(
    unposted.flatMap(cash => [
      cash.loanAccountId === row.loanAccountId ? cash.collectedAmount : 0,
      cash.savingsAccountId === row.savingsAccountId && cash.date === date ? cash.savingsAmount : 0,
    ]),
  );

export function savingsDueAt(
  {id, clientId, meetingAmount = 0, lastDeposit}: SavingsAccount,
  setting: SheetSetting,
) {
  const taken = cashCountedBy(
    {savingsAccountId: id},
    setting.date,
    unpostedCashOf(clientId, setting),
  );
  const deposited = lastDeposit?.date === setting.date ? lastDeposit.amount : 0;
  return Math.max(0, sumAmounts([meetingAmount, -taken, -deposited]));
}
