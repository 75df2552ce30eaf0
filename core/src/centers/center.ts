import {z} from 'zod';
import {sheetOn} from '../collections/pastMeetings';
import {parsedBy} from '../problems/problem';
import {addDaysTo, laterOf, weekdayOf} from '../values/dates';
import {foldForSearch} from '../values/text';
import {parseTime} from '../values/typedDates';
import {
  checkPin,
  type Context,
  type Entity,
  fieldsExcept,
  type Refusal,
  type Step,
} from '../records/entity';
import {
  dateField,
  fieldKinds,
  idField,
  labelField,
  lineField,
  nameField,
  noteField,
  phoneField,
  pinFields,
  type Stored,
} from '../records/fields';
import {
  type DatedSchedule,
  MEETING_INTERVALS,
  SCHEDULE_DAYS,
  schedulesOf,
  WEEKS_OF_MONTH,
} from './meetings';

/** Optional texts. The center's form and screen follow this list. */
export const centerTexts = z.object({
  village: labelField.optional(),
  meetingPlace: lineField.optional(),
  contactName: nameField.optional(),
  contactPhone: phoneField.optional(),
  notes: noteField.optional(),
});

export const centerSchema = z.object({
  name: labelField,
  meetingWeekday: z.int('notAWeekday').min(1, 'notAWeekday').max(7, 'notAWeekday'),
  meetingTime: z.string().max(20).transform(parsedBy(parseTime)),
  meetingEveryWeeks: z.literal(MEETING_INTERVALS).optional(),
  meetingWeekOfMonth: z.literal(WEEKS_OF_MONTH).optional(),
  firstMeetingOn: dateField.optional(),
  officerId: idField,
  closed: z.boolean().optional(),
  ...centerTexts.shape,
  ...pinFields,
});

const derived = z.object({
  branchId: idField,
  /** The day from which the present schedule holds. */
  scheduledSince: dateField,
  /** Oldest first. They keep the days on which earlier installments were collected. */
  formerSchedules: z.custom<DatedSchedule[]>().register(fieldKinds, {kind: 'json'}).optional(),
  reopenedOn: dateField.optional(),
});

export type Center = Stored<typeof centerSchema, typeof derived>;

function checkSchedule(record: Center) {
  const {meetingEveryWeeks = 1, meetingWeekOfMonth, firstMeetingOn, meetingWeekday} = record;
  if (meetingEveryWeeks === 1) return undefined;
  if (meetingWeekOfMonth) return {code: 'monthlyOrByWeeks', field: 'meetingWeekOfMonth'} as const;
  const field = 'firstMeetingOn';
  if (!firstMeetingOn) return {code: 'required', field} as const;
  const isOnWeekday = weekdayOf(firstMeetingOn) === meetingWeekday;
  return isOnWeekday ? undefined : ({code: 'firstMeetingOffDay', field} as const);
}

function check({record, sets}: Step<Center>, {book}: Context): Refusal | undefined {
  if (sets('name') && book.rivalOf('center', record))
    return {code: 'centerNameTaken', field: 'name'};
  if (sets('officerId') && !book.get('officer', record.officerId)?.active) {
    return {code: 'officerUnavailable', field: 'officerId'};
  }
  if (sets('closed') && record.closed) {
    const members = book.find('client', 'centerId', record.id);
    const count = members.filter(member => member.status !== 'closed').length;
    if (count > 0) return {code: 'centerHasClients', params: {open: count}};
  }
  return checkSchedule(record) ?? checkPin(record);
}

function effects({before, record, sets}: Step<Center>, {book, branch, today}: Context) {
  const {id, closed, meetingEveryWeeks = 1, meetingWeekOfMonth} = record;
  if (before?.closed && !closed) book.patch('center', id, {reopenedOn: today});
  if (!sets(...SCHEDULE_DAYS)) return;
  // A sheet that is already submitted asked by the former schedule.
  const start = before && sheetOn(book, id, today) ? addDaysTo(today, 1) : today;
  // Choosing one rhythm ends the other, also for an app that knows only the weekly one.
  const endsMonthly = meetingEveryWeeks > 1 && !sets('meetingWeekOfMonth');
  const endsWeekly = meetingWeekOfMonth !== undefined && !sets('meetingEveryWeeks');
  book.patch('center', id, {
    branchId: branch.id,
    scheduledSince: laterOf(start, before?.scheduledSince),
    formerSchedules: before && schedulesOf(before),
    ...(endsMonthly && {meetingWeekOfMonth: undefined}),
    ...(endsWeekly && {meetingEveryWeeks: undefined}),
  });
}

export const center: Entity<Center> = {
  schema: centerSchema,
  derived,
  parent: ({id}) => ({entity: 'center', id}),
  rights: {
    admin: {create: true, update: fieldsExcept(centerSchema)},
    officer: {
      update: fieldsExcept(
        centerSchema,
        'name',
        'officerId',
        'closed',
        'meetingTime',
        ...SCHEDULE_DAYS,
      ),
    },
  },
  looseReferences: {officerId: 'officer'},
  uniqueKey: ({name}) => foldForSearch(name),
  check,
  effects,
};
