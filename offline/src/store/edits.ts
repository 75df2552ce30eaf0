import type {Change} from '@field/core/records/change';
import type {AnyRecord, EntityName, Fields, Records} from '@field/core/records/record';

/** A record's fields as a caller gives them. In an update, `null` or `''` clears one. */
export type Input<Name extends EntityName> = {
  [Field in keyof Records[Name]]?: Records[Name][Field] | null;
};

/** What an officer had in front of her, so that she never overwrites what she has not seen. */
export type Seen<Data = AnyRecord> = {
  /** The record when the form opened. Only fields that differ from it are sent. */
  opened?: Data;
  /** The newer record that the officer has since been shown. */
  reviewed?: Data;
};

export type Edit = Pick<Change, 'entity' | 'recordId' | 'op'> & Seen & {fields?: Fields};

export const creation = <Name extends EntityName>(
  entity: Name,
  recordId: string,
  fields: Input<Name>,
): Edit => ({op: 'create', entity, recordId, fields});

/** A field that is `undefined` is left alone. */
export const revision = <Name extends EntityName>(
  entity: Name,
  recordId: string,
  fields: Input<Name>,
  seen?: Seen<Records[Name]>,
): Edit => ({op: 'update', entity, recordId, fields, ...seen});

export const deletion = (entity: EntityName, recordId: string): Edit => ({
  op: 'delete',
  entity,
  recordId,
});
