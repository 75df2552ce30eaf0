import {z} from 'zod';
import {checkPin, type Entity, forBothRoles} from '../records/entity';
import {idField, instantField, noteField, pinFields, type Stored} from '../records/fields';

export const VISIT_PURPOSES = ['onboarding', 'collection', 'followUp'] as const;

export const visitSchema = z.object({
  clientId: idField.optional(),
  centerId: idField.optional(),
  purpose: z.enum(VISIT_PURPOSES),
  at: instantField,
  note: noteField.optional(),
  ...pinFields,
});

const derived = z.object({officerId: idField});

export type Visit = Stored<typeof visitSchema, typeof derived>;

export const visit: Entity<Visit> = {
  schema: visitSchema,
  derived,
  parent({clientId, centerId, officerId}) {
    if (clientId) return {entity: 'client', id: clientId};
    return centerId ? {entity: 'center', id: centerId} : {entity: 'officer', id: officerId};
  },
  rights: forBothRoles<Visit>({create: true}),
  references: {clientId: 'client', centerId: 'center'},
  check: ({record}) => checkPin(record),
  effects: ({record}, {book, actor}) => book.patch('visit', record.id, {officerId: actor.id}),
};
