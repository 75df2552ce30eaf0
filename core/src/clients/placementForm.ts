import {z} from 'zod';
import type {Book} from '../records/book';
import type {Client} from './client';
import {idField} from '../records/fields';
import {groupsNamed} from '../centers/group';
import {clearable} from './formSchema';

/** Gives a client's center and group, for a creation or a revision. */
export const placementForm = z.object({
  centerId: z.string().min(1, 'notAChoice'),
  groupId: clearable(idField),
});

export type TypedPlacement = z.input<typeof placementForm>;
export const toTypedPlacement = ({
  centerId = '',
  groupId = '',
}: Partial<Pick<Client, 'centerId' | 'groupId'>>): TypedPlacement => ({centerId, groupId});

export const openCenters = (book: Book) => book.all('center').filter(center => !center.closed);

/**
 * What is left of a choice that the records may have overtaken. A group implies its center, and an
 * officer's only center needs no choosing.
 */
export function possiblePlacement(book: Book, wanted: Partial<TypedPlacement>): TypedPlacement {
  const centers = openCenters(book);
  const group = book.get('group', wanted.groupId);
  const wantedId = wanted.centerId || group?.centerId;
  const center = centers.find(({id}) => id === wantedId);
  const [onlyCenter] = centers.length === 1 && !wantedId ? centers : [];
  return toTypedPlacement({
    centerId: (center ?? onlyCenter)?.id,
    groupId: group?.centerId === center?.id ? group?.id : undefined,
  });
}

export const groupNamed = (book: Book, centerId: string, name: string) =>
  groupsNamed(book, centerId, name)[0];
