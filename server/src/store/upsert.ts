import {sql} from 'kysely';
import {chunksOf} from './chunks';
import type {Db, Tables} from './tables';

type Conflict = {key: string[]; keep?: string[]};

/** Inserts rows set-based. On a `key` conflict it overwrites every column but those to `keep`. */
export async function upsert<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Tables[Name][],
  {key, keep = []}: Conflict,
) {
  const columns = Object.keys(rows[0] ?? {});
  const overwritten = columns.filter(column => !key.includes(column) && !keep.includes(column));
  const updates = Object.fromEntries(overwritten.map(name => [name, sql.ref(`excluded.${name}`)]));
  for (const chunk of chunksOf(rows, columns.length)) {
    await db
      .insertInto(table)
      .values(chunk as never)
      .onConflict(conflict => conflict.columns(key as never).doUpdateSet(updates as never))
      .execute();
  }
}
