import {type Book, withFields} from '@field/core/records/book';
import {fromRow, type Row} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import {ownershipOf} from '@field/core/ownership';
import type {AnyRecord, EntityName, Fields} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import {
  type PendingChange,
  blockersOf,
  dependantsOf,
  failureOf,
  isUnaccepted,
  originalFieldsOf,
  queuedFieldsOf,
} from './pendingChange';
import {alteredFields, clashingFields, isAlreadyMade} from './clashes';

/** What a phone knows. A `Store` is one. */
export type Knowledge = {
  pendingChanges: readonly PendingChange[];
  book: Book;
  confirmedBook: Book;
  pullState: {hasOldVersions?: boolean};
};

/** A conflict over one record, as it stands now. Its lists name each choice by its leading field. */
export type Dispute = {
  change: Change;
  /** The record without the officer's stuck edits. It is a tombstone if it was deleted. */
  theirs: AnyRecord;
  /** The fields of the stuck edit and of the later ones that wait behind it. */
  mine: Fields;
  /** Where `mine` differs from `theirs`. */
  differing: string[];
  /** Those of them that both sides changed. */
  clashing: string[];
};

/** Fields that make sense only together, so that one choice settles them all. The first leads. */
const CHOSEN_TOGETHER: Partial<Record<EntityName, string[][]>> = {
  client: [
    ['dateOfBirth', 'birthDateEstimated'],
    ['status', 'closeReason'],
    ['groupId', 'centerId'],
  ],
  identifier: [['value', 'type', 'label']],
  address: [['lat', 'lng', 'accuracyM']],
  center: [
    ['lat', 'lng', 'accuracyM'],
    ['meetingWeekday', 'meetingEveryWeeks', 'meetingWeekOfMonth', 'firstMeetingOn'],
  ],
  loanAccount: [['status', 'disbursedOn', 'rejectReason']],
  reviewItem: [['status', 'reason']],
};

export const choiceOf = (entity: EntityName, field: string): string =>
  CHOSEN_TOGETHER[entity]?.find(fields => fields.includes(field))?.[0] ?? field;

export const choicesOf = (entity: EntityName, fields: readonly string[]) => [
  ...new Set(fields.map(field => choiceOf(entity, field))),
];

/** A pull says only that a record is gone. It was deleted if its client or center is still here. */
function wasDeletedSince(entity: EntityName, record: AnyRecord, book: Book): boolean {
  const isDeletable = Object.values(entityOf(entity).rights).some(rights => rights.delete);
  return isDeletable && !!book.get('center', ownershipOf(book, entity, record)?.centerId);
}

/** The record as it will be without the stuck edits: as answered, unless a pull has brought more. */
function presentRecord(
  row: Row,
  isDeleted: boolean,
  pending: PendingChange,
  known: Knowledge,
): AnyRecord {
  const {entity, id, version} = row;
  const {pendingChanges, book, confirmedBook, pullState} = known;
  const newerEdits = pendingChanges
    .filter(
      each => each.seq > pending.seq && isUnaccepted(each) && !blockersOf(pendingChanges).has(each),
    )
    .flatMap(({changes}) => changes)
    .filter(change => change.entity === entity && change.recordId === id);
  const answered = newerEdits.reduce<AnyRecord>(
    (record, {payload}) => withFields(record, payload ?? {}),
    {...fromRow(row), ...(isDeleted && {deleted: true})},
  );
  if (pullState.hasOldVersions) return answered;
  const shown = book.peek(entity, id);
  if (shown) return (confirmedBook.get(entity, id)?.version ?? 0) < version ? answered : shown;
  return !isDeleted && wasDeletedSince(entity, answered, confirmedBook)
    ? {...answered, version: version + 1, deleted: true}
    : answered;
}

export function disputeOf(pending: PendingChange, known: Knowledge): Dispute | undefined {
  const {change, result} = failureOf(pending) ?? {};
  if (!change || result?.status !== 'conflict' || !result.record) return undefined;
  if (result.code !== 'version' && result.code !== 'deleted') return undefined;
  const theirs = presentRecord(result.record, result.code === 'deleted', pending, known);
  const mine = queuedFieldsOf(change, pending, known.pendingChanges);
  const original = originalFieldsOf(change, [
    pending,
    ...dependantsOf(pending, known.pendingChanges),
  ]);
  const edit = {entity: change.entity, op: 'update', payload: mine} as const;
  return {
    change,
    theirs,
    mine,
    differing: choicesOf(change.entity, alteredFields(edit, theirs)),
    clashing: choicesOf(change.entity, clashingFields(edit, original, theirs)),
  };
}

/** Whether both sides edited a record that still exists, so that it can be settled by field. */
export const isOverFields = ({change, theirs}: Dispute) =>
  change.op === 'update' && !theirs.deleted;

/** Whether the server already holds what the conflicting change would write. */
export function isAgreed(pending: PendingChange, known: Knowledge): boolean {
  if (pending.state !== 'conflict') return false;
  const {confirmedBook, pullState} = known;
  const fromServerAlone = {
    pendingChanges: [pending],
    book: confirmedBook,
    confirmedBook,
    pullState,
  };
  const dispute = disputeOf(pending, fromServerAlone);
  return !!dispute && isOverFields(dispute) && isAlreadyMade(dispute.change, dispute.theirs);
}
