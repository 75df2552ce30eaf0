import {Kysely, PostgresDialect} from 'kysely';
import {isRestoreUnfinished} from '../backup/unfinishedRestore';
import {migrate} from './migrations/migrate';
import {setTimeouts, withoutLockTimeout} from './postgresTimeouts';
import {sqliteDialect} from './sqlite';
import type {Db, Tables} from './tables';

export type Engine = 'sqlite' | 'postgres';

export type Database = {
  db: Db;
  engine: Engine;
  /** Runs reads that all see the same moment. */
  snapshot<T>(read: (db: Db) => Promise<T>): Promise<T>;
};

/** A PostgreSQL address, or an SQLite file (`:memory:` for none). */
export type DatabaseLocation = {url: string} | {file: string};

async function postgresDialect(url: string) {
  const {default: pg} = await import('pg');
  const types = new pg.TypeOverrides();
  // Cents, instants and counters all stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    // This also bounds the wait for a free connection. In a rush, a phone waits 90 s for its turn.
    connectionTimeoutMillis: 80_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection fails its own query and is replaced; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool, onCreateConnection: setTimeouts});
}

/** Takes the database as it is, for a restore. All else uses `openDatabase`. */
export async function connectDatabase(location: DatabaseLocation): Promise<Database> {
  const engine = 'url' in location ? 'postgres' : 'sqlite';
  const dialect =
    'url' in location ? await postgresDialect(location.url) : sqliteDialect(location.file);
  const db = new Kysely<Tables>({dialect});
  const reader =
    engine === 'postgres'
      ? db.transaction().setIsolationLevel('repeatable read')
      : db.transaction();
  // A wrong address or password shows here, and not at some later query.
  await db.connection().execute(async () => {});
  return {db, engine, snapshot: read => reader.execute(read)};
}

/** Opens the database and brings it to the current version, or only as far as `upTo`. */
export async function openDatabase(location: DatabaseLocation, upTo?: string): Promise<Database> {
  const database = await connectDatabase(location);
  const {db, engine} = database;
  try {
    if (await isRestoreUnfinished(db, engine)) {
      throw new Error(
        'A restore into it has not finished. If it was stopped, run "restore" again.',
      );
    }
    // Another process may be part way through a long migration.
    await withoutLockTimeout(db, engine, connection => migrate(connection, engine, upTo));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return database;
}
