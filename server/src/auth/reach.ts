import type {Book} from '@field/core/records/book';
import {type Ownership, ownershipOf} from '@field/core/ownership';
import type {AnyRecord, EntityName} from '@field/core/records/record';
import {selectInChunks} from '../store/chunks';
import type {AssignmentRow, Db, FeedRow} from '../store/tables';
import type {Caller} from './caller';
import {LoadedBook} from '../store/loadedBook';
import {centerScope, MOVABLE, movableBundle} from '../feed/scopes';

/** Whether a caller has a record now, once had it, or never did. */
export type Reach = 'now' | 'former' | 'never';

export const assignmentsOf = (db: Db, {id, branchId}: Caller): Promise<AssignmentRow[]> =>
  db
    .selectFrom('assignment')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('officerId', '=', id)
    .execute();

/** The branch's `seq` when the caller's role last changed, or 0 if it never has. */
export async function roleChangedSeqOf(db: Db, {id}: Caller): Promise<number> {
  const account = await db
    .selectFrom('account')
    .select('roleChangedSeq')
    .where('id', '=', id)
    .executeTakeFirst();
  return account?.roleChangedSeq ?? 0;
}

/** Whether a record was in a center at some time when that center was the officer's. */
export const wasVisible = (
  {scope, firstSeq, seq, gone}: Pick<FeedRow, 'scope' | 'firstSeq' | 'seq' | 'gone'>,
  assignments: readonly AssignmentRow[],
) =>
  assignments.some(
    ({centerId, fromSeq, toSeq}) =>
      centerScope(centerId) === scope &&
      (toSeq === null || firstSeq < toSeq) &&
      (!gone || seq > fromSeq),
  );

function hasNow(caller: Caller, book: Book, {centerId, officerId}: Ownership): boolean {
  if (caller.role === 'admin') return true;
  if (centerId) return book.get('center', centerId)?.officerId === caller.id;
  return officerId === undefined || officerId === caller.id;
}

export type ReachOf = (book: Book, entity: EntityName, record: AnyRecord) => Reach;

export type RecordName = {entity: EntityName; id: string};

/** Loads the named records, and what decides the caller's reach of them. */
export async function loadReach(
  db: Db,
  caller: Caller,
  loaded: LoadedBook,
  named: readonly RecordName[],
): Promise<ReachOf> {
  const elsewhere = await loaded.readFully(() =>
    named.flatMap(({entity, id}) => {
      const record = loaded.peek(entity, id);
      const home = record && ownershipOf(loaded, entity, record);
      return home && !hasNow(caller, loaded, home)
        ? {...home, groupId: entity === 'group' ? id : undefined}
        : [];
    }),
  );
  const assignments = elsewhere.length > 0 ? await assignmentsOf(db, caller) : [];
  const wasAdmin = elsewhere.length > 0 && (await roleChangedSeqOf(db, caller)) > 0;
  const bundles = elsewhere.flatMap(({clientId, groupId}) => {
    if (groupId) return movableBundle('group', groupId);
    return clientId ? movableBundle('client', clientId) : [];
  });
  const stays = await selectInChunks(new Set(bundles), chunk =>
    db
      .selectFrom('feed')
      .selectAll()
      .where('branchId', '=', caller.branchId)
      .where('bundle', 'in', chunk)
      .where('entity', 'in', MOVABLE)
      .execute(),
  );
  const onceSeen = new Set(stays.filter(stay => wasVisible(stay, assignments)).map(s => s.bundle));

  const onceHad = (book: Book, {clientId, centerId}: Ownership) =>
    clientId
      ? onceSeen.has(movableBundle('client', clientId)) ||
        book.get('client', clientId)?.createdBy === caller.id
      : assignments.some(assignment => assignment.centerId === centerId);

  return (book, entity, record) => {
    const home = ownershipOf(book, entity, record);
    if (!home) return 'never';
    if (hasNow(caller, book, home)) return 'now';
    const isFormerGroup = entity === 'group' && onceSeen.has(movableBundle(entity, record.id));
    return wasAdmin || isFormerGroup || onceHad(book, home) ? 'former' : 'never';
  };
}

/** One record, for a route that reads it. One that does not exist is reached `never`. */
export async function reachRecord(db: Db, caller: Caller, {entity, id}: RecordName) {
  const loaded = new LoadedBook(db, caller.branchId);
  const reachOf = await loadReach(db, caller, loaded, [{entity, id}]);
  const record: AnyRecord | undefined = loaded.get(entity, id);
  const reach: Reach = record ? reachOf(loaded, entity, record) : 'never';
  return {record, reach};
}
