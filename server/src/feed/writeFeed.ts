import {ownershipOf} from '@field/core/ownership';
import {selectInChunks} from '../store/chunks';
import type {FeedRow} from '../store/tables';
import {upsert} from '../store/upsert';
import {bundleOf, centerScope, MOVABLE, movableBundle, scopeOf} from './scopes';
import {ownRecordsOf, type Writing} from '../store/writing';

const feedKey = ({bundle, entity, id, scope}: FeedRow) => `${bundle}/${entity}/${id}/${scope}`;

/** Everything of a moved client or group leaves the old center's feed and enters the new one's. */
async function feedOfMoves({db, branch, loaded, written}: Writing): Promise<FeedRow[]> {
  const destinations = new Map<string, string>();
  for (const entity of MOVABLE) {
    for (const {id, centerId} of ownRecordsOf(written, entity)) {
      if (loaded.authorOf(entity, id) && loaded.peek(entity, id)?.centerId !== centerId) {
        destinations.set(movableBundle(entity, id), centerScope(String(centerId)));
      }
    }
  }
  // What a merge took from a duplicate leaves her bundle.
  const merged = [...ownRecordsOf(written, 'client')].flatMap(({id, mergedIntoId}) =>
    mergedIntoId ? movableBundle('client', id) : [],
  );
  const present = await selectInChunks(new Set([...destinations.keys(), ...merged]), bundles =>
    db
      .selectFrom('feed')
      .selectAll()
      .where('branchId', '=', branch.id)
      .where('bundle', 'in', bundles)
      .where('gone', '=', 0)
      .execute(),
  );
  const {seq} = branch;
  const tables = new Map(written.ownRecords());
  return present.flatMap(row => {
    const [departure, scope] = [{...row, seq, gone: 1} as const, destinations.get(row.bundle)];
    const clientId = tables.get(row.entity)?.get(row.id)?.clientId;
    if (typeof clientId === 'string' && movableBundle('client', clientId) !== row.bundle)
      return [departure];
    return scope ? [departure, {...row, seq, firstSeq: seq, scope}] : [];
  });
}

function feedOfRecords({branch: {id: branchId, seq}, written}: Writing): FeedRow[] {
  return written.ownRecords().flatMap(([entity, records]) =>
    [...records.values()].flatMap(record => {
      const home = ownershipOf(written, entity, record);
      if (!home) return [];
      const {id, deleted, postedOn} = record;
      return {
        branchId,
        scope: scopeOf(home),
        bundle: bundleOf(home, entity, id),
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

/** Enters what was written in the feed that phones pull. */
export async function writeFeed(writing: Writing) {
  const {db, branch, loaded} = writing;
  const moves = await feedOfMoves(writing);
  const changed = await loaded.readFully(() => feedOfRecords(writing));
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
