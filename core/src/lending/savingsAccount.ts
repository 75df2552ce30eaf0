import {z} from 'zod';
import {openSavingsOf} from './savings';
import {checkNoCashOnOpenSheet} from '../collections/unpostedCash';
import {ofClient} from '../ownership';
import {type Entity, forBothRoles} from '../records/entity';
import {amountField, idField, instantField, jsonField, type Stored} from '../records/fields';

export const savingsAccountSchema = z.object({
  clientId: idField,
  status: z.enum(['active', 'closed']).default('active'),
  /** What the client means to save at each meeting. */
  meetingAmount: amountField.optional(),
});

const derived = z.object({
  balance: amountField,
  openedAt: instantField.optional(),
  lastSequence: z.int().optional(),
  /** The latest day's deposits outside a meeting, which that day's sheet does not ask for again. */
  lastDeposit: jsonField<{date: string; amount: number}>().optional(),
  /** One opened beside an active one is kept only as a tombstone that points its money there. */
  mergedInto: idField.optional(),
});

export type SavingsAccount = Stored<typeof savingsAccountSchema, typeof derived>;

export const savingsAccount: Entity<SavingsAccount> = {
  schema: savingsAccountSchema,
  derived,
  parent: ofClient,
  rights: forBothRoles<SavingsAccount>({create: true, update: ['status', 'meetingAmount']}),
  references: {clientId: 'client'},
  check({change, record, sets}, context) {
    const {book} = context;
    if (change.op === 'update' && record.mergedInto) return {code: 'savingsAlreadyOpen'};
    if (!sets('status')) return undefined;
    if (record.status === 'closed') {
      if (record.balance > 0) return {code: 'savingsRemain'};
      return checkNoCashOnOpenSheet('savingsAccountId', record.id, context);
    }
    if (book.get('client', record.clientId)?.status !== 'active') return {code: 'clientNotActive'};
    const isSecond = !record.mergedInto && openSavingsOf(book, record.clientId, record.id);
    return isSecond ? {code: 'savingsAlreadyOpen'} : undefined;
  },
  effects({before, record}, {book, at}) {
    if (before) return;
    const {id, clientId, status} = record;
    const first = status === 'active' ? openSavingsOf(book, clientId, id) : undefined;
    const mergedInto = record.mergedInto ?? first?.id;
    book.patch('savingsAccount', id, {
      balance: 0,
      openedAt: at,
      ...(mergedInto && {mergedInto, deleted: true}),
    });
  },
};
