import {z} from 'zod';
import {parsedBy} from '../problems/problem';
import {weekdayOf} from '../values/dates';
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
  idField,
  labelField,
  lineField,
  nameField,
  noteField,
  phoneField,
  pinFields,
  type Stored,
} from '../records/fields';

export const MEETING_INTERVALS = [1, 2, 4] as const;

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
  firstMeetingOn: dateField.optional(),
  officerId: idField,
  closed: z.boolean().optional(),
  ...centerTexts.shape,
  ...pinFields,
});

/** `scheduledSince` is the day from which the present schedule holds. */
const derived = z.object({branchId: idField, scheduledSince: dateField});

export type Center = Stored<typeof centerSchema, typeof derived>;

const SCHEDULE_DAYS = ['meetingWeekday', 'meetingEveryWeeks', 'firstMeetingOn'] as const;

function checkSchedule({meetingEveryWeeks = 1, firstMeetingOn, meetingWeekday}: Center) {
  if (meetingEveryWeeks === 1) return undefined;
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
  effects({record, sets}, {book, branch, today}) {
    if (sets(...SCHEDULE_DAYS)) {
      book.patch('center', record.id, {branchId: branch.id, scheduledSince: today});
    }
  },
};
