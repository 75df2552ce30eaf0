import {withFields} from '@field/core/records/book';
import {recordKey} from '@field/core/records/change';
import {
  HISTORY_OF,
  HISTORY_PAGE_SIZE,
  type HistoryEntry,
  type HistoryPage,
  type HistorySubject,
} from '@field/core/protocol/history';
import {changedFields} from '@field/core/protocol/payload';
import type {AnyRecord, Fields} from '@field/core/records/record';
import {fromColumns} from './columns';
import {selectRows} from './records';
import type {Db} from './tables';

type Subject = {branchId: string; entity: HistorySubject; id: string};

const appliedChanges = (db: Db, {branchId, entity, id}: Subject) =>
  db
    .selectFrom('change')
    .select(['id', 'entity', 'recordId', 'op', 'officerId', 'at', 'payload', 'former'])
    .where(eb =>
      eb.or([eb.and({branchId, subjectId: id}), eb.and({branchId, formerSubjectId: id})]),
    )
    .where('entity', 'in', HISTORY_OF[entity])
    .orderBy('seq', 'desc')
    .orderBy('position', 'desc')
    .$narrowType<Pick<HistoryEntry, 'entity' | 'op'> & {recordId: string}>()
    .execute();

async function presentRecords(db: Db, {branchId, entity: subject, id}: Subject) {
  const records = new Map<string, AnyRecord>();
  for (const entity of HISTORY_OF[subject]) {
    const column = entity === subject ? 'id' : `${subject}Id`;
    for (const row of await selectRows(db, branchId, entity, column, [id])) {
      records.set(recordKey(entity, row.id), fromColumns(entity, row));
    }
  }
  return records;
}

/**
 * One page of what was changed, newest first. A change stores only its own fields, so each record
 * is wound back from the present. `before` counts from the oldest entry, so new ones move no page.
 */
export async function readHistory(db: Db, subject: Subject, before?: number): Promise<HistoryPage> {
  const changes = await appliedChanges(db, subject);
  const records = await presentRecords(db, subject);
  const entries = changes.flatMap(({recordId, payload, former, ...change}): HistoryEntry[] => {
    const key = recordKey(change.entity, recordId);
    const replaced: Fields = JSON.parse(former ?? '{}');
    const later = change.op === 'update' ? records.get(key) : undefined;
    const after = withFields(later ?? {id: recordId, version: 0}, JSON.parse(payload ?? '{}'));
    const earlier = withFields(after, replaced);
    records.set(key, earlier);
    const {id, version, deleted, ...record} = change.op === 'delete' ? earlier : after;
    if (change.op !== 'update') return [{...change, record}];
    // An update with nothing to replace has brought a deleted record back.
    if (!former) return [{...change, op: 'create', record}];
    const differing = changedFields(replaced, after);
    return Object.keys(differing).length > 0 ? [{...change, record, former: differing}] : [];
  });
  const start = Math.max(0, entries.length - (before ?? entries.length));
  const older = entries.length - start - HISTORY_PAGE_SIZE;
  return {
    entries: entries.slice(start, start + HISTORY_PAGE_SIZE),
    older: older > 0 ? older : undefined,
  };
}
