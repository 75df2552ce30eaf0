import {ENTITY_NAMES, entityOf} from '@field/core/entities';
import {chunksOf} from './chunks';
import {toColumns} from './columns';
import {upsert} from './upsert';
import {writeFeed} from '../feed/writeFeed';
import {ownRecordsOf, type Writing} from './writing';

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
