import {type Calendar, calendarOf, lastDueDateAt} from '../centers/calendar';
import {sheetOn} from '../collections/pastMeetings';
import type {Book} from '../records/book';
import {addDaysTo, daysBetween, type IsoDate, laterOf} from '../values/dates';
import {memoize} from '../values/memoize';
import {
  countDueBy,
  countPaid,
  dueDateOf,
  type RunningLoan,
  scheduleOf,
  unpaidBy,
  unpaidThrough,
} from './schedule';

/**
 * The days on which a loan's first installments were collected, in centers that its client has
 * left. The loan carries them because her new officer's phone does not have those centers.
 */
export type FormerCollections = {
  /** The disbursement that they belong to, since one can be undone and made again. */
  disbursedOn: IsoDate;
  leftOn: IsoDate;
  days: IsoDate[];
};

export type PlacedLoan = RunningLoan & {clientId: string; formerCollections?: FormerCollections};

/** `lateSince` is the collection day of the oldest installment in arrears. */
export type Lateness = {arrears: number; daysLate: number; lateSince?: IsoDate};

const ON_TIME: Lateness = {arrears: 0, daysLate: 0};

const formerCollectionsOf = ({formerCollections: former, disbursedOn}: PlacedLoan) =>
  former?.disbursedOn === disbursedOn ? former : undefined;

/** The one definition of when an installment is collected. A later one is never collected sooner. */
function collectionDayOf(calendar: Calendar, loan: PlacedLoan, number: number): IsoDate {
  const former = formerCollectionsOf(loan);
  const after = laterOf(loan.disbursedOn, former?.leftOn);
  return (
    former?.days[number - 1] ??
    calendar.collectionDay(dueDateOf(loan, number), loan.frequency, after)
  );
}

/** How many installments are collected by this day. That is seldom far from how many are due by it. */
function collectedBy(calendar: Calendar, loan: PlacedLoan, date: IsoDate): number {
  let count = countDueBy(loan, date);
  while (count > 0 && collectionDayOf(calendar, loan, count) > date) count--;
  while (count < loan.termCount && collectionDayOf(calendar, loan, count + 1) <= date) count++;
  return count;
}

/** Today's meeting has passed once its sheet is submitted. */
function centerAsOf(book: Book, centerId: string | undefined, today: IsoDate) {
  const center = book.get('center', centerId);
  if (!center) return undefined;
  const lastPassedDay = sheetOn(book, center.id, today) ? today : addDaysTo(today, -1);
  return {calendar: calendarOf(book, center), lastPassedDay};
}

const centerIdOf = (book: Book, {clientId}: PlacedLoan) => book.get('client', clientId)?.centerId;

/**
 * Says how late each loan is. An installment is in arrears once the meeting that collects it has
 * passed, held or missed. It reads each center once, so make it afresh when the book has changed.
 */
export function latenessIn(book: Book, today: IsoDate): (loan: PlacedLoan) => Lateness {
  const centerOf = memoize((id: string | undefined) => centerAsOf(book, id, today), Infinity);
  return loan => {
    const center = centerOf(centerIdOf(book, loan));
    const paid = countPaid(loan);
    if (!center || paid === loan.termCount) return ON_TIME;
    const {calendar, lastPassedDay} = center;
    const lateSince = collectionDayOf(calendar, loan, paid + 1);
    if (lateSince > lastPassedDay) return ON_TIME;
    const arrears = unpaidThrough(loan, collectedBy(calendar, loan, lastPassedDay));
    return {arrears, daysLate: daysBetween(lateSince, today), lateSince};
  };
}

export const latenessOf = (book: Book, loan: PlacedLoan, today: IsoDate): Lateness =>
  latenessIn(book, today)(loan);

/** A loan's installments, each with the day of the meeting that collects it. */
export function collectionScheduleOf(book: Book, loan: PlacedLoan, today: IsoDate) {
  const center = centerAsOf(book, centerIdOf(book, loan), today);
  return scheduleOf(loan).map(installment => {
    const {number, dueOn, unpaid} = installment;
    const collectedOn = center ? collectionDayOf(center.calendar, loan, number) : dueOn;
    const isOverdue = unpaid > 0 && !!center && collectedOn <= center.lastPassedDay;
    return {...installment, collectedOn, isOverdue};
  });
}

/**
 * What a sheet of this day asks of a loan that owes `outstanding`, and how much of that earlier
 * meetings asked for. On a day with no meeting it asks for all that has fallen due.
 */
export function askedOn(book: Book, loan: PlacedLoan, date: IsoDate, outstanding?: number) {
  const center = book.get('center', centerIdOf(book, loan));
  if (!center) return {due: unpaidBy(loan, date, outstanding), arrears: 0};
  const calendar = calendarOf(book, center);
  const askedBy = (day: IsoDate) =>
    unpaidThrough(loan, collectedBy(calendar, loan, day), outstanding);
  const lastDueDates = calendar
    .between(date, date)
    .filter(meeting => !meeting.isOff && date > loan.disbursedOn)
    .map(meeting => lastDueDateAt(meeting, loan.frequency));
  const lastDueDate = lastDueDates.sort().at(-1) ?? date;
  return {
    due: Math.max(askedBy(date), unpaidBy(loan, lastDueDate, outstanding)),
    arrears: askedBy(addDaysTo(date, -1)),
  };
}

/** For a client who leaves a center today: what it has asked of her stays asked on the same days. */
export function keepCollectionDays(book: Book, clientId: string, centerId: string, today: IsoDate) {
  for (const account of book.find('loanAccount', 'clientId', clientId)) {
    const {id, disbursedOn} = account;
    const center = disbursedOn && centerAsOf(book, centerId, today);
    if (!center) continue;
    const {calendar, lastPassedDay} = center;
    const loan = {...account, disbursedOn};
    const former = formerCollectionsOf(loan);
    const length = Math.max(collectedBy(calendar, loan, lastPassedDay), former?.days.length ?? 0);
    const days = Array.from({length}, (_, index) => collectionDayOf(calendar, loan, index + 1));
    const leftOn = laterOf(today, former?.leftOn);
    book.patch('loanAccount', id, {formerCollections: {disbursedOn, leftOn, days}});
  }
}
