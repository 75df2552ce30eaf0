import {meetingOn} from '../centers/calendar';
import type {Book} from '../records/book';
import type {LoanAccount} from './loanAccount';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {sheetOn} from '../collections/pastMeetings';
import type {RunningLoan} from './schedule';
import {loanDueAt, type UnpostedCash} from '../collections/sheetDues';

export type DisbursedLoan = LoanAccount & RunningLoan;

export const wasDisbursed = (loan: LoanAccount): loan is DisbursedLoan =>
  loan.disbursedOn !== undefined;

const isRunning = (loan: LoanAccount): loan is DisbursedLoan => loan.status === 'disbursed';

export const runningLoansOf = (book: Book, clientId: string) =>
  book.find('loanAccount', 'clientId', clientId).filter(isRunning);

export const owedBy = (book: Book, clientId: string): number =>
  sumAmounts(runningLoansOf(book, clientId).map(loan => loan.outstanding));

const membersOf = (book: Book, centerId: string) => book.find('client', 'centerId', centerId);

const loansAt = (book: Book, centerId: string) =>
  membersOf(book, centerId).flatMap(({id}) => runningLoansOf(book, id));

/** What today's sheet asks for in loans: nothing on another day, or once it is submitted. */
export function dueToday(
  book: Book,
  centerId: string,
  today: IsoDate,
  unsubmitted?: readonly UnpostedCash[],
): number {
  const center = book.get('center', centerId);
  if (!center || !meetingOn(book, center, today) || sheetOn(book, centerId, today)) return 0;
  const setting = {book, date: today, today, unsubmitted};
  return sumAmounts(loansAt(book, centerId).map(loan => loanDueAt(loan, setting).dueAmount));
}
