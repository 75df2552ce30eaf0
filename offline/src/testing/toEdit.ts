import type {Edit} from '../store/edits';

type Create = Pick<Edit, 'entity' | 'recordId'> & {payload: Edit['fields']};

/** A create as it is pushed, in the form that a phone saves. */
export function toEdit({entity, recordId, payload}: Create): Edit {
  return {op: 'create', entity, recordId, fields: payload};
}
