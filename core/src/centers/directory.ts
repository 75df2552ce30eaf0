import {sheetOn} from '../collections/pastMeetings';
import type {Book} from '../records/book';
import {meetingOn, nextMeetingOf} from './calendar';
import type {Center} from './center';
import {addDaysTo, type IsoDate} from '../values/dates';
import {foldForSearch} from '../values/text';
import {openClientsOf} from './members';
import {byName, compareText} from '../values/order';

/** A closed center has no `nextOn`. `isDone`: it meets today, and the sheet is submitted. */
export type ListedCenter = {center: Center; nextOn?: IsoDate; isDone: boolean; openClients: number};

export type CenterFilter = {query?: string; weekday?: number; officerId?: string};

const NEVER = '9999-12-31';

const byNextMeeting = (a: ListedCenter, b: ListedCenter) =>
  compareText(a.nextOn ?? NEVER, b.nextOn ?? NEVER) ||
  (a.nextOn && compareText(a.center.meetingTime, b.center.meetingTime)) ||
  byName(a.center, b.center);

/** Today's first, then by next meeting, and closed centers last. */
export const listCenters = (book: Book, today: IsoDate): ListedCenter[] =>
  book
    .all('center')
    .map(center => {
      const nextOn = nextMeetingOf(book, center, today);
      const isDone = nextOn === today && !!sheetOn(book, center.id, today);
      return {center, nextOn, isDone, openClients: openClientsOf(book, center.id).length};
    })
    .sort(byNextMeeting);

const searchTextOf = ({name, village, meetingPlace, contactName}: Center) =>
  foldForSearch([name, village, meetingPlace, contactName].join(' '));

/** Keeps the order. Every word of `query` must be in the name, village, place or contact. */
export function filterCenters(
  listed: readonly ListedCenter[],
  {query = '', weekday, officerId}: CenterFilter,
): ListedCenter[] {
  const words = foldForSearch(query).split(' ').filter(Boolean);
  return listed.filter(({center}) => {
    if (weekday && (center.closed || center.meetingWeekday !== weekday)) return false;
    if (officerId && center.officerId !== officerId) return false;
    const text = words.length > 0 ? searchTextOf(center) : '';
    return words.every(word => text.includes(word));
  });
}

export type MeetingDay = {date: IsoDate; meetings: ListedCenter[]};

/** Seven days, each with its meetings by time. */
export const weekFrom = (
  book: Book,
  listed: readonly ListedCenter[],
  start: IsoDate,
): MeetingDay[] =>
  Array.from({length: 7}, (_, offset) => {
    const date = addDaysTo(start, offset);
    const meetings = listed
      .filter(({center}) => meetingOn(book, center, date))
      .sort((a, b) => compareText(a.center.meetingTime, b.center.meetingTime));
    return {date, meetings};
  });
