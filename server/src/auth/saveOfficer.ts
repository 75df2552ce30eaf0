import {Book} from '@field/core/records/book';
import type {Officer} from '@field/core/branch/officer';
import type {Author} from '../store/columns';
import type {BranchRow, Db} from '../store/tables';
import {LoadedBook} from '../store/loadedBook';
import {writeRecords} from '../store/writeRecords';
import {expireTokens} from './sessions';

/** Adds or replaces an officer's record, inside `withBranchLock`, so that phones pull it. */
export async function saveOfficer(
  db: Db,
  branch: BranchRow,
  {version = 0, ...officer}: Omit<Officer, 'version'> & {version?: number},
  author: Author,
): Promise<void> {
  const loaded = new LoadedBook(db, branch.id);
  const before = await loaded.readFully(() => loaded.peek('officer', officer.id));
  const written = new Book(loaded);
  written.put('officer', {...officer, version: Math.max(version, (before?.version ?? 0) + 1)});
  await writeRecords({db, branch, loaded, written, authorOf: () => author});
  if (!before || (before.name === officer.name && before.role === officer.role)) return;
  await expireTokens(db, officer.id);
  if (before.role === officer.role) return;
  await db
    .updateTable('account')
    .set({roleChangedSeq: branch.seq})
    .where('id', '=', officer.id)
    .execute();
}
