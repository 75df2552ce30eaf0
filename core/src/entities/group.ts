import {z} from 'zod';
import {type Entity, forBothRoles, ofCenter} from './entity';
import {idField, labelField, type Stored} from './fields';

export const groupSchema = z.object({
  centerId: idField,
  name: labelField,
  leaderClientId: idField.optional(),
});

export type Group = Stored<typeof groupSchema>;

export const group: Entity<Group> = {
  schema: groupSchema,
  parent: ofCenter,
  rights: forBothRoles<Group>({create: true, update: ['name', 'leaderClientId'], delete: true}),
  references: {centerId: 'center', leaderClientId: 'client'},
  check({record}, {book}) {
    if (record.deleted) {
      const hasMembers = book.find('client', 'groupId', record.id).length > 0;
      return hasMembers ? {code: 'groupNotEmpty'} : undefined;
    }
    if (!record.leaderClientId) return undefined;
    const leader = book.get('client', record.leaderClientId);
    const canLead = leader?.groupId === record.id && leader.status !== 'closed';
    return canLead ? undefined : {code: 'leaderNotMember', field: 'leaderClientId'};
  },
};
