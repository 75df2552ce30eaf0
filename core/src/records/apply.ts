import {type Context, referencesIn, type Refusal, type Step} from './entity';
import type {AnyRecord} from './record';
import {withFields} from './book';
import type {Change} from './change';

export type AppliedStep = Step<AnyRecord>;

function stepOf(change: Change, before: AnyRecord | undefined, record: AnyRecord): AppliedStep {
  const sets = (...fields: string[]) => fields.some(field => record[field] !== before?.[field]);
  return {change, before, record, sets};
}

/**
 * Writes a parsed change and its effects to the book, and never refuses. It returns nothing when
 * there is nothing to write: the record to create is there, or the one to alter is not.
 */
export function applyChange(change: Change, context: Context): AppliedStep | undefined {
  const {entity, recordId: id, op, payload} = change;
  const {book} = context;
  const current: AnyRecord | undefined = book.peek(entity, id);
  const before = current?.deleted ? undefined : current;
  if (op === 'create' && before) {
    book.entityOf(entity).catchUp?.(stepOf(change, undefined, before), context);
    return undefined;
  }
  const start = op === 'create' ? {id, version: 0} : op === 'update' ? current : before;
  if (!start) return undefined;
  const version = op === 'create' ? 1 : change.baseVersion + 1;
  const record = withFields(
    start,
    Object.assign({}, payload, {version, deleted: op === 'delete' || undefined}),
  );
  book.put(entity, record);
  const step = stepOf(change, before, record);
  const {effects, redact} = book.entityOf(entity);
  effects?.(step, context);
  const redacted = redact?.(step, context);
  if (!redacted) return step;
  book.patch(entity, id, redacted);
  return {...step, change: {...change, payload: {...payload, ...redacted}}, isRedacted: true};
}

function checkStep(step: AppliedStep, context: Context, unit: Change[]): Refusal | undefined {
  const {entity, recordId, op} = step.change;
  const record: AnyRecord = context.book.peek(entity, recordId) ?? step.record;
  const rules = context.book.entityOf(entity);
  const missing = referencesIn(rules, op === 'delete' ? undefined : record).find(
    to => !to.isLoose && step.sets(to.field) && !context.book.get(to.entity, to.id),
  );
  const isExcused = !context.onServer && rules.outlivesAccess;
  if (missing && !isExcused) return {code: 'notFound', field: missing.field};
  return rules.check?.({...step, record}, context, unit);
}

/** Judges a unit by its end state, once all its changes are applied. */
export function checkUnit(
  steps: readonly AppliedStep[],
  context: Context,
): {change: Change; refusal: Refusal} | undefined {
  const unit = steps.map(step => step.change);
  for (const step of steps) {
    const refusal = checkStep(step, context, unit);
    if (refusal) return {change: step.change, refusal};
  }
  return undefined;
}
