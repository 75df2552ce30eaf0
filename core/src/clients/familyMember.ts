import {z} from 'zod';
import {ofClient} from '../ownership';
import {checkNotFuture, type Entity, fieldsExcept, forBothRoles} from '../records/entity';
import {dateField, idField, labelField, nameField, type Stored} from '../records/fields';
import {mergeOrigin} from './merge';

export const RELATIONS = ['spouse', 'child', 'parent', 'sibling', 'other'] as const;

export const familyMemberSchema = z.object({
  clientId: idField,
  name: nameField,
  relation: z.enum(RELATIONS),
  dateOfBirth: dateField.optional(),
  occupation: labelField.optional(),
  isDependent: z.boolean().default(false),
});

export type FamilyMember = Stored<typeof familyMemberSchema, typeof mergeOrigin>;

export const familyMember: Entity<FamilyMember> = {
  schema: familyMemberSchema,
  derived: mergeOrigin,
  parent: ofClient,
  rights: forBothRoles<FamilyMember>({
    create: true,
    update: fieldsExcept(familyMemberSchema, 'clientId'),
    delete: true,
  }),
  references: {clientId: 'client'},
  check: ({record, sets}, {today}) =>
    sets('dateOfBirth') ? checkNotFuture(record.dateOfBirth, today, 'dateOfBirth') : undefined,
};
