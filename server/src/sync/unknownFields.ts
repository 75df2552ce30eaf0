import {changeSchema, type Result} from '@field/core/protocol/sync';
import {storedFieldsOf} from '@field/core/entities';
import type {Item} from './readChanges';

const LIMITS = {names: 20, nameLength: 64};

const contentSchema = changeSchema.pick({entity: true, op: true, payload: true});

/** Derived fields are known, so a record may be sent back as it was pulled. */
function unknownFieldsIn(raw: unknown): string[] {
  const {data} = contentSchema.safeParse(raw);
  if (!data?.payload || data.op === 'delete') return [];
  const known = ['id', 'version', ...Object.keys(storedFieldsOf(data.entity))];
  return Object.keys(data.payload)
    .filter(name => !known.includes(name))
    .slice(0, LIMITS.names)
    .map(name => name.slice(0, LIMITS.nameLength));
}

/** Makes an unknown field the problem of its change, so that the sender keeps the whole unit. */
export function refusingUnknownFields(item: Item, raw: unknown): Item {
  const [field] = item.change ? unknownFieldsIn(raw) : [];
  const {id, unit, after} = item;
  return field === undefined ? item : {id, unit, after, problem: {code: 'unknownField', field}};
}

/** Protocol 1 promises to ignore unknown fields, so its answers only name them. */
export function namingIgnoredFields(result: Result, raw: unknown): Result {
  if (result.status !== 'ok') return result;
  const ignored = unknownFieldsIn(raw);
  return ignored.length > 0 ? {...result, ignored} : result;
}
