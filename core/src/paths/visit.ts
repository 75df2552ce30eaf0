import {z} from 'zod';
import {checkPin, type Context, type Entity, forBothRoles, type Step} from '../records/entity';
import {idField, instantField, noteField, pinFields, type Stored} from '../records/fields';
import {dayOf} from '../values/dates';
import {mergeOrigin} from '../clients/merge';

export const VISIT_PURPOSES = ['onboarding', 'collection', 'followUp'] as const;

export const visitSchema = z.object({
  clientId: idField.optional(),
  centerId: idField.optional(),
  purpose: z.enum(VISIT_PURPOSES),
  at: instantField,
  note: noteField.optional(),
  ...pinFields,
});

const derived = mergeOrigin.extend({officerId: idField});

export type Visit = Stored<typeof visitSchema, typeof derived>;

export const canDeleteVisit = (
  {officerId, at}: Visit,
  {actor, today, branch}: Pick<Context, 'actor' | 'today' | 'branch'>,
) => officerId === actor.id && dayOf(at, branch.timeZone) === today;

/** A visit shows where its officer was. She may add a position that came late, but not move it. */
function isAllowed({change, before, record}: Step<Visit>, context: Context) {
  if (change.op === 'delete') return canDeleteVisit(record, context);
  return record.officerId === context.actor.id && before?.lat === undefined;
}

export const visit: Entity<Visit> = {
  schema: visitSchema,
  derived,
  parent({clientId, centerId, officerId}) {
    if (clientId) return {entity: 'client', id: clientId};
    return centerId ? {entity: 'center', id: centerId} : {entity: 'officer', id: officerId};
  },
  rights: forBothRoles<Visit>({create: true, update: ['lat', 'lng', 'accuracyM'], delete: true}),
  references: {clientId: 'client', centerId: 'center'},
  check: (step, context) =>
    isAllowed(step, context) ? checkPin(step.record) : {code: 'forbidden'},
  effects({change, record}, {book, actor}) {
    if (change.op === 'create') book.patch('visit', record.id, {officerId: actor.id});
  },
};
