import type {ReviewItem} from '@field/core/review/reviewItem';
import {isOpen} from '@field/core/review/heldChanges';
import {KEEP_DAYS} from '@field/core/protocol/recovery';
import {DAY_MS} from '@field/core/values/dates';
import type {PendingChange} from '../store/pendingChange';
import {wasDismissed} from '../store/results';
import type {Outcome, Store} from '../store/store';
import {pendingHolding, noteOn, reviewNotes} from './notes';

export const latestDecisionFirst = (a: ReviewItem, b: ReviewItem) =>
  (b.decidedAt ?? b.at) - (a.decidedAt ?? a.at) || a.at - b.at;

/** The save is in the queue only until its officer has seen that it was dismissed. */
const dismissedChanges = ({pendingChanges, book}: Store) =>
  pendingChanges.filter(pending => pending.state === 'review' && wasDismissed(pending, book));

type OwnReviews = {
  /** Saves in review, then the open items that no such save stands for. */
  open: (PendingChange | ReviewItem)[];
  /** Items whose decision the officer has yet to see. */
  unseen: ReviewItem[];
};

export function ownReviews(store: Store): OwnReviews {
  const {pendingChanges, confirmedBook, localTables, owner} = store;
  const items = confirmedBook.find('reviewItem', 'officerId', owner.id);
  const dismissed = dismissedChanges(store);
  const held = pendingChanges.filter(
    pending => pending.state === 'review' && !dismissed.includes(pending),
  );
  const loose = items.filter(item => isOpen(item) && !pendingHolding(item, pendingChanges));
  function isUnseen(item: ReviewItem) {
    const note = localTables.get(reviewNotes, item.id);
    if (pendingHolding(item, dismissed)) return true;
    if (isOpen(item) || note?.seenAs === item.status) return false;
    // A new phone is not told again of what was decided long ago.
    const isRecent = (item.decidedAt ?? 0) > store.now() - KEEP_DAYS * DAY_MS;
    return item.decidedBy !== owner.id && (note !== undefined || isRecent);
  }
  return {
    open: [...held, ...loose.sort((a, b) => a.at - b.at)],
    unseen: items.filter(isUnseen).sort(latestDecisionFirst),
  };
}

/** Saves leave the queue first, so that a kill in between only shows their decisions again. */
export async function markDecisionsSeen(store: Store): Promise<Outcome> {
  const notes = ownReviews(store).unseen.map(item => ({
    ...noteOn(item, store),
    seenAs: item.status,
  }));
  for (const pending of dismissedChanges(store)) {
    const outcome = await store.acknowledge(pending);
    if (!outcome.ok) return outcome;
  }
  return store.save(notes.map(note => reviewNotes.put(note)));
}
