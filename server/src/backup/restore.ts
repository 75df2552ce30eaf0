import {SESSION_MS} from '@field/core/protocol/signIn';
import type {Services} from '../routes/routes';
import {newEpoch} from '../store/branches';
import type {Engine} from '../store/database';
import {migrate} from '../store/migrations/migrate';
import {allowIdling} from '../store/postgresTimeouts';
import type {Db} from '../store/tables';
import {insertRows} from '../store/upsert';
import {type Cipher, readBackupFile, verifyBackupFile} from './backupFile';
import {bulkLoad} from './bulkLoad';
import {hasTable, schemaOf} from './everyTable';
import type {OnProgress} from './progress';
import {isRestoreUnfinished, markRestore, unmarkRestore} from './unfinishedRestore';

type Target = Pick<Services, 'database' | 'files'>;

type Options = {decrypt?: Cipher; onProgress?: OnProgress};

const readingFor = (stage: string, {decrypt, onProgress}: Options) => ({
  decrypt,
  onRead: (done: number, total: number) => onProgress?.(stage, done, total),
});

export const holdsData = async (db: Db) =>
  (await db.selectFrom('branch').select('id').limit(1).execute()).length > 0;

/**
 * A new epoch makes phones resend their recent work. Sessions end, since the backup cannot know
 * which were revoked after it. Their rows stay, so that their phones can still be told.
 */
async function startAnew(db: Db) {
  for (const {id} of await db.selectFrom('branch').select('id').execute()) {
    await db.updateTable('branch').set({epoch: newEpoch()}).where('id', '=', id).execute();
  }
  // The tables are still of the backup's version, and in every version a session can expire.
  await db
    .updateTable('session')
    .set(eb => ({issuedAt: eb('issuedAt', '-', SESSION_MS + 1)}))
    .execute();
  const notLost = db.selectFrom('session').select('id').where('lost', '=', 0);
  await db.deleteFrom('sessionToken').where('sessionId', 'in', notLost).execute();
  await db.deleteFrom('signInTicket').execute();
}

async function requireEmpty(db: Db, engine: Engine) {
  if ((await hasTable(db, engine, 'branch')) && (await holdsData(db))) {
    throw new Error(
      'The target holds data, and a restore never overwrites any. Give it a new --data folder, or an empty database in DATABASE_URL.',
    );
  }
}

/** Checks the whole file, and makes the tables of its own version, which the next start migrates. */
async function prepare({database: {db, engine}}: Target, path: string, options: Options) {
  const {schema} = await verifyBackupFile(path, readingFor('Checking the backup', options));
  await migrate(db, engine, schema);
  if (schema !== (await schemaOf(db))) {
    throw new Error(
      `Another release made ${path} (database version ${schema}). Restore it with that release or a later one, into a folder or database that has never been used.`,
    );
  }
}

async function load(db: Db, files: Target['files'], path: string, options: Options) {
  const restored = {rows: 0, files: 0};
  for await (const entry of readBackupFile(path, readingFor('Restoring', options))) {
    if ('fileKey' in entry) {
      await files.put(entry.fileKey, Buffer.from(entry.base64, 'base64'));
      restored.files++;
    } else if ('table' in entry) {
      await insertRows(db, entry.table, entry.rows);
      restored.rows += entry.rows.length;
    }
  }
  return restored;
}

/**
 * Loads a backup into an empty database, whole or not at all. Until it has, the database is marked,
 * and only another restore can use it. A file that is refused adds no mark.
 */
export async function restore(target: Target, path: string, options: Options = {}) {
  const {database, files} = target;
  const {engine} = database;
  await requireEmpty(database.db, engine);
  const isFirstAttempt = !(await isRestoreUnfinished(database.db, engine));
  if (isFirstAttempt) await markRestore(database.db);
  await prepare(target, path, options).catch(async (error: unknown) => {
    if (isFirstAttempt) await unmarkRestore(database.db);
    throw error;
  });

  async function fill(db: Db) {
    await allowIdling(db, engine);
    await unmarkRestore(db);
    // Another restore may have finished meanwhile.
    await requireEmpty(db, engine);
    const restored = await load(db, files, path, options);
    await startAnew(db);
    return restored;
  }
  return bulkLoad(database, fill, options.onProgress);
}
