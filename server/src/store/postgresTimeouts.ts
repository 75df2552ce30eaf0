import {CompiledQuery, type DatabaseConnection, sql} from 'kysely';
import type {Engine} from './database';
import type {Db} from './tables';

// The first frees a branch whose lock a dead host holds. The second frees the connections that wait
// for it, which other branches need. A timeout that the operator has set stays.
const SET_TIMEOUTS = CompiledQuery.raw(`
  select set_config(name, timeout, false)
  from (values ('idle_in_transaction_session_timeout', '60s'), ('lock_timeout', '30s'))
    as wanted (name, timeout)
  where current_setting(name) = '0'`);

export async function setTimeouts(connection: DatabaseConnection) {
  await connection.executeQuery(SET_TIMEOUTS);
}

/** For a transaction that stays open while files are copied. */
export async function allowIdling(transaction: Db, engine: Engine) {
  if (engine !== 'postgres') return;
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
}

export function withoutLockTimeout<T>(db: Db, engine: Engine, use: (db: Db) => Promise<T>) {
  if (engine !== 'postgres') return use(db);
  return db.connection().execute(async connection => {
    await sql`set lock_timeout = 0`.execute(connection);
    try {
      return await use(connection);
    } finally {
      await sql`reset lock_timeout`.execute(connection);
      await connection.executeQuery(SET_TIMEOUTS);
    }
  });
}
