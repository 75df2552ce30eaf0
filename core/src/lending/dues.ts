import type {Book} from '../records/book';
import type {LoanAccount} from './loanAccount';
import type {IsoDate} from '../values/dates';
import {meetsOn} from '../centers/meetings';
import {sumAmounts} from '../values/money';
import {lastPassedMeeting, sheetOn} from '../collections/pastMeetings';
import {activeSavingsOf} from './savings';
import {type RunningLoan, unpaidBy} from './schedule';
import {loanDueAt, type UnpostedCash} from '../collections/sheetDues';

export type DisbursedLoan = LoanAccount & RunningLoan;

export const wasDisbursed = (loan: LoanAccount): loan is DisbursedLoan =>
  loan.disbursedOn !== undefined;

const isRunning = (loan: LoanAccount): loan is DisbursedLoan => loan.status === 'disbursed';

export const runningLoansOf = (book: Book, clientId: string) =>
  book.find('loanAccount', 'clientId', clientId).filter(isRunning);

/** An installment is in arrears only once a meeting on or after its due date has passed. */
export const arrearsAfter = (loan: RunningLoan, passedMeeting: IsoDate | undefined) =>
  passedMeeting ? unpaidBy(loan, passedMeeting) : 0;

export function passedMeetingOf(book: Book, loan: LoanAccount, today: IsoDate) {
  const center = book.get('center', book.get('client', loan.clientId)?.centerId);
  return center && lastPassedMeeting(book, center, today);
}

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
  if (!center || !meetsOn(center, today) || sheetOn(book, centerId, today)) return 0;
  const setting = {book, date: today, today, unsubmitted};
  return sumAmounts(loansAt(book, centerId).map(loan => loanDueAt(loan, setting).dueAmount));
}

export function centerFigures(book: Book, centerId: string, today: IsoDate) {
  const center = book.get('center', centerId);
  const passedMeeting = center && lastPassedMeeting(book, center, today);
  const loans = loansAt(book, centerId);
  const savings = membersOf(book, centerId).flatMap(({id}) => activeSavingsOf(book, id));
  return {
    outstanding: sumAmounts(loans.map(loan => loan.outstanding)),
    arrears: sumAmounts(loans.map(loan => arrearsAfter(loan, passedMeeting))),
    savings: sumAmounts(savings.map(account => account.balance)),
  };
}
