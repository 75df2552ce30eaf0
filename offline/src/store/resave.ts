import {applyChange} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import {emptyBook} from '@field/core/entities';
import {toRow} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import type {NewId} from '@field/core/records/ids';
import {changedFields, formerValues} from '@field/core/protocol/payload';
import type {AnyRecord, Fields} from '@field/core/records/record';
import {type PendingChange, isSameRecord, originalFieldsOf} from './pendingChange';
import {clashingFields, isAlreadyMade} from './clashes';
import type {Dispute, Knowledge} from './dispute';
import {Dependencies, withAfter} from './dependencies';
import {contextOn, type Owner, type View} from './replay';
import {withFormerValues} from './requeue';

export type Setting = Knowledge & View & {owner: Owner; newId: NewId; nextSeq: number};

export type Resaving = {
  /** A refused pending change and those that build on it. The server has applied none of them. */
  set: readonly PendingChange[];
  /** What is left of a change, if anything. */
  keep(change: Change, pending: PendingChange): Change | undefined;
  dispute?: Dispute;
  /** The officer has seen the disputed record, and means to replace what it holds. */
  overrules?: boolean;
};

/** No record has this version, so the server answers with a conflict and the officer is asked. */
const UNSEEN_VERSION = 0;

type Based = Pick<Change, 'payload' | 'baseVersion'> & {former: Fields | null};

/** Bases a change on the present record, unless that would replace a value that nobody has seen. */
function rebase(change: Change, former: Fields | null, book: Book, resaving: Resaving): Based {
  const {entity, recordId, op, payload} = change;
  const {set, dispute, overrules} = resaving;
  if (op === 'create') return {payload, baseVersion: 0, former: null};
  const present: AnyRecord | undefined = book.peek(entity, recordId);
  const original = {
    ...formerValues(payload ?? {}, present ?? {}),
    ...originalFieldsOf(change, set),
  };
  // A card about an edit shows only the edited fields, which is too little to delete the record on.
  const isShown =
    !!dispute &&
    isSameRecord(change, dispute.change) &&
    (op === 'update' || change.id === dispute.change.id);
  const isUntouched = (record: AnyRecord) => {
    const sinceFirstEdit = clashingFields(change, original, record);
    return !clashingFields(change, former, record).some(field => sinceFirstEdit.includes(field));
  };
  if (!present || !((overrules && isShown) || (!present.deleted && isUntouched(present)))) {
    const replaced = payload ? formerValues(payload, original) : former;
    return {payload, baseVersion: UNSEEN_VERSION, former: replaced};
  }
  const fields = payload && !present.deleted ? changedFields(payload, present) : payload;
  const replaced = fields ? formerValues(fields, present) : present;
  return {payload: fields, baseVersion: present.version, former: replaced};
}

/**
 * Saves what is kept of a stuck set again, on top of what screens now show. It goes to the end of
 * the queue, since newer saves were made without it, and under new ids, since the old ones'
 * answers are stored.
 */
export function resave(resaving: Resaving, setting: Setting): PendingChange[] {
  const {set, keep, dispute} = resaving;
  const {pendingChanges, leftOut, owner, newId} = setting;
  // After a restore, the records on this phone may hold what the server has lost.
  const book = new Book(setting.pullState.hasOldVersions ? emptyBook() : setting.book);
  if (dispute) book.put(dispute.change.entity, dispute.theirs);
  const dependencies = new Dependencies(setting.dependencies);
  const others = pendingChanges.filter(pending => !set.includes(pending));
  const otherIds = new Set(others.flatMap(({changes}) => changes.map(({id}) => id)));
  const unsettled = others.filter(({seq}) => leftOut.has(seq)).flatMap(({changes}) => changes);
  const saved: PendingChange[] = [];

  for (const pending of set) {
    const changes: Change[] = [];
    const formers: PendingChange['former'] = [];
    pending.changes.forEach((old, index) => {
      const kept = keep(old, pending);
      if (!kept) return;
      const {entity, recordId, op, at, after = []} = kept;
      const oldFormer = pending.former[index] ?? null;
      // It is based anew when the other stuck edit of its record is settled.
      const mustWait = unsettled.some(each => after.includes(each.id) && isSameRecord(each, kept));
      const present = op === 'update' && !mustWait && book.get(entity, recordId);
      if (present && isAlreadyMade(kept, present)) return;
      const {payload, baseVersion, former} = mustWait
        ? {...kept, former: oldFormer}
        : rebase(kept, oldFormer, book, resaving);
      const change = withAfter({id: newId(), entity, recordId, op, payload, baseVersion, at}, [
        ...after.filter(id => otherIds.has(id)),
        dependencies.latestOf(entity, recordId)?.id,
        ...dependencies.parentsOf(kept),
      ]);
      applyChange(change, contextOn(book, owner, at ?? 0));
      changes.push(change);
      formers.push(former);
    });
    if (changes.length === 0) continue;
    const unit = changes.length > 1 ? changes[0]?.id : undefined;
    const isDisputed = dispute && changes.some(change => isSameRecord(change, dispute.change));
    for (const change of changes) dependencies.add(change);
    const {clientId, name} = pending.subject;
    saved.push({
      seq: setting.nextSeq + saved.length,
      changes: changes.map(change => ({...change, unit})),
      former: formers,
      subject: {...pending.subject, name: book.get('client', clientId)?.displayName ?? name},
      builtOn: isDisputed ? [toRow(dispute.change.entity, dispute.theirs)] : undefined,
      state: 'queued',
    });
  }
  // The answer that was shown may be from before a restore.
  return saved.map(withFormerValues);
}
