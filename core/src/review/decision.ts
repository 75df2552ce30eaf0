import type {Book} from '../records/book';
import {detachDocument} from '../clients/document';
import type {Context, Step} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import type {Problem} from '../problems/problem';
import {dependenciesOf} from './dependencies';
import {heldFileOf, outlineOf} from './heldChanges';

export function checkDecision({before, record}: Step<ReviewItem>, book: Book): Problem | undefined {
  // An item that was dismissed with another keeps its version, and may be dismissed by name too.
  const confirmsDismissal =
    before?.version === 1 && before.status === 'dismissed' && record.status === 'dismissed';
  if (before?.status !== 'open' && !confirmsDismissal) return {code: 'alreadyDecided'};
  if (record.status === 'open') return {code: 'required', field: 'status'};
  if ((record.seenKind ?? record.kind) !== record.kind) return {code: 'staleFigures'};
  const isBlocked =
    record.status === 'applied' &&
    dependenciesOf(record.officerId, book).blockersOf(record).length > 0;
  if (isBlocked) return {code: 'earlierReviewOpen'};
  return record.reason ? undefined : {code: 'required', field: 'reason'};
}

/** Notes who decided an item and when. A dismissal takes along what means nothing without it. */
export function recordDecision(decided: ReviewItem, {book, actor, at}: Context) {
  const {status, reason, officerId} = decided;
  const isDismissed = status === 'dismissed';
  const dependants = isDismissed ? dependenciesOf(officerId, book).dependantsOf(decided) : [];
  for (const item of [decided, ...dependants]) {
    const outline = outlineOf(item.work);
    book.patch('reviewItem', item.id, {
      status,
      reason,
      outline,
      decidedBy: actor.id,
      decidedAt: at,
    });
    const file = isDismissed && heldFileOf(item);
    if (file && !book.get('document', file.id)) detachDocument(file, book);
  }
}
