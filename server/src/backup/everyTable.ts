import {sql} from 'kysely';
import type {Engine} from '../store/database';
import type {Db} from '../store/tables';
import type {TableRow} from './backupFile';

const ROWS_PER_BATCH = 500;

const TABLE_QUERIES = {
  sqlite: sql<{name: string}>`select name from sqlite_schema where type = 'table'`,
  postgres: sql<{name: string}>`
    select tablename as name from pg_tables where schemaname = current_schema()`,
};

const allTableNames = async (db: Db, engine: Engine) =>
  (await TABLE_QUERIES[engine].execute(db)).rows.map(({name}) => name);

/** Asks the database, so that no later table is missed. */
export const tableNames = async (db: Db, engine: Engine) =>
  (await allTableNames(db, engine)).filter(name => !/^(sqlite|kysely)_/.test(name)).sort();

export const hasTable = async (db: Db, engine: Engine, table: string) =>
  (await allTableNames(db, engine)).includes(table);

export async function countRows(db: Db, tables: string[]): Promise<number> {
  let total = 0;
  for (const table of tables) {
    const counting = sql<{count: number}>`select count(*) as count from ${sql.id(table)}`;
    total += (await counting.execute(db)).rows[0]?.count ?? 0;
  }
  return total;
}

export async function schemaOf(db: Db): Promise<string> {
  const {rows} = await sql<{name: string}>`select max(name) as name from kysely_migration`.execute(
    db,
  );
  return rows[0]?.name ?? '';
}

async function* postgresBatches(transaction: Db, table: string) {
  await sql`declare batches cursor for select * from ${sql.id(table)}`.execute(transaction);
  for (;;) {
    const next = sql<TableRow>`fetch ${sql.lit(ROWS_PER_BATCH)} from batches`;
    const {rows} = await next.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}

async function* sqliteBatches(transaction: Db, table: string) {
  const ends = sql<{last: number}>`select max(rowid) as last from ${sql.id(table)}`;
  const last = (await ends.execute(transaction)).rows[0]?.last ?? 0;
  for (let done = 0; done < last; done += ROWS_PER_BATCH) {
    const next = sql<TableRow>`
      select * from ${sql.id(table)} where rowid > ${done} and rowid <= ${done + ROWS_PER_BATCH}`;
    const {rows} = await next.execute(transaction);
    if (rows.length > 0) yield rows;
  }
}

/** A table's rows, a few hundred at a time. */
export const batchesOf = (transaction: Db, engine: Engine, table: string) =>
  (engine === 'postgres' ? postgresBatches : sqliteBatches)(transaction, table);
