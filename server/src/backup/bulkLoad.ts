// A backup lists its tables by name, so a row may come long before the row that it refers to.
// While a reference is open, SQLite searches the referring table for each new row, which takes
// quadratic time. So references are checked once, at the end.
import {sql} from 'kysely';
import type {Database} from '../store/database';
import type {Db} from '../store/tables';
import {tableNames} from './everyTable';
import type {OnProgress} from './progress';

type Load<T> = (transaction: Db) => Promise<T>;

const STAGE = 'Checking references';

/** Rows reach the indexes in no order. This holds the pages in use for thousands of clients. */
const SQLITE_CACHE_KIB = 128_000;

async function loadSqlite<T>(connection: Db, load: Load<T>, onProgress?: OnProgress) {
  await sql`pragma cache_size = ${sql.lit(-SQLITE_CACHE_KIB)}`.execute(connection);
  // Inside a transaction, this has no effect.
  await sql`pragma foreign_keys = off`.execute(connection);
  try {
    return await connection.transaction().execute(async db => {
      const loaded = await load(db);
      const tables = await tableNames(db, 'sqlite');
      for (const [index, table] of tables.entries()) {
        const broken = sql`select 1 from pragma_foreign_key_check(${table}) limit 1`;
        if ((await broken.execute(db)).rows.length > 0) {
          throw new Error(`A row of the table "${table}" violates a foreign key.`);
        }
        onProgress?.(STAGE, index + 1, tables.length);
      }
      return loaded;
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(connection);
  }
}

const POSTGRES_FOREIGN_KEYS = sql<{table: string; name: string; definition: string}>`
  select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
  from pg_constraint
  join pg_class on pg_class.oid = conrelid
  join pg_namespace on pg_namespace.oid = connamespace
  where contype = 'f' and nspname = current_schema()`;

const loadPostgres = <T>(connection: Db, load: Load<T>, onProgress?: OnProgress) =>
  connection.transaction().execute(async db => {
    const {rows: keys} = await POSTGRES_FOREIGN_KEYS.execute(db);
    for (const {table, name} of keys)
      await db.schema.alterTable(table).dropConstraint(name).execute();
    const loaded = await load(db);
    // With no statistics, the checks below and the first syncs could take slow plans.
    const tables = (await tableNames(db, 'postgres')).map(table => sql.id(table));
    await sql`analyze ${sql.join(tables)}`.execute(db);
    for (const [index, {table, name, definition}] of keys.entries()) {
      const constraint = sql`constraint ${sql.id(name)} ${sql.raw(definition)}`;
      await sql`alter table ${sql.id(table)} add ${constraint}`.execute(db);
      onProgress?.(STAGE, index + 1, keys.length);
    }
    return loaded;
  });

/** Runs `load` in one transaction, in which rows may be inserted in any order. */
export const bulkLoad = <T>({db, engine}: Database, load: Load<T>, onProgress?: OnProgress) =>
  db
    .connection()
    .execute(connection =>
      (engine === 'postgres' ? loadPostgres : loadSqlite)(connection, load, onProgress),
    );
