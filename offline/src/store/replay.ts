import type {Profile} from '@field/core/branch/branch';
import {type AppliedStep, applyChange, checkUnit} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import {fromRow, type Row} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import {formerValues} from '@field/core/protocol/payload';
import type {Context} from '@field/core/records/entity';
import type {AnyRecord} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import {dayOf} from '@field/core/values/dates';
import {type PendingChange, follows, isUnaccepted, isRefused} from './pendingChange';
import {clashingFields, isAlreadyMade} from './clashes';
import {Dependencies} from './dependencies';

export type Owner = Pick<Profile, 'id' | 'role' | 'branch'>;

/** What screens show: the confirmed records, with the saves that can hold on top. */
export type View = {
  book: Book;
  /** Of the saves in `book` alone, so that a new save never builds on one that is left out. */
  dependencies: Dependencies;
  /** Unsent saves that `book` leaves out: refused, made impossible by a pull, or behind such a one. */
  leftOut: ReadonlySet<PendingChange['seq']>;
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
function isOvertaken(
  change: Change,
  index: number,
  pending: PendingChange,
  confirmed: Book,
): boolean {
  if (change.op === 'create') return false;
  const pulledVersion = confirmed.get(change.entity, change.recordId)?.version ?? 0;
  const result = pending.results?.[index];
  return result?.status === 'ok' && pulledVersion >= result.version;
}

/** Adds a pending change to the view, unless that breaks a rule or hides another's edit. Says which. */
function tryToShow(pending: PendingChange, view: Book, confirmed: Book, owner: Owner): boolean {
  const {changes, former, builtOn = []} = pending;
  // No pull can make a sheet impossible: the server holds for review whatever it cannot post.
  const alwaysHolds = changes.some(({entity}) => entityOf(entity).outlivesAccess);
  const context = contextOn(alwaysHolds ? view : new Book(view), owner, changes[0]?.at ?? 0);
  const steps = builtOn.flatMap(row => showServerRecord(row, context) ?? []);
  for (const [index, change] of changes.entries()) {
    if (isOvertaken(change, index, pending, confirmed)) continue;
    const present: AnyRecord | undefined =
      change.op === 'create' ? undefined : context.book.get(change.entity, change.recordId);
    if (present && present.version !== change.baseVersion && isUnaccepted(pending)) {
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

export function replay(
  confirmed: Book,
  pendingChanges: readonly PendingChange[],
  owner: Owner,
): View {
  const view = {
    book: new Book(confirmed),
    dependencies: new Dependencies(),
    leftOut: new Set<number>(),
  };
  const blocking = new Set<string>();
  for (const pending of pendingChanges) {
    if (pending.isPulled) continue;
    const isBlocked = isRefused(pending) || (isUnaccepted(pending) && follows(pending, blocking));
    const isShown = !isBlocked && tryToShow(pending, view.book, confirmed, owner);
    if (isShown) for (const change of pending.changes) view.dependencies.add(change);
    // Work that is sent again after a restore may fail here only because the records are past it.
    const isInDoubt = !isShown && isUnaccepted(pending) && !pending.isRevived;
    if (isBlocked || isInDoubt) {
      view.leftOut.add(pending.seq);
      for (const {id} of pending.changes) blocking.add(id);
    }
  }
  return view;
}
