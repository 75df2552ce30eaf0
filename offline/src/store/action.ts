import type {Change, Conflict, Rejected, Result, Row} from '@field/core/changes/change';
import type {Fields} from '@field/core/entities/records';
import {memoizeByObject} from '@field/core/values/memoize';

/** Whom an action is about, as she was called then: she may since have left the phone. */
export type Subject = {name?: string; clientId?: string; centerId?: string};

/** One save by the officer: a unit of changes that are sent, and applied, together. */
export type Action = {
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
  refusal?: {status?: number; message: string};
  /** The confirmed records already show its outcome, so it is no longer replayed. */
  isPulled?: true;
  /** It was queued again for a restored server. */
  isRevived?: true;
};

export const isPending = ({state}: Action) => state !== 'accepted' && state !== 'review';

export const isStuck = ({state}: Action) => state === 'failed' || state === 'conflict';

export const isWaiting = (result: Result) =>
  result.status === 'rejected' && result.code === 'waiting';

/** The change that the server would not take, with its answer. */
export function failureOf({changes, results = []}: Action) {
  const named = results.findIndex(result => result.status !== 'ok' && !isWaiting(result));
  const index = named >= 0 ? named : results.findIndex(isWaiting);
  const [change, result] = [changes[index], results[index] as Conflict | Rejected | undefined];
  return change && result && {index, change, result};
}

/** The server has merged such an action, although it answered with a conflict. */
export const isMergedSheet = (action: Action) =>
  failureOf(action)?.result.code === 'duplicateSheet';

export const asQueued = ({seq, changes, former, subject, builtOn, isRevived}: Action): Action => ({
  seq,
  changes,
  former,
  subject,
  builtOn,
  isRevived,
  state: 'queued',
});

/** The server judged it and applied none of it. A request that was refused whole was not judged. */
export const isRefused = (action: Action) =>
  isStuck(action) && !action.refusal && !isMergedSheet(action);

export const follows = ({changes}: Action, ids: ReadonlySet<string>) =>
  changes.some(({after}) => after?.some(id => ids.has(id)));

/** The actions that build on `first`, directly or through others, in order. */
export function dependantsOf(first: Action, actions: readonly Action[]): Action[] {
  const ids = new Set(first.changes.map(change => change.id));
  return actions.filter(action => {
    const depends = action.seq > first.seq && isPending(action) && follows(action, ids);
    if (depends) for (const {id} of action.changes) ids.add(id);
    return depends;
  });
}

/** For each action that needs a decision before it can go, the one to decide: itself if stuck. */
export const blockersOf = memoizeByObject((actions: readonly Action[]) => {
  const blockers = new Map<Action, Action>();
  const byChangeId = new Map<string, Action>();
  for (const action of actions.filter(isPending)) {
    const earlier = action.changes.flatMap(({after = []}) => after);
    const [blocker] = isStuck(action) ? [action] : earlier.flatMap(id => byChangeId.get(id) ?? []);
    if (!blocker) continue;
    blockers.set(action, blocker);
    for (const {id} of action.changes) byChangeId.set(id, blocker);
  }
  return blockers as ReadonlyMap<Action, Action>;
});

export const isSameRecord = (a: Change, b: Change) =>
  a.entity === b.entity && a.recordId === b.recordId;

/** A record's fields as an action and the later edits that wait behind it would leave them. */
export function queuedFieldsOf(change: Change, action: Action, actions: readonly Action[]): Fields {
  const edits = [action, ...dependantsOf(action, actions)]
    .flatMap(each => each.changes)
    .filter(edit => isSameRecord(edit, change));
  return Object.assign({}, ...edits.map(edit => edit.payload));
}

/** The values that a record's edited fields had before the first of these actions changed them. */
export function originalFieldsOf(change: Change, actions: readonly Action[]): Fields {
  const replaced = actions.flatMap(({changes, former}) =>
    changes.map((edit, index) => (isSameRecord(edit, change) ? former[index] : null)),
  );
  return Object.assign({}, ...replaced.reverse());
}
