import type {z} from 'zod';
import type {Branch, Role} from '../branch/branch';
import {kindOfField} from '../records/fields';
import type {AnyRecord, EntityName, Fields} from '../records/record';
import {entityOf} from '../entities';
import {problemFromIssue} from '../problems/fromIssue';
import {accept, type Parsed, type Problem, refuse} from '../problems/problem';
import {memoize} from '../values/memoize';
import {parsePhone} from '../values/phones';
import type {Change} from '../records/change';

const isBlank = (value: unknown) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

function parseBy(schema: z.ZodType, value: unknown): Parsed<unknown> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return accept(parsed.data);
  const [issue] = parsed.error.issues;
  return value === undefined || !issue
    ? refuse('required')
    : {ok: false, problem: problemFromIssue(issue)};
}

/** Most fields of most changes are blank, so what a blank gives is worked out only once. */
function parserOf(schema: z.ZodType) {
  const isPhone = kindOfField(schema) === 'phone';
  let blank: Parsed<unknown> | undefined;
  return (value: unknown, {country}: Branch): Parsed<unknown> => {
    if (isBlank(value)) return (blank ??= parseBy(schema, undefined));
    const parsed = parseBy(schema, value);
    return isPhone && parsed.ok ? parsePhone(String(parsed.value), country) : parsed;
  };
}

const parsersOf = memoize((entity: EntityName) =>
  Object.entries<z.ZodType>(entityOf(entity).schema.shape).map(([field, schema]) => ({
    field,
    parse: parserOf(schema),
  })),
);

/**
 * Normalises a change's fields, and lists every one that is wrong. Unknown and derived fields are
 * dropped. In an update, an absent field is left alone and a blank one is cleared with `null`.
 */
export function parsePayload(
  {entity, op, payload}: Pick<Change, 'entity' | 'op' | 'payload'>,
  branch: Branch,
): {payload: Fields | null; problems: Problem[]} {
  const problems: Problem[] = [];
  if (op === 'delete') return {payload: null, problems};
  const clean: Fields = {};
  for (const {field, parse} of parsersOf(entity)) {
    const value = payload?.[field];
    if (op === 'update' && value === undefined) continue;
    const parsed = parse(value, branch);
    if (!parsed.ok) problems.push({...parsed.problem, field});
    else if (op === 'create') {
      if (parsed.value !== undefined) clean[field] = parsed.value;
    } else if (isBlank(value) && parsed.value !== undefined)
      problems.push({code: 'required', field});
    else clean[field] = parsed.value ?? null;
  }
  return {payload: clean, problems};
}

/** The fields of a payload that differ from the record's. */
export const changedFields = (payload: Fields, record: Fields): Fields =>
  Object.fromEntries(
    Object.entries(payload).filter(([field, value]) => (value ?? undefined) !== record[field]),
  );

/** The record's present values of a payload's fields, with `null` for those that it lacks. */
export const formerValues = (payload: Fields, record: Fields): Fields =>
  Object.fromEntries(Object.keys(payload).map(field => [field, record[field] ?? null]));

/** After a restore one version can stand for two states, which a change's `former` tells apart. */
export function replacesOnlyWhatWasSeen({entity, payload, former}: Change, current: Fields) {
  if (!former) return true;
  const replaced = payload ? changedFields(payload, current) : entityOf(entity).schema.shape;
  return Object.keys(changedFields(formerValues(replaced, former), current)).length === 0;
}

export const updatableFields = (entity: EntityName, role: Role) =>
  entityOf(entity).rights[role]?.update ?? [];

/** Repeating a field's present value needs no right to change it. */
export function checkRights(
  {entity, op, payload}: Change,
  role: Role,
  current: AnyRecord | undefined,
): Problem | undefined {
  const rights = entityOf(entity).rights[role];
  if (!rights?.[op]) return {code: 'forbidden'};
  if (op === 'create' && payload) {
    const [field] = Object.keys(changedFields({...rights.createsOnly}, payload));
    if (field) return {code: 'forbidden', field};
  }
  if (op !== 'update') return undefined;
  const allowed = updatableFields(entity, role);
  const changed = Object.keys(changedFields(payload ?? {}, current ?? {}));
  const field = changed.find(name => !allowed.includes(name));
  return field ? {code: 'forbidden', field} : undefined;
}
