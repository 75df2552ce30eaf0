import type {AnyRecord, EntityName} from './records/record';
import type {Parent} from './records/entity';
import type {Book} from './records/book';

export const ofClient = ({clientId}: {clientId: string}): Parent => ({
  entity: 'client',
  id: clientId,
});

export const ofCenter = ({centerId}: {centerId: string}): Parent => ({
  entity: 'center',
  id: centerId,
});

/** Whose a record is. With neither a center nor an officer, it is the whole branch's. */
export type Ownership = {
  centerId?: string;
  clientId?: string;
  sheetId?: string;
  officerId?: string;
};

/** Follows a record's parents. It gives `undefined` when the book lacks one of them. */
export function ownershipOf(
  book: Book,
  entity: EntityName,
  record: AnyRecord,
): Ownership | undefined {
  const parent = book.entityOf(entity).parent(record);
  if (parent.entity === 'branch') return {};
  if (parent.entity === 'officer') return {officerId: parent.id};
  if (parent.entity === 'center') return {centerId: parent.id};
  const owner: AnyRecord | undefined =
    parent.entity === entity ? record : book.peek(parent.entity, parent.id);
  if (typeof owner?.centerId !== 'string') return undefined;
  const {centerId} = owner;
  return parent.entity === 'client'
    ? {centerId, clientId: parent.id}
    : {centerId, sheetId: parent.id};
}
