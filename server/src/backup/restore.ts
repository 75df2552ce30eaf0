import type {Services} from '../routes/routes';
import {newEpoch} from '../store/branches';
import {chunksOf} from '../store/chunks';
import type {Db} from '../store/tables';
import {type Header, readBackupFile} from './backupFile';
import {schemaOf} from './everyTable';

export const holdsData = async (db: Db) =>
  (await db.selectFrom('branch').select('id').limit(1).execute()).length > 0;

/**
 * A new epoch makes phones resend their recent work. Sessions end, since the backup cannot know
 * which were revoked after it. Those of lost phones stay, so that they are still told.
 */
async function startAnew(db: Db) {
  for (const {id} of await db.selectFrom('branch').select('id').execute()) {
    await db.updateTable('branch').set({epoch: newEpoch()}).where('id', '=', id).execute();
  }
  await db.deleteFrom('session').where('lost', '=', 0).execute();
  await db.deleteFrom('signInTicket').execute();
}

/** Loads a file that `verifyBackupFile` has passed into an empty database, whole or not at all. */
export const restore = (
  {database, files}: Pick<Services, 'database' | 'files'>,
  path: string,
  {schema}: Header,
) =>
  database.db.transaction().execute(async db => {
    if (await holdsData(db)) {
      throw new Error(
        'The target holds data, and a restore never overwrites any. Give it a new --data folder, or an empty database in DATABASE_URL.',
      );
    }
    if (schema !== (await schemaOf(db))) {
      throw new Error(
        `Another release made ${path} (database version ${schema}). Restore it with that release or a later one, into a folder or database that has never been used.`,
      );
    }
    const restored = {rows: 0, files: 0};
    for await (const entry of readBackupFile(path)) {
      if ('fileKey' in entry) {
        await files.put(entry.fileKey, Buffer.from(entry.base64, 'base64'));
        restored.files++;
      } else if ('table' in entry) {
        for (const rows of chunksOf(entry.rows, Object.keys(entry.rows[0] ?? {}).length || 1)) {
          await db
            .insertInto(entry.table as 'officer')
            .values(rows as never)
            .execute();
        }
        restored.rows += entry.rows.length;
      }
    }
    await startAnew(db);
    return restored;
  });
