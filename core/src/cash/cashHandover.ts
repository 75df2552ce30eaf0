import {z} from 'zod';
import {checkNotFuture, type Entity} from '../records/entity';
import {
  amountField,
  dateField,
  idField,
  instantField,
  lineField,
  type Stored,
} from '../records/fields';

export const cashHandoverSchema = z.object({
  officerId: idField,
  amount: amountField,
  date: dateField,
  note: lineField.optional(),
});

const derived = z.object({receivedBy: idField, at: instantField});

/** Cash that an administrator has counted and taken from an officer. */
export type CashHandover = Stored<typeof cashHandoverSchema, typeof derived>;

export const cashHandover: Entity<CashHandover> = {
  schema: cashHandoverSchema,
  derived,
  parent: ({officerId}) => ({entity: 'officer', id: officerId}),
  rights: {admin: {create: true, update: ['amount', 'note']}},
  references: {officerId: 'officer'},
  check({before, record, sets}, {today}) {
    if (before) {
      const isExplained = record.note && (sets('note') || !sets('amount'));
      return isExplained ? undefined : {code: 'correctionNeedsNote', field: 'note'};
    }
    if (record.amount === 0) return {code: 'nothingToPost', field: 'amount'};
    return checkNotFuture(record.date, today, 'date');
  },
  effects({before, record}, {book, actor, at}) {
    if (!before) book.patch('cashHandover', record.id, {receivedBy: actor.id, at});
  },
};
