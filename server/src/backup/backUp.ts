import type {Services} from '../routes/routes';
import {allowIdling} from '../store/postgresTimeouts';
import type {Db} from '../store/tables';
import {type Cipher, type Entry, writeBackupFile} from './backupFile';
import {batchesOf, countRows, schemaOf, tableNames} from './everyTable';
import type {OnProgress} from './progress';

export type BackupReport = {rows: number; files: number; missingFiles: number};

type Options = {demo?: string; encrypt?: Cipher; onProgress?: OnProgress};

async function documentKeys(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom('document').select('fileKey').where('deleted', '=', 0).execute();
  return new Set(rows.map(({fileKey}) => String(fileKey)));
}

/**
 * Rows come from one snapshot, so a server can go on writing. Files are listed after it has begun:
 * each is stored before the row that names it, and never changes.
 */
export async function backUp(
  {database, files, now}: Services,
  path: string,
  {demo, encrypt, onProgress}: Options = {},
) {
  const {engine} = database;
  const report: BackupReport = {rows: 0, files: 0, missingFiles: 0};

  const uncopied = await database.snapshot(async db => {
    await allowIdling(db, engine);
    const header = {madeAt: new Date(now()).toISOString(), schema: await schemaOf(db), demo};
    const wanted = await documentKeys(db);
    const tables = await tableNames(db, engine);
    const rowCount = await countRows(db, tables);
    async function* entries(): AsyncGenerator<Entry> {
      for (const table of tables) {
        for await (const rows of batchesOf(db, engine, table)) {
          report.rows += rows.length;
          yield {table, rows};
          onProgress?.('Copying rows', report.rows, rowCount);
        }
      }
      const fileKeys = await files.list();
      for (const [index, fileKey] of fileKeys.entries()) {
        const bytes = await files.get(fileKey);
        onProgress?.('Copying files', index + 1, fileKeys.length);
        if (!bytes) continue;
        wanted.delete(fileKey);
        report.files++;
        yield {fileKey, base64: bytes.toString('base64')};
      }
    }
    await writeBackupFile(path, header, entries(), encrypt);
    return wanted;
  });

  // A document deleted meanwhile is no loss.
  const stillWanted = await documentKeys(database.db);
  report.missingFiles = [...uncopied].filter(key => stillWanted.has(key)).length;
  return report;
}
