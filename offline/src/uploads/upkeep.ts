import {KEEP_DAYS} from '@field/core/protocol/recovery';
import {DAY_MS} from '@field/core/values/dates';
import type {PendingChange} from '../store/pendingChange';
import {deletion} from '../store/edits';
import type {StoreWrite, Store} from '../store/store';
import {isUnsent, queueUpload, type Upload, uploadTable} from './uploads';

export type Onboarding = {pending: PendingChange; changeId: string};

/** The pending changes that create a client, by her id. */
export function onboardingsIn(pendingChanges: readonly PendingChange[]): Map<string, Onboarding> {
  const found = new Map<string, Onboarding>();
  for (const pending of pendingChanges) {
    for (const {id, entity, op, recordId} of pending.changes) {
      if (entity === 'client' && op === 'create') found.set(recordId, {pending, changeId: id});
    }
  }
  return found;
}

/** What must happen to an upload in the light of the records: writes, `forget`, or nothing. */
export function upkeepOf(
  upload: Upload,
  store: Store,
  isRevoked: boolean,
): StoreWrite[] | 'forget' | undefined {
  const {id, state, settledAt = Infinity} = upload;
  const {epoch, lastSyncAt, staleBefore} = store.pullState;
  const isExpired = settledAt < store.now() - KEEP_DAYS * DAY_MS;
  if (state === 'withdrawn') {
    if (store.book.get('document', id)) return [deletion('document', id)];
    return isExpired ? 'forget' : undefined;
  }
  if (isRevoked && state === 'uploaded' && isExpired) return 'forget';
  // Until a pull has finished, a missing record means nothing.
  if (lastSyncAt === undefined || staleBefore !== undefined) return undefined;

  const isFileLacking = upload.epoch !== epoch && store.recovery.lackingFiles?.includes(id);
  if (store.confirmedBook.get('document', id) && !isFileLacking) {
    if (upload.isPulled && upload.epoch === epoch) return isExpired ? 'forget' : undefined;
    const pulled = {state: 'uploaded', isPulled: true, epoch, settledAt: store.now()} as const;
    return [uploadTable.replace({...upload, refusal: undefined, ...pulled})];
  }
  // The server was restored from a backup that lacks it.
  if (state !== 'local' && upload.epoch !== epoch) return [queueUpload(upload.file, upload)];
  if (isUnsent(upload)) return undefined;
  const isDeletedElsewhere = upload.isPulled && store.confirmedBook.get('client', upload.clientId);
  return isDeletedElsewhere || isExpired ? 'forget' : undefined;
}
