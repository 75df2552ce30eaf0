import type {Change, Conflict, Rejected, Result, Row} from '@field/core/changes/change';
import type {Fields} from '@field/core/entities/records';

/** Whom an action is about, as she was called then: she may since have left the phone. */
export type Subject = {name?: string; clientId?: string; centerId?: string};

/** One save by the officer: a unit of changes that are sent, and applied, together. */
export type Action = {
  /** Its place in the queue. A replacement keeps it. */
  seq: number;
  changes: Change[];
  /** For each change, the values that an update replaced or the record that a delete removed. */
  former: (Fields | null)[];
  subject: Subject;
  /** The server's records that Keep mine built on, which a pull may not have brought yet. */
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

/** The actions that build on `first`, directly or through others, in order. */
export function dependantsOf(first: Action, actions: readonly Action[]): Action[] {
  const ids = new Set(first.changes.map(change => change.id));
  return actions.filter(action => {
    const depends =
      action.seq > first.seq &&
      isPending(action) &&
      action.changes.some(change => change.after?.some(id => ids.has(id)));
    if (depends) for (const {id} of action.changes) ids.add(id);
    return depends;
  });
}

/** A record's fields as an action and her later edits, which wait behind it, would leave them. */
export function queuedFieldsOf(
  {entity, recordId}: Change,
  action: Action,
  actions: readonly Action[],
): Fields {
  const edits = [action, ...dependantsOf(action, actions)]
    .flatMap(each => each.changes)
    .filter(edit => edit.entity === entity && edit.recordId === recordId);
  return Object.assign({}, ...edits.map(edit => edit.payload));
}
