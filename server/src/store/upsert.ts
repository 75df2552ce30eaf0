import {chunk} from 'es-toolkit/array/chunk';
import {type CompiledQuery, type InsertQueryBuilder, sql} from 'kysely';
import {MAX_PARAMETERS} from './chunks';
import {isSqlite} from './isSqlite';
import type {Db, Tables} from './tables';

type Row = Record<string, unknown>;
type Insert = InsertQueryBuilder<Tables, 'officer', unknown>;

/** SQLite is quickest with a short statement that it has seen, and PostgreSQL with few round trips. */
const valuesPerStatement = (db: Db) => (isSqlite(db) ? 400 : MAX_PARAMETERS);

/** Inserts rows that all have the first one's columns. Statements of one size are compiled once. */
export async function insertRows(
  db: Db,
  table: string,
  rows: readonly Row[],
  complete = (insert: Insert) => insert,
) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  let statement: CompiledQuery | undefined;
  for (const some of chunk(rows, Math.floor(valuesPerStatement(db) / columns.length))) {
    const parameters: unknown[] = [];
    for (const row of some) for (const column of columns) parameters.push(row[column]);
    if (statement?.parameters.length !== parameters.length) {
      const blank = Object.fromEntries(columns.map(column => [column, null]));
      const insert = db.insertInto(table as 'officer').values(some.map(() => blank as never));
      statement = complete(insert).compile();
    }
    await db.executeQuery({...statement, parameters});
  }
}

type Conflict = {key: string[]; keep?: string[]};

/** Inserts rows set-based. On a `key` conflict it overwrites every column but those to `keep`. */
export function upsert<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Tables[Name][],
  {key, keep = []}: Conflict,
) {
  const columns = Object.keys(rows[0] ?? {});
  const overwritten = columns.filter(column => !key.includes(column) && !keep.includes(column));
  const updates = Object.fromEntries(overwritten.map(name => [name, sql.ref(`excluded.${name}`)]));
  return insertRows(db, table, rows, insert =>
    insert.onConflict(conflict => conflict.columns(key).doUpdateSet(updates as never)),
  );
}
