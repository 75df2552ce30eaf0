import type {Book} from '../records/book';
import type {Center} from '../centers/center';
import {type CollectionSheet, sheetKey} from './collectionSheet';
import {addDaysTo, type IsoDate} from '../values/dates';
import {lastMeeting} from '../centers/meetings';

/** One with no sheet was missed. */
export type PastMeeting = {date: IsoDate; sheet?: CollectionSheet};

export const sheetOn = (book: Book, centerId: string, date: IsoDate): CollectionSheet | undefined =>
  book.find('collectionSheet', 'uniqueKey', sheetKey(centerId, date))[0];

/** The present schedule says nothing of the days until it was set: there, only sheets count. */
export function lastMeetingBefore(book: Book, center: Center, date: IsoDate): IsoDate | undefined {
  const scheduled = lastMeeting(center, addDaysTo(date, -1));
  let latest = scheduled && scheduled > center.scheduledSince ? scheduled : '';
  for (const {meetingDate} of book.find('collectionSheet', 'centerId', center.id)) {
    if (meetingDate < date && meetingDate > latest) latest = meetingDate;
  }
  return latest || undefined;
}

/** Today's meeting has passed once its sheet is submitted. */
export const lastPassedMeeting = (book: Book, center: Center, today: IsoDate) =>
  sheetOn(book, center.id, today) ? today : lastMeetingBefore(book, center, today);

/** The latest meetings that have passed, held or missed, newest first. */
export function recentMeetings(book: Book, center: Center, today: IsoDate, count: number) {
  const meetings: PastMeeting[] = [];
  let date = lastPassedMeeting(book, center, today);
  while (date && meetings.length < count) {
    meetings.push({date, sheet: sheetOn(book, center.id, date)});
    date = lastMeetingBefore(book, center, date);
  }
  return meetings;
}
