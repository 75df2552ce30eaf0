import {z} from 'zod';
import {postEntry, receiveEntry, sharesAccount} from './sheetPosting';
import {type Entity, forBothRoles} from '../records/entity';
import {amountField, dateField, idField, noteField, type Stored} from '../records/fields';

export const collectionEntrySchema = z.object({
  sheetId: idField,
  clientId: idField,
  /** Sent for a client whom the server may not know, so that her cash has a name in review. */
  clientName: noteField.optional(),
  loanAccountId: idField.optional(),
  savingsAccountId: idField.optional(),
  /** All that the loan asks for by the meeting, arrears included. */
  dueAmount: amountField,
  arrearsAmount: amountField.optional(),
  collectedAmount: amountField,
  savingsAmount: amountField.default(0),
  attended: z.boolean(),
});

const derived = z.object({postedOn: dateField});

export type CollectionEntry = Stored<typeof collectionEntrySchema, typeof derived>;

export const collectionEntry: Entity<CollectionEntry> = {
  schema: collectionEntrySchema,
  derived,
  parent: ({sheetId}) => ({entity: 'collectionSheet', id: sheetId}),
  rights: forBothRoles<CollectionEntry>({create: true}),
  looseReferences: {
    sheetId: 'collectionSheet',
    clientId: 'client',
    loanAccountId: 'loanAccount',
    savingsAccountId: 'savingsAccount',
  },
  check({change}, _context, unit) {
    const position = unit.indexOf(change);
    const earlier = unit.slice(0, position);
    const sheetId = change.payload?.sheetId;
    if (!earlier.some(each => each.entity === 'collectionSheet' && each.recordId === sheetId)) {
      return {code: 'sheetClosed'};
    }
    const isRepeated = earlier.some(
      ({entity, payload}) =>
        entity === 'collectionEntry' &&
        payload?.sheetId === sheetId &&
        sharesAccount(payload ?? {}, change.payload ?? {}),
    );
    return isRepeated ? {code: 'repeatedRow'} : undefined;
  },
  effects: ({change, record}, context) => receiveEntry(record, change, context),
  catchUp: ({change, record}, context) => postEntry(record, change, context),
};
