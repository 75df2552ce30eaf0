import {z} from 'zod';
import type {Branch, Role} from '../branch/branch';
import {schemaByInput} from '../clients/formSchema';
import {sheetOn} from '../collections/pastMeetings';
import type {Book} from '../records/book';
import {labelField, lineField} from '../records/fields';
import {addDaysTo, type IsoDate} from '../values/dates';
import {byName, compareText} from '../values/order';
import {blankOr, typedDate} from '../values/typed';
import {calendarOf, type Meeting} from './calendar';
import type {Center} from './center';
import {checkHolidayDays, type Holiday} from './holiday';
import {checkMove, LONGEST_MOVE_DAYS, mayChangeDay} from './meetingChange';

type Country = Pick<Branch, 'country'>;

/** Without a last day, a holiday lasts one day. */
export const holidayDaysForm = (branch: Country) =>
  z
    .object({from: typedDate(branch), to: blankOr(typedDate(branch))})
    .transform(({from, to = from}) => ({from, to}));

export const holidayForm = (branch: Country) =>
  z.object({name: labelField}).and(holidayDaysForm(branch));

/** The meetings that a holiday on these days stops, in order. `id` is that of one being edited. */
export function meetingsStoppedBy(book: Book, days: Pick<Holiday, 'from' | 'to'> & {id?: string}) {
  if (checkHolidayDays(days)) return undefined;
  const wouldTakePlace = ({change, holiday}: Meeting) =>
    (!change || change.movedTo) && (!holiday || holiday.id === days.id);
  return book
    .all('center')
    .filter(center => !center.closed)
    .sort((a, b) => compareText(a.meetingTime, b.meetingTime) || byName(a, b))
    .flatMap(center =>
      calendarOf(book, center)
        .between(days.from, days.to)
        .filter(meeting => wouldTakePlace(meeting) && !sheetOn(book, center.id, meeting.date))
        .map(({date}) => ({center, date})),
    )
    .sort((a, b) => compareText(a.date, b.date));
}

/** Coming days first, and then past ones, for a meeting that was held before it was entered. */
export function daysToMoveTo(
  book: Book,
  center: Center,
  {regularDay}: Meeting,
  {role, today}: {role: Role; today: IsoDate},
): IsoDate[] {
  const days = Array.from({length: 2 * LONGEST_MOVE_DAYS + 1}, (_, index) =>
    addDaysTo(regularDay, index - LONGEST_MOVE_DAYS),
  ).filter(day => mayChangeDay(role, day, today) && !checkMove(book, center, regularDay, day));
  return [...days.filter(day => day >= today), ...days.filter(day => day < today).reverse()];
}

export const MEETING_CHOICES = ['move', 'callOff', 'restore'] as const;

export type TypedMeetingChange = {
  choice: (typeof MEETING_CHOICES)[number];
  movedTo: string;
  reason: string;
};

const changeByChoice = {
  move: z.object({movedTo: z.string().min(1, 'notAChoice'), reason: lineField}),
  callOff: z.object({reason: lineField}).transform(({reason}) => ({reason, movedTo: null})),
  restore: z.unknown().transform(() => ({})),
};

/** Gives no fields where the meeting goes back to its regular day. */
export const meetingChangeForm = schemaByInput<
  TypedMeetingChange,
  {movedTo?: IsoDate | null; reason?: string}
>(({choice}) => changeByChoice[choice]);
