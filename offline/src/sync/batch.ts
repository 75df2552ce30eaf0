import {type PendingChange, isMergedSheet, isUnaccepted} from '../store/pendingChange';
import {KEYS_PER_CALL} from '../store/disk';

/** About 25 kB gzipped, or four seconds at 50 kbit/s. */
export const BATCH_CHANGES = 500;

/**
 * The next pending changes to send, in order. One that is stuck, or was left `waiting` in this sync, holds
 * up only those that build on it. A unit is never split, however large.
 */
export function nextBatch(
  pendingChanges: readonly PendingChange[],
  alreadySent: ReadonlySet<string>,
  maxChanges: number,
): PendingChange[] {
  const heldUp = new Set<string>();
  const batch: PendingChange[] = [];
  let size = 0;
  for (const pending of pendingChanges) {
    if (!isUnaccepted(pending) || isMergedSheet(pending)) continue;
    const {state, changes} = pending;
    const canGo =
      state === 'queued' &&
      !changes.some(({id, after}) => alreadySent.has(id) || after?.some(each => heldUp.has(each)));
    if (!canGo) {
      for (const {id} of changes) heldUp.add(id);
      continue;
    }
    size += changes.length;
    if (batch.length > 0 && (size > maxChanges || batch.length === KEYS_PER_CALL)) break;
    batch.push(pending);
  }
  return batch;
}
