import {handInOpenSheets} from '../lending/sheets';
import {isMergedSheet, isStuck} from '../store/pendingChange';
import type {Store} from '../store/store';
import {canRetry, queueUpload, uploadTable} from '../uploads/uploads';

/**
 * On a phone without access, nobody can decide a stuck change, submit a sheet or retry a file. So
 * all are queued as they are, and the server holds them for review.
 */
export async function queueLeftWork(store: Store): Promise<void> {
  const stuck = store.pendingChanges.filter(each => isStuck(each) && !isMergedSheet(each));
  for (const pending of stuck) await store.decide(pending, {kind: 'retry'});
  await handInOpenSheets(store);
  for (const upload of store.localTables.all(uploadTable).filter(canRetry)) {
    await store.save([queueUpload(upload.file, upload)]);
  }
}
