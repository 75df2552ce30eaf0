import type {Book} from '@field/core/changes/book';
import type {Result} from '@field/core/changes/change';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {type Action, isMergedSheet, isPending, isWaiting} from './action';

/** The actions whose state the server's answers change. */
export function answered(
  sent: readonly Action[],
  results: readonly Result[],
  queue: readonly Action[],
): Action[] {
  const byId = new Map(results.map(result => [result.id, result]));
  const open = queue.filter(isPending).flatMap(action => action.changes.map(({id}) => id));
  const mayYetApply = new Set(open.filter(id => byId.get(id)?.status !== 'ok'));
  return sent.flatMap((action): Action | [] => {
    const own = action.changes.flatMap(({id}) => byId.get(id) ?? []);
    if (own.every(({status}) => status === 'ok'))
      return {...action, state: 'accepted', results: own};
    if (own.some(({status}) => status === 'conflict')) {
      return {...action, state: 'conflict', results: own};
    }
    // Waiting for a change that this phone no longer has would last for ever, so that fails too.
    const canWait =
      own.every(isWaiting) &&
      action.changes.some(({after}) => after?.some(id => mayYetApply.has(id)));
    return canWait ? [] : {...action, state: 'failed', results: own};
  });
}

/** The review items that hold this action's work, as far as they have been pulled. */
export const reviewItemsOf = ({results = []}: Action, book: Book): ReviewItem[] =>
  results.flatMap(result =>
    result.status === 'ok' && result.review ? (book.get('reviewItem', result.id) ?? []) : [],
  );

/** Whether the branch has decided all of an action's held work, and dismissed some. */
export function wasDismissed(action: Action, book: Book): boolean {
  const statuses = reviewItemsOf(action, book).map(({status}) => status);
  return statuses.includes('dismissed') && !statuses.includes('open');
}

/**
 * What a finished pull does to the queue. Work that the server has is retired, unless it is in
 * review, or was dismissed there and the officer has yet to see that.
 */
export function afterPull(actions: readonly Action[], confirmed: Book) {
  const put: Action[] = [];
  const retired: Action[] = [];
  for (const action of actions) {
    if (isPending(action)) {
      if (isMergedSheet(action) && !action.isPulled) put.push({...action, isPulled: true});
    } else if (reviewItemsOf(action, confirmed).every(item => item.status === 'applied')) {
      retired.push(action);
    } else if (action.state !== 'review' || !action.isPulled) {
      put.push({...action, state: 'review', isPulled: true});
    }
  }
  return {put, retired};
}
