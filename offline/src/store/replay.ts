import type {Profile} from '@field/core/branch';
import {type AppliedStep, applyChange, checkUnit} from '@field/core/changes/apply';
import {Book} from '@field/core/changes/book';
import {type Change, fromRow, type Row} from '@field/core/changes/change';
import {formerValues} from '@field/core/changes/payload';
import type {Context} from '@field/core/entities/entity';
import type {AnyRecord} from '@field/core/entities/records';
import {entityOf} from '@field/core/entities/registry';
import {dayOf} from '@field/core/values/dates';
import {type Action, follows, isPending, isRefused} from './action';
import {clashingFields, isAlreadyMade} from './clashes';
import {Lineage} from './lineage';

export type Owner = Pick<Profile, 'id' | 'role' | 'branch'>;

/** What screens show: the confirmed records, with the saves that can hold on top. */
export type View = {
  book: Book;
  /** Of the saves in `book` alone, so that a new save never builds on one that is left out. */
  lineage: Lineage;
  /** Unsent saves that `book` leaves out: refused, made impossible by a pull, or behind such a one. */
  leftOut: ReadonlySet<Action['seq']>;
};

export const contextOn = (book: Book, owner: Owner, at: number): Context => ({
  book,
  branch: owner.branch,
  actor: owner,
  at,
  today: dayOf(at, owner.branch.timeZone),
  receivedAt: at,
  onServer: false,
});

/** The officer's next edit will count from this version, so what it holds must be on screen. */
function showServerRecord(row: Row, context: Context): AppliedStep | undefined {
  const {entity, id, version, data} = row;
  const {schema, rights} = entityOf(entity);
  const shown = context.book.peek(entity, id);
  if (!shown && rights[context.actor.role]?.delete) {
    context.book.put(entity, {...fromRow(row), deleted: true});
  }
  if (!shown || shown.version >= version) return undefined;
  const payload = formerValues(schema.shape, data);
  const baseVersion = version - 1;
  return applyChange({id, entity, recordId: id, op: 'update', payload, baseVersion}, context);
}

/** Whether the confirmed records already show this change, or something later. */
function isOvertaken(change: Change, index: number, action: Action, confirmed: Book): boolean {
  if (change.op === 'create') return false;
  const pulledVersion = confirmed.get(change.entity, change.recordId)?.version ?? 0;
  const result = action.results?.[index];
  return result?.status === 'ok' && pulledVersion >= result.version;
}

/** Adds an action to the view, unless that breaks a rule or hides another's edit. Says which. */
function tryToShow(action: Action, view: Book, confirmed: Book, owner: Owner): boolean {
  const {changes, former, builtOn = []} = action;
  // No pull can make a sheet impossible: the server holds for review whatever it cannot post.
  const alwaysHolds = changes.some(({entity}) => entityOf(entity).outlivesAccess);
  const context = contextOn(alwaysHolds ? view : new Book(view), owner, changes[0]?.at ?? 0);
  const steps = builtOn.flatMap(row => showServerRecord(row, context) ?? []);
  for (const [index, change] of changes.entries()) {
    if (isOvertaken(change, index, action, confirmed)) continue;
    const present: AnyRecord | undefined =
      change.op === 'create' ? undefined : context.book.get(change.entity, change.recordId);
    if (present && present.version !== change.baseVersion && isPending(action)) {
      if (isAlreadyMade(change, present)) continue;
      if (clashingFields(change, former[index], present).length > 0) return false;
    }
    const step = applyChange(change, context);
    if (step) steps.push(step);
  }
  if (alwaysHolds) return true;
  if (checkUnit(steps, context)) return false;
  view.absorb(context.book);
  return true;
}

export function replay(confirmed: Book, actions: readonly Action[], owner: Owner): View {
  const view = {book: new Book(confirmed), lineage: new Lineage(), leftOut: new Set<number>()};
  const blocking = new Set<string>();
  for (const action of actions) {
    if (action.isPulled) continue;
    const isBlocked = isRefused(action) || (isPending(action) && follows(action, blocking));
    const isShown = !isBlocked && tryToShow(action, view.book, confirmed, owner);
    if (isShown) for (const change of action.changes) view.lineage.add(change);
    // Work that is sent again after a restore may fail here only because the records are past it.
    const isInDoubt = !isShown && isPending(action) && !action.isRevived;
    if (isBlocked || isInDoubt) {
      view.leftOut.add(action.seq);
      for (const {id} of action.changes) blocking.add(id);
    }
  }
  return view;
}
