import {z} from 'zod';
import {checkNoCashOnOpenSheet} from '../lending/unpostedCash';
import {type Entity, forBothRoles, ofClient} from './entity';
import {amountField, idField, instantField, type Stored} from './fields';

export const savingsAccountSchema = z.object({
  clientId: idField,
  status: z.enum(['active', 'closed']).default('active'),
  /** What she means to save at each meeting. */
  meetingAmount: amountField.optional(),
});

const derived = z.object({
  balance: amountField,
  openedAt: instantField.optional(),
  lastSequence: z.int().optional(),
});

export type SavingsAccount = Stored<typeof savingsAccountSchema, typeof derived>;

export const savingsAccount: Entity<SavingsAccount> = {
  schema: savingsAccountSchema,
  derived,
  parent: ofClient,
  rights: forBothRoles<SavingsAccount>({create: true, update: ['status', 'meetingAmount']}),
  references: {clientId: 'client'},
  check({record, sets}, context) {
    if (!sets('status')) return undefined;
    if (record.status === 'closed') {
      if (record.balance > 0) return {code: 'savingsRemain'};
      return checkNoCashOnOpenSheet('savingsAccountId', record.id, context);
    }
    const isActive = context.book.get('client', record.clientId)?.status === 'active';
    return isActive ? undefined : {code: 'clientNotActive'};
  },
  effects({before, record}, {book, at}) {
    if (!before) book.patch('savingsAccount', record.id, {balance: 0, openedAt: at});
  },
};
