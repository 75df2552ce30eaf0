import Sqlite from 'better-sqlite3';
import {zipObject} from 'es-toolkit/array/zipObject';
import {retry} from 'es-toolkit/function/retry';
import {type DatabaseConnection, SqliteAdapter, SqliteDialect, type SqliteStatement} from 'kysely';
import {LruMap} from 'toad-cache';

/** SQLite can roll back a migration that stops half way, though Kysely does not assume so. */
class TransactionalSqlite extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', {value: true});
  }
}

/** Longer statements list many rows, and are seldom the same twice. */
const REUSED_STATEMENTS = {count: 1000, length: 4000};

/** The library takes longer to make a row's object than JavaScript does, from a list of its cells. */
function readingCells(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  function all(parameters: readonly unknown[]) {
    const rows = statement.all(parameters);
    const names = rows.length > 0 ? statement.columns().map(({name}) => name) : [];
    return rows.map(cells => zipObject(names, cells));
  }
  return {
    reader: true,
    all,
    iterate: parameters => all(parameters).values(),
    run: parameters => statement.run(parameters),
  };
}

/** Kysely prepares every query anew, which costs a small one more than running it. */
function reusingStatements(database: Sqlite.Database) {
  const statements = new LruMap<SqliteStatement>(REUSED_STATEMENTS.count);
  function prepare(query: string) {
    const known = statements.get(query);
    if (known) return known;
    const statement = readingCells(database.prepare(query));
    // A pragma may take effect when it is prepared.
    if (query.length <= REUSED_STATEMENTS.length && !/^\s*pragma/i.test(query)) {
      statements.set(query, statement);
    }
    return statement;
  }
  return {prepare, close: () => database.close()};
}

const LOCK_WAIT_MS = 10_000;
const LOCK_RETRY_MS = 2;

const WHILE_LOCKED = {
  delay: LOCK_RETRY_MS,
  retries: LOCK_WAIT_MS / LOCK_RETRY_MS,
  shouldRetry: (error: unknown) =>
    ['SQLITE_BUSY', 'SQLITE_BUSY_RECOVERY'].includes((error as {code: string}).code),
};

/** SQLite's own wait for its one write lock blocks the thread, and so every other request. */
async function awaitLocks(connection: DatabaseConnection) {
  const execute = connection.executeQuery.bind(connection);
  connection.executeQuery = query => retry(() => execute(query), WHILE_LOCKED);
}

export function sqliteDialect(file: string) {
  const database = new Sqlite(file, {timeout: LOCK_WAIT_MS});
  database.pragma('journal_mode = WAL');
  // In WAL mode only FULL flushes each commit, and an acknowledged change must outlive a power cut.
  database.pragma('synchronous = FULL');
  // A day's push writes about 2,000 pages, so at the default of 1,000 each would wait for a checkpoint.
  database.pragma('wal_autocheckpoint = 10000');
  database.pragma('foreign_keys = ON');
  // Otherwise each insert of many rows copies the pages that it changes to a file in /var/tmp.
  database.pragma('temp_store = MEMORY');
  database.pragma('busy_timeout = 0');
  return new TransactionalSqlite({
    database: reusingStatements(database),
    onCreateConnection: awaitLocks,
  });
}
