import type {Book} from '@field/core/changes/book';
import {homeOf} from '@field/core/changes/home';
import type {AnyRecord, EntityName} from '@field/core/entities/records';
import {ENTITY_NAMES, entityOf} from '@field/core/entities/registry';
import {chunksOf, selectInChunks} from '../store/chunks';
import {type Author, toColumns} from '../store/columns';
import type {BranchRow, Db, FeedRow} from '../store/tables';
import {upsert} from '../store/upsert';
import type {LoadedBook} from './loadedBook';
import {bundleOf, centerScope, clientBundle, scopeOf} from './scopes';

export type Writing = {
  db: Db;
  /** As `withBranchLock` gave it. */
  branch: BranchRow;
  loaded: LoadedBook;
  /** The layer over `loaded` that holds what is to be written. */
  written: Book;
  authorOf(entity: EntityName, id: string): Author;
};

const ownRecordsOf = (book: Book, name: EntityName): AnyRecord[] => [
  ...(book
    .ownRecords()
    .find(([entity]) => entity === name)?.[1]
    .values() ?? []),
];

async function writeTables({db, branch, loaded, written, authorOf}: Writing) {
  const tables = new Map(written.ownRecords());
  // Parents go first: while a foreign key is unmet, SQLite scans child tables for every insert.
  for (const entity of ENTITY_NAMES) {
    const records = tables.get(entity);
    if (!records) continue;
    // A unique index is checked row by row, so a key that changes hands must be let go first.
    const keyed = entityOf(entity).uniqueKey ? [...records.keys()] : [];
    for (const ids of chunksOf(keyed.filter(id => loaded.authorOf(entity, id)))) {
      await db
        .updateTable(entity)
        .set({uniqueKey: null})
        .where('branchId', '=', branch.id)
        .where('id', 'in', ids)
        .execute();
    }
    const rows = [...records.values()].map(record =>
      toColumns(entity, record, branch.id, authorOf(entity, record.id)),
    );
    await upsert(db, entity, rows, {key: ['branchId', 'id']});
  }
}

const feedKey = ({entity, id, scope}: FeedRow) => `${entity}/${id}/${scope}`;

/** Everything of a moved client leaves her old center's feed and enters the new one's. */
async function feedOfMoves({db, branch, loaded, written}: Writing): Promise<FeedRow[]> {
  const destinations = new Map<string, string>();
  for (const {id, centerId} of ownRecordsOf(written, 'client')) {
    if (loaded.authorOf('client', id) && loaded.peek('client', id)?.centerId !== centerId) {
      destinations.set(clientBundle(id), centerScope(String(centerId)));
    }
  }
  const present = await selectInChunks(destinations.keys(), bundles =>
    db
      .selectFrom('feed')
      .selectAll()
      .where('branchId', '=', branch.id)
      .where('bundle', 'in', bundles)
      .where('gone', '=', 0)
      .execute(),
  );
  const {seq} = branch;
  return present.flatMap(row => [
    {...row, seq, gone: 1},
    {...row, seq, firstSeq: seq, scope: destinations.get(row.bundle) ?? row.scope},
  ]);
}

function feedOfRecords({branch: {id: branchId, seq}, written}: Writing): FeedRow[] {
  return written.ownRecords().flatMap(([entity, records]) =>
    [...records.values()].flatMap(record => {
      const home = homeOf(written, entity, record);
      if (!home) return [];
      const {id, deleted, postedOn} = record;
      return {
        branchId,
        scope: scopeOf(home),
        bundle: bundleOf(home, id),
        entity,
        id,
        firstSeq: seq,
        seq,
        gone: deleted ? 1 : 0,
        postedOn: typeof postedOn === 'string' ? postedOn : null,
      };
    }),
  );
}

async function writeFeed(writing: Writing) {
  const {db, branch, loaded} = writing;
  const moves = await feedOfMoves(writing);
  const changed = await loaded.settle(() => feedOfRecords(writing));
  const rows = [...new Map([...moves, ...changed].map(row => [feedKey(row), row])).values()];
  if (rows.length === 0) return;
  const key = ['branchId', 'bundle', 'entity', 'id', 'scope'];
  await upsert(db, 'feed', rows, {key, keep: ['firstSeq']});

  const known = await db
    .selectFrom('scope')
    .select(['id', 'number'])
    .where('branchId', '=', branch.id)
    .execute();
  const numbers = new Map(known.map(({id, number}) => [id, number]));
  const touched = [...new Set(rows.map(row => row.scope))].map(id => {
    const number = numbers.get(id) ?? numbers.size;
    numbers.set(id, number);
    return {branchId: branch.id, id, number, seq: branch.seq};
  });
  await upsert(db, 'scope', touched, {key: ['branchId', 'id']});
}

async function writeAssignments({db, branch, loaded, written}: Writing) {
  for (const {id: centerId, officerId} of ownRecordsOf(written, 'center')) {
    if (loaded.peek('center', centerId)?.officerId === officerId) continue;
    const {id: branchId, seq} = branch;
    await db
      .updateTable('assignment')
      .set({toSeq: seq})
      .where('branchId', '=', branchId)
      .where('centerId', '=', centerId)
      .where('toSeq', 'is', null)
      .execute();
    await db
      .insertInto('assignment')
      .values({branchId, centerId, officerId: String(officerId), fromSeq: seq, toSeq: null})
      .execute();
  }
}

/** Stores a transaction's records, and enters them in the feed that phones pull. */
export async function writeRecords(writing: Writing): Promise<void> {
  await writeTables(writing);
  await writeFeed(writing);
  await writeAssignments(writing);
}
