import {changeSchema, type Result} from '@field/core/protocol/sync';
import {storedFieldsOf} from '@field/core/entities';
import type {Item} from './readChanges';

const LIMITS = {names: 20, nameLength: 64};

const contentSchema = changeSchema.pick({entity: true, op: true, payload: true});

/** Derived fields are known, so a record may be sent back as it was pulled. */
function unknownFieldsIn(sent?: ReturnType<typeof contentSchema.parse>): string[] {
  if (!sent?.payload || sent.op === 'delete') return [];
  const known = ['id', 'version', ...Object.keys(storedFieldsOf(sent.entity))];
  return Object.keys(sent.payload)
    .filter(name => !known.includes(name))
    .slice(0, LIMITS.names)
    .map(name => name.slice(0, LIMITS.nameLength));
}

/** Makes an unknown field the problem of its change, so that the sender keeps the whole unit. */
export function refusingUnknownFields(item: Item): Item {
  const [field] = unknownFieldsIn(item.sent);
  const {id, unit, after} = item;
  return field === undefined ? item : {id, unit, after, problem: {code: 'unknownField', field}};
}

/** Protocol 1 promises to ignore unknown fields, so its answers only name them. */
export function namingIgnoredFields(result: Result, raw: unknown): Result {
  if (result.status !== 'ok') return result;
  const ignored = unknownFieldsIn(contentSchema.safeParse(raw).data);
  return ignored.length > 0 ? {...result, ignored} : result;
}
