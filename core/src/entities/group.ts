import {z} from 'zod';
import type {Book} from '../changes/book';
import {foldForSearch} from '../values/text';
import {type Entity, forBothRoles, ofCenter} from './entity';
import {idField, labelField, type Stored, TEXT_LIMITS} from './fields';

export const groupSchema = z.object({
  centerId: idField,
  name: labelField,
  leaderClientId: idField.optional(),
});

export type Group = Stored<typeof groupSchema>;

const nameKey = (name: string) => foldForSearch(name) || name;

export const groupsNamed = (book: Book, centerId: string, name: string) =>
  book.find('group', 'centerId', centerId).filter(each => nameKey(each.name) === nameKey(name));

/** Refusing a name that another phone has used would hold up every member, so it is numbered. */
function distinctName({id, centerId, name}: Group, book: Book): string {
  let free = name;
  for (let count = 2; groupsNamed(book, centerId, free).some(each => each.id !== id); count++) {
    const suffix = ` (${count})`;
    free = name.slice(0, TEXT_LIMITS.name - suffix.length) + suffix;
  }
  return free;
}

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
  effects({record, sets}, {book, onServer}) {
    if (onServer && sets('name'))
      book.patch('group', record.id, {name: distinctName(record, book)});
  },
};
