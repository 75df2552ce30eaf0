import {calendarOf, type Meeting} from '../centers/calendar';
import {activeSavingsOf} from '../lending/savings';
import type {Book} from '../records/book';
import type {Center} from '../centers/center';
import {compareText} from '../values/order';
import {type CollectionSheet, sheetKey} from './collectionSheet';
import {addDaysTo, type IsoDate, laterOf} from '../values/dates';

/** A day of a center's calendar. A sheet on a day with no meeting has an entry too. */
export type CalendarEntry = {
  date: IsoDate;
  status: 'held' | 'missed' | 'planned' | 'moved' | 'calledOff' | 'holiday';
  meeting?: Meeting;
  sheet?: CollectionSheet;
};

export const sheetOn = (book: Book, centerId: string, date: IsoDate): CollectionSheet | undefined =>
  book.find('collectionSheet', 'uniqueKey', sheetKey(centerId, date))[0];

function unheld(meeting: Meeting, today: IsoDate): CalendarEntry {
  const {date, holiday, isOff, change} = meeting;
  if (isOff) return {date, meeting, status: holiday ? 'holiday' : 'calledOff'};
  if (date < today) return {date, meeting, status: 'missed'};
  return {date, meeting, status: change ? 'moved' : 'planned'};
}

/** Nobody could enter a sheet until the center was created, or while it was closed. */
function expectedBefore(book: Book, center: Center, today: IsoDate, from: IsoDate): Meeting[] {
  const {closed, reopenedOn, formerSchedules, scheduledSince} = center;
  const openedOn = reopenedOn ?? formerSchedules?.[0]?.since ?? scheduledSince;
  if (closed) return [];
  return calendarOf(book, center)
    .between(laterOf(openedOn, from), addDaysTo(today, -1))
    .filter(({date, regularDay, isOptional, change}) =>
      change ? regularDay >= from : date > openedOn && !isOptional,
    );
}

/** A meeting is not missed if it was held on its regular day, by an officer unaware of its move. */
function unheldBefore(book: Book, center: Center, today: IsoDate, from: IsoDate): CalendarEntry[] {
  const sheets = book.find('collectionSheet', 'centerId', center.id);
  const heldOn = new Set(sheets.map(sheet => sheet.meetingDate));
  return expectedBefore(book, center, today, from)
    .filter(({date, regularDay}) => !heldOn.has(date) && !heldOn.has(regularDay))
    .map(meeting => unheld(meeting, today));
}

const newestFirst = (a: CalendarEntry, b: CalendarEntry) => compareText(b.date, a.date);

/**
 * Newest first, back to the day `from` which the book has every sheet. Today's meeting has passed
 * once its sheet is submitted.
 */
export function recentMeetings(
  book: Book,
  center: Center,
  today: IsoDate,
  count: number,
  from = '',
) {
  const calendar = calendarOf(book, center);
  const held = book.find('collectionSheet', 'centerId', center.id).map((sheet): CalendarEntry => {
    return {
      date: sheet.meetingDate,
      status: 'held',
      meeting: calendar.on(sheet.meetingDate),
      sheet,
    };
  });
  return [...held.filter(({date}) => date >= from), ...unheldBefore(book, center, today, from)]
    .sort(newestFirst)
    .slice(0, count);
}

/** Those that have not passed, soonest first. */
export function comingMeetings(book: Book, center: Center, today: IsoDate, count: number) {
  const start = sheetOn(book, center.id, today) ? addDaysTo(today, 1) : today;
  const meetings = center.closed ? [] : calendarOf(book, center).from(start, count);
  return meetings.map(meeting => unheld(meeting, today));
}

const hasAccountsOn = (book: Book, centerId: string, date: IsoDate) =>
  book
    .find('client', 'centerId', centerId)
    .some(
      ({id}) =>
        activeSavingsOf(book, id).length > 0 ||
        book.find('loanAccount', 'clientId', id).some(({disbursedOn = date}) => disbursedOn < date),
    );

/**
 * The meetings that await a sheet or a reason, newest first, back to the day `from` which the book
 * has every sheet. One with nothing to collect awaits neither.
 */
export const missedMeetings = (book: Book, centers: readonly Center[], today: IsoDate, from = '') =>
  centers
    .flatMap(center =>
      unheldBefore(book, center, today, from)
        .filter(({status, date}) => status === 'missed' && hasAccountsOn(book, center.id, date))
        .map(entry => ({...entry, center})),
    )
    .sort(newestFirst);
