import {z} from 'zod';
import {keepCollectionDays} from '../lending/lateness';
import type {Book} from '../records/book';
import type {Problem} from '../problems/problem';
import {foldForSearch} from '../values/text';
import {ofCenter} from '../ownership';
import {type Context, type Entity, fieldsExcept, forBothRoles, type Step} from '../records/entity';
import {idField, labelField, type Stored, TEXT_LIMITS} from '../records/fields';

export const groupSchema = z.object({
  centerId: idField,
  name: labelField,
  leaderClientId: idField.optional(),
});

export type Group = Stored<typeof groupSchema>;

const nameKey = (name: string) => foldForSearch(name) || name;

export const groupsNamed = (book: Book, centerId: string, name: string) =>
  book.find('group', 'centerId', centerId).filter(each => nameKey(each.name) === nameKey(name));

/** For the form, which can still ask for another name. */
export const checkGroupName = (
  book: Book,
  {id, centerId, name}: Pick<Group, 'centerId' | 'name'> & {id?: string},
): Problem | undefined =>
  groupsNamed(book, centerId, name).some(each => each.id !== id)
    ? {code: 'groupNameTaken', field: 'name'}
    : undefined;

/** Refusing a name that another phone has used would hold up every member, so it is numbered. */
function distinctName({id, centerId, name}: Group, book: Book): string {
  let free = name;
  for (let count = 2; checkGroupName(book, {id, centerId, name: free}); count++) {
    const suffix = ` (${count})`;
    free = name.slice(0, TEXT_LIMITS.name - suffix.length) + suffix;
  }
  return free;
}

/** Takes whoever is a member by now, including one whom the mover's phone had not yet pulled. */
function moveMembers({id, centerId}: Group, {book, at, today}: Context) {
  for (const member of book.find('client', 'groupId', id)) {
    if (member.centerId === centerId) continue;
    keepCollectionDays(book, member.id, member.centerId, today);
    book.patch('client', member.id, {centerId, updatedAt: at});
  }
}

const isMove = ({before, sets}: Step<Group>) => !!before && sets('centerId');

function hasUnfitLeader({id, leaderClientId}: Group, book: Book): boolean {
  const leader = book.get('client', leaderClientId);
  return !!leaderClientId && (leader?.groupId !== id || leader.status === 'closed');
}

export const group: Entity<Group> = {
  schema: groupSchema,
  parent: ofCenter,
  rights: forBothRoles<Group>({create: true, update: fieldsExcept(groupSchema), delete: true}),
  references: {centerId: 'center', leaderClientId: 'client'},
  check(step, {book}) {
    const {record} = step;
    if (isMove(step) && book.get('center', record.centerId)?.closed) {
      return {code: 'centerClosed', field: 'centerId'};
    }
    if (record.deleted) {
      const hasMembers = book.find('client', 'groupId', record.id).length > 0;
      return hasMembers ? {code: 'groupNotEmpty'} : undefined;
    }
    return hasUnfitLeader(record, book)
      ? {code: 'leaderNotMember', field: 'leaderClientId'}
      : undefined;
  },
  effects(step, context) {
    const [{change, before, record, sets}, {book, onServer}] = [step, context];
    // Its members left before it was deleted, so it comes back without its leader.
    if (change.op === 'update' && !before && hasUnfitLeader(record, book)) {
      book.patch('group', record.id, {leaderClientId: undefined});
    }
    if (isMove(step)) moveMembers(record, context);
    if (onServer && sets('name', 'centerId')) {
      book.patch('group', record.id, {name: distinctName(record, book)});
    }
  },
};
