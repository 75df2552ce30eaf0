import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {isSqlite} from '../store/isSqlite';
import type {Db} from '../store/tables';

/** A writer that waits tries again every 2 ms. The longer pause lets several write in turn. */
const PAUSE_MS = {alone: 5, besideOthers: 15};

const dataVersions = new WeakMap<Db, number | undefined>();

async function hasAnotherWritten(db: Db) {
  const {rows} = await sql<{data_version: number}>`pragma data_version`.execute(db);
  const [before, now] = [dataVersions.get(db), rows[0]?.data_version];
  dataVersions.set(db, now);
  return now !== before;
}

/**
 * A job that writes keeps each transaction under 100 ms, and awaits this between them, since SQLite
 * has no queue for its one write lock. It says whether others are using that lock.
 */
export async function giveWay(db: Db): Promise<{isContended: boolean}> {
  if (!isSqlite(db)) return {isContended: false};
  const isContended = await hasAnotherWritten(db);
  await sleep(isContended ? PAUSE_MS.besideOthers : PAUSE_MS.alone);
  // Otherwise the job's pages pile up in the log, and some request waits while they are all flushed.
  if (isContended) await sql`pragma wal_checkpoint(passive)`.execute(db);
  return {isContended};
}
