import type {Conflict, Rejected, Result, Row} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import type {Fields} from '@field/core/records/record';
import {memoizeByObject} from '@field/core/values/memoize';
import type {ServerRefusal} from '../http/linkError';

/** Whom a pending change is about, by the name at that time: the record may since have left the phone. */
export type Subject = {name?: string; clientId?: string; centerId?: string};

/** One save by the officer: a unit of changes that are sent, and applied, together. */
export type PendingChange = {
  /** Its place in the queue. */
  seq: number;
  changes: Change[];
  /** For each change, the values that an update replaced or the record that a delete removed. */
  former: (Fields | null)[];
  subject: Subject;
  /** The server's records that a decision built on, which a pull may not have brought yet. */
  builtOn?: Row[];
  /** `accepted` lasts until a pull has finished; `review` until an administrator has decided. */
  state: 'queued' | 'failed' | 'conflict' | 'accepted' | 'review';
  /** The server's answers, one for each change. */
  results?: Result[];
  /** Set when the whole request was refused, so that the server may never have seen these ids. */
  refusal?: ServerRefusal;
  /** The confirmed records already show its outcome, so it is no longer replayed. */
  isPulled?: true;
  /** It was queued again for a restored server. */
  isRevived?: true;
};

export const isUnaccepted = ({state}: PendingChange) => state !== 'accepted' && state !== 'review';

export const isStuck = ({state}: PendingChange) => state === 'failed' || state === 'conflict';

export const isWaiting = (result: Result) =>
  result.status === 'rejected' && result.code === 'waiting';

/** The change that the server would not take, with its answer. */
export function failureOf({changes, results = []}: PendingChange) {
  const named = results.findIndex(result => result.status !== 'ok' && !isWaiting(result));
  const index = named >= 0 ? named : results.findIndex(isWaiting);
  const [change, result] = [changes[index], results[index] as Conflict | Rejected | undefined];
  return change && result && {index, change, result};
}

/** The server has merged such a pending change, although it answered with a conflict. */
export const isMergedSheet = (pending: PendingChange) =>
  failureOf(pending)?.result.code === 'duplicateSheet';

export const asQueued = ({
  seq,
  changes,
  former,
  subject,
  builtOn,
  isRevived,
}: PendingChange): PendingChange => ({
  seq,
  changes,
  former,
  subject,
  builtOn,
  isRevived,
  state: 'queued',
});

/** The server judged it and applied none of it. A request that was refused whole was not judged. */
export const isRefused = (pending: PendingChange) =>
  isStuck(pending) && !pending.refusal && !isMergedSheet(pending);

export const follows = ({changes}: PendingChange, ids: ReadonlySet<string>) =>
  changes.some(({after}) => after?.some(id => ids.has(id)));

/** The pending changes that build on `first`, directly or through others, in order. */
export function dependantsOf(
  first: PendingChange,
  pendingChanges: readonly PendingChange[],
): PendingChange[] {
  const ids = new Set(first.changes.map(change => change.id));
  return pendingChanges.filter(pending => {
    const depends = pending.seq > first.seq && isUnaccepted(pending) && follows(pending, ids);
    if (depends) for (const {id} of pending.changes) ids.add(id);
    return depends;
  });
}

/** For each pending change that needs a decision before it can go, the one to decide: itself if stuck. */
export const blockersOf = memoizeByObject((pendingChanges: readonly PendingChange[]) => {
  const blockers = new Map<PendingChange, PendingChange>();
  const byChangeId = new Map<string, PendingChange>();
  for (const pending of pendingChanges.filter(isUnaccepted)) {
    const earlier = pending.changes.flatMap(({after = []}) => after);
    const [blocker] = isStuck(pending)
      ? [pending]
      : earlier.flatMap(id => byChangeId.get(id) ?? []);
    if (!blocker) continue;
    blockers.set(pending, blocker);
    for (const {id} of pending.changes) byChangeId.set(id, blocker);
  }
  return blockers as ReadonlyMap<PendingChange, PendingChange>;
});

export const isSameRecord = (a: Change, b: Change) =>
  a.entity === b.entity && a.recordId === b.recordId;

/** A record's fields as a pending change and the later edits that wait behind it would leave them. */
export function queuedFieldsOf(
  change: Change,
  pending: PendingChange,
  pendingChanges: readonly PendingChange[],
): Fields {
  const edits = [pending, ...dependantsOf(pending, pendingChanges)]
    .flatMap(each => each.changes)
    .filter(edit => isSameRecord(edit, change));
  return Object.assign({}, ...edits.map(edit => edit.payload));
}

/** The values that a record's edited fields had before the first of these pending changes changed them. */
export function originalFieldsOf(change: Change, pendingChanges: readonly PendingChange[]): Fields {
  const replaced = pendingChanges.flatMap(({changes, former}) =>
    changes.map((edit, index) => (isSameRecord(edit, change) ? former[index] : null)),
  );
  return Object.assign({}, ...replaced.reverse());
}
