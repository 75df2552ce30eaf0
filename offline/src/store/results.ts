import type {Book} from '@field/core/records/book';
import type {Result} from '@field/core/protocol/sync';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {type PendingChange, isMergedSheet, isUnaccepted, isWaiting} from './pendingChange';

/** The pending changes whose state the server's answers change. */
export function answered(
  sent: readonly PendingChange[],
  results: readonly Result[],
  queue: readonly PendingChange[],
): PendingChange[] {
  const byId = new Map(results.map(result => [result.id, result]));
  const open = queue.filter(isUnaccepted).flatMap(pending => pending.changes.map(({id}) => id));
  const mayYetApply = new Set(open.filter(id => byId.get(id)?.status !== 'ok'));
  return sent.flatMap((pending): PendingChange | [] => {
    const own = pending.changes.flatMap(({id}) => byId.get(id) ?? []);
    if (own.every(({status}) => status === 'ok'))
      return {...pending, state: 'accepted', results: own};
    if (own.some(({status}) => status === 'conflict')) {
      return {...pending, state: 'conflict', results: own};
    }
    // Waiting for a change that this phone no longer has would last for ever, so that fails too.
    const canWait =
      own.every(isWaiting) &&
      pending.changes.some(({after}) => after?.some(id => mayYetApply.has(id)));
    return canWait ? [] : {...pending, state: 'failed', results: own};
  });
}

/** The review items that hold this pending change's work, as far as they have been pulled. */
export const reviewItemsOf = ({results = []}: PendingChange, book: Book): ReviewItem[] =>
  results.flatMap(result =>
    result.status === 'ok' && result.review ? (book.get('reviewItem', result.id) ?? []) : [],
  );

/** Whether the branch has decided all of a pending change's held work, and dismissed some. */
export function wasDismissed(pending: PendingChange, book: Book): boolean {
  const statuses = reviewItemsOf(pending, book).map(({status}) => status);
  return statuses.includes('dismissed') && !statuses.includes('open');
}

/**
 * What a finished pull does to the queue. Work that the server has is retired, unless it is in
 * review, or was dismissed there and the officer has yet to see that.
 */
export function afterPull(pendingChanges: readonly PendingChange[], confirmed: Book) {
  const put: PendingChange[] = [];
  const retired: PendingChange[] = [];
  for (const pending of pendingChanges) {
    if (isUnaccepted(pending)) {
      if (isMergedSheet(pending) && !pending.isPulled) put.push({...pending, isPulled: true});
    } else if (reviewItemsOf(pending, confirmed).every(item => item.status === 'applied')) {
      retired.push(pending);
    } else if (pending.state !== 'review' || !pending.isPulled) {
      put.push({...pending, state: 'review', isPulled: true});
    }
  }
  return {put, retired};
}
