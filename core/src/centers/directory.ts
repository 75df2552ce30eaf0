import type {Book} from '../records/book';
import type {Center} from './center';
import {addDaysTo, type IsoDate, weekdayOf} from '../values/dates';
import {meetsOn, nextMeeting} from './meetings';
import {foldForSearch} from '../values/text';
import {openClientsOf} from './members';
import {byName, compareText} from '../values/order';

/** A closed center has no `nextOn`. */
export type ListedCenter = {center: Center; nextOn?: IsoDate; openClients: number};

export type CenterFilter = {query?: string; weekday?: number; officerId?: string};

const NEVER = '9999-12-31';

export const nextMeetingOf = (center: Center, today: IsoDate): IsoDate | undefined =>
  center.closed ? undefined : nextMeeting(center, today);

const byNextMeeting = (a: ListedCenter, b: ListedCenter) =>
  compareText(a.nextOn ?? NEVER, b.nextOn ?? NEVER) ||
  (a.nextOn && compareText(a.center.meetingTime, b.center.meetingTime)) ||
  byName(a.center, b.center);

/** Today's first, then by next meeting, and closed centers last. */
export const listCenters = (book: Book, today: IsoDate): ListedCenter[] =>
  book
    .all('center')
    .map(center => ({
      center,
      nextOn: nextMeetingOf(center, today),
      openClients: openClientsOf(book, center.id).length,
    }))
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
export const weekFrom = (listed: readonly ListedCenter[], start: IsoDate): MeetingDay[] =>
  Array.from({length: 7}, (_, offset) => {
    const date = addDaysTo(start, offset);
    const meetings = filterCenters(listed, {weekday: weekdayOf(date)})
      .filter(({center}) => meetsOn(center, date))
      .sort((a, b) => compareText(a.center.meetingTime, b.center.meetingTime));
    return {date, meetings};
  });
