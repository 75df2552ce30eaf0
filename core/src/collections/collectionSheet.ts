import {z} from 'zod';
import type {Change} from '../records/change';
import type {Amendment} from './sheetAmendments';
import type {IsoDate} from '../values/dates';
import {checkNotFuture, type Entity, forBothRoles} from '../records/entity';
import {
  amountField,
  dateField,
  idField,
  instantField,
  jsonField,
  type Stored,
} from '../records/fields';

/** An earlier date can only come from a clock that has lost its battery. */
const EARLIEST_MEETING = '2000-01-01';

/** An open sheet is a draft on the phone, and never a record. One that is pushed goes to review. */
export const collectionSheetSchema = z.object({
  centerId: idField,
  meetingDate: dateField,
  status: z.enum(['open', 'submitted', 'synced']).default('submitted'),
  submittedAt: instantField.optional(),
});

const derived = z.object({
  officerId: idField,
  dueTotal: amountField,
  collectedTotal: amountField,
  savingsTotal: amountField,
  /** Both count clients, however many rows each has. */
  rowCount: z.int(),
  presentCount: z.int(),
  amendments: jsonField<Amendment[]>().optional(),
  /** A duplicate is kept only as a tombstone that points its rows to the first sheet. */
  mergedInto: idField.optional(),
  /** A duplicate's rows as they arrived, so that those of one client are compared together. */
  duplicateRows: jsonField<Change[]>().optional(),
});

export type CollectionSheet = Stored<typeof collectionSheetSchema, typeof derived>;

export const sheetKey = (centerId: string, meetingDate: IsoDate) => `${centerId}:${meetingDate}`;

export const checkMeetingDate = (date: IsoDate, today: IsoDate) =>
  date < EARLIEST_MEETING
    ? ({code: 'clockWrong', field: 'meetingDate'} as const)
    : checkNotFuture(date, today, 'meetingDate');

export const collectionSheet: Entity<CollectionSheet> = {
  schema: collectionSheetSchema,
  derived,
  parent: ({id}) => ({entity: 'collectionSheet', id}),
  rights: forBothRoles<CollectionSheet>({create: true}),
  references: {centerId: 'center'},
  outlivesAccess: true,
  duplicateCode: 'duplicateSheet',
  uniqueKey: ({centerId, meetingDate}) => sheetKey(centerId, meetingDate),
  check: ({record}, {today}) => checkMeetingDate(record.meetingDate, today),
  effects({record}, {book, actor, at, onServer}) {
    const first = book.rivalOf('collectionSheet', record);
    book.patch('collectionSheet', record.id, {
      status: onServer ? 'synced' : 'submitted',
      submittedAt: record.submittedAt ?? at,
      officerId: actor.id,
      dueTotal: 0,
      collectedTotal: 0,
      savingsTotal: 0,
      rowCount: 0,
      presentCount: 0,
      ...(first && {mergedInto: first.id, deleted: true}),
    });
  },
};
