import type {Change} from '@field/core/records/change';
import type {Fields} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';

type Edited = Pick<Change, 'entity' | 'op' | 'payload'>;

/** A cleared field is `null` in a change and absent from a record, and an unset flag is false. */
export const isSameValue = (a: unknown, b: unknown) => (a ?? false) === (b ?? false);

/** The fields to which a change would give another value. A delete takes them all. */
export const alteredFields = ({entity, op, payload}: Edited, record: Fields): string[] =>
  op === 'delete'
    ? Object.keys(entityOf(entity).schema.shape)
    : Object.keys(payload ?? {}).filter(field => !isSameValue(payload?.[field], record[field]));

export const isAlreadyMade = (change: Edited, record: Fields) =>
  change.op === 'update' && alteredFields(change, record).length === 0;

/** The fields in which a change would replace something other than the `former` value. */
export const clashingFields = (change: Edited, former: Fields | null | undefined, record: Fields) =>
  alteredFields(change, record).filter(field => !isSameValue(former?.[field], record[field]));
