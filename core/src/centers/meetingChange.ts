import {z} from 'zod';
import type {Role} from '../branch/branch';
import {sheetOn} from '../collections/pastMeetings';
import {ofCenter} from '../ownership';
import type {Problem} from '../problems/problem';
import type {Book} from '../records/book';
import {type Context, type Entity, forBothRoles, type Step} from '../records/entity';
import {dateField, idField, lineField, type Stored} from '../records/fields';
import {addDaysTo, daysBetween, type IsoDate} from '../values/dates';
import {calendarOf} from './calendar';
import type {Center} from './center';

/** Further back, an officer could hide arrears by calling off the meetings that made them. */
const OFFICER_DAYS_BACK = 7;
/** No two regular meetings are further apart. */
export const LONGEST_MOVE_DAYS = 35;

/** `date` is the meeting's regular day. Without `movedTo`, the meeting is called off. */
export const meetingChangeSchema = z.object({
  centerId: idField,
  date: dateField,
  movedTo: dateField.optional(),
  reason: lineField,
});

export type MeetingChange = Stored<typeof meetingChangeSchema>;

export const mayChangeDay = (role: Role, date: IsoDate, today: IsoDate) =>
  role === 'admin' || daysBetween(date, today) <= OFFICER_DAYS_BACK;

/** Meetings keep their order, so that each asks for its own installment. */
export function checkMove(
  book: Book,
  center: Center,
  regularDay: IsoDate,
  movedTo: IsoDate,
): Problem | undefined {
  const field = 'movedTo';
  if (movedTo === regularDay) return {code: 'movedNowhere', field};
  // That sheet did not ask for the installments that the meeting would bring forward.
  if (movedTo < regularDay && sheetOn(book, center.id, movedTo))
    return {code: 'movedToSheet', field};
  const calendar = calendarOf(book, center);
  const holiday = calendar.holidayOn(movedTo);
  if (holiday) return {code: 'movedToHoliday', field, params: {name: holiday.name}};
  const earliest = addDaysTo(regularDay, -LONGEST_MOVE_DAYS);
  const latest = addDaysTo(regularDay, LONGEST_MOVE_DAYS);
  const passesAnother = calendar
    .between(earliest, latest)
    .filter(other => other.regularDay !== regularDay && !other.isOff)
    .some(other => (other.regularDay < regularDay ? other.date >= movedTo : other.date <= movedTo));
  const isTooFar = movedTo < earliest || movedTo > latest || passesAnother;
  return isTooFar ? {code: 'movedTooFar', field} : undefined;
}

function check({before, record, sets}: Step<MeetingChange>, context: Context): Problem | undefined {
  const {book, actor, today} = context;
  const {centerId, date, movedTo, deleted} = record;
  const center = book.get('center', centerId);
  if (!center) return {code: 'notFound', field: 'centerId'};
  const [wasOn, willBeOn] = [before?.movedTo ?? date, deleted ? date : movedTo];
  const tooLongAgo = {code: 'tooLongAgo', params: {days: OFFICER_DAYS_BACK}} as const;
  if (!mayChangeDay(actor.role, wasOn, today)) return tooLongAgo;
  if (willBeOn && !mayChangeDay(actor.role, willBeOn, today)) {
    return deleted ? tooLongAgo : {...tooLongAgo, field: 'movedTo'};
  }
  if (before && !sets('movedTo', 'deleted')) return undefined;
  const wasCalledOff = before && !before.movedTo;
  if (!wasCalledOff && sheetOn(book, centerId, wasOn)) return {code: 'meetingHeld'};
  if (deleted) return undefined;
  if (book.rivalOf('meetingChange', record)) return {code: 'meetingAlreadyChanged'};
  if (center.closed || !calendarOf(book, center).regularOn(date)) {
    return {code: 'noMeetingThatDay', field: 'date'};
  }
  return movedTo ? checkMove(book, center, date, movedTo) : undefined;
}

export const meetingChange: Entity<MeetingChange> = {
  schema: meetingChangeSchema,
  parent: ofCenter,
  rights: forBothRoles<MeetingChange>({create: true, update: ['movedTo', 'reason'], delete: true}),
  references: {centerId: 'center'},
  uniqueKey: ({centerId, date}) => `${centerId}:${date}`,
  check,
};
