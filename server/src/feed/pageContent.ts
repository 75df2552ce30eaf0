import {type PullReply, type Row, toRow} from '@field/core/protocol/sync';
import {recordKey} from '@field/core/records/change';
import type {EntityName} from '@field/core/records/record';
import {MERGED_PARTS} from '@field/core/clients/merge';
import {ENTITY_NAMES} from '@field/core/entities';
import {withoutHeldChanges} from '@field/core/review/hold';
import {selectInChunks} from '../store/chunks';
import {fromColumns} from '../store/columns';
import {selectRecords, selectRows} from '../store/records';
import type {AssignmentRow, Db, FeedRow} from '../store/tables';
import type {Caller} from '../auth/caller';
import {wasVisible} from '../auth/reach';
import type {RecentHistory} from './recentHistory';
import {centerIdOf, movableBundle} from './scopes';

export type Reader = {
  db: Db;
  caller: Caller;
  assignments: AssignmentRow[];
  isVisible(scope: string): boolean;
  historyFrom: string;
  recent?: RecentHistory;
};

export type Entry = Omit<FeedRow, 'branchId' | 'postedOn'>;

const RANKS = new Map(ENTITY_NAMES.map((entity, rank) => [entity, rank]));

/** Rows of one client share id stems and names, so side by side they gzip well. */
const byBundle = (a: Entry, b: Entry) =>
  a.bundle === b.bundle
    ? (RANKS.get(a.entity) ?? 0) - (RANKS.get(b.entity) ?? 0)
    : a.bundle < b.bundle
      ? -1
      : 1;

function feedOf({db, caller, historyFrom, recent}: Reader) {
  const feed = db
    .selectFrom('feed')
    .select(['scope', 'bundle', 'entity', 'id', 'firstSeq', 'seq', 'gone'])
    .where('branchId', '=', caller.branchId)
    .where(eb => eb.or([eb('postedOn', 'is', null), eb('postedOn', '>=', historyFrom)]));
  return recent ? feed.where(recent.condition) : feed;
}

export async function entriesAfter(reader: Reader, scope: string, seq: number): Promise<Entry[]> {
  // A center that is taken away also takes the few old sheets that the phone has kept.
  const feed = feedOf(reader.isVisible(scope) ? reader : {...reader, recent: undefined});
  const entries = await feed.where('scope', '=', scope).where('seq', '>', seq).execute();
  return entries.sort(byBundle);
}

async function rowsOf({db, caller}: Reader, entries: Map<string, Entry>): Promise<Row[]> {
  const idsByEntity = new Map<EntityName, string[]>(ENTITY_NAMES.map(entity => [entity, []]));
  for (const {entity, id} of entries.values()) idsByEntity.get(entity)?.push(id);
  const rows = new Map<string, Row>();
  for (const [entity, ids] of idsByEntity) {
    for (const columns of await selectRows(db, caller.branchId, entity, 'id', ids)) {
      const row = toRow(entity, fromColumns(entity, columns));
      rows.set(recordKey(entity, row.id), caller.role === 'admin' ? row : withoutHeldChanges(row));
    }
  }
  return [...entries.keys()].flatMap(key => rows.get(key) ?? []);
}

/** The bundles to which a merge may have taken some of these records. */
async function bundlesAfterMerges({db, caller}: Reader, departed: Entry[]): Promise<string[]> {
  const bundles: string[] = [];
  for (const entity of MERGED_PARTS) {
    const ids = departed.flatMap(entry => (entry.gone && entry.entity === entity ? entry.id : []));
    for (const {clientId, mergedFrom} of await selectRecords(
      db,
      caller.branchId,
      entity,
      'id',
      ids,
    )) {
      if (clientId && mergedFrom) bundles.push(movableBundle('client', clientId));
    }
  }
  return bundles;
}

/** Turns feed entries into records to hold or to remove, by the caller's access now. */
export async function contentOf(
  reader: Reader,
  entries: Entry[],
): Promise<Pick<PullReply, 'records' | 'removed'>> {
  const {caller, assignments, isVisible} = reader;
  const isPresent = (entry: Entry) => !entry.gone && isVisible(entry.scope);
  const departed = entries.filter(entry => !isPresent(entry));

  // A client who moved to another of her centers is sent whole, so that she never vanishes.
  const origins = new Map(departed.map(entry => [entry.bundle, entry.scope]));
  const searched = new Set([...origins.keys(), ...(await bundlesAfterMerges(reader, departed))]);
  const now = await selectInChunks(searched, bundles =>
    feedOf(reader).where('bundle', 'in', bundles).where('gone', '=', 0).execute(),
  );
  const left = new Set(departed.map(entry => recordKey(entry.entity, entry.id)));
  const moved = now.filter(
    entry =>
      isPresent(entry) &&
      ((origins.get(entry.bundle) ?? entry.scope) !== entry.scope ||
        left.has(recordKey(entry.entity, entry.id))),
  );

  const keyed = (list: Entry[]) =>
    new Map(list.map(each => [recordKey(each.entity, each.id), each]));
  const present = keyed([...entries.filter(isPresent), ...moved.sort(byBundle)]);
  const couldSee = (entry: Entry) =>
    caller.role === 'admin' ||
    (centerIdOf(entry.scope) ? wasVisible(entry, assignments) : isVisible(entry.scope));
  const removed = [...keyed(departed.filter(couldSee))]
    .filter(([key]) => !present.has(key))
    .map(([, {entity, id}]) => ({entity, id}));
  return {records: await rowsOf(reader, present), removed};
}
